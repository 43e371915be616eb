import Screen from '../../components/Screen';

export default function WebsiteScreen() {
  return <Screen title="Website" />;
}

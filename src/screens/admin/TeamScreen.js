import Screen from '../../components/Screen';

export default function TeamScreen() {
  return <Screen title="Team" />;
}

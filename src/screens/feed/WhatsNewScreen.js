import Screen from '../../components/Screen';

export default function WhatsNewScreen() {
  return <Screen title="What's New" />;
}

import Screen from '../../components/Screen';

export default function DisclaimersScreen() {
  return <Screen title="Disclaimers" />;
}

import Screen from '../../components/Screen';

export default function ActivityScreen() {
  return <Screen title="Activity" />;
}

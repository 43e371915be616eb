import Screen from '../../components/Screen';

export default function SyncScreen() {
  return <Screen title="Sync" />;
}

import Screen from '../../components/Screen';

export default function ConflictScreen() {
  return <Screen title="Compare changes" />;
}

import Screen from '../../components/Screen';

export default function DecodeReviewScreen() {
  return <Screen title="Review vehicle" />;
}

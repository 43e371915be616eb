import Screen from '../../components/Screen';

export default function MfaCodeScreen() {
  return <Screen title="Enter your code" />;
}

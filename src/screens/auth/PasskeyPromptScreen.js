import Screen from '../../components/Screen';

export default function PasskeyPromptScreen() {
  return <Screen title="Set up a passkey" />;
}

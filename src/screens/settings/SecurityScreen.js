import Screen from '../../components/Screen';

export default function SecurityScreen() {
  return <Screen title="Sign-in and security" />;
}

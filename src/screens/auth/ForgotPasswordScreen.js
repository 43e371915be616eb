import Screen from '../../components/Screen';

export default function ForgotPasswordScreen() {
  return <Screen title="Forgot password" />;
}

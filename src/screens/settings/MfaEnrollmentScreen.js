import Screen from '../../components/Screen';

export default function MfaEnrollmentScreen() {
  return <Screen title="Two-factor codes" />;
}

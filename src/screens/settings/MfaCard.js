import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PasswordDialog from '../../components/PasswordDialog';
import { useConfirm } from '../../hooks/useConfirm';
import { useProtectedAction } from '../../hooks/useProtectedAction';
import { useSecurityActions } from '../../hooks/useSecurity';

const ON_BADGE = { label: 'On', tone: 'success', icon: 'check' };
const OFF_BADGE = { label: 'Off' };
const REMOVAL_PROMPT = {
  title: 'Turn off two-step verification?',
  message: 'Your password alone will sign you in, and your recovery codes will stop working.',
  confirmLabel: 'Turn off',
};

export default function MfaCard({ isEnrolled }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { startMfaEnrollment, removeMfa } = useSecurityActions();
  const { runAction, isRunning, dialogProps } = useProtectedAction();

  function handleEnroll() {
    runAction(async () => {
      navigation.navigate('MfaEnrollment', { enrollment: await startMfaEnrollment() });
    });
  }

  async function handleRemove() {
    if (await confirm(REMOVAL_PROMPT)) runAction(removeMfa);
  }

  return (
    <Card title="Two-step verification" badge={isEnrolled ? ON_BADGE : OFF_BADGE}>
      <AppText variant="caption" color="textSecondary">
        After your password, sign-in asks for a 6-digit code from an authenticator app.
      </AppText>
      <AppButton
        variant="outlined"
        label={isEnrolled ? 'Turn off' : 'Turn on'}
        loading={isRunning}
        onPress={isEnrolled ? handleRemove : handleEnroll}
      />
      <PasswordDialog {...dialogProps} />
    </Card>
  );
}

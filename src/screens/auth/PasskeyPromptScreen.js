import { useMutation } from '@tanstack/react-query';

import AppButton from '../../components/AppButton';
import PasswordDialog from '../../components/PasswordDialog';
import { useProtectedAction } from '../../hooks/useProtectedAction';
import { useSecurityActions } from '../../hooks/useSecurity';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import AuthCard from './AuthCard';

export default function PasskeyPromptScreen({ navigation }) {
  const { updateProfile } = useSession();
  const { addPasskey } = useSecurityActions();
  const { runAction, isRunning, dialogProps } = useProtectedAction();
  const toast = useToast();
  // If this request fails, the only effect is another prompt after the next sign-in.
  const dismissal = useMutation({
    mutationFn: () => updateProfile({ passkeyPromptDismissed: true }),
  });

  function handleSetUp() {
    runAction(async () => {
      if (!(await addPasskey())) return;
      toast.showSuccess('Passkey added');
      navigation.replace('Main');
    });
  }

  function handleDismiss() {
    dismissal.mutate();
    navigation.replace('Main');
  }

  return (
    <AuthCard
      icon="fingerprint"
      title="Sign in faster with a passkey"
      subtitle="Use your face, fingerprint or device PIN instead of a password and code. You can also do this later in Settings."
    >
      <AppButton label="Set up" loading={isRunning} onPress={handleSetUp} />
      <AppButton variant="text" label="Not now" disabled={isRunning} onPress={handleDismiss} />
      <PasswordDialog {...dialogProps} />
    </AuthCard>
  );
}

import { CURRENT_PASSWORD_RULES } from '../constants/inputRules';
import { useRequestForm } from '../hooks/useRequestForm';
import { useSecurityActions } from '../hooks/useSecurity';
import AppButton from './AppButton';
import AppDialog from './AppDialog';
import AppText from './AppText';
import FormError from './form/FormError';
import PasswordField from './form/PasswordField';

/** Asks for the password before a change of second factors. See `useProtectedAction`. */
export default function PasswordDialog({ visible, onConfirm, onDismiss }) {
  const { reauthenticateUser } = useSecurityActions();
  const form = useRequestForm({ defaultValues: { password: '' }, onSubmit: handleSubmit });

  async function handleSubmit({ password }) {
    await reauthenticateUser(password);
    form.reset();
    onConfirm();
  }

  function handleDismiss() {
    if (form.isSubmitting) return;
    form.reset();
    onDismiss();
  }

  return (
    <AppDialog
      visible={visible}
      title="Confirm it's you"
      onDismiss={handleDismiss}
      actions={
        <>
          <AppButton variant="text" label="Cancel" onPress={handleDismiss} />
          <AppButton label="Confirm" loading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <AppText color="textSecondary">Enter your password to change how you sign in.</AppText>
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        rules={CURRENT_PASSWORD_RULES}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <FormError message={form.errorMessage} />
    </AppDialog>
  );
}

import Card from '../../components/Card';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import Notice from '../../components/Notice';
import {
  CURRENT_PASSWORD_RULES,
  MIN_PASSWORD_LENGTH,
  NEW_PASSWORD_RULES,
} from '../../constants/inputRules';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSecurityActions } from '../../hooks/useSecurity';

export default function ChangePasswordScreen() {
  const { changePassword } = useSecurityActions();
  const form = useRequestForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: changePassword,
  });

  return (
    <FormScreen
      form={form}
      title="Change password"
      subtitle={null}
      actions={null}
      successMessage="Password changed"
    >
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          rules={CURRENT_PASSWORD_RULES}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label="New password"
          rules={NEW_PASSWORD_RULES}
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Notice message="You'll stay signed in here. Your other devices will be signed out." />
    </FormScreen>
  );
}

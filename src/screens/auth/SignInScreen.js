import { useMutation } from '@tanstack/react-query';

import AppButton from '../../components/AppButton';
import FormError from '../../components/form/FormError';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import Notice from '../../components/Notice';
import { CURRENT_PASSWORD_RULES, EMAIL_RULES } from '../../constants/inputRules';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSession } from '../../hooks/useSession';
import { useSignIn } from '../../hooks/useSignIn';
import AuthCard from './AuthCard';

export default function SignInScreen({ navigation }) {
  const { hasExpired } = useSession();
  const { signInWithPassword, signInWithPasskey } = useSignIn();
  const form = useRequestForm({
    defaultValues: { email: '', password: '' },
    onSubmit: async (credentials) => {
      const challengeId = await signInWithPassword(credentials);
      if (challengeId) navigation.navigate('MfaCode', { challengeId });
    },
  });
  const passkeySignIn = useMutation({
    mutationFn: signInWithPasskey,
    onMutate: () => form.clearErrors(),
    onError: form.showError,
  });

  return (
    <AuthCard title="Lotside" subtitle="Sign in with your dealership account">
      {hasExpired && (
        <Notice message="Your session ended. Sign in again. Unsent work is still on this device." />
      )}
      <TextField
        control={form.control}
        name="email"
        label="Email"
        type="email"
        rules={EMAIL_RULES}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        rules={CURRENT_PASSWORD_RULES}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <FormError message={form.errorMessage} />
      <AppButton label="Sign in" loading={form.isSubmitting} onPress={form.submitForm} />
      <AppButton
        variant="outlined"
        icon="fingerprint"
        label="Use passkey"
        loading={passkeySignIn.isPending}
        onPress={() => passkeySignIn.mutate()}
      />
      <AppButton
        variant="text"
        label="Forgot password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </AuthCard>
  );
}

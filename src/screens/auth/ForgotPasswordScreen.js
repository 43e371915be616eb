import { useState } from 'react';

import AppButton from '../../components/AppButton';
import FormError from '../../components/form/FormError';
import TextField from '../../components/form/TextField';
import { EMAIL_RULES } from '../../constants/inputRules';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignIn } from '../../hooks/useSignIn';
import AuthCard from './AuthCard';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { requestPasswordReset } = useSignIn();
  const [requestedEmail, setRequestedEmail] = useState(null);
  const form = useRequestForm({
    defaultValues: { email: route.params.email },
    onSubmit: async (values) => {
      const email = values.email.trim();
      await requestPasswordReset(email);
      setRequestedEmail(email);
    },
  });

  if (requestedEmail) {
    return (
      <AuthCard
        icon="email-check-outline"
        title="Check your email"
        subtitle={`If ${requestedEmail} has an account, a link to choose a new password is on its way.`}
      >
        <AppButton label="Back to sign in" onPress={() => navigation.goBack()} />
      </AuthCard>
    );
  }

  return (
    <AuthCard
      icon="lock-reset"
      title="Reset your password"
      subtitle="Enter your email, and we'll send you a link to choose a new password."
    >
      <TextField
        control={form.control}
        name="email"
        label="Email"
        type="email"
        rules={EMAIL_RULES}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <FormError message={form.errorMessage} />
      <AppButton label="Send reset link" loading={form.isSubmitting} onPress={form.submitForm} />
      <AppButton variant="text" label="Back to sign in" onPress={() => navigation.goBack()} />
    </AuthCard>
  );
}

import { useState } from 'react';

import AppButton from '../../components/AppButton';
import FormError from '../../components/form/FormError';
import TextField from '../../components/form/TextField';
import { MFA_CODE_RULES, requireText } from '../../constants/inputRules';
import { useBusyFlag } from '../../hooks/useBusyFlag';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignIn } from '../../hooks/useSignIn';
import { useToast } from '../../hooks/useToast';
import AuthCard from './AuthCard';

const AUTHENTICATOR_MODE = {
  instruction: 'Open your authenticator app and enter the code for Lotside.',
  fieldProps: { label: '6-digit code', type: 'oneTimeCode', rules: MFA_CODE_RULES },
  switchLabel: 'Use a recovery code',
};
const RECOVERY_MODE = {
  instruction: 'Enter one of the recovery codes that you saved. Each works once.',
  fieldProps: {
    label: 'Recovery code',
    type: 'identifier',
    rules: requireText('Enter a recovery code.'),
  },
  switchLabel: 'Use your authenticator app',
};

export default function MfaCodeScreen({ navigation, route }) {
  const { completeMfaChallenge } = useSignIn();
  const [mode, setMode] = useState(AUTHENTICATOR_MODE);
  const toast = useToast();
  const form = useRequestForm({ defaultValues: { code: '' }, onSubmit: handleSubmit });
  // Returning from the authenticator app must not restart this one for an update.
  useBusyFlag(true);

  async function handleSubmit({ code }) {
    try {
      await completeMfaChallenge(route.params.challengeId, code);
    } catch (error) {
      if (error.code !== 'challenge_expired') throw error;
      toast.showError('That took too long. Sign in again.');
      navigation.goBack();
    }
  }

  function handleModeSwitch() {
    form.reset();
    setMode(mode === RECOVERY_MODE ? AUTHENTICATOR_MODE : RECOVERY_MODE);
  }

  return (
    <AuthCard icon="shield-key-outline" title="Enter your code" subtitle={mode.instruction}>
      {/* A new key remounts the field, since iOS does not change an open keyboard's type. */}
      <TextField
        key={mode.fieldProps.type}
        control={form.control}
        name="code"
        autoFocus
        onSubmitEditing={form.submitForm}
        {...mode.fieldProps}
      />
      <FormError message={form.errorMessage} />
      <AppButton label="Verify" loading={form.isSubmitting} onPress={form.submitForm} />
      <AppButton variant="outlined" label={mode.switchLabel} onPress={handleModeSwitch} />
      <AppButton variant="text" label="Back to sign in" onPress={() => navigation.goBack()} />
    </AuthCard>
  );
}

import { useState } from 'react';

import Card from '../../components/Card';
import FormActions from '../../components/form/FormActions';
import FormContainer from '../../components/form/FormContainer';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import { MFA_CODE_RULES } from '../../constants/inputRules';
import { useBusyFlag } from '../../hooks/useBusyFlag';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSecurityActions } from '../../hooks/useSecurity';
import MfaSecretCard from './MfaSecretCard';
import RecoveryCodes from './RecoveryCodes';

export default function MfaEnrollmentScreen({ route }) {
  const { completeMfaEnrollment } = useSecurityActions();
  const [recoveryCodes, setRecoveryCodes] = useState(null);
  const form = useRequestForm({
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      const result = await completeMfaEnrollment(code);
      setRecoveryCodes(result.recoveryCodes);
    },
  });
  // Returning from the authenticator app must not restart this one for an update.
  useBusyFlag(true);

  return (
    <Screen title="Two-step verification" subtitle={null} actions={null}>
      {recoveryCodes ? (
        <RecoveryCodes codes={recoveryCodes} />
      ) : (
        <FormContainer actions={<FormActions form={form} submitLabel="Verify and turn on" />}>
          <MfaSecretCard enrollment={route.params.enrollment} />
          <Card title="2. Enter the code it shows">
            <TextField
              control={form.control}
              name="code"
              label="6-digit code"
              type="oneTimeCode"
              rules={MFA_CODE_RULES}
              onSubmitEditing={form.submitForm}
            />
          </Card>
        </FormContainer>
      )}
    </Screen>
  );
}

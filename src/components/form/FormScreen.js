import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '../../hooks/useToast';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import Screen from '../Screen';
import FormActions from './FormActions';
import FormContainer from './FormContainer';

/**
 * A screen for a `form` from `useRequestForm`. It guards unsaved edits, and after a successful
 * submit shows `successMessage` and goes back. The other props go to `Screen`.
 */
export default function FormScreen({
  form,
  submitLabel,
  successMessage,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const toast = useToast();
  const { leaveWithoutPrompt } = useUnsavedChanges(form.isDirty);
  const { isSaved } = form;

  useEffect(() => {
    if (!isSaved) return;
    toast.showSuccess(successMessage);
    leaveWithoutPrompt(() => navigation.goBack());
  }, [isSaved, leaveWithoutPrompt, navigation, successMessage, toast]);

  return (
    <Screen {...screenProps}>
      <FormContainer actions={<FormActions form={form} submitLabel={submitLabel} />}>
        {children}
      </FormContainer>
    </Screen>
  );
}

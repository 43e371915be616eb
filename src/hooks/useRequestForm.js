import { useForm } from 'react-hook-form';

import { getFieldErrorMessage } from '../constants/fieldErrors';
import { useBusyFlag } from './useBusyFlag';

/**
 * A react-hook-form whose `onSubmit(values)` sends a request. A refusal shows beside the fields that
 * it names, and otherwise becomes `errorMessage`. The other options go to `useForm`.
 */
export function useRequestForm({ onSubmit, ...formOptions }) {
  const form = useForm(formOptions);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  // Returning from a password manager must not restart the app for an update.
  useBusyFlag(isDirty || isSubmitting);

  function showError({ code, message, fields = {} }) {
    const fieldNames = Object.keys(fields).filter((name) => name in form.getValues());
    for (const name of fieldNames) {
      const isGeneric = code === 'validation_failed';
      const fieldMessage = isGeneric ? getFieldErrorMessage(name, fields[name]) : message;
      // Focus scrolls the field into view.
      form.setError(name, { message: fieldMessage }, { shouldFocus: true });
    }
    if (fieldNames.length === 0) form.setError('root', { message });
  }

  function submitForm() {
    // The keyboard's return key stays enabled while a request is in flight.
    if (!isSubmitting) form.handleSubmit((values) => onSubmit(values).catch(showError))();
  }

  return {
    ...form,
    submitForm,
    isDirty,
    isSubmitting,
    isSaved: isSubmitSuccessful,
    showError,
    errorMessage: errors.root?.message,
  };
}

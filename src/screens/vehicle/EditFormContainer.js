import { FormProvider } from 'react-hook-form';

import AppButton from '../../components/AppButton';
import FormContainer from '../../components/form/FormContainer';

/** Lays out the fields of `editForm`, a `useEditForm` result, above its Discard and Save buttons. */
export default function EditFormContainer({ editForm, children }) {
  const { form, isDirty, saveEdits, discardEdits } = editForm;

  return (
    <FormProvider {...form}>
      <FormContainer
        actions={
          <>
            {isDirty && <AppButton variant="outlined" label="Discard" onPress={discardEdits} />}
            <AppButton
              grow
              label="Save"
              disabled={!isDirty}
              loading={form.formState.isSubmitting}
              onPress={saveEdits}
            />
          </>
        }
      >
        {children}
      </FormContainer>
    </FormProvider>
  );
}

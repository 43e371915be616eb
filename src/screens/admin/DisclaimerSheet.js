import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { LONG_TEXT_RULES, requireText } from '../../constants/inputRules';
import { useLocationActions } from '../../hooks/useLocationActions';
import { useRequestForm } from '../../hooks/useRequestForm';
import RemovalButton from './RemovalButton';

/** Edits `disclaimer`, or creates one if its id is null. */
export default function DisclaimerSheet({ disclaimer: { id, title, text }, onClose }) {
  const { createDisclaimer, updateDisclaimer, deleteDisclaimer } = useLocationActions();
  const form = useRequestForm({
    defaultValues: { title, text },
    onSubmit: async (content) => {
      await (id ? updateDisclaimer(id, content) : createDisclaimer(content));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={id ? 'Edit disclaimer' : 'New disclaimer'}
      onClose={onClose}
      secondaryAction={
        id && (
          <RemovalButton
            label="Delete"
            prompt={{
              title: 'Delete this disclaimer?',
              message: `Your team will no longer be able to pick “${title}”.`,
            }}
            onRemove={() => deleteDisclaimer(id)}
            onSuccess={onClose}
            onError={form.showError}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        rules={requireText('Enter a title.')}
        hint="Only your team sees this."
      />
      <TextField
        control={form.control}
        name="text"
        label="Text"
        type="multiline"
        rules={requireText('Enter the text that customers will see.', LONG_TEXT_RULES)}
        hint="Customers see this on every listing that uses it."
      />
    </FormSheet>
  );
}

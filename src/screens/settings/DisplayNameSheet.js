import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { requireText } from '../../constants/inputRules';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSession } from '../../hooks/useSession';

export default function DisplayNameSheet({ onClose }) {
  const { user, updateProfile } = useSession();
  const form = useRequestForm({
    defaultValues: { displayName: user.displayName },
    onSubmit: (patch) => updateProfile(patch).then(onClose),
  });

  return (
    <FormSheet form={form} title="Edit your name" onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        type="name"
        rules={requireText('Enter your name.')}
        hint="Your team sees it beside your changes."
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

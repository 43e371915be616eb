import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { EMAIL_RULES } from '../../constants/inputRules';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useTeamActions } from '../../hooks/useTeam';
import { useToast } from '../../hooks/useToast';
import RoleField from './RoleField';

export default function NewInvitationSheet({ onClose }) {
  const { createInvitation } = useTeamActions();
  const toast = useToast();
  const form = useRequestForm({
    defaultValues: { email: '', role: 'inventory' },
    onSubmit: async (request) => {
      await createInvitation(request);
      toast.showSuccess('Invitation sent');
      onClose();
    },
  });

  return (
    <FormSheet form={form} title="Invite someone" submitLabel="Send invitation" onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        label="Their email"
        type="email"
        autoComplete="off"
        rules={EMAIL_RULES}
      />
      <RoleField control={form.control} />
    </FormSheet>
  );
}

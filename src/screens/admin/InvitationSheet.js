import AppText from '../../components/AppText';
import FormSheet from '../../components/form/FormSheet';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useTeamActions } from '../../hooks/useTeam';
import { useToast } from '../../hooks/useToast';
import { formatDate } from '../../utils/dates';
import RemovalButton from './RemovalButton';

const WITHDRAWAL_PROMPT = {
  title: 'Withdraw this invitation?',
  message: 'The link in their email will stop working.',
};

export default function InvitationSheet({ invitation, onClose }) {
  const { resendInvitation, deleteInvitation } = useTeamActions();
  const toast = useToast();
  const form = useRequestForm({
    onSubmit: async () => {
      await resendInvitation(invitation.id);
      toast.showSuccess('Invitation sent again');
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={invitation.email}
      submitLabel="Resend"
      onClose={onClose}
      secondaryAction={
        <RemovalButton
          label="Withdraw"
          prompt={WITHDRAWAL_PROMPT}
          onRemove={() => deleteInvitation(invitation.id)}
          onSuccess={onClose}
          onError={form.showError}
        />
      }
    >
      <AppText color="textSecondary">
        Invited {formatDate(invitation.createdAt)}. A link works for 7 days, as long as its sender
        is an admin here. Resending replaces it with a new one.
      </AppText>
    </FormSheet>
  );
}

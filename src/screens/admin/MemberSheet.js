import FormSheet from '../../components/form/FormSheet';
import Notice from '../../components/Notice';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSession } from '../../hooks/useSession';
import { useTeamActions } from '../../hooks/useTeam';
import RemovalButton from './RemovalButton';
import RoleField from './RoleField';

export default function MemberSheet({ member, onClose }) {
  const { user } = useSession();
  const { location } = useCurrentLocation();
  const { changeMemberRole, removeMember } = useTeamActions();
  const form = useRequestForm({
    defaultValues: { role: member.role },
    onSubmit: ({ role }) => changeMemberRole(member.userId, role).then(onClose),
  });

  return (
    <FormSheet
      form={form}
      title={member.displayName}
      submitLabel="Save role"
      onClose={onClose}
      secondaryAction={
        <RemovalButton
          label="Remove"
          prompt={{
            title: `Remove ${member.displayName}?`,
            message: `${member.email} will lose access to ${location.name} right away.`,
          }}
          onRemove={() => removeMember(member.userId)}
          onSuccess={onClose}
          onError={form.showError}
        />
      }
    >
      {member.userId === user.id && (
        <Notice tone="warning" message="This is you. Only another admin can undo a change here." />
      )}
      <RoleField control={form.control} />
    </FormSheet>
  );
}

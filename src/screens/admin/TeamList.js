import { useState } from 'react';

import Avatar from '../../components/Avatar';
import ChoiceChips from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import ScrollContainer from '../../components/ScrollContainer';
import SearchBox from '../../components/SearchBox';
import SectionTitle from '../../components/SectionTitle';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import PersonCard from './PersonCard';

const ROLE_FILTER_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'admin', label: 'Admins' },
  { value: 'sales_manager', label: 'Managers' },
  { value: 'inventory', label: 'Specialists' },
];

function describeInvitation({ isExpired, createdAt }) {
  return isExpired ? 'Link expired. Tap to resend.' : `Invited ${formatDate(createdAt)}`;
}

export default function TeamList({ team, onRefresh, onMemberPress, onInvitationPress }) {
  const { user } = useSession();
  const refreshProps = usePullToRefresh(onRefresh);
  const [query, setQuery] = useState('');
  const [roleFilter, setRoleFilter] = useState(null);

  function matchesFilters({ displayName = '', email, role }) {
    const matchesQuery = `${displayName} ${email}`
      .toLowerCase()
      .includes(query.trim().toLowerCase());
    return matchesQuery && (roleFilter === null || role === roleFilter);
  }
  const members = team.members.filter(matchesFilters);
  const invitations = team.invitations.filter(matchesFilters);

  return (
    <ScrollContainer {...refreshProps}>
      <SearchBox label="Name or email" value={query} onChangeText={setQuery} />
      <ChoiceChips
        scrollable
        label="Role filter"
        options={ROLE_FILTER_OPTIONS}
        value={roleFilter}
        onChange={setRoleFilter}
      />
      {invitations.length > 0 && (
        <SectionTitle title={formatCount(invitations.length, 'open invitation')} />
      )}
      {invitations.map((invitation) => (
        <PersonCard
          key={invitation.id}
          avatar={
            <Avatar icon={invitation.isExpired ? 'email-alert-outline' : 'email-fast-outline'} />
          }
          title={invitation.email}
          subtitle={describeInvitation(invitation)}
          memberRole={invitation.role}
          onPress={() => onInvitationPress(invitation)}
        />
      ))}
      {members.length > 0 && <SectionTitle title={formatCount(members.length, 'member')} />}
      {members.map((member) => (
        <PersonCard
          key={member.userId}
          avatar={<Avatar name={member.displayName} />}
          title={member.userId === user.id ? `${member.displayName} (you)` : member.displayName}
          subtitle={member.email}
          memberRole={member.role}
          onPress={() => onMemberPress(member)}
        />
      ))}
      {members.length + invitations.length === 0 && (
        <EmptyState
          icon="account-search-outline"
          title="Nobody matches"
          message="Try another name or role, or invite them."
        />
      )}
    </ScrollContainer>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useTeam } from '../../hooks/useTeam';
import InvitationSheet from './InvitationSheet';
import MemberSheet from './MemberSheet';
import NewInvitationSheet from './NewInvitationSheet';
import TeamList from './TeamList';

export default function TeamScreen() {
  const query = useTeam({ subscribed: useIsFocused() });
  const [isInviting, setIsInviting] = useState(false);
  const [member, setMember] = useState(null);
  const [invitation, setInvitation] = useState(null);

  return (
    <Screen title="Team">
      <QueryState query={query}>
        {(team) => (
          <TeamList
            team={team}
            onRefresh={query.refetch}
            onMemberPress={setMember}
            onInvitationPress={setInvitation}
          />
        )}
      </QueryState>
      <ActionBar>
        <AppButton
          grow
          icon="account-plus-outline"
          label="Invite someone"
          onPress={() => setIsInviting(true)}
        />
      </ActionBar>
      {isInviting && <NewInvitationSheet onClose={() => setIsInviting(false)} />}
      {member && <MemberSheet member={member} onClose={() => setMember(null)} />}
      {invitation && (
        <InvitationSheet invitation={invitation} onClose={() => setInvitation(null)} />
      )}
    </Screen>
  );
}

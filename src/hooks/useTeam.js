import { useQuery, useQueryClient } from '@tanstack/react-query';

import * as teamApi from '../api/team';
import { useApiClient } from './useApiClient';
import { useCurrentLocation } from './useCurrentLocation';

const getTeamQueryKey = (locationId) => ['locations', locationId, 'team'];

/** The team is refetched whenever `subscribed` becomes true. */
export function useTeam({ subscribed }) {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  return useQuery({
    queryKey: getTeamQueryKey(location.id),
    queryFn: () => teamApi.getTeam(client, location.id),
    subscribed,
  });
}

/** An admin's changes to the current location's team. Each resolves when the list has the result. */
export function useTeamActions() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { location } = useCurrentLocation();

  function bindRequest(sendRequest) {
    return async (...args) => {
      await sendRequest(client, location.id, ...args);
      await queryClient.invalidateQueries({ queryKey: getTeamQueryKey(location.id) });
    };
  }

  return {
    changeMemberRole: bindRequest(teamApi.changeMemberRole),
    removeMember: bindRequest(teamApi.removeMember),
    createInvitation: bindRequest(teamApi.createInvitation),
    resendInvitation: bindRequest(teamApi.resendInvitation),
    deleteInvitation: bindRequest(teamApi.deleteInvitation),
  };
}

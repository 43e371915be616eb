import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { listLocationActivity, listVehicleActivity } from '../api/reports';
import { useApiClient } from './useApiClient';
import { useCurrentLocation } from './useCurrentLocation';

function selectEntries({ pages }) {
  return pages.flatMap((page) => page.items);
}

/**
 * Returns a paged query of the changes to `vehicleId`, or to the current location's vehicles when it
 * is undefined. It refetches each time the calling screen gains focus.
 */
export function useActivity(vehicleId) {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  return useInfiniteQuery({
    queryKey: ['locations', location.id, 'activity', vehicleId],
    queryFn: ({ pageParam }) =>
      vehicleId
        ? listVehicleActivity(client, vehicleId, pageParam)
        : listLocationActivity(client, location.id, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: selectEntries,
    subscribed: useIsFocused(),
  });
}

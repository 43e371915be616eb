import { useQuery } from '@tanstack/react-query';

import { getListingStatus } from '../api/website';
import { useApiClient } from './useApiClient';
import { useCurrentLocation } from './useCurrentLocation';

/** Refetches when `vehicle` or its location changes, and keeps the vehicle's last result meanwhile. */
export function useListingStatus(vehicle) {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  const { id: vehicleId, changeSequence } = vehicle;
  return useQuery({
    queryKey: ['locations', location.id, 'listingStatus', vehicleId, { changeSequence, location }],
    queryFn: () => getListingStatus(client, vehicleId),
    placeholderData: (previousStatus, previousQuery) =>
      previousQuery?.queryKey.includes(vehicleId) ? previousStatus : undefined,
  });
}

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getLocationStatistics } from '../api/reports';
import { useApiClient } from './useApiClient';
import { useCurrentLocation } from './useCurrentLocation';

/** Refetches each time the calling screen gains focus. */
export function useLocationStatistics() {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  return useQuery({
    queryKey: ['locations', location.id, 'statistics'],
    queryFn: () => getLocationStatistics(client, location.id),
    subscribed: useIsFocused(),
  });
}

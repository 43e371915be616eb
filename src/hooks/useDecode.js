import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { decodeVin, suggestStockNumber } from '../api/decode';
import { useApiClient } from './useApiClient';
import { useCurrentLocation } from './useCurrentLocation';

export function useDecodedVin(vin) {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  return useQuery({
    queryKey: ['locations', location.id, 'decodedVins', vin],
    queryFn: () => decodeVin(client, vin, location.id),
    retry: false,
  });
}

/** Returns the next stock number for `condition`, or null while it is unknown. */
export function useStockNumberSuggestion(condition) {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  const { data } = useQuery({
    queryKey: ['locations', location.id, 'nextStockNumber', condition],
    queryFn: () => suggestStockNumber(client, location.id, condition),
    placeholderData: keepPreviousData,
    // Creating a draft takes the number, so the next screen must not start from the cached one.
    gcTime: 0,
  });
  return data?.stockNumber ?? null;
}

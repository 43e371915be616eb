import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getVehicle } from '../api/vehicles';
import { useServices } from '../context/SessionContext';
import { useCurrentLocation } from './useCurrentLocation';
import { useEngine } from './useEngine';

/** Returns a vehicle of any status with pending changes applied, fetching it if it is not cached. */
export function useVehicle(vehicleId) {
  const { session } = useServices();
  const { views } = useEngine();
  const { location } = useCurrentLocation();
  const vehicle = useStore(views.store, (state) => state.viewsById.get(vehicleId) ?? null);
  const isMissing = Boolean(vehicleId) && !vehicle;

  const { error, refetch } = useQuery({
    queryKey: ['locations', location.id, 'vehicle', vehicleId],
    async queryFn() {
      const { client, cache } = session.getEngine();
      cache.storeVehicles([await getVehicle(client, vehicleId)]);
      return null;
    },
    enabled: isMissing,
    gcTime: 0,
  });

  return { vehicle, isLoading: isMissing && !error, error: isMissing ? error : null, refetch };
}

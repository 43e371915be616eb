import { useMemo } from 'react';
import { useStore } from 'zustand';

import { SyncError } from '../sync/errors';
import { isInStock } from '../utils/vehicleText';
import { useCurrentLocation } from './useCurrentLocation';
import { useEngine } from './useEngine';
import { useIsOnline } from './useIsOnline';

const NOT_LOADED_ERROR = new SyncError('offline', "Connect to load this store's vehicles.");

function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) {
    return first.id < second.id ? 1 : -1;
  }
  return first.createdAt < second.createdAt ? 1 : -1;
}

/**
 * Returns the current location's Draft and Published vehicles, with pending changes applied.
 * `isLoading` and `error` apply only until the location's first complete load.
 */
export function useVehicles() {
  const engine = useEngine();
  const isOnline = useIsOnline();
  const locationId = useCurrentLocation().location.id;
  const viewsById = useStore(engine.views.store, (state) => state.viewsById);
  const isLoaded = useStore(engine.cache.store, (state) =>
    Boolean(state.checkpointsByLocationId[locationId]),
  );
  const catchUpError = useStore(engine.catchUp.store, (errors) => errors[locationId] ?? null);

  const vehicles = useMemo(
    () =>
      [...viewsById.values()]
        .filter((vehicle) => vehicle.locationId === locationId && isInStock(vehicle))
        .sort(compareNewestFirst),
    [viewsById, locationId],
  );

  const loadError = isOnline ? catchUpError : NOT_LOADED_ERROR;
  return {
    vehicles,
    isLoading: !isLoaded && !loadError,
    error: isLoaded ? null : loadError,
    refetch: engine.syncNow,
  };
}

import { useMemo } from 'react';
import { useStore } from 'zustand';

import { describeConflict } from '../sync/conflicts';
import { useCurrentLocation } from './useCurrentLocation';
import { useEngine } from './useEngine';

/** Returns the vehicle's conflict, or null, and the vehicle's location. See describeConflict. */
export function useConflict(vehicleId) {
  const { outbox, problemActions } = useEngine();
  const { memberships } = useCurrentLocation();
  const changes = useStore(outbox.store, (state) => state.changes);
  const conflict = useMemo(() => describeConflict(changes, vehicleId), [changes, vehicleId]);
  const locationId = conflict?.theirVehicle.locationId;

  return {
    conflict,
    location: memberships.find(({ location }) => location.id === locationId)?.location,
    resolveConflict: (keptFieldNames) => problemActions.resolveConflict(vehicleId, keptFieldNames),
  };
}

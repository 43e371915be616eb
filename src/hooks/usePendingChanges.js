import { useMemo } from 'react';
import { useStore } from 'zustand';

import { groupChangesByVehicle } from '../sync/changes';
import { describeConflict, isMergeable } from '../sync/conflicts';
import { getSyncState } from '../sync/projection';
import { useCurrentLocation } from './useCurrentLocation';
import { useEngine } from './useEngine';

const SYNC_STATE_ORDER = ['conflict', 'failed', 'queued'];

function buildGroup(changes, viewsById, memberships) {
  const { vehicleId, locationId, vehicleSummary } = changes[0];
  return {
    vehicleId,
    vehicle: viewsById.get(vehicleId) ?? vehicleSummary,
    location: memberships.find(({ location }) => location.id === locationId)?.location ?? null,
    changes,
    syncState: getSyncState(changes),
    conflict: describeConflict(changes, vehicleId),
  };
}

/**
 * Returns the unsent changes of every location, grouped by vehicle with problems first. A group's
 * `location` is null once the user has lost that membership.
 */
export function usePendingChanges() {
  const { outbox, views, problemActions } = useEngine();
  const { memberships } = useCurrentLocation();
  const { changes, completedCount } = useStore(outbox.store);
  const viewsById = useStore(views.store, (state) => state.viewsById);

  const groups = useMemo(() => {
    const getRank = (group) => SYNC_STATE_ORDER.indexOf(group.syncState);
    return [...groupChangesByVehicle(changes).values()]
      .map((vehicleChanges) => buildGroup(vehicleChanges, viewsById, memberships))
      .sort((first, second) => getRank(first) - getRank(second));
  }, [changes, viewsById, memberships]);

  return {
    groups,
    completedCount,
    mergeableCount: groups.filter(({ conflict }) => conflict && isMergeable(conflict)).length,
    unreadableCount: outbox.unreadableCount,
    ...problemActions,
  };
}

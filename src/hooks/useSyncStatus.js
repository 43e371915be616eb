import { useStore } from 'zustand';

import { hasProblem } from '../sync/changes';
import { useCurrentLocation } from './useCurrentLocation';
import { useEngine } from './useEngine';
import { useIsOnline } from './useIsOnline';

/**
 * `pendingCount` counts the unsent changes of every location. `problemCount` counts those among
 * them that need the user. `lastSyncedAt` is the current location's ISO timestamp, or null.
 */
export function useSyncStatus() {
  const { cache, outbox, syncNow } = useEngine();
  const { location } = useCurrentLocation();
  const isOnline = useIsOnline();
  const lastSyncedAt = useStore(
    cache.store,
    (state) => state.checkpointsByLocationId[location.id]?.lastSyncedAt ?? null,
  );
  const pendingCount = useStore(outbox.store, ({ changes }) => changes.length);
  const problemCount = useStore(outbox.store, ({ changes }) => changes.filter(hasProblem).length);
  return { isOnline, lastSyncedAt, pendingCount, problemCount, syncNow };
}

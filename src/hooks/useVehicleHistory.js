import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { listVehicles } from '../api/vehicles';
import { useServices } from '../context/SessionContext';
import { useCurrentLocation } from './useCurrentLocation';
import { useEngine } from './useEngine';

function hasVehicleEnteredStatus(state, previousState, status) {
  return [...state.viewsById.values()].some((view) => {
    const previousView = previousState.viewsById.get(view.id);
    return view.status === status && previousView && previousView.status !== status;
  });
}

/** Pages and searches Sold or Archived vehicles on the server. Loaded rows stay live. */
export function useVehicleHistory({ status, query, sort, enabled = true }) {
  const { session } = useServices();
  const { views } = useEngine();
  const locationId = useCurrentLocation().location.id;
  const viewsById = useStore(views.store, (state) => state.viewsById);

  const { data, error, isLoading, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ['locations', locationId, 'vehicleHistory', { status, query, sort }],
      async queryFn({ pageParam: cursor }) {
        const { client, cache } = session.getEngine();
        const page = await listVehicles(client, locationId, { status, q: query, sort, cursor });
        cache.storeVehicles(page.items);
        return { vehicleIds: page.items.map(({ id }) => id), nextCursor: page.nextCursor };
      },
      initialPageParam: undefined,
      getNextPageParam: (page) => page.nextCursor,
      enabled,
    });

  useEffect(
    () =>
      views.store.subscribe((state, previousState) => {
        if (enabled && hasVehicleEnteredStatus(state, previousState, status)) {
          refetch();
        }
      }),
    [views, enabled, status, refetch],
  );

  const vehicles = useMemo(() => {
    const vehicleIds = new Set(data?.pages.flatMap((page) => page.vehicleIds));
    return [...vehicleIds].map((id) => viewsById.get(id)).filter((view) => view?.status === status);
  }, [data, viewsById, status]);

  return { vehicles, error, isLoading, hasNextPage, isFetchingNextPage, fetchNextPage, refetch };
}

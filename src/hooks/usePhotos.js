import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { listPhotos } from '../api/photos';
import { useServices } from '../context/SessionContext';
import { selectVehicleChanges } from '../sync/changes';
import { isPhotoListCurrent, projectPhotos } from '../sync/projection';
import { useEngine } from './useEngine';

/**
 * Returns a vehicle's photos in order, with pending uploads, reorders and deletes applied.
 * `isIncomplete` means that the server has photos whose list could not be loaded.
 */
export function usePhotos(vehicleId) {
  const { session } = useServices();
  const { cache, outbox, uploadQueue, views, photoActions } = useEngine();
  const vehicle = useStore(cache.store, (state) => state.vehiclesById.get(vehicleId));
  const photoList = useStore(cache.store, (state) => state.photoListsByVehicleId.get(vehicleId));
  const changes = useStore(
    outbox.store,
    useShallow((state) => selectVehicleChanges(state.changes, vehicleId)),
  );

  const isStale = Boolean(vehicle) && !isPhotoListCurrent(vehicle, photoList);
  const { isError } = useQuery({
    queryKey: ['locations', vehicle?.locationId, 'photos', vehicleId, vehicle?.changeSequence],
    async queryFn() {
      const engine = session.getEngine();
      engine.cache.storePhotoList(vehicleId, await listPhotos(engine.client, vehicleId));
      return null;
    },
    enabled: isStale,
    gcTime: 0,
  });

  const photos = useMemo(
    () => projectPhotos(photoList?.items ?? [], changes, uploadQueue.getLocalUri),
    [photoList, changes, uploadQueue],
  );
  const actions = useMemo(
    () => ({
      addPhotos: (uris) => photoActions.addPhotos(views.getView(vehicleId), uris),
      reorderPhotos: (photoIds) => photoActions.reorderPhotos(views.getView(vehicleId), photoIds),
      deletePhoto: (photoId) => photoActions.deletePhoto(views.getView(vehicleId), photoId),
      retryPhoto: photoActions.retryPhoto,
    }),
    [photoActions, views, vehicleId],
  );

  const isListMissing = isStale && !photoList;
  return {
    photos,
    isLoading: isListMissing && !isError,
    isIncomplete: isListMissing && isError,
    ...actions,
  };
}

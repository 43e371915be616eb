import * as photosApi from '../api/photos';
import * as vehiclesApi from '../api/vehicles';
import { hasValue } from '../utils/values';

/** Returns `fields` without its empty values, which the server assigns or decodes from the VIN. */
export function omitEmptyFields(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => hasValue(value)));
}

/**
 * Returns `sendChange(change, onProgress)`, which sends one pending change and stores the result
 * in the cache. For a field change it resolves with the appliedVersion.
 */
export function createChangeRequests({ client, cache, uploadQueue }) {
  function storeSavedVehicle({ appliedVersion, ...vehicle }) {
    cache.storeVehicles([vehicle]);
    return appliedVersion;
  }

  async function refreshPhotos(vehicleId) {
    cache.storePhotoList(vehicleId, await photosApi.listPhotos(client, vehicleId));
  }

  async function sendCreate({
    id,
    vehicleId,
    locationId,
    vehicleSummary,
    checkDigitOverride,
    patch,
  }) {
    const identity = { id: vehicleId, locationId, vin: vehicleSummary.vin, checkDigitOverride };
    const newVehicle = { ...omitEmptyFields(patch), ...identity };
    return storeSavedVehicle(await vehiclesApi.createVehicle(client, newVehicle, id));
  }

  async function sendUpdate({ id, vehicleId, patch, baseVersion }) {
    const update = { patch, baseVersion };
    return storeSavedVehicle(await vehiclesApi.updateVehicle(client, vehicleId, update, id));
  }

  async function sendUpload({ id, vehicleId, photoId, fileName }, onProgress) {
    // A live event can confirm the photo first, even one whose response was lost.
    const isCached = () =>
      cache.getPhotoList(vehicleId)?.items.some((photo) => photo.id === photoId);
    if (!isCached()) {
      const filePart = await uploadQueue.getUploadPart(fileName);
      await photosApi.uploadPhoto(client, vehicleId, { id: photoId, filePart, onProgress }, id);
    }
    if (!isCached()) {
      await refreshPhotos(vehicleId);
    }
  }

  async function sendReorder({ id, vehicleId, photoIds }) {
    cache.storePhotoList(vehicleId, await photosApi.reorderPhotos(client, vehicleId, photoIds, id));
  }

  async function sendDelete({ id, vehicleId, photoId }) {
    await photosApi.deletePhoto(client, vehicleId, photoId, id);
    await refreshPhotos(vehicleId);
  }

  const requestsByType = {
    create: sendCreate,
    update: sendUpdate,
    uploadPhoto: sendUpload,
    reorderPhotos: sendReorder,
    deletePhoto: sendDelete,
  };
  return (change, onProgress) => requestsByType[change.type](change, onProgress);
}

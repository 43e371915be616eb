import { createStore } from 'zustand/vanilla';

function isNewer(record, cachedRecord) {
  return !cachedRecord || record.changeSequence > cachedRecord.changeSequence;
}

/**
 * The server's records, in memory. An older record never replaces a newer one. A checkpoint,
 * `{changeSequence, lastSyncedAt}`, says up to which change a location's stock is complete.
 */
export function createVehicleCache() {
  const store = createStore(() => ({
    vehiclesById: new Map(),
    photoListsByVehicleId: new Map(),
    checkpointsByLocationId: {},
  }));

  const getVehicle = (vehicleId) => store.getState().vehiclesById.get(vehicleId);
  const getPhotoList = (vehicleId) => store.getState().photoListsByVehicleId.get(vehicleId);
  const getCheckpoint = (locationId) => store.getState().checkpointsByLocationId[locationId];

  function storeVehicles(vehicles) {
    const vehiclesById = new Map(store.getState().vehiclesById);
    let hasChanged = false;
    for (const vehicle of vehicles) {
      if (isNewer(vehicle, vehiclesById.get(vehicle.id))) {
        vehiclesById.set(vehicle.id, vehicle);
        hasChanged = true;
      }
    }
    if (hasChanged) {
      store.setState({ vehiclesById });
    }
  }

  /** `photoList` is `{items, changeSequence}`, with the vehicle's changeSequence. */
  function storePhotoList(vehicleId, photoList) {
    if (isNewer(photoList, getPhotoList(vehicleId))) {
      store.setState(({ photoListsByVehicleId }) => ({
        photoListsByVehicleId: new Map(photoListsByVehicleId).set(vehicleId, photoList),
      }));
    }
  }

  function removeVehicles(shouldRemove) {
    const vehiclesById = new Map(store.getState().vehiclesById);
    const photoListsByVehicleId = new Map(store.getState().photoListsByVehicleId);
    for (const vehicle of [...vehiclesById.values()].filter(shouldRemove)) {
      vehiclesById.delete(vehicle.id);
      photoListsByVehicleId.delete(vehicle.id);
    }
    store.setState({ vehiclesById, photoListsByVehicleId });
  }

  function setCheckpoint(locationId, checkpoint) {
    store.setState(({ checkpointsByLocationId }) => ({
      checkpointsByLocationId: { ...checkpointsByLocationId, [locationId]: checkpoint },
    }));
  }

  return {
    store,
    getVehicle,
    getPhotoList,
    getCheckpoint,
    storeVehicles,
    storePhotoList,
    removeVehicles,
    setCheckpoint,
  };
}

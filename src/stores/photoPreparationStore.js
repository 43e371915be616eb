import { createStore } from 'zustand/vanilla';

/** Maps a vehicle id to the count of its photos that are being captured or resized. */
export const photoPreparationStore = createStore(() => ({}));

export function getPreparingCount(vehicleId) {
  return photoPreparationStore.getState()[vehicleId] ?? 0;
}

export function addToPreparingCount(vehicleId, delta) {
  photoPreparationStore.setState({ [vehicleId]: getPreparingCount(vehicleId) + delta });
}

import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '../context/DeviceContext';
import { ignoreError } from '../sync/concurrency';
import { formatCount } from '../utils/numbers';
import { formatVehicleTitle } from '../utils/vehicleText';
import { usePhotoIntake } from './usePhotoIntake';
import { useSession } from './useSession';
import { useToast } from './useToast';
import { useVehicle } from './useVehicle';

/** Returns the key that holds the id of the vehicle whose picker is open. */
function usePickerStorageKey() {
  return `photoPickerVehicleId:${useSession().user.id}`;
}

/** Returns `pickPhotos()`, which adds the photos that the user selects, in the order selected. */
export function usePhotoLibrary(vehicleId) {
  const { keyValueStore, photoLibrary } = useDevice();
  const { remainingCount, addPhoto } = usePhotoIntake(vehicleId);
  const storageKey = usePickerStorageKey();
  const toast = useToast();

  return async function pickPhotos() {
    try {
      await keyValueStore.setItem(storageKey, vehicleId).catch(ignoreError);
      const sources = await photoLibrary.pickPhotos({ limit: remainingCount });
      sources.forEach((source) => addPhoto(() => source));
    } catch {
      toast.showError("Those photos couldn't be opened. Try again.");
    } finally {
      await keyValueStore.removeItem(storageKey).catch(ignoreError);
    }
  };
}

/** Adds the photos that were selected while Android had destroyed the app behind the picker. */
export function usePendingPhotoRecovery() {
  const { keyValueStore, photoLibrary } = useDevice();
  const [selection, setSelection] = useState(null);
  const { vehicle } = useVehicle(selection?.vehicleId);
  const { addPhoto } = usePhotoIntake(selection?.vehicleId);
  const storageKey = usePickerStorageKey();
  const toast = useToast();

  useEffect(() => {
    async function loadSelection() {
      const vehicleId = await keyValueStore.getItem(storageKey);
      if (!vehicleId) return;
      const sources = await photoLibrary.getPendingPhotos();
      if (sources.length > 0) setSelection({ vehicleId, sources });
      await keyValueStore.removeItem(storageKey);
    }
    loadSelection().catch(ignoreError);
  }, [keyValueStore, photoLibrary, storageKey]);

  const addSelection = useEffectEvent(async () => {
    const results = await Promise.all(selection.sources.map((source) => addPhoto(() => source)));
    if (results.every(Boolean)) {
      toast.showSuccess(
        `Added ${formatCount(results.length, 'photo')} to ${formatVehicleTitle(vehicle)}`,
      );
    }
  });

  const isVehicleLoaded = vehicle !== null;
  useEffect(() => {
    if (isVehicleLoaded) addSelection().then(() => setSelection(null));
  }, [isVehicleLoaded]);
}

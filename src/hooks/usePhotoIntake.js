import { useStore } from 'zustand';

import { MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE } from '../constants/photos';
import { useDevice } from '../context/DeviceContext';
import {
  addToPreparingCount,
  getPreparingCount,
  photoPreparationStore,
} from '../stores/photoPreparationStore';
import { ignoreError } from '../sync/concurrency';
import { usePhotos } from './usePhotos';
import { useToast } from './useToast';
import { useVehicle } from './useVehicle';

/**
 * Adds photos to a vehicle within the limit. A photo counts toward `photoCount` from the moment it
 * is requested, although it reaches the upload queue only after its capture and resize.
 */
export function usePhotoIntake(vehicleId) {
  const { fileStore } = useDevice();
  const toast = useToast();
  const { vehicle } = useVehicle(vehicleId);
  const { photos, addPhotos } = usePhotos(vehicleId);
  const preparingCount = useStore(photoPreparationStore, () => getPreparingCount(vehicleId));
  // `photos` lacks the server's photos until their list loads, and `photoCount` lacks failed ones.
  const storedCount = Math.max(photos.length, vehicle?.photoCount ?? 0);

  /**
   * Queues the `{uri}` that `getSource()` resolves to, even if the caller unmounts meanwhile.
   * Resolves to whether it was queued, and shows a toast when it was not.
   */
  async function addPhoto(getSource) {
    if (storedCount + getPreparingCount(vehicleId) >= MAX_PHOTO_COUNT) {
      toast.showError(PHOTO_LIMIT_MESSAGE);
      return false;
    }
    addToPreparingCount(vehicleId, 1);
    try {
      const { uri } = await getSource();
      // The OS keeps a full-size original in the cache directory until the disk is nearly full.
      await addPhotos([uri]).finally(() => fileStore.deleteTemporaryFile(uri).catch(ignoreError));
      return true;
    } catch (error) {
      toast.showError(error.message);
      return false;
    } finally {
      addToPreparingCount(vehicleId, -1);
    }
  }

  const photoCount = storedCount + preparingCount;
  return {
    photoCount,
    preparingCount,
    remainingCount: Math.max(0, MAX_PHOTO_COUNT - photoCount),
    addPhoto,
  };
}

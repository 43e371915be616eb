import { isLastListablePhoto } from '../utils/photos';
import { useConfirm } from './useConfirm';
import { usePhotos } from './usePhotos';
import { useToast } from './useToast';
import { useVehicle } from './useVehicle';
import { useVehicleActions } from './useVehicleActions';

const DELETE_PROMPT = {
  title: 'Delete this photo?',
  message: "It's removed for everyone, and can't be brought back.",
  confirmLabel: 'Delete photo',
};

const UNPUBLISH_PROMPT = {
  title: 'This is the only photo',
  message:
    'A published vehicle needs one. Add another photo first, or take the vehicle off the website.',
  confirmLabel: 'Unpublish and delete',
  cancelLabel: 'Keep photo',
};

/** Returns the actions on existing photos. Each resolves to whether it ran, and toasts a failure. */
export function usePhotoActions(vehicleId) {
  const { vehicle } = useVehicle(vehicleId);
  const { photos, reorderPhotos, deletePhoto, retryPhoto } = usePhotos(vehicleId);
  const { changeStatus } = useVehicleActions();
  const confirm = useConfirm();
  const toast = useToast();

  async function runAction(action) {
    try {
      await action();
      return true;
    } catch (error) {
      toast.showError(error.message);
      return false;
    }
  }

  async function requestDelete(photoId) {
    const mustUnpublish = vehicle.status === 'published' && isLastListablePhoto(photos, photoId);
    if (!(await confirm(mustUnpublish ? UNPUBLISH_PROMPT : DELETE_PROMPT))) return false;
    return runAction(async () => {
      if (mustUnpublish) await changeStatus(vehicleId, 'unpublish');
      await deletePhoto(photoId);
    });
  }

  return {
    requestDelete,
    saveOrder: (photoIds) => runAction(() => reorderPhotos(photoIds)),
    retryUpload: (photoId) => runAction(() => retryPhoto(photoId)),
  };
}

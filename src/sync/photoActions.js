import { buildPendingChange, requeueChange } from './changes';

export function createPhotoActions({ outbox, uploadQueue, generateUuid }) {
  const selectUploads = (changes, photoId) =>
    changes.filter((change) => change.type === 'uploadPhoto' && change.photoId === photoId);

  function reorderPhotos(vehicle, photoIds) {
    const reorder = { type: 'reorderPhotos', photoIds };
    return outbox.addChange(buildPendingChange(generateUuid(), vehicle, reorder));
  }

  /**
   * Cancels a pending upload. Unless the server rejected it, a delete is queued as well, because
   * an earlier attempt may have succeeded with its response lost.
   */
  function deletePhoto(vehicle, photoId) {
    return outbox.commitEdit((changes) => {
      const uploads = selectUploads(changes, photoId);
      if (uploads.some((upload) => upload.state === 'failed')) {
        return { remove: uploads };
      }
      const deletion = buildPendingChange(generateUuid(), vehicle, {
        type: 'deletePhoto',
        photoId,
      });
      return { put: [deletion], remove: uploads };
    });
  }

  function retryPhoto(photoId) {
    return outbox.commitEdit((changes) => ({
      put: selectUploads(changes, photoId).map((upload) => requeueChange(upload)),
    }));
  }

  return { addPhotos: uploadQueue.addPhotos, reorderPhotos, deletePhoto, retryPhoto };
}

/** Returns the ids of `photos` after the one at `fromIndex` moves to `toIndex`. */
export function getMovedPhotoIds(photos, fromIndex, toIndex) {
  const photoIds = photos.map((photo) => photo.id);
  const [movedId] = photoIds.splice(fromIndex, 1);
  photoIds.splice(toIndex, 0, movedId);
  return photoIds;
}

function getListablePhotos(photos) {
  return photos.filter((photo) => photo.uploadState !== 'failed');
}

/** A failed upload never reaches the listing, so it is not primary even in the first position. */
export function getPrimaryPhoto(photos) {
  return getListablePhotos(photos)[0] ?? null;
}

/** A waiting upload counts as a remaining photo, because it is sent before a later delete. */
export function isLastListablePhoto(photos, photoId) {
  const listablePhotos = getListablePhotos(photos);
  return listablePhotos.length === 1 && listablePhotos[0].id === photoId;
}

/** Counts the photos that are on their way to the server. A failed upload is not. */
export function countUnsentPhotos(photos) {
  return getListablePhotos(photos).filter((photo) => photo.uploadState !== 'done').length;
}

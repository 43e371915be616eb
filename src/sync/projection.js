import { VEHICLE_FIELDS } from '../constants/vehicleFields';
import { mergePatches, UNSENT_VERSION } from './changes';

const EMPTY_FIELDS = Object.fromEntries(Object.keys(VEHICLE_FIELDS).map((name) => [name, null]));

function buildUnsentDraft({ vehicleId, locationId, vehicleSummary, createdAt, localDate }) {
  return {
    ...EMPTY_FIELDS,
    id: vehicleId,
    locationId,
    vin: vehicleSummary.vin,
    status: 'draft',
    condition: 'used',
    stockDate: localDate,
    disclaimerIds: [],
    version: UNSENT_VERSION,
    changeSequence: 0,
    photoCount: 0,
    thumbnailUrl: null,
    createdAt,
    updatedAt: createdAt,
    updatedBy: '',
    publishedAt: null,
  };
}

function getUploadState({ state }) {
  return { sent: 'uploading', failed: 'failed' }[state] ?? 'pending';
}

function applyPhotoChange(photos, change, getLocalUri) {
  if (change.type === 'uploadPhoto' && !photos.some((photo) => photo.id === change.photoId)) {
    const uri = getLocalUri(change.fileName);
    const photo = {
      id: change.photoId,
      url: uri,
      thumbnailUrl: uri,
      width: change.width,
      height: change.height,
      uploadState: getUploadState(change),
      errorMessage: change.error?.message,
    };
    return [...photos, photo];
  }
  if (change.type === 'deletePhoto' && change.state !== 'failed') {
    return photos.filter((photo) => photo.id !== change.photoId);
  }
  if (change.type === 'reorderPhotos' && change.state !== 'failed') {
    // As on the server, photos that the order does not name follow those that it does.
    return [
      ...change.photoIds.flatMap((id) => photos.find((photo) => photo.id === id) ?? []),
      ...photos.filter((photo) => !change.photoIds.includes(photo.id)),
    ];
  }
  return photos;
}

/** Returns `serverPhotos` with one vehicle's pending `changes` applied in order. */
export function projectPhotos(serverPhotos, changes, getLocalUri) {
  return changes.reduce(
    (photos, change) => applyPhotoChange(photos, change, getLocalUri),
    serverPhotos,
  );
}

/** Returns true when `photoList` reflects every change that the cached `vehicle` does. */
export function isPhotoListCurrent(vehicle, photoList) {
  return photoList ? photoList.changeSequence >= vehicle.changeSequence : vehicle.photoCount === 0;
}

function projectPhotoSummary(vehicle, photoList, changes, getLocalUri) {
  const serverPhotos = photoList?.items ?? [];
  const photos = projectPhotos(serverPhotos, changes, getLocalUri).filter(
    (photo) => photo.uploadState !== 'failed',
  );
  const thumbnailUrl = photos[0]?.thumbnailUrl ?? null;
  if (isPhotoListCurrent(vehicle, photoList)) {
    return { photoCount: photos.length, thumbnailUrl };
  }
  // The list is stale or absent, so only the difference that `changes` make to it is known.
  const isPrimaryKnown = serverPhotos.length > 0 || vehicle.photoCount === 0;
  const hasNewPrimary = isPrimaryKnown && photos[0] !== serverPhotos[0];
  return {
    photoCount: Math.max(0, vehicle.photoCount + photos.length - serverPhotos.length),
    thumbnailUrl: hasNewPrimary ? thumbnailUrl : vehicle.thumbnailUrl,
  };
}

export function getSyncState(changes) {
  const hasState = (state) => changes.some((change) => change.state === state);
  return ['conflict', 'failed'].find(hasState) ?? (changes.length > 0 ? 'queued' : null);
}

/**
 * Returns what a screen shows: the cached `serverVehicle` with its pending `changes` applied.
 * Returns null when there is neither a cached record nor a pending create.
 */
export function projectVehicle({ serverVehicle, photoList, changes, getLocalUri }) {
  const create = changes.find((change) => change.type === 'create');
  if (!serverVehicle && !create) {
    return null;
  }
  const vehicle = serverVehicle ?? buildUnsentDraft(create);
  return {
    ...vehicle,
    ...mergePatches(changes),
    ...projectPhotoSummary(vehicle, photoList, changes, getLocalUri),
    syncState: getSyncState(changes),
  };
}

import { withIdempotencyKey } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['PhotoList']>} */
export async function listPhotos(client, vehicleId) {
  const response = await client.get(`/vehicles/${vehicleId}/photos`);
  return response.data;
}

/** `filePart` comes from the file store. `onProgress` receives a fraction from 0 to 1. */
export async function uploadPhoto(client, vehicleId, { id, filePart, onProgress }, idempotencyKey) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', filePart);
  await client.post(`/vehicles/${vehicleId}/photos`, form, {
    ...withIdempotencyKey(idempotencyKey),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** @returns {Promise<Schemas['PhotoList']>} */
export async function reorderPhotos(client, vehicleId, photoIds, idempotencyKey) {
  const path = `/vehicles/${vehicleId}/photos/order`;
  const response = await client.put(path, { photoIds }, withIdempotencyKey(idempotencyKey));
  return response.data;
}

export async function deletePhoto(client, vehicleId, photoId, idempotencyKey) {
  const path = `/vehicles/${vehicleId}/photos/${photoId}`;
  await client.delete(path, withIdempotencyKey(idempotencyKey));
}

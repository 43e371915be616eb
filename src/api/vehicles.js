import { withIdempotencyKey } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const VIN_LOOKUP_TIMEOUT_MS = 3_000;

/**
 * @param {{status?: string, q?: string, sort?: string, limit?: number, cursor?: string}} params
 * @returns {Promise<Schemas['VehiclePage']>}
 */
export async function listVehicles(client, locationId, params) {
  const response = await client.get(`/locations/${locationId}/vehicles`, { params });
  return response.data;
}

/**
 * @param {{afterSequence: number, limit?: number, cursor?: string}} params
 * @returns {Promise<Schemas['VehiclePage']>}
 */
export async function listVehicleChanges(client, locationId, params) {
  const response = await client.get(`/locations/${locationId}/changes`, { params });
  return response.data;
}

/**
 * The timeout is short because the scanner waits for the result.
 * @returns {Promise<Schemas['Vehicle'] | undefined>}
 */
export async function findVehicleByVin(client, locationId, vin) {
  const response = await client.get(`/locations/${locationId}/vehicles`, {
    params: { q: vin },
    timeout: VIN_LOOKUP_TIMEOUT_MS,
  });
  return response.data.items.find((vehicle) => vehicle.vin === vin);
}

/** @returns {Promise<Schemas['Vehicle']>} */
export async function getVehicle(client, vehicleId) {
  const response = await client.get(`/vehicles/${vehicleId}`);
  return response.data;
}

/**
 * @param {Schemas['NewVehicle']} newVehicle
 * @returns {Promise<Schemas['SavedVehicle']>}
 */
export async function createVehicle(client, newVehicle, idempotencyKey) {
  const response = await client.post('/vehicles', newVehicle, withIdempotencyKey(idempotencyKey));
  return response.data;
}

/**
 * @param {Schemas['VehicleUpdate']} update
 * @returns {Promise<Schemas['SavedVehicle']>}
 */
export async function updateVehicle(client, vehicleId, update, idempotencyKey) {
  const path = `/vehicles/${vehicleId}`;
  const response = await client.patch(path, update, withIdempotencyKey(idempotencyKey));
  return response.data;
}

/**
 * @param {'publish' | 'unpublish' | 'sell' | 'archive' | 'restore'} action
 * @returns {Promise<Schemas['SavedVehicle']>}
 */
export async function changeVehicleStatus(client, vehicleId, action) {
  const response = await client.post(`/vehicles/${vehicleId}/${action}`);
  return response.data;
}

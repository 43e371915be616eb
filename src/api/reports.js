/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ActivityPage']>} */
export async function listLocationActivity(client, locationId, cursor) {
  const response = await client.get(`/locations/${locationId}/activity`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<Schemas['ActivityPage']>} */
export async function listVehicleActivity(client, vehicleId, cursor) {
  const response = await client.get(`/vehicles/${vehicleId}/activity`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<Schemas['LocationStatistics']>} */
export async function getLocationStatistics(client, locationId) {
  const response = await client.get(`/locations/${locationId}/statistics`);
  return response.data;
}

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['LocationDetails']} details */
export async function updateLocationDetails(client, locationId, details) {
  await client.put(`/locations/${locationId}`, details);
}

/** @param {Schemas['FinanceDefaults']} defaults */
export async function updateFinanceDefaults(client, locationId, defaults) {
  await client.put(`/locations/${locationId}/finance-settings`, defaults);
}

/** @param {Schemas['DisclaimerRequest']} content */
export async function createDisclaimer(client, locationId, content) {
  await client.post(`/locations/${locationId}/disclaimers`, content);
}

/** @param {Schemas['DisclaimerRequest']} content */
export async function updateDisclaimer(client, locationId, disclaimerId, content) {
  await client.put(`/locations/${locationId}/disclaimers/${disclaimerId}`, content);
}

export async function deleteDisclaimer(client, locationId, disclaimerId) {
  await client.delete(`/locations/${locationId}/disclaimers/${disclaimerId}`);
}

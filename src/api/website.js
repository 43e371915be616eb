/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Website']>} */
export async function getWebsite(client, locationId) {
  const response = await client.get(`/locations/${locationId}/website`);
  return response.data;
}

/** @returns {Promise<Schemas['Webhook']>} */
export async function saveWebhook(client, locationId, url) {
  const response = await client.put(`/locations/${locationId}/webhook`, { url });
  return response.data;
}

export async function deleteWebhook(client, locationId) {
  await client.delete(`/locations/${locationId}/webhook`);
}

/** @returns {Promise<Schemas['WebhookDelivery']>} */
export async function sendTestWebhook(client, locationId) {
  const response = await client.post(`/locations/${locationId}/webhook/test`);
  return response.data;
}

/** @returns {Promise<Schemas['ListingStatus']>} */
export async function getListingStatus(client, vehicleId) {
  const response = await client.get(`/vehicles/${vehicleId}/listing`);
  return response.data;
}

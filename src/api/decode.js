/** @typedef {import('./schema').components['schemas']} Schemas */

// Shorter than the default, because the user is looking at blank fields until it answers.
const DECODE_TIMEOUT_MS = 6000;

/** @returns {Promise<Schemas['DecodedVin']>} */
export async function decodeVin(client, vin, locationId) {
  const options = { params: { locationId }, timeout: DECODE_TIMEOUT_MS };
  return (await client.get(`/decode/${vin}`, options)).data;
}

/** @returns {Promise<Schemas['StockNumberSuggestion']>} */
export async function suggestStockNumber(client, locationId, condition) {
  const options = { params: { condition }, timeout: DECODE_TIMEOUT_MS };
  return (await client.get(`/locations/${locationId}/next-stock-number`, options)).data;
}

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Feed']>} */
export async function getFeed(client) {
  const response = await client.get('/feed');
  return response.data;
}

export async function markFeedRead(client) {
  await client.post('/feed/read');
}

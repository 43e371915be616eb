/** @typedef {import('./schema').components['schemas']} Schemas */

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** @returns {Promise<Schemas['Profile']>} */
export async function getProfile(client) {
  const response = await client.get('/me');
  return response.data;
}

/**
 * @param {Schemas['ProfilePatch']} patch
 * @returns {Promise<Schemas['User']>}
 */
export async function updateProfile(client, patch) {
  const response = await client.patch('/me', patch);
  return response.data;
}

export async function revokeSession(client) {
  await client.post('/auth/logout', undefined, { timeout: SIGN_OUT_TIMEOUT_MS });
}

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['PasswordSignInRequest']} credentials
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function signInWithPassword(client, credentials) {
  const response = await client.post('/auth/login', credentials);
  return response.data;
}

/**
 * @param {Schemas['MfaChallengeRequest']} request
 * @returns {Promise<Schemas['SessionToken']>}
 */
export async function completeMfaChallenge(client, request) {
  const response = await client.post('/auth/mfa', request);
  return response.data;
}

/** @returns {Promise<Schemas['PasskeyChallenge']>} */
export async function startPasskeySignIn(client) {
  const response = await client.post('/auth/passkey/options');
  return response.data;
}

/**
 * @param {Schemas['PasskeyResponse']} request
 * @returns {Promise<Schemas['SessionToken']>}
 */
export async function completePasskeySignIn(client, request) {
  const response = await client.post('/auth/passkey/verify', request);
  return response.data;
}

export async function requestPasswordReset(client, email) {
  await client.post('/auth/password/forgot', { email });
}

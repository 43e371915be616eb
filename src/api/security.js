/** @typedef {import('./schema').components['schemas']} Schemas */

export async function reauthenticateUser(client, password) {
  await client.post('/auth/reauthenticate', { password });
}

/** @param {Schemas['PasswordChangeRequest']} request */
export async function changePassword(client, request) {
  await client.put('/me/password', request);
}

/** @returns {Promise<Schemas['MfaEnrollment']>} */
export async function startMfaEnrollment(client) {
  const response = await client.post('/me/mfa/enrollment');
  return response.data;
}

/** @returns {Promise<Schemas['RecoveryCodes']>} */
export async function completeMfaEnrollment(client, code) {
  const response = await client.post('/me/mfa', { code });
  return response.data;
}

export async function removeMfa(client) {
  await client.delete('/me/mfa');
}

/** @returns {Promise<Schemas['Passkey'][]>} */
export async function listPasskeys(client) {
  const response = await client.get('/me/passkeys');
  return response.data.items;
}

/** @returns {Promise<Schemas['PasskeyChallenge']>} */
export async function startPasskeyRegistration(client) {
  const response = await client.post('/auth/passkey/register/options');
  return response.data;
}

/**
 * @param {Schemas['PasskeyResponse']} request
 * @returns {Promise<Schemas['Passkey']>}
 */
export async function completePasskeyRegistration(client, request) {
  const response = await client.post('/auth/passkey/register', request);
  return response.data;
}

export async function deletePasskey(client, passkeyId) {
  await client.delete(`/me/passkeys/${passkeyId}`);
}

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Team']>} */
export async function getTeam(client, locationId) {
  const response = await client.get(`/locations/${locationId}/members`);
  return response.data;
}

/** @param {Schemas['Role']} role */
export async function changeMemberRole(client, locationId, userId, role) {
  await client.put(`/locations/${locationId}/members/${userId}`, { role });
}

export async function removeMember(client, locationId, userId) {
  await client.delete(`/locations/${locationId}/members/${userId}`);
}

/** @param {Schemas['InvitationRequest']} request */
export async function createInvitation(client, locationId, request) {
  await client.post(`/locations/${locationId}/invitations`, request);
}

export async function resendInvitation(client, locationId, invitationId) {
  await client.post(`/locations/${locationId}/invitations/${invitationId}/resend`);
}

export async function deleteInvitation(client, locationId, invitationId) {
  await client.delete(`/locations/${locationId}/invitations/${invitationId}`);
}

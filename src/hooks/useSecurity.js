import { useQuery, useQueryClient } from '@tanstack/react-query';

import * as securityApi from '../api/security';
import { useDevice } from '../context/DeviceContext';
import { createPasskeyError } from '../utils/passkeyErrors';
import { useApiClient } from './useApiClient';
import { useProfileChange } from './useProfileChange';

const PASSKEYS_QUERY_KEY = ['passkeys'];
const PASSKEY_FAILURE_MESSAGE =
  "Couldn't create a passkey. This device may already have one, or need face, fingerprint or PIN unlock turned on.";

export function usePasskeyList() {
  const client = useApiClient();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: () => securityApi.listPasskeys(client),
  });
}

/** Each action rejects with an error whose message is for the user. */
export function useSecurityActions() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { passkeys } = useDevice();
  const applyProfileChange = useProfileChange();

  async function applyPasskeyChange(request) {
    const result = await applyProfileChange(request);
    await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
    return result;
  }

  /** Resolves to the new passkey, or to null if the user cancels the system prompt. */
  async function addPasskey() {
    const { challengeId, options } = await securityApi.startPasskeyRegistration(client);
    const credential = await passkeys.createCredential(options).catch((cause) => {
      throw createPasskeyError(cause, PASSKEY_FAILURE_MESSAGE);
    });
    if (!credential) return null;
    return applyPasskeyChange(
      securityApi.completePasskeyRegistration(client, { challengeId, credential }),
    );
  }

  return {
    addPasskey,
    deletePasskey: (passkeyId) => applyPasskeyChange(securityApi.deletePasskey(client, passkeyId)),
    reauthenticateUser: (password) => securityApi.reauthenticateUser(client, password),
    changePassword: (request) => securityApi.changePassword(client, request),
    startMfaEnrollment: () => securityApi.startMfaEnrollment(client),
    completeMfaEnrollment: (code) =>
      applyProfileChange(securityApi.completeMfaEnrollment(client, code)),
    removeMfa: () => applyProfileChange(securityApi.removeMfa(client)),
  };
}

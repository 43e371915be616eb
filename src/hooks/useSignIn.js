import * as authApi from '../api/auth';
import { useDevice } from '../context/DeviceContext';
import { createPasskeyError } from '../utils/passkeyErrors';
import { useApiClient } from './useApiClient';
import { useSession } from './useSession';

const PASSKEY_FAILURE_MESSAGE =
  "Couldn't use a passkey on this device. Sign in with your password.";

/** Each action rejects with an error whose message is for the user. */
export function useSignIn() {
  const client = useApiClient();
  const { passkeys } = useDevice();
  const { startSession } = useSession();

  /** Resolves to the challenge id if a code must follow, and otherwise to null. */
  async function signInWithPassword({ email, password }) {
    const result = await authApi.signInWithPassword(client, { email: email.trim(), password });
    if (result.mfaRequired) return result.challengeId;
    await startSession(result.token);
    return null;
  }

  async function completeMfaChallenge(challengeId, code) {
    const { token } = await authApi.completeMfaChallenge(client, { challengeId, code });
    await startSession(token);
  }

  /** Resolves without signing in if the user cancels the system prompt. */
  async function signInWithPasskey() {
    const { challengeId, options } = await authApi.startPasskeySignIn(client);
    const credential = await passkeys.getCredential(options).catch((cause) => {
      throw createPasskeyError(cause, PASSKEY_FAILURE_MESSAGE);
    });
    if (!credential) return;
    const { token } = await authApi.completePasskeySignIn(client, { challengeId, credential });
    await startSession(token);
  }

  return {
    signInWithPassword,
    completeMfaChallenge,
    signInWithPasskey,
    requestPasswordReset: (email) => authApi.requestPasswordReset(client, email),
  };
}

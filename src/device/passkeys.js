import * as Passkeys from 'react-native-passkeys';

import { runWhileBusy } from '../stores/busyStore';

/**
 * `options` is WebAuthn's JSON form of the `publicKey` options. Both ceremonies resolve to the
 * credential's JSON form, or to null when the user cancels the system prompt.
 */
export const passkeys = {
  isSupported: () => Passkeys.isSupported(),
  createCredential: (options) => runCeremony(() => Passkeys.create(options)),
  getCredential: (options) => runCeremony(() => Passkeys.get(options)),
};

async function runCeremony(showPrompt) {
  try {
    return await runWhileBusy(showPrompt);
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

// The library reports a cancellation in `code` on iOS and in `message` on Android.
function isCancellation(error) {
  return error.code === 'ERR_USER_CANCELLED' || error.message.includes('UserCancelled');
}

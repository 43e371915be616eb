/** Returns an error with a message for the user, for the passkey module's rejection `cause`. */
export function createPasskeyError(cause, defaultMessage) {
  return new Error(describeCause(cause) ?? defaultMessage, { cause });
}

function describeCause({ code, message }) {
  // On iOS, the module refuses a device that has only a passcode.
  if (code === 'ERR_BIOMETRIC') return 'Turn on Face ID or Touch ID to use a passkey.';
  // Android rejects instead of showing a prompt with nothing to choose.
  if (message.includes('NoCredentials')) {
    return 'No passkey on this device. Sign in with your password, then set one up.';
  }
  return null;
}

const CREDENTIALS_KEY = 'lotside.session';
const INSTALL_MARKER_KEY = 'lotside/installed';

/** Keeps `{token, userId}` in the secure store. */
export function createCredentialStore({ secureStore, keyValueStore }) {
  return {
    /** Rejects while the phone is locked. */
    async loadCredentials() {
      // The iOS keychain survives a reinstall, and the key-value store does not.
      if ((await keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
        await secureStore.deleteItem(CREDENTIALS_KEY);
        return null;
      }
      return JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
    },
    async saveCredentials(credentials) {
      await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      await keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
    },
    deleteCredentials: () => secureStore.deleteItem(CREDENTIALS_KEY),
  };
}

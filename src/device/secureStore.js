import * as SecureStore from 'expo-secure-store';

import { keyValueStore } from './keyValueStore';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain survives a reinstall and AsyncStorage does not, so an entry with no marker
// belongs to an earlier installation.
const getMarkerKey = (key) => `secureStoreMarker:${key}`;

export const secureStore = {
  /** Resolves to null when `key` is absent. A rejection means unreadable now, not absent. */
  async getItem(key) {
    if ((await keyValueStore.getItem(getMarkerKey(key))) === null) {
      await secureStore.deleteItem(key);
      return null;
    }
    return SecureStore.getItemAsync(key, OPTIONS);
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await keyValueStore.setItem(getMarkerKey(key), 'true');
  },

  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

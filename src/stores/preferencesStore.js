import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** Device preferences. They outlive a session; call `persist.rehydrate()` to load them. */
export function createPreferencesStore(keyValueStore) {
  const storage = {
    getItem: (key) => keyValueStore.getItem(key),
    // With a full disk, a preference still applies until the app closes.
    setItem: (key, value) => keyValueStore.setItem(key, value).catch(() => {}),
    removeItem: (key) => keyValueStore.removeItem(key),
  };
  return createStore(
    persist(() => ({ themePreference: 'system', locationIdByUserId: {} }), {
      name: 'lotside/preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

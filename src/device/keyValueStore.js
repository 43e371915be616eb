import AsyncStorage from '@react-native-async-storage/async-storage';

import { runWhileBusy } from '../stores/busyStore';

/** AsyncStorage, for small values: Android holds 6 MB in all and about 2 MB a key. */
export const keyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  setItem: (key, value) => runWhileBusy(() => AsyncStorage.setItem(key, value)),
  multiSet: (entries) => runWhileBusy(() => AsyncStorage.multiSet(entries)),
  removeItem: (key) => runWhileBusy(() => AsyncStorage.removeItem(key)),
  multiRemove: (keys) => runWhileBusy(() => AsyncStorage.multiRemove(keys)),
};

/** Returns a `device.secureStore` that keeps its entries, unencrypted, in `keyValueStore`. */
export function createPrefixedSecureStore(keyValueStore) {
  return {
    getItem: (key) => keyValueStore.getItem(`secureStore:${key}`),
    setItem: (key, value) => keyValueStore.setItem(`secureStore:${key}`, value),
    deleteItem: (key) => keyValueStore.removeItem(`secureStore:${key}`),
  };
}

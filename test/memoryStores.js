// This module imports nothing from React Native, so it also runs in plain Node.

function requireFreeSpace(disk) {
  if (disk.isFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}

/**
 * Returns an in-memory `device.fileStore`. Writes reject while `disk.isFull` is true.
 * `readSource(uri)` supplies the content of an imported file, and `toUploadPart(content, name)`
 * its multipart value, such as a Blob for a real server.
 */
export function createMemoryFileStore({
  disk = { isFull: false },
  readSource = (uri) => uri,
  toUploadPart = (content, name) => ({ uri: content, name, type: 'image/jpeg' }),
} = {}) {
  const files = new Map();
  const deletedTemporaryUris = [];
  return {
    files,
    deletedTemporaryUris,
    async importFile(uri, name) {
      requireFreeSpace(disk);
      files.set(name, await readSource(uri));
    },
    getUri: async (name) => `file:///documents/${name}`,
    async getUploadPart(name) {
      if (!files.has(name)) {
        throw new Error(`file ${name} does not exist`);
      }
      return toUploadPart(files.get(name), name);
    },
    readText: async (name) => files.get(name) ?? null,
    async writeText(name, text) {
      requireFreeSpace(disk);
      files.set(name, text);
    },
    async deleteFile(name) {
      files.delete(name);
    },
    async deleteTemporaryFile(uri) {
      deletedTemporaryUris.push(uri);
    },
    async listFiles(directory) {
      return [...files.keys()].filter((name) => name.slice(0, name.lastIndexOf('/')) === directory);
    },
  };
}

/** Returns an in-memory AsyncStorage. Writes reject while `disk.isFull` is true. */
export function createMemoryKeyValueStore({ disk = { isFull: false } } = {}) {
  const values = new Map();
  const store = {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => store.multiSet([[key, value]]),
    removeItem: (key) => store.multiRemove([key]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      requireFreeSpace(disk);
      entries.forEach(([key, value]) => values.set(key, value));
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return store;
}

/** Returns an in-memory `device.secureStore`. Reads reject while `isLocked` is true, as on iOS. */
export function createMemorySecureStore() {
  const { getItem, setItem, removeItem } = createMemoryKeyValueStore();
  const store = {
    isLocked: false,
    async getItem(key) {
      if (store.isLocked) {
        throw new Error(`read ${key}: user interaction is not allowed`);
      }
      return getItem(key);
    },
    setItem,
    deleteItem: removeItem,
  };
  return store;
}

/**
 * Returns a `device.network` or `device.appState`. Like the native adapters, it calls a new
 * listener with the current value, and then with each value passed to `emit`.
 */
export function createStatusEmitter(initialValue = true) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

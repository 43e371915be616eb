import { createStore, del, get, keys, set } from 'idb-keyval';

const files = createStore('lotside-preview', 'files');

// A file keeps one URL, so that an image that shows it does not reload on each render.
const objectUrlsByName = new Map();

/** A `device.fileStore` on IndexedDB. Like a phone's files, it survives a restart of the app. */
export const browserFileStore = {
  async importFile(uri, name) {
    const response = await fetch(uri);
    await set(name, await response.blob(), files);
  },

  async getUri(name) {
    if (!objectUrlsByName.has(name)) {
      const blob = (await get(name, files)) ?? new Blob();
      objectUrlsByName.set(name, URL.createObjectURL(blob));
    }
    return objectUrlsByName.get(name);
  },

  async getUploadPart(name) {
    const blob = await get(name, files);
    if (!blob) {
      throw new Error(`file ${name} does not exist`);
    }
    return blob;
  },

  readText: async (name) => (await get(name, files)) ?? null,

  writeText: (name, text) => set(name, text, files),

  async deleteFile(name) {
    objectUrlsByName.delete(name);
    await del(name, files);
  },

  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  async listFiles(directory) {
    const names = await keys(files);
    return names.filter((name) => name.slice(0, name.lastIndexOf('/')) === directory);
  },
};

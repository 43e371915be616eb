import { Directory, File, Paths } from 'expo-file-system';

import { runWhileBusy } from '../stores/busyStore';

const TEMPORARY_FILE_NAME = 'fileStore.tmp';

function getFile(name) {
  return new File(Paths.document, name);
}

function prepareDestination(name) {
  const file = getFile(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(file) {
  if (file.exists) {
    file.delete();
  }
}

/**
 * Durable files in the document directory. A name is relative, such as 'uploads/<id>.jpg'.
 * Persist names and never URIs, because the iOS container path changes when the app is updated.
 */
export const fileStore = {
  /** Moves the file at `uri`, usually in the cache directory that the OS purges, to `name`. */
  importFile(uri, name) {
    return runWhileBusy(() => new File(uri).move(prepareDestination(name), { overwrite: true }));
  },

  async getUri(name) {
    return getFile(name).uri;
  },

  /** Resolves to the FormData value that uploads the JPEG `name`. */
  async getUploadPart(name) {
    const file = getFile(name);
    // XMLHttpRequest reports a missing file as a network error, which callers retry forever.
    if (!file.exists) {
      throw new Error(`file ${name} does not exist`);
    }
    return { uri: file.uri, name: file.name, type: 'image/jpeg' };
  },

  /** Resolves to null when `name` does not exist. */
  async readText(name) {
    const file = getFile(name);
    return file.exists ? file.text() : null;
  },

  /** Replaces `name` without ever leaving it truncated. Concurrent calls apply in call order. */
  async writeText(name, text) {
    const temporaryFile = new File(Paths.cache, TEMPORARY_FILE_NAME);
    temporaryFile.write(text);
    temporaryFile.moveSync(prepareDestination(name), { overwrite: true });
  },

  /** Does nothing when `name` does not exist. */
  async deleteFile(name) {
    deleteIfExists(getFile(name));
  },

  /** Deletes a camera's or picker's output. Ignores a `uri` outside the cache directory. */
  async deleteTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) {
      deleteIfExists(new File(uri));
    }
  },

  /** Resolves to the names of the files directly inside `directoryName`. */
  async listFiles(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryName}/${file.name}`);
  },
};

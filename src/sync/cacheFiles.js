import { createMutex } from './concurrency';

const FORMAT_VERSION = 1;

/** One user's JSON files of server data. Operations run in call order. */
export function createCacheFiles({ fileStore, userId }) {
  const directory = `cache/${userId}`;
  const runExclusive = createMutex();
  const getFileName = (key) => `${directory}/${key}.json`;

  async function listKeys() {
    const fileNames = await fileStore.listFiles(directory);
    return fileNames.flatMap((fileName) => fileName.match(/([^/]+)\.json$/)?.[1] ?? []);
  }

  /** Returns null for a missing, corrupt or other-format file: the server can supply it again. */
  async function readValue(key) {
    try {
      const file = JSON.parse(await fileStore.readText(getFileName(key)));
      return file?.formatVersion === FORMAT_VERSION ? file.value : null;
    } catch {
      return null;
    }
  }

  function writeValue(key, value) {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    return runExclusive(() => fileStore.writeText(getFileName(key), text));
  }

  function deleteValue(key) {
    return runExclusive(() => fileStore.deleteFile(getFileName(key)));
  }

  function deleteAll() {
    return runExclusive(async () => {
      const keys = await listKeys();
      await Promise.all(keys.map((key) => fileStore.deleteFile(getFileName(key))));
    });
  }

  return { listKeys, readValue, writeValue, deleteValue, deleteAll };
}

import { runWhileBusy } from '../stores/busyStore';
import { buildPendingChange } from './changes';
import { createMutex, ignoreError } from './concurrency';
import { SyncError, throwStorageError } from './errors';

function throwMissingFileError(cause) {
  throw new SyncError('file_missing', 'This photo is no longer on this device.', { cause });
}

function throwUnreadablePhotoError(cause) {
  throw new SyncError(
    'photo_unreadable',
    "A photo wasn't saved. Check this device's storage and add it again.",
    {
      cause,
    },
  );
}

/**
 * Owns the files of one user's unsent photos. Each upload is an 'uploadPhoto' change in the
 * outbox, which orders it among the vehicle's reorders and deletes. Its file exists from before
 * the change is stored until after the change is removed.
 */
export async function openUploadQueue({ outbox, fileStore, imageResizer, generateUuid, userId }) {
  const directory = `uploads/${userId}`;
  const runExclusive = createMutex();
  const urisByFileName = new Map();
  const getFileNames = (changes) => new Set(changes.flatMap((change) => change.fileName ?? []));

  function deleteFile(fileName) {
    urisByFileName.delete(fileName);
    return fileStore.deleteFile(fileName).catch(ignoreError);
  }

  const queuedFileNames = getFileNames(outbox.getChanges());
  for (const fileName of await fileStore.listFiles(directory)) {
    if (queuedFileNames.has(fileName)) {
      urisByFileName.set(fileName, await fileStore.getUri(fileName));
    } else if (outbox.unreadableCount === 0) {
      await deleteFile(fileName);
    }
  }

  outbox.store.subscribe((state, previousState) => {
    const fileNames = getFileNames(state.changes);
    for (const fileName of getFileNames(previousState.changes)) {
      if (!fileNames.has(fileName)) {
        deleteFile(fileName);
      }
    }
  });

  async function enqueuePhoto(vehicle, sourceUri) {
    const { uri, width, height } = await imageResizer
      .resizePhoto(sourceUri)
      .catch(throwUnreadablePhotoError);
    const photoId = generateUuid();
    const fileName = `${directory}/${photoId}.jpg`;
    const upload = { type: 'uploadPhoto', photoId, fileName, width, height };
    try {
      await fileStore.importFile(uri, fileName).catch(throwStorageError);
      urisByFileName.set(fileName, await fileStore.getUri(fileName));
      await outbox.addChange(buildPendingChange(generateUuid(), vehicle, upload));
    } catch (error) {
      await deleteFile(fileName);
      throw error;
    }
  }

  /**
   * Resizes and queues photos one at a time, in call order, because a decoded source can take
   * 200 MB. One failure does not stop the others; the first error is thrown at the end.
   */
  async function addPhotos(vehicle, sourceUris) {
    const tasks = sourceUris.map((uri) => runExclusive(() => enqueuePhoto(vehicle, uri)));
    await runWhileBusy(() => Promise.allSettled(tasks));
    await Promise.all(tasks);
  }

  return {
    addPhotos,
    getUploadPart: (fileName) => fileStore.getUploadPart(fileName).catch(throwMissingFileError),
    getLocalUri: (fileName) => urisByFileName.get(fileName) ?? null,
    /** Resolves once every photo passed to addPhotos so far is queued or has failed. */
    waitUntilIdle: () => runExclusive(() => {}),
  };
}

import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { runWhileBusy } from '../stores/busyStore';

/** The system's photo picker, which needs no permission. A result can be HEIC, with GPS tags. */
export const photoLibrary = {
  /** Resolves to at most `limit` `{uri}` objects, in the order of selection. */
  async pickPhotos({ limit }) {
    // The picker treats a selectionLimit of 0 as unlimited.
    if (limit < 1) {
      return [];
    }
    const result = await runWhileBusy(() =>
      launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
        quality: 1,
      }),
    );
    return getPhotos(result);
  },

  /** Resolves to the selection that was made while Android had destroyed the app's activity. */
  async getPendingPhotos() {
    return getPhotos(await getPendingResultAsync());
  },
};

function getPhotos(result) {
  return (result?.assets ?? []).map(({ uri }) => ({ uri }));
}

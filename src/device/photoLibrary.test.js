import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { isAppBusy } from '../stores/busyStore';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const SELECTION = {
  canceled: false,
  assets: [
    { uri: 'b.heic', width: 0 },
    { uri: 'a.jpg', width: 4032 },
  ],
};

beforeEach(() => launchImageLibraryAsync.mockReset().mockResolvedValue(SELECTION));

test('opens an ordered multi-select of images', async () => {
  await photoLibrary.pickPhotos({ limit: 12 });

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 12,
    quality: 1,
  });
});

test('returns the photos in the order of selection', async () => {
  expect(await photoLibrary.pickPhotos({ limit: 2 })).toEqual([
    { uri: 'b.heic' },
    { uri: 'a.jpg' },
  ]);
});

test('does not open with a limit of 0', async () => {
  await photoLibrary.pickPhotos({ limit: 0 });

  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('returns no photos when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoLibrary.pickPhotos({ limit: 1 })).toEqual([]);
});

test('an open picker defers app updates', async () => {
  const selection = photoLibrary.pickPhotos({ limit: 1 });

  expect(isAppBusy()).toBe(true);
  await selection;
});

test.each([
  ['a selection', SELECTION, [{ uri: 'b.heic' }, { uri: 'a.jpg' }]],
  ['no result', null, []],
  ['an error result', { code: 'ERR_FAILED_TO_READ_FILE', message: 'unreadable' }, []],
])('getPendingPhotos handles %s', async (_, pendingResult, expected) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photoLibrary.getPendingPhotos()).toEqual(expected);
});

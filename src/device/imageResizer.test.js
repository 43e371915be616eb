import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/photo.heic';
const SAVED_PHOTO = { uri: 'file:///cache/photo.jpg', width: 2048, height: 1536 };

/** Mocks a source photo. `memory` counts the native objects that have not been released. */
function mockPhoto(width, height) {
  const memory = { objectCount: 0 };
  function allocateObject(members) {
    memory.objectCount += 1;
    return { ...members, release: () => (memory.objectCount -= 1) };
  }
  const resize = jest.fn().mockReturnThis();
  const saveAsync = jest.fn(async () => SAVED_PHOTO);
  const renderAsync = async () => allocateObject({ width, height, saveAsync });
  ImageManipulator.manipulate.mockImplementation(() => allocateObject({ resize, renderAsync }));
  return { memory, resize, saveAsync };
}

test.each([
  ['only the width of a landscape photo', 8064, 6048, [[{ width: 2048 }]]],
  ['only the height of a portrait photo', 3024, 4032, [[{ height: 2048 }]]],
  ['nothing at exactly 2048 px', 2048, 1536, []],
  ['nothing for a small photo', 640, 480, []],
])('resizes %s', async (_, width, height, expectedCalls) => {
  const { resize } = mockPhoto(width, height);

  await imageResizer.resizePhoto(SOURCE_URI);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('re-encodes even a small photo as JPEG at quality 0.8', async () => {
  const { saveAsync } = mockPhoto(640, 480);

  await imageResizer.resizePhoto(SOURCE_URI);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases every native object when saving fails', async () => {
  const { memory, saveAsync } = mockPhoto(8064, 6048);
  saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(imageResizer.resizePhoto(SOURCE_URI)).rejects.toThrow('ENOSPC');

  expect(memory.objectCount).toBe(0);
});

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_LONG_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/**
 * Re-encodes any photo as a JPEG with no metadata, and resolves to `{uri, width, height}`. Await
 * each call before the next, because a decoded 48 MP photo takes about 195 MB.
 */
async function resizePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let original;
  let resized;
  try {
    // Only the rendered size is reliable: the picker can report 0, or ignore the orientation.
    original = await context.renderAsync();
    const longEdge = original.width >= original.height ? 'width' : 'height';
    if (original[longEdge] > MAX_LONG_EDGE_PIXELS) {
      resized = await context.resize({ [longEdge]: MAX_LONG_EDGE_PIXELS }).renderAsync();
    }
    const { uri, width, height } = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}

export const imageResizer = { resizePhoto };

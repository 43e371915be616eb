import { toBuffer as renderBarcode } from 'bwip-js';
import sharp from 'sharp';

const FRAME = { width: 1280, height: 720, channels: 3, background: '#4B5563' };

/**
 * Writes a one-frame MJPEG video of a label on a dark door jamb, for `openApp`'s `cameraVideoPath`.
 * `symbology` is a bwip-js name, such as 'code39' or 'datamatrix'.
 */
export async function writeBarcodeVideo(videoPath, { symbology, payload }) {
  const label = await renderBarcode({
    bcid: symbology,
    text: payload,
    scale: 3,
    padding: 20,
    backgroundcolor: 'FFFFFF',
  });
  await sharp({ create: FRAME })
    .composite([{ input: label }])
    .jpeg()
    .toFile(videoPath);
}

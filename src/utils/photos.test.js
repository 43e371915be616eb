import * as fc from 'fast-check';

import { buildPhoto } from '../../test/builders';
import {
  countUnsentPhotos,
  getMovedPhotoIds,
  getPrimaryPhoto,
  isLastListablePhoto,
} from './photos';

const uploadedPhoto = buildPhoto({ id: 'uploaded' });
const waitingPhoto = buildPhoto({ id: 'waiting', uploadState: 'pending' });
const failedPhoto = buildPhoto({ id: 'failed', uploadState: 'failed' });

test('a move puts one photo at toIndex and keeps the order of the others', () => {
  const photoIds = Array.from({ length: 60 }, (_, index) => `photo-${index}`);
  const photos = photoIds.map((id) => buildPhoto({ id }));

  fc.assert(
    fc.property(fc.nat(59), fc.nat(59), (fromIndex, toIndex) => {
      const actualIds = getMovedPhotoIds(photos, fromIndex, toIndex);

      expect(actualIds[toIndex]).toBe(photoIds[fromIndex]);
      expect(actualIds.toSpliced(toIndex, 1)).toEqual(photoIds.toSpliced(fromIndex, 1));
    }),
    { seed: 1 },
  );
});

test('a failed upload in the first position is not primary', () => {
  expect(getPrimaryPhoto([failedPhoto, uploadedPhoto]).id).toBe('uploaded');
});

test('a failed upload does not replace the last listable photo', () => {
  expect(isLastListablePhoto([uploadedPhoto, failedPhoto], 'uploaded')).toBe(true);
});

test('a waiting upload replaces the last listable photo', () => {
  expect(isLastListablePhoto([uploadedPhoto, waitingPhoto], 'uploaded')).toBe(false);
});

test('countUnsentPhotos excludes uploaded and failed photos', () => {
  const photos = ['done', 'uploading', 'pending', 'failed'].map((uploadState) => ({ uploadState }));

  expect(countUnsentPhotos(photos)).toBe(2);
});

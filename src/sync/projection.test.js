import { buildPhoto, buildVehicle } from '../../test/builders';
import { buildChange, getIds } from '../../test/syncHelpers';
import { projectPhotos, projectVehicle } from './projection';

const getLocalUri = (fileName) => `file:///${fileName}`;
const serverPhotos = [buildPhoto({ id: 'a' }), buildPhoto({ id: 'b' })];
const upload = buildChange({ type: 'uploadPhoto', photoId: 'c', fileName: 'c.jpg' });

describe('projectPhotos', () => {
  test.each([
    ['appends an upload', [upload], ['a', 'b', 'c']],
    ['lists once an upload that the server already has', [{ ...upload, photoId: 'b' }], ['a', 'b']],
    ['hides a deleted photo', [{ type: 'deletePhoto', photoId: 'a' }], ['b']],
    [
      'shows a photo whose delete was rejected',
      [{ type: 'deletePhoto', photoId: 'a', state: 'failed' }],
      ['a', 'b'],
    ],
    [
      'reorders a pending upload',
      [upload, { type: 'reorderPhotos', photoIds: ['c', 'a', 'b'] }],
      ['c', 'a', 'b'],
    ],
    [
      'keeps a photo that a reorder omits',
      [{ type: 'reorderPhotos', photoIds: ['unknown', 'b'] }],
      ['b', 'a'],
    ],
  ])('%s', (_, changes, expectedIds) => {
    expect(getIds(projectPhotos(serverPhotos, changes, getLocalUri))).toEqual(expectedIds);
  });
});

describe('projectVehicle', () => {
  const getProjection = (inputs) =>
    projectVehicle({ serverVehicle: buildVehicle(), getLocalUri, ...inputs });

  test('applies patches in order', () => {
    const changes = [
      buildChange({ patch: { mileage: 1, trim: 'LX' } }),
      buildChange({ patch: { mileage: 2 } }),
    ];

    expect(getProjection({ changes })).toMatchObject({
      mileage: 2,
      trim: 'LX',
      syncState: 'queued',
    });
  });

  test('builds a draft from a pending create', () => {
    const create = buildChange({
      type: 'create',
      patch: { mileage: 5 },
      vehicleSummary: { vin: 'VIN' },
      localDate: '2027-01-08',
    });

    expect(getProjection({ serverVehicle: undefined, changes: [create] })).toMatchObject({
      vin: 'VIN',
      status: 'draft',
      mileage: 5,
      stockNumber: null,
      stockDate: '2027-01-08',
    });
  });

  test('reports a conflict ahead of a failure', () => {
    const changes = [{ ...upload, state: 'failed' }, buildChange({ state: 'conflict' })];

    expect(getProjection({ changes }).syncState).toBe('conflict');
  });

  test('uses a first pending photo as the thumbnail', () => {
    const serverVehicle = buildVehicle({ photoCount: 0, thumbnailUrl: null });

    expect(getProjection({ serverVehicle, changes: [upload] }).thumbnailUrl).toBe('file:///c.jpg');
  });

  test('uses a first pending photo as the thumbnail when the photo list is stale', () => {
    const serverVehicle = buildVehicle({ photoCount: 0, thumbnailUrl: null, changeSequence: 3 });
    const photoList = { changeSequence: 2, items: [] };

    expect(getProjection({ serverVehicle, photoList, changes: [upload] }).thumbnailUrl).toBe(
      'file:///c.jpg',
    );
  });

  test('takes no thumbnail from a stale list whose photos have been deleted', () => {
    const serverVehicle = buildVehicle({ photoCount: 0, thumbnailUrl: null, changeSequence: 3 });
    const photoList = { changeSequence: 2, items: serverPhotos };

    expect(getProjection({ serverVehicle, photoList, changes: [] }).thumbnailUrl).toBeNull();
  });

  test("adds a pending photo to the server's count when the photo list is not cached", () => {
    const serverVehicle = buildVehicle({ photoCount: 20, thumbnailUrl: '/primary.jpg' });

    expect(getProjection({ serverVehicle, changes: [upload] })).toMatchObject({
      photoCount: 21,
      thumbnailUrl: '/primary.jpg',
    });
  });

  test('takes the count from a photo list that is newer than the vehicle', () => {
    const photoList = { changeSequence: 2, items: serverPhotos };

    expect(getProjection({ photoList, changes: [] }).photoCount).toBe(2);
  });
});

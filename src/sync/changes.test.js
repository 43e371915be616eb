import { buildChange, getIds } from '../../test/syncHelpers';
import { mergeIntoRejectedChange, selectSendableChanges } from './changes';

describe('selectSendableChanges', () => {
  test.each([
    [
      'a create precedes the edits and photos of its vehicle',
      [{ type: 'create' }, { type: 'update' }, { type: 'uploadPhoto' }],
      [0],
    ],
    ['an edit does not wait behind a photo', [{ type: 'uploadPhoto' }, { type: 'update' }], [1, 0]],
    [
      'a reorder waits for an earlier upload',
      [{ type: 'uploadPhoto' }, { type: 'reorderPhotos' }],
      [0],
    ],
    [
      'a failed upload is skipped',
      [{ type: 'uploadPhoto', state: 'failed' }, { type: 'uploadPhoto' }],
      [1],
    ],
    ['a conflict blocks later edits of its vehicle', [{ state: 'conflict' }, {}], []],
    [
      'a conflict does not block another vehicle',
      [{ state: 'conflict' }, { vehicleId: 'vehicle-2' }],
      [1],
    ],
    [
      'a rejected create blocks its photos',
      [{ type: 'create', state: 'failed' }, { type: 'uploadPhoto' }],
      [],
    ],
  ])('%s', (_, overrides, expectedIndexes) => {
    const changes = overrides.map((override, index) => buildChange({ id: index, ...override }));

    expect(getIds(selectSendableChanges(changes))).toEqual(expectedIndexes);
  });
});

describe('mergeIntoRejectedChange', () => {
  const rejected = buildChange({
    state: 'failed',
    patch: { mileage: 1, stockNumber: 'A' },
    baseVersion: 3,
  });
  const correction = buildChange({ id: 'change-2', patch: { stockNumber: 'B' }, baseVersion: 4 });

  test('requeues one change with both patches, the older baseVersion and the unsent id', () => {
    expect(mergeIntoRejectedChange([rejected, correction], 'vehicle-1')).toMatchObject({
      put: [
        {
          id: 'change-2',
          state: 'queued',
          patch: { mileage: 1, stockNumber: 'B' },
          baseVersion: 3,
        },
      ],
      remove: [{ id: 'change-1' }],
    });
  });

  test('leaves a rejected change that has no later edit', () => {
    expect(mergeIntoRejectedChange([rejected], 'vehicle-1')).toBeNull();
  });
});

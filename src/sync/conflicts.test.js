import { buildVehicle } from '../../test/builders';
import { buildChange } from '../../test/syncHelpers';
import { describeConflict, validateResolution } from './conflicts';

function buildConflictChange({ theirFields, ...overrides }) {
  const changedFields = Object.keys(theirFields).map((fieldName) => ({
    fieldName,
    updatedBy: 'Sales Manager',
  }));
  return buildChange({
    state: 'conflict',
    baseVersion: 1,
    conflict: { vehicle: buildVehicle(theirFields), changedFields },
    ...overrides,
  });
}

const getFields = (changes) => describeConflict(changes, 'vehicle-1').fields;

test('marks as overlaps only the fields that both sides changed', () => {
  const change = buildConflictChange({
    patch: { mileage: 1, trim: 'LX' },
    theirFields: { mileage: 2 },
  });

  expect(getFields([change])).toEqual([
    {
      fieldName: 'mileage',
      myValue: 1,
      theirValue: 2,
      isOverlap: true,
      updatedBy: 'Sales Manager',
    },
    { fieldName: 'trim', myValue: 'LX', theirValue: 'EX', isOverlap: false, updatedBy: null },
  ]);
});

test('omits a field that both sides set to one value', () => {
  const change = buildConflictChange({
    patch: { disclaimerIds: ['a'] },
    theirFields: { disclaimerIds: ['a'] },
  });

  expect(getFields([change])).toEqual([]);
});

test.each([
  ['includes a later edit with the same baseVersion', 1, 3],
  ['includes a later edit with a newer baseVersion', 2, 3],
  ['excludes a later edit with an older baseVersion', 0, 1],
])('%s', (_, baseVersion, expectedValue) => {
  const change = buildConflictChange({ patch: { mileage: 1 }, theirFields: { mileage: 2 } });
  const laterChange = buildChange({ id: 'change-2', patch: { mileage: 3 }, baseVersion });

  expect(getFields([change, laterChange])[0].myValue).toBe(expectedValue);
});

test('for a duplicate VIN, a field overlaps when the existing vehicle has a value', () => {
  const change = buildConflictChange({
    type: 'create',
    patch: { mileage: 1, extColor: 'Red' },
    theirFields: { mileage: 0 },
  });

  expect(getFields([change]).map((field) => field.isOverlap)).toEqual([true, false]);
});

test('refuses to clear a required field of a vehicle that was published meanwhile', () => {
  const change = buildConflictChange({
    patch: { mileage: null },
    theirFields: { status: 'published' },
  });

  expect(validateResolution(describeConflict([change], 'vehicle-1'), ['mileage'])).toEqual({
    mileage: 'required',
  });
});

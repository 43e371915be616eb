import { buildVehicle } from '../../test/builders';
import { describeRequirements, getMissingPublishFields, getPublishChecklist } from './publishing';

describe('getMissingPublishFields', () => {
  test('lists every requirement for a draft that has only a VIN', () => {
    expect(getMissingPublishFields({ vin: '1HGCM82633A004352', photoCount: 0 })).toEqual([
      'year',
      'make',
      'model',
      'mileage',
      'listPrice',
      'photos',
    ]);
  });

  test('counts a mileage of 0 as a value', () => {
    expect(getMissingPublishFields(buildVehicle({ mileage: 0 }))).toEqual([]);
  });

  test('counts blank text as missing', () => {
    expect(getMissingPublishFields(buildVehicle({ make: ' ' }))).toEqual(['make']);
  });
});

test('getPublishChecklist names the tab and first missing field of an item', () => {
  const [item] = getPublishChecklist(buildVehicle({ make: null, model: null }));

  expect(item).toEqual({
    label: 'Year, make, model',
    tab: 'specs',
    state: 'missing',
    missingFieldName: 'make',
  });
});

test.each([
  [0, 0, 'missing'],
  [2, 2, 'waiting'],
  [2, 1, 'done'],
])('the photo item for %i photos with %i unsent is %s', (photoCount, unsentCount, expected) => {
  const items = getPublishChecklist(buildVehicle({ photoCount }), unsentCount);

  expect(items.at(-1).state).toBe(expected);
});

describe('describeRequirements', () => {
  test.each([
    [['photos'], 'a photo'],
    [['listPrice', 'photos'], 'a list price and a photo'],
    [['mileage', 'listPrice', 'photos'], 'the mileage, a list price and a photo'],
  ])('describes %j as "%s"', (fieldNames, expected) => {
    expect(describeRequirements(fieldNames)).toBe(expected);
  });
});

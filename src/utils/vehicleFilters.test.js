import { buildVehicle } from '../../test/builders';
import { filterVehicles, sortVehicles } from './vehicleFilters';

const LOCAL_DATE = '2027-03-10';

describe('filterVehicles', () => {
  test.each([
    ['needsPhotos', { photoCount: 0 }, 1],
    ['needsPhotos', { photoCount: 1 }, 0],
    ['needsPrice', { listPrice: null }, 1],
    ['needsPrice', { listPrice: 0 }, 0],
    ['readyToPublish', { status: 'draft' }, 1],
    ['readyToPublish', { status: 'published' }, 0],
    ['readyToPublish', { mileage: null }, 0],
    ['published', { status: 'published' }, 1],
    ['published', { status: 'draft' }, 0],
    ['over60Days', { stockDate: '2027-01-08' }, 1],
    ['over60Days', { stockDate: '2027-01-09' }, 0],
    ['specialsEnding', { specialPrice: 24000, specialEnd: '2027-03-10' }, 1],
    ['specialsEnding', { specialPrice: 24000, specialEnd: '2027-03-16' }, 1],
    ['specialsEnding', { specialPrice: 24000, specialEnd: '2027-03-17' }, 0],
    ['specialsEnding', { specialPrice: 24000, specialEnd: '2027-03-09' }, 0],
    ['specialsEnding', { specialPrice: 24000, specialEnd: null }, 0],
  ])('%s with %j matches %d', (filterName, fields, expectedCount) => {
    const actual = filterVehicles([buildVehicle(fields)], filterName, LOCAL_DATE);

    expect(actual).toHaveLength(expectedCount);
  });
});

describe('sortVehicles', () => {
  const vehicles = [
    buildVehicle({ id: 'blank', stockDate: '2027-02-01', listPrice: null, mileage: null }),
    buildVehicle({ id: 'list', stockDate: '2027-01-01', listPrice: 20000, mileage: 0 }),
    buildVehicle({ id: 'special', stockDate: '2027-03-01', specialPrice: 9000, mileage: 500 }),
  ];

  function getSortedIds(unsortedVehicles, sortName) {
    return sortVehicles(unsortedVehicles, sortName, LOCAL_DATE).map((vehicle) => vehicle.id);
  }

  test.each([
    ['newest', ['special', 'blank', 'list']],
    ['oldest', ['list', 'blank', 'special']],
    ['price', ['special', 'list', 'blank']],
    ['mileage', ['list', 'special', 'blank']],
  ])('sorts by %s', (sortName, expected) => {
    expect(getSortedIds(vehicles, sortName)).toEqual(expected);
  });

  test('orders vehicles with one stockDate by createdAt', () => {
    const sameDayVehicles = [
      buildVehicle({ id: 'earlier', createdAt: '2027-01-01T15:00:00Z' }),
      buildVehicle({ id: 'later', createdAt: '2027-01-01T16:00:00Z' }),
    ];

    expect(getSortedIds(sameDayVehicles, 'newest')).toEqual(['later', 'earlier']);
  });
});

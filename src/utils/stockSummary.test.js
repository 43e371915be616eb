import { buildVehicle } from '../../test/builders';
import { countVehiclesByAge, sumVehicleField } from './stockSummary';

test.each([
  ['2027-04-15', '0–15'],
  ['2027-04-14', '16–30'],
  ['2027-03-31', '16–30'],
  ['2027-03-30', '31–60'],
  ['2027-03-01', '31–60'],
  ['2027-02-28', '61–90'],
  ['2027-01-30', '61–90'],
  ['2027-01-29', '91+'],
])('counts stockDate %s in the range %s on 2027-04-30', (stockDate, expectedLabel) => {
  const ranges = countVehiclesByAge([buildVehicle({ stockDate })], '2027-04-30');

  expect(ranges.find(({ count }) => count === 1).label).toBe(expectedLabel);
});

test('sums a money field exactly over the vehicles that have a value', () => {
  const vehicles = [0.1, 0.2, 0, null].map((listPrice) => buildVehicle({ listPrice }));

  expect(sumVehicleField(vehicles, 'listPrice')).toEqual({ total: 0.3, vehicleCount: 3 });
});

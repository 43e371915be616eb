import { buildVehicle } from '../../test/builders';
import { formatVehicleSummary, formatVehicleTitle } from './vehicleText';

describe('formatVehicleTitle', () => {
  test('omits an empty trim', () => {
    expect(formatVehicleTitle(buildVehicle({ trim: null }))).toBe('2003 Honda Accord');
  });

  test('uses the VIN for an undecoded vehicle', () => {
    expect(formatVehicleTitle({ vin: '1HGCM82633A004352' })).toBe('1HGCM82633A004352');
  });
});

describe('formatVehicleSummary', () => {
  test.each([
    ['joins stock number, mileage and age', {}, 'U1001 · 38,210 mi · 12 days'],
    ['shows a mileage of 0', { mileage: 0 }, 'U1001 · 0 mi · 12 days'],
    ['omits missing values', { stockNumber: undefined, mileage: null }, '12 days'],
    ['omits the age of a sold vehicle', { status: 'sold' }, 'U1001 · 38,210 mi'],
  ])('%s', (_, fields, expected) => {
    expect(formatVehicleSummary(buildVehicle(fields), '2027-01-13')).toBe(expected);
  });
});

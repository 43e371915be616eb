import { buildVehicle } from '../../test/builders';
import { describeSpecialPeriod, formatVehicleSummary, formatVehicleTitle } from './vehicleText';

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
    ['names the day of arrival', { stockDate: '2027-01-13' }, 'U1001 · 38,210 mi · Today'],
    ['omits missing values', { stockNumber: undefined, mileage: null }, '12 days'],
    ['omits the age of a sold vehicle', { status: 'sold' }, 'U1001 · 38,210 mi'],
  ])('%s', (_, fields, expected) => {
    expect(formatVehicleSummary(buildVehicle(fields), '2027-01-13')).toBe(expected);
  });
});

describe('describeSpecialPeriod', () => {
  test.each([
    [{ specialStart: '2027-03-11' }, 'The special starts Mar 11, 2027.'],
    [{ specialEnd: '2027-03-10' }, 'The special runs through Mar 10, 2027.'],
    [{ specialEnd: '2027-03-09' }, 'The special ended Mar 9, 2027.'],
    [{}, 'The special has no end date.'],
  ])('describes %j on 2027-03-10', (dates, expected) => {
    expect(describeSpecialPeriod(dates, '2027-03-10')).toBe(expected);
  });
});

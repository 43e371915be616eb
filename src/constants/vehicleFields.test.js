import { buildDisclaimer, buildLocation } from '../../test/builders';
import { formatFieldValue } from './vehicleFields';

const location = buildLocation({ disclaimers: [buildDisclaimer()] });

test.each([
  ['listPrice', 27450, '$27,450'],
  ['listPrice', null, 'Not set'],
  ['mileage', 0, '0 mi'],
  ['year', 2021, '2021'],
  ['condition', 'certified', 'Certified'],
  ['specialEnd', '2027-03-31', 'Mar 31, 2027'],
  ['disclaimerIds', ['disclaimer-1', 'unknown'], 'Dealer financing, Deleted disclaimer'],
  ['disclaimerIds', [], 'Not set'],
])('formatFieldValue formats %s %j as "%s"', (fieldName, value, expected) => {
  expect(formatFieldValue(fieldName, value, location)).toBe(expected);
});

import { countDaysBetween, countDaysInStock, formatDate, getLocalDate } from './dates';

describe('getLocalDate', () => {
  test("keeps the date until the location's midnight", () => {
    expect(getLocalDate('America/Chicago', new Date('2027-04-01T04:59:59Z'))).toBe('2027-03-31');
  });

  test("changes the date at the location's midnight", () => {
    expect(getLocalDate('America/Chicago', new Date('2027-04-01T05:00:00Z'))).toBe('2027-04-01');
  });
});

test('countDaysBetween counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

describe('countDaysInStock', () => {
  test.each([
    ['2027-01-01', 12],
    ['2027-01-13', 0],
    ['2027-02-01', 0],
    [undefined, 0],
  ])('counts stockDate %s as %d days on 2027-01-13', (stockDate, expected) => {
    expect(countDaysInStock({ stockDate }, '2027-01-13')).toBe(expected);
  });
});

test('formatDate keeps the calendar day', () => {
  expect(formatDate('2027-03-01')).toBe('Mar 1, 2027');
});

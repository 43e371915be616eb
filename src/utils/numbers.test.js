import { formatCount, parseMileage, parsePercentage, parseYear } from './numbers';

describe('parseMileage', () => {
  test.each([
    ['38210', 38210],
    ['38,210', 38210],
    ['38,210 mi', 38210],
    ['38210 Miles', 38210],
    ['38210.0', 38210],
    ['0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseMileage(text)).toEqual({ value: expected, error: null });
  });

  test.each([
    ['38.210', 'ambiguous'],
    ['38.000', 'ambiguous'],
    ['38,21', 'ambiguous'],
    ['38210.5', 'too_many_decimals'],
    ['38,210 km', 'invalid'],
    ['-1', 'out_of_range'],
    ['10,000,000', 'out_of_range'],
  ])('refuses %j as %s', (text, expected) => {
    expect(parseMileage(text).error).toBe(expected);
  });
});

describe('parseYear', () => {
  test('parses a four-digit year', () => {
    expect(parseYear(' 2021 ').value).toBe(2021);
  });

  test('refuses a two-digit year', () => {
    expect(parseYear('21').error).toBe('out_of_range');
  });
});

describe('parsePercentage', () => {
  test.each([
    ['6', 6],
    ['6.25%', 6.25],
    ['8.875 %', 8.875],
    ['7.3125', 7.3125],
    ['.9', 0.9],
  ])('parses %j as %d', (text, expected) => {
    expect(parsePercentage(text)).toEqual({ value: expected, error: null });
  });

  test.each([
    ['6,25', 'ambiguous'],
    ['100.01', 'out_of_range'],
    ['6.12345', 'too_many_decimals'],
  ])('refuses %j as %s', (text, expected) => {
    expect(parsePercentage(text).error).toBe(expected);
  });
});

describe('formatCount', () => {
  test.each([
    [0, '0 days'],
    [1, '1 day'],
    [1200, '1,200 days'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'day')).toBe(expected);
  });
});

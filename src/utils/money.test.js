import * as fc from 'fast-check';

import { formatMoney, formatMoneyWithCents, parseMoney, sumMoney } from './money';

const PROPERTY_OPTIONS = { seed: 100, numRuns: 2000 };

describe('parseMoney', () => {
  test.each([
    ['25000', 25000],
    ['$25,000', 25000],
    [' $ 25,000.00 ', 25000],
    ['25 000', 25000],
    ['25\u00a0000', 25000],
    ['25000$', 25000],
    ['$25,000 USD', 25000],
    ['25000.', 25000],
    ['.5', 0.5],
    ['0', 0],
    ['131072.01', 131072.01],
    ['10,000,000', 10000000],
    ['', null],
    ['  ', null],
  ])('parses %j as %j', (text, expected) => {
    expect(parseMoney(text)).toEqual({ value: expected, error: null });
  });

  test.each([
    ['25.000', 'ambiguous'],
    ['25,00', 'ambiguous'],
    ['2,5000', 'ambiguous'],
    ['0,500', 'ambiguous'],
    ['25.000,50', 'ambiguous'],
    ['1.2.3', 'ambiguous'],
    ['25000.005', 'too_many_decimals'],
    ['-5', 'out_of_range'],
    ['-$5', 'out_of_range'],
    ['10,000,000.01', 'out_of_range'],
    ['1e5', 'invalid'],
    ['0x10', 'invalid'],
    ['€25,000', 'invalid'],
    ['25$000', 'invalid'],
    ['call', 'invalid'],
    ['$', 'invalid'],
    ['.', 'invalid'],
  ])('refuses %j as %s', (text, expected) => {
    expect(parseMoney(text)).toEqual({ value: null, error: expected });
  });

  test('refuses oversized text', () => {
    expect(parseMoney('9'.repeat(1_000_000)).error).toBe('invalid');
  });

  test('parses every formatted amount back to the same amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1_000_000_000 }), (cents) => {
        expect(parseMoney(formatMoney(cents / 100)).value).toBe(cents / 100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns null or whole cents within the limit, for any text', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-$\d., ]{0,12}$/));

    fc.assert(
      fc.property(texts, (text) => {
        expect(String(parseMoney(text).value)).toMatch(/^(null|10000000|\d{1,7}(\.\d\d?)?)$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatMoney', () => {
  test.each([
    [27450, '$27,450'],
    [227.5, '$227.50'],
    [0, '$0'],
    [-1200.05, '−$1,200.05'],
  ])('formats %d as %s', (dollars, expected) => {
    expect(formatMoney(dollars)).toBe(expected);
  });
});

test('formatMoneyWithCents keeps the decimals of a whole amount', () => {
  expect(formatMoneyWithCents(27450)).toBe('$27,450.00');
});

describe('sumMoney', () => {
  test('has no floating-point error', () => {
    expect(sumMoney([0.1, 0.2])).toBe(0.3);
  });

  test('counts a missing amount as 0', () => {
    expect(sumMoney([100, null, undefined])).toBe(100);
  });
});

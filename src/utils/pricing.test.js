import * as fc from 'fast-check';

import ruleCases from '../../server/testdata/rule_cases.json';
import { buildDisclaimer } from '../../test/builders';
import {
  computeMargin,
  getDisclaimerTexts,
  getEffectivePrice,
  getTotalPrice,
  validatePricing,
} from './pricing';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };
const prices = fc.integer({ min: 0, max: 1_000_000_000 }).map((cents) => cents / 100);
const dates = fc.integer({ min: 10, max: 28 }).map((day) => `2027-03-${day}`);

describe('validatePricing', () => {
  test.each(ruleCases.pricingValidation)('$name', ({ fields, expectedErrors }) => {
    expect(validatePricing(fields)).toEqual(expectedErrors);
  });

  test('rejects a fraction of a cent', () => {
    expect(validatePricing({ listPrice: 19.999 })).toEqual({ listPrice: 'too_many_decimals' });
  });

  test('accepts every whole-cent price within the limit', () => {
    fc.assert(
      fc.property(prices, (listPrice) => {
        expect(validatePricing({ listPrice })).toEqual({});
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getEffectivePrice', () => {
  test.each(ruleCases.effectivePrice)('$name', ({ fields, localDate, expectedPrice }) => {
    expect(getEffectivePrice(fields, localDate)).toBe(expectedPrice);
  });

  test('never exceeds listPrice when the pricing is valid', () => {
    const vehicles = fc.record({
      listPrice: prices,
      specialPrice: fc.option(prices),
      specialStart: fc.option(dates),
      specialEnd: fc.option(dates),
      disclaimerText: fc.constant('Plus tax.'),
    });

    fc.assert(
      fc.property(vehicles, dates, (vehicle, localDate) => {
        fc.pre(Object.keys(validatePricing(vehicle)).length === 0);
        expect(getEffectivePrice(vehicle, localDate)).toBeLessThanOrEqual(vehicle.listPrice);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getTotalPrice', () => {
  test('adds docFee to an active special', () => {
    const vehicle = { listPrice: 25000, specialPrice: 24000.1 };

    expect(getTotalPrice(vehicle, '2027-03-01', 227.2)).toBe(24227.3);
  });

  test('returns null without a price', () => {
    expect(getTotalPrice({}, '2027-03-01', 227.5)).toBeNull();
  });
});

describe('computeMargin', () => {
  test.each([
    [25000, 21500, { amount: 3500, percentage: 14 }],
    [24000, 25000, { amount: -1000, percentage: -4.2 }],
    [0, 500, { amount: -500, percentage: null }],
    [25000, undefined, null],
    [null, 21500, null],
  ])('for price %p and dealerCost %p returns %j', (price, dealerCost, expected) => {
    expect(computeMargin(price, dealerCost)).toEqual(expected);
  });
});

test('getDisclaimerTexts lists picked disclaimers before the free text', () => {
  const disclaimers = [
    buildDisclaimer({ id: 'picked', text: 'With approved credit.' }),
    buildDisclaimer({ id: 'other', text: 'Military only.' }),
  ];
  const vehicle = { disclaimerIds: ['picked'], disclaimerText: 'Ends Sunday.' };

  expect(getDisclaimerTexts(vehicle, disclaimers)).toEqual([
    'With approved credit.',
    'Ends Sunday.',
  ]);
});

import * as fc from 'fast-check';

import { buildFinanceSettings } from '../../test/builders';
import { estimatePayment } from './payment';

function computeEstimate(dealOverrides, settingsOverrides) {
  const deal = {
    price: 20000,
    downPayment: 0,
    tradeValue: 0,
    tradePayoff: 0,
    aprPct: 6,
    taxRatePct: 0,
    termMonths: 60,
    condition: 'used',
    ...dealOverrides,
  };
  return estimatePayment(deal, buildFinanceSettings(settingsOverrides));
}

test('amortizes 20,000 at 6% over 60 months to 386.66', () => {
  expect(computeEstimate().monthly).toBe(386.66);
});

test('divides the principal evenly at 0% APR', () => {
  expect(computeEstimate({ aprPct: 0, termMonths: 48 }).monthly).toBe(416.67);
});

test('multiplies the rounded payment by the term for totalOfPayments', () => {
  expect(computeEstimate().totalOfPayments).toBe(23199.6);
});

test('shows a negative amount financed as 0', () => {
  expect(computeEstimate({ downPayment: 25000 })).toMatchObject({ amountFinanced: 0, monthly: 0 });
});

test('finances docFee without taxing it when taxOnFees is off', () => {
  expect(computeEstimate({ taxRatePct: 10 }, { docFee: 200, taxOnFees: false })).toMatchObject({
    tax: 2000,
    amountFinanced: 22200,
  });
});

describe('rounding', () => {
  test('rounds tax of exactly half a cent up', () => {
    expect(computeEstimate({ price: 24450, taxRatePct: 6.25 }).tax).toBe(1528.13);
  });

  test('rounds a payment of exactly half a dollar up', () => {
    expect(computeEstimate({ price: 6030, aprPct: 0 }, { roundTo: 'dollar' }).monthly).toBe(101);
  });

  test('rounds to the dollar without first rounding to the cent', () => {
    expect(computeEstimate({ price: 6029.9, aprPct: 0 }, { roundTo: 'dollar' }).monthly).toBe(100);
  });

  test('applies roundTo to the monthly payment only', () => {
    expect(computeEstimate({ price: 20000.55 }, { roundTo: 'dollar' })).toMatchObject({
      amountFinanced: 20000.55,
      monthly: 387,
    });
  });
});

describe('with a trade-in', () => {
  const deal = { price: 30000, taxRatePct: 7, downPayment: 2000, tradeValue: 15000, aprPct: 7 };
  const settings = { docFee: 200, taxOnFees: true };
  const capped = { tradeTaxCredit: 'capped' };
  const newOnly = { tradeTaxCredit: 'new_only' };

  test.each([
    ['gives the full tax credit', {}, {}, 14264, 282.44],
    ['gives no tax credit', {}, { tradeTaxCredit: 'none' }, 15314, 303.24],
    ['caps the tax credit', {}, { ...capped, tradeTaxCreditCap: 13000 }, 14404, 285.22],
    ['ignores a cap above the trade', {}, { ...capped, tradeTaxCreditCap: 20000 }, 14264, 282.44],
    ['credits a new vehicle under new_only', { condition: 'new' }, newOnly, 14264, 282.44],
    ['excludes a certified one under new_only', { condition: 'certified' }, newOnly, 15314, 303.24],
    ['finances the payoff without taxing it', { tradePayoff: 18000 }, {}, 32264, 638.87],
    [
      'never makes the taxable amount negative',
      { price: 10000, downPayment: 0, tradePayoff: 9000 },
      {},
      4200,
      83.17,
    ],
  ])('%s', (_, dealOverrides, settingsOverrides, amountFinanced, monthly) => {
    const actual = computeEstimate(
      { ...deal, ...dealOverrides },
      { ...settings, ...settingsOverrides },
    );

    expect(actual).toMatchObject({ amountFinanced, monthly });
  });
});

describe('for any deal', () => {
  const amounts = fc.integer({ min: 0, max: 20_000_000 }).map((cents) => cents / 100);
  const rates = fc.integer({ min: 1, max: 3000 }).map((basisPoints) => basisPoints / 100);
  const deals = fc.record({
    price: amounts,
    downPayment: amounts,
    tradeValue: amounts,
    tradePayoff: amounts,
    aprPct: rates,
    taxRatePct: rates,
    termMonths: fc.integer({ min: 1, max: 179 }),
  });

  function assertForAllDeals(assertDeal) {
    fc.assert(fc.property(deals, assertDeal), { seed: 60, numRuns: 500 });
  }

  test('is within half a cent of the floating-point formula', () => {
    assertForAllDeals((deal) => {
      const { amountFinanced, monthly } = computeEstimate(deal);
      const rate = deal.aprPct / 1200;
      const expected = (amountFinanced * rate) / (1 - (1 + rate) ** -deal.termMonths);

      expect(Math.abs(monthly - expected)).toBeLessThan(0.00501);
    });
  });

  test('a larger down payment never raises the payment', () => {
    assertForAllDeals((deal) => {
      const actual = computeEstimate({ ...deal, downPayment: deal.downPayment + 500 });

      expect(actual.monthly).toBeLessThanOrEqual(computeEstimate(deal).monthly);
    });
  });

  test('a longer term never raises the payment', () => {
    assertForAllDeals((deal) => {
      const actual = computeEstimate({ ...deal, termMonths: deal.termMonths + 1 });

      expect(actual.monthly).toBeLessThanOrEqual(computeEstimate(deal).monthly);
    });
  });

  test('every computed amount is a non-negative number of whole cents', () => {
    assertForAllDeals((deal) => {
      const { tax, amountFinanced, monthly, totalOfPayments } = computeEstimate(deal);

      for (const amount of [tax, amountFinanced, monthly, totalOfPayments]) {
        expect(String(amount)).toMatch(/^\d+(\.\d\d?)?$/);
      }
    });
  });
});

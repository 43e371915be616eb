import { convertToCents, convertToDollars } from './money';
import { PERCENTAGE_DECIMALS } from './numbers';

// Rates are scaled integers and divisions use BigInt, so a result that lies exactly on a half cent
// rounds up, as it does on the dealership's own calculator.
const PERCENTAGE_SCALE = 10 ** PERCENTAGE_DECIMALS;
const TAX_RATE_DENOMINATOR = BigInt(100 * PERCENTAGE_SCALE);
const MONTHLY_RATE_DENOMINATOR = BigInt(1200 * PERCENTAGE_SCALE);
const ROUNDING_UNIT_CENTS = { cent: 1, dollar: 100 };

function scalePercentage(percentage) {
  return BigInt(Math.round(percentage * PERCENTAGE_SCALE));
}

function divideRoundingHalfUp(numerator, denominator) {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function computeTradeCredit(tradeValue, condition, financeSettings) {
  switch (financeSettings.tradeTaxCredit) {
    case 'full':
      return tradeValue;
    case 'none':
      return 0;
    case 'capped':
      return Math.min(tradeValue, financeSettings.tradeTaxCreditCap);
    case 'new_only':
      return condition === 'new' ? tradeValue : 0;
    default:
      throw new Error(`Unknown tradeTaxCredit: ${financeSettings.tradeTaxCredit}`);
  }
}

/** Returns P·r / (1 − (1 + r)^−n) as `[numerator, denominator]`, or P / n when r is 0. */
function computeMonthlyFraction(principalCents, aprPct, termMonths) {
  const principal = BigInt(principalCents);
  const rate = scalePercentage(aprPct);
  const term = BigInt(termMonths);
  if (rate === 0n) return [principal, term];

  const compounded = (MONTHLY_RATE_DENOMINATOR + rate) ** term;
  return [
    principal * rate * compounded,
    MONTHLY_RATE_DENOMINATOR * (compounded - MONTHLY_RATE_DENOMINATOR ** term),
  ];
}

function computeMonthlyCents(principalCents, { aprPct, termMonths }, roundTo) {
  const [numerator, denominator] = computeMonthlyFraction(principalCents, aprPct, termMonths);
  const unitCents = ROUNDING_UNIT_CENTS[roundTo];
  return divideRoundingHalfUp(numerator, denominator * BigInt(unitCents)) * unitCents;
}

function computeTaxCents(deal, financeSettings) {
  const tradeCredit = computeTradeCredit(deal.tradeValue, deal.condition, financeSettings);
  const taxedFee = financeSettings.taxOnFees ? financeSettings.docFee : 0;
  const taxableCents = Math.max(
    0,
    convertToCents(deal.price) - convertToCents(tradeCredit) + convertToCents(taxedFee),
  );
  return divideRoundingHalfUp(
    BigInt(taxableCents) * scalePercentage(deal.taxRatePct),
    TAX_RATE_DENOMINATOR,
  );
}

/**
 * Computes a payment estimate. All amounts, given and returned, are dollars.
 *
 * @param {{price: number, downPayment: number, tradeValue: number, tradePayoff: number,
 *   aprPct: number, taxRatePct: number, termMonths: number, condition: string}} deal
 * @param {import('../api/schema').components['schemas']['FinanceSettings']} financeSettings
 */
export function estimatePayment(deal, financeSettings) {
  const taxCents = computeTaxCents(deal, financeSettings);
  const financedCents = Math.max(
    0,
    convertToCents(deal.price) +
      convertToCents(financeSettings.docFee) +
      taxCents -
      convertToCents(deal.downPayment) -
      convertToCents(deal.tradeValue) +
      convertToCents(deal.tradePayoff),
  );
  const monthlyCents = computeMonthlyCents(financedCents, deal, financeSettings.roundTo);

  return {
    ...deal,
    docFee: financeSettings.docFee,
    tax: convertToDollars(taxCents),
    amountFinanced: convertToDollars(financedCents),
    monthly: convertToDollars(monthlyCents),
    totalOfPayments: convertToDollars(monthlyCents * deal.termMonths),
  };
}

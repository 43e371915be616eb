import { formatMoney, formatMoneyWithCents } from './money';
import { formatCount, formatPercentage } from './numbers';
import { getDisclaimerTexts, isSpecialActive } from './pricing';
import { describeSpecialPeriod, formatVehicleTitle } from './vehicleText';

const ESTIMATE_NOTICE =
  'This is an estimate, not an offer of credit. Title and registration fees are not included.';

export function formatLoanTerms({ termMonths, aprPct }) {
  return `${formatCount(termMonths, 'month')} at ${formatPercentage(aprPct)} APR`;
}

/** `estimate` is null while the form has an invalid input. */
export function formatMonthlyPayment(estimate) {
  return estimate ? formatMoney(estimate.monthly) : '—';
}

/** Returns the `{label, text}` lines that add up to the amount financed. */
export function getBreakdownLines(estimate) {
  const lines = [
    ['Price', estimate.price],
    ['Doc fee', estimate.docFee],
    [`Sales tax (${formatPercentage(estimate.taxRatePct)})`, estimate.tax],
    ['Down payment', -estimate.downPayment],
    ['Trade value', -estimate.tradeValue],
  ];
  if (estimate.tradePayoff > 0) lines.push(['Trade payoff', estimate.tradePayoff]);
  return lines.map(([label, amount]) => ({ label, text: formatMoneyWithCents(amount) }));
}

/** Starts with the end date of a running special, since the quoted price depends on it. */
export function getEstimateDisclaimers(vehicle, location, localDate) {
  const texts = [...getDisclaimerTexts(vehicle, location.disclaimers), ESTIMATE_NOTICE];
  const hasEndDate = isSpecialActive(vehicle, localDate) && vehicle.specialEnd;
  return hasEndDate ? [describeSpecialPeriod(vehicle, localDate), ...texts] : texts;
}

/** Returns the message that "Share estimate" sends to a customer. */
export function formatEstimateMessage(estimate, vehicle, location, localDate) {
  return [
    formatVehicleTitle(vehicle),
    `VIN ${vehicle.vin}`,
    [location.name, location.phone].filter(Boolean).join(' · '),
    '',
    `Estimated payment: ${formatMonthlyPayment(estimate)}/mo`,
    formatLoanTerms(estimate),
    '',
    ...getBreakdownLines(estimate).map(({ label, text }) => `${label}: ${text}`),
    `Amount financed: ${formatMoneyWithCents(estimate.amountFinanced)}`,
    `Total of payments: ${formatMoneyWithCents(estimate.totalOfPayments)}`,
    '',
    ...getEstimateDisclaimers(vehicle, location, localDate),
  ].join('\n');
}

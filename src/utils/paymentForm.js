import { getInputErrorMessage } from '../constants/fieldErrors';
import { NUMBER_TYPES } from '../constants/numberTypes';
import { formatPercentage } from './numbers';

export const PAYMENT_INPUTS = {
  price: { label: 'Negotiated price', type: 'money' },
  downPayment: { label: 'Down payment', type: 'money' },
  tradeValue: { label: 'Trade value', type: 'money' },
  tradePayoff: { label: 'Trade payoff', type: 'money' },
  aprPct: { label: 'APR', type: 'percentage' },
  taxRatePct: { label: 'Tax rate', type: 'percentage' },
};

export function buildPaymentFormValues({ financeSettings, taxRatePct }) {
  return {
    price: '',
    downPayment: '',
    tradeValue: '',
    tradePayoff: '',
    aprPct: formatPercentage(financeSettings.defaultAprPct),
    taxRatePct: formatPercentage(taxRatePct),
    termMonths: financeSettings.defaultTermMonths,
  };
}

/**
 * Returns `{deal, errorMessages}`; `deal` is null while any input is invalid. A blank amount is 0,
 * and a blank price is `effectivePrice`. A blank rate is an error, so 0% is never quoted by accident.
 */
export function parsePaymentForm(formValues, { effectivePrice, condition, financeSettings }) {
  const blankValues = { price: effectivePrice, downPayment: 0, tradeValue: 0, tradePayoff: 0 };
  // An admin can remove the selected term while the form is open.
  const termMonths = financeSettings.allowedTermsMonths.includes(formValues.termMonths)
    ? formValues.termMonths
    : financeSettings.defaultTermMonths;
  const deal = { condition, termMonths };
  const errorMessages = {};

  for (const [name, { type }] of Object.entries(PAYMENT_INPUTS)) {
    const { value, error } = NUMBER_TYPES[type].parseText(formValues[name]);
    deal[name] = value ?? blankValues[name] ?? null;
    if (error || deal[name] === null) {
      errorMessages[name] = getInputErrorMessage(type, error ?? 'invalid');
    }
  }
  return { deal: Object.keys(errorMessages).length === 0 ? deal : null, errorMessages };
}

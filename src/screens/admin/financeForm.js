import { formatMoney, parseMoney } from '../../utils/money';
import { formatPercentage, parsePercentage } from '../../utils/numbers';
import { hasValue } from '../../utils/values';

/** Returns the form values for `location`. Amounts and rates are text. */
export function buildFinanceValues({ taxRatePct, financeSettings }) {
  const { defaultAprPct, docFee, tradeTaxCreditCap } = financeSettings;
  return {
    ...financeSettings,
    taxRatePct: formatPercentage(taxRatePct),
    defaultAprPct: formatPercentage(defaultAprPct),
    docFee: formatMoney(docFee),
    tradeTaxCreditCap: hasValue(tradeTaxCreditCap) ? formatMoney(tradeTaxCreditCap) : '',
  };
}

/** Returns the request body for valid form values. */
export function buildFinanceDefaults({ taxRatePct, ...settings }) {
  const isCapped = settings.tradeTaxCredit === 'capped';
  return {
    taxRatePct: parsePercentage(taxRatePct).value,
    financeSettings: {
      ...settings,
      defaultAprPct: parsePercentage(settings.defaultAprPct).value,
      docFee: parseMoney(settings.docFee).value,
      tradeTaxCreditCap: isCapped ? parseMoney(settings.tradeTaxCreditCap).value : null,
    },
  };
}

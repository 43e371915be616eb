/**
 * @typedef {object} ParseResult
 * @property {*} value The parsed value; null for blank or refused text.
 * @property {string | null} error A field error code.
 */

const MAX_TEXT_LENGTH = 40;
const MAX_MILEAGE = 9_999_999;
const MIN_YEAR = 1886;
const MAX_YEAR = 2100;

/** Sales tax rates such as 7.3125% need four decimals. */
export const PERCENTAGE_DECIMALS = 4;

const NUMBER_PATTERN = /^(-?)([1-9]\d{0,2}(?:[,\s]\d{3})+|\d*)(?:\.(\d*))?$/;
const MISPLACED_SEPARATOR_PATTERN = /^[\d.,]+$/;
const PERIOD_GROUPING_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

function buildFailure(error) {
  return { value: null, error };
}

/**
 * Parses a number in US notation, after removing `unitPattern`. Text that could mean two amounts,
 * such as "25,00" or a price of "25.000", gets the code `ambiguous` instead of a guess.
 *
 * @returns {ParseResult}
 */
export function parseNumber(text, { unitPattern, decimalCount = 0, min = 0, max }) {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null, error: null };
  if (trimmedText.length > MAX_TEXT_LENGTH) return buildFailure('invalid');

  const numberText = unitPattern ? trimmedText.replace(unitPattern, '') : trimmedText;
  if (!/\d/.test(numberText)) return buildFailure('invalid');

  const match = NUMBER_PATTERN.exec(numberText);
  if (!match) {
    return buildFailure(MISPLACED_SEPARATOR_PATTERN.test(numberText) ? 'ambiguous' : 'invalid');
  }
  if (decimalCount < 3 && PERIOD_GROUPING_PATTERN.test(numberText)) {
    return buildFailure('ambiguous');
  }

  const [, sign, integerPart, fractionPart = ''] = match;
  if (/[1-9]/.test(fractionPart.slice(decimalCount))) return buildFailure('too_many_decimals');

  const value = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  if (sign === '-' || value < min || value > max) return buildFailure('out_of_range');
  return { value, error: null };
}

export function parseMileage(text) {
  return parseNumber(text, { unitPattern: /\s*(?:mi\.?|miles?)$/i, max: MAX_MILEAGE });
}

export function parseYear(text) {
  return parseNumber(text, { min: MIN_YEAR, max: MAX_YEAR });
}

export function parsePercentage(text) {
  return parseNumber(text, { unitPattern: /\s*%$/, decimalCount: PERCENTAGE_DECIMALS, max: 100 });
}

/** Formats an integer with thousands separators. Intl is too slow on Hermes for list rows. */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMileage(mileage) {
  return `${formatInteger(mileage)} mi`;
}

export function formatPercentage(percentage) {
  return `${Number(percentage.toFixed(PERCENTAGE_DECIMALS))}%`;
}

/** Returns text such as "1 day" or "12 days" for a `noun` with a regular plural. */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

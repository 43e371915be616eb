import { formatInteger, parseNumber } from './numbers';

export const MAX_PRICE = 10_000_000;

/** The API carries dollars. All arithmetic uses integer cents, so that sums are exact. */
export function convertToCents(dollars) {
  return Math.round(dollars * 100);
}

export function convertToDollars(cents) {
  return cents / 100;
}

/** Adds dollar amounts exactly. A null or undefined amount counts as 0. */
export function sumMoney(amounts) {
  return convertToDollars(amounts.reduce((sum, amount) => sum + convertToCents(amount ?? 0), 0));
}

/**
 * Parses typed `text` such as "$25,000" into dollars.
 *
 * @returns {import('./numbers').ParseResult}
 */
export function parseMoney(text) {
  return parseNumber(text.replace('-$', '$-'), {
    unitPattern: /^\$\s*|\s*(?:\$|USD)$/gi,
    decimalCount: 2,
    max: MAX_PRICE,
  });
}

/** Formats `dollars` with two decimals: "$27,450.00". */
export function formatMoneyWithCents(dollars) {
  const cents = Math.abs(convertToCents(dollars));
  const sign = dollars < 0 ? '−' : '';
  const fraction = String(cents % 100).padStart(2, '0');
  return `${sign}$${formatInteger(Math.floor(cents / 100))}.${fraction}`;
}

/** Formats `dollars` with decimals only when it has cents: "$27,450" or "$227.50". */
export function formatMoney(dollars) {
  return formatMoneyWithCents(dollars).replace(/\.00$/, '');
}

import { hasValidCheckDigit, hasVinFormat } from './vin';

const URL_PATTERN = /^\s*(?:[A-Z][A-Z0-9+.-]*:\/\/|WWW\.)/;

// Some door-jamb labels put the data identifier "I" before the VIN.
const VIN_IDENTIFIER_PATTERN = /^I(?=.{17}$)/;

/**
 * Returns the VIN in a barcode's `payload`, or null. Only whole tokens count: a window that slides
 * across joined fields would pass the check digit by chance once in 11 positions.
 */
export function extractVin(payload) {
  const text = payload.toUpperCase();
  if (URL_PATTERN.test(text)) return null;

  const candidates = text
    .split(/[^A-Z0-9]+/)
    .map((token) => token.replace(VIN_IDENTIFIER_PATTERN, ''))
    .filter(hasVinFormat);
  return candidates.find(hasValidCheckDigit) ?? candidates[0] ?? null;
}

/**
 * Returns a function that takes each scanned payload and returns a VIN once it was read twice in a
 * row, else null. One read is not enough, because a misread can pass the check digit. A payload
 * with no VIN, such as a neighboring barcode, does not interrupt the sequence.
 */
export function createVinReader() {
  let previousVin = null;

  return function readVin(payload) {
    const vin = extractVin(payload);
    if (vin === null) return null;

    const isConfirmed = vin === previousVin;
    previousVin = isConfirmed ? null : vin;
    return isConfirmed ? vin : null;
  };
}

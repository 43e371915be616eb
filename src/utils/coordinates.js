const MAX_TEXT_LENGTH = 80;
const DEGREES = String.raw`([+-]?\d{1,3}(?:\.\d+)?)\s*°?\s*`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}([NS]?)[,\s]+${DEGREES}([EW]?)\)?$`,
  'i',
);

function applyHemisphere(degrees, hemisphere) {
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : Number(degrees);
}

/**
 * Parses a pair as map apps copy it: "30.2672, -97.7431" or "30.2672° N, 97.7431° W".
 *
 * @returns {import('./numbers').ParseResult} The value is `{latitude, longitude}`.
 */
export function parseCoordinates(text) {
  const normalizedText = text.trim().replaceAll('−', '-');
  if (normalizedText === '') return { value: null, error: null };

  const match =
    normalizedText.length <= MAX_TEXT_LENGTH && COORDINATES_PATTERN.exec(normalizedText);
  if (!match) return { value: null, error: 'invalid' };

  const latitude = applyHemisphere(match[1], match[2]);
  const longitude = applyHemisphere(match[3], match[4]);
  if (Math.abs(latitude) > 90 || Math.abs(longitude) > 180) {
    return { value: null, error: 'out_of_range' };
  }
  return { value: { latitude, longitude }, error: null };
}

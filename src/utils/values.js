/** Returns false for null, undefined and blank text. A mileage or price of 0 is a value. */
export function hasValue(value) {
  return typeof value === 'string' ? value.trim() !== '' : value !== null && value !== undefined;
}

const SEARCHED_FIELD_NAMES = ['stockNumber', 'vin', 'year', 'make', 'model', 'trim'];

// Keyed by record identity, so that a live event re-indexes only the vehicle that changed.
const entriesByVehicle = new WeakMap();

function normalizeSearchText(text) {
  return text.toLowerCase().replaceAll('-', '');
}

function getIndexEntry(vehicle) {
  if (!entriesByVehicle.has(vehicle)) {
    const text = SEARCHED_FIELD_NAMES.map((fieldName) => vehicle[fieldName] ?? '').join(' ');
    entriesByVehicle.set(vehicle, { vehicle, text: normalizeSearchText(text) });
  }
  return entriesByVehicle.get(vehicle);
}

/** Prepares `vehicles` for `searchVehicles`. Build it once a list, not once a keystroke. */
export function buildSearchIndex(vehicles) {
  return vehicles.map(getIndexEntry);
}

/**
 * Returns the vehicles, in index order, for which each word of `query` occurs in the stock number,
 * VIN, year, make, model or trim. Case and hyphens are ignored, as they are on the server.
 */
export function searchVehicles(searchIndex, query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  let entries = searchIndex;
  for (const word of words) {
    entries = entries.filter((entry) => entry.text.includes(word));
  }
  return entries.map((entry) => entry.vehicle);
}

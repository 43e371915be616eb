import { parseCoordinates } from '../../utils/coordinates';
import { hasValue } from '../../utils/values';

const TEXT_FIELD_NAMES = [
  'name',
  'phone',
  'streetAddress',
  'city',
  'region',
  'postalCode',
  'timezone',
  'storeCode',
  'vehicleUrlTemplate',
];

/** Returns the form values for `location`, all of them text. */
export function buildLocationValues(location) {
  const { latitude, longitude } = location;
  return {
    ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, location[name] ?? ''])),
    coordinates: hasValue(latitude) ? `${latitude}, ${longitude}` : '',
  };
}

/** Returns the request body for valid form values. The server stores blank text as null. */
export function buildLocationDetails({ coordinates, ...textValues }) {
  return { ...textValues, ...parseCoordinates(coordinates).value };
}

const LABELS_BY_FIELD_NAME = {
  streetAddress: 'street',
  region: 'state',
  postalCode: 'ZIP code',
  latitude: 'latitude',
  longitude: 'longitude',
  storeCode: 'store code',
};

/** Returns the user's words for `fieldNames`, such as "street, ZIP code". */
export function formatLocationFields(fieldNames) {
  return fieldNames.map((name) => LABELS_BY_FIELD_NAME[name] ?? name).join(', ');
}

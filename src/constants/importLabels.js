import { VEHICLE_FIELDS } from './vehicleFields';

/** Everything that a column can supply. */
export const IMPORT_FIELD_OPTIONS = [
  { value: 'vin', label: 'VIN' },
  ...Object.entries(VEHICLE_FIELDS).map(([value, { label }]) => ({ value, label })),
  { value: 'photos', label: 'Photo links' },
  { value: 'certified', label: 'Certified (yes or no)' },
  { value: 'daysInStock', label: 'Days in stock' },
  { value: 'mileageUnit', label: 'Mileage unit' },
  { value: 'currency', label: 'Currency' },
];

export function getImportFieldLabel(fieldName) {
  return IMPORT_FIELD_OPTIONS.find(({ value }) => value === fieldName)?.label ?? fieldName;
}

export const IMPORT_ACTION_BADGES = {
  create: { label: 'New', tone: 'success' },
  update: { label: 'Changed', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
  error: { label: 'Skipped', tone: 'danger' },
};

export const IMPORT_STATUS_BADGES = {
  running: { label: 'Importing', tone: 'info' },
  downloading_photos: { label: 'Getting photos', tone: 'info' },
  done: { label: 'Finished', tone: 'success' },
  failed: { label: 'Stopped', tone: 'danger' },
};

import { formatDate } from '../utils/dates';
import { formatMoney } from '../utils/money';
import { formatMileage } from '../utils/numbers';
import { hasValue } from '../utils/values';

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 10_000;

const CONDITION_LABELS = { new: 'New', used: 'Used', certified: 'Certified' };

export const CONDITION_OPTIONS = Object.entries(CONDITION_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export const SYNC_STATE_LABELS = { queued: 'Queued', conflict: 'Conflict', failed: 'Not saved' };

/** Every editable field. `type` selects its parser, keyboard, formatting and error texts. */
export const VEHICLE_FIELDS = {
  stockNumber: { label: 'Stock number', type: 'shortText' },
  stockDate: { label: 'Stock date', type: 'date' },
  condition: { label: 'Condition', type: 'condition' },
  year: { label: 'Year', type: 'year' },
  make: { label: 'Make', type: 'shortText' },
  model: { label: 'Model', type: 'shortText' },
  trim: { label: 'Trim', type: 'shortText' },
  body: { label: 'Body', type: 'shortText' },
  engine: { label: 'Engine', type: 'shortText' },
  drivetrain: { label: 'Drivetrain', type: 'shortText' },
  transmission: { label: 'Transmission', type: 'shortText' },
  fuel: { label: 'Fuel', type: 'shortText' },
  extColor: { label: 'Exterior color', type: 'shortText' },
  intColor: { label: 'Interior color', type: 'shortText' },
  mileage: { label: 'Mileage', type: 'mileage' },
  listPrice: { label: 'List price', type: 'money' },
  msrp: { label: 'MSRP', type: 'money' },
  dealerCost: { label: 'Dealer cost', type: 'money' },
  specialPrice: { label: 'Special price', type: 'money' },
  specialStart: { label: 'Special start', type: 'date' },
  specialEnd: { label: 'Special end', type: 'date' },
  disclaimerIds: { label: 'Disclaimers', type: 'disclaimers' },
  disclaimerText: { label: 'Disclaimer text', type: 'longText' },
  description: { label: 'Description', type: 'longText' },
  internalNote: { label: 'Internal note', type: 'longText' },
};

export const DECODED_FIELD_NAMES = [
  'year',
  'make',
  'model',
  'trim',
  'body',
  'engine',
  'drivetrain',
  'transmission',
  'fuel',
];

export const PRICING_FIELD_NAMES = [
  'listPrice',
  'msrp',
  'dealerCost',
  'specialPrice',
  'specialStart',
  'specialEnd',
  'disclaimerIds',
  'disclaimerText',
];

export const SPECS_FIELD_NAMES = Object.keys(VEHICLE_FIELDS).filter(
  (fieldName) => !PRICING_FIELD_NAMES.includes(fieldName),
);

const EMPTY_VALUE_TEXT = 'Not set';

function formatDisclaimerTitles(disclaimerIds, location) {
  const titles = disclaimerIds.map(
    (id) =>
      location.disclaimers.find((disclaimer) => disclaimer.id === id)?.title ??
      'Deleted disclaimer',
  );
  return titles.join(', ') || EMPTY_VALUE_TEXT;
}

const FORMATTERS_BY_TYPE = {
  condition: (condition) => CONDITION_LABELS[condition],
  date: formatDate,
  disclaimers: formatDisclaimerTitles,
  mileage: formatMileage,
  money: formatMoney,
};

/** Falls back to `fieldName`, since a newer server may name a field that this app lacks. */
export function getFieldLabel(fieldName) {
  return VEHICLE_FIELDS[fieldName]?.label ?? fieldName;
}

/** Formats an API `value` for display. `location` supplies the titles for `disclaimerIds`. */
export function formatFieldValue(fieldName, value, location) {
  if (!hasValue(value)) return EMPTY_VALUE_TEXT;
  const formatValue = FORMATTERS_BY_TYPE[VEHICLE_FIELDS[fieldName]?.type] ?? String;
  return formatValue(value, location);
}

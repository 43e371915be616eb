import { getFieldErrorMessage } from '../constants/fieldErrors';
import { NUMBER_TYPES } from '../constants/numberTypes';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  VEHICLE_FIELDS,
} from '../constants/vehicleFields';
import { validatePricing } from './pricing';
import { hasValue } from './values';

function formatFormValue(fieldName, value) {
  const { type } = VEHICLE_FIELDS[fieldName];
  if (type === 'disclaimers') return value ?? [];
  if (!hasValue(value)) return '';
  return type in NUMBER_TYPES ? NUMBER_TYPES[type].formatValue(value) : value;
}

function parseFormValue(fieldName, formValue = '') {
  const { type } = VEHICLE_FIELDS[fieldName];
  if (type === 'disclaimers') return { value: formValue, error: null };
  if (type in NUMBER_TYPES) return NUMBER_TYPES[type].parseText(formValue);

  const text = formValue.trim();
  const maxLength = type === 'longText' ? MAX_LONG_TEXT_LENGTH : MAX_SHORT_TEXT_LENGTH;
  return { value: text === '' ? null : text, error: text.length > maxLength ? 'too_long' : null };
}

/** Converts the `fieldNames` of `vehicle` to the values that a form's inputs show. */
export function buildFormValues(vehicle, fieldNames) {
  return Object.fromEntries(
    fieldNames.map((fieldName) => [fieldName, formatFormValue(fieldName, vehicle[fieldName])]),
  );
}

/**
 * Parses the `fieldNames` of `formValues`. Returns `patch`, the values that differ from `vehicle`,
 * and `errors`, `{fieldName: errorCode}` for the form's own fields.
 */
function parseVehicleForm(formValues, vehicle, fieldNames) {
  const savedValues = buildFormValues(vehicle, fieldNames);
  const patch = {};
  const parseErrors = {};

  for (const fieldName of fieldNames) {
    const { value, error } = parseFormValue(fieldName, formValues[fieldName]);
    const savedValue = parseFormValue(fieldName, savedValues[fieldName]).value;
    if (error) {
      parseErrors[fieldName] = error;
    } else if (JSON.stringify(value) !== JSON.stringify(savedValue)) {
      patch[fieldName] = value;
    }
  }

  const pricingErrors = Object.entries(validatePricing({ ...vehicle, ...patch })).filter(
    ([fieldName]) => fieldNames.includes(fieldName),
  );
  return { patch, errors: { ...Object.fromEntries(pricingErrors), ...parseErrors } };
}

/** Returns the prices and dates of a Pricing form as typed so far. Invalid text counts as empty. */
export function parsePricingPreview(formValues) {
  return Object.fromEntries(
    Object.entries(formValues).map(([name, formValue]) => [
      name,
      parseFormValue(name, formValue).value,
    ]),
  );
}

function validateStockNumber(stockNumber, vehicle, stockedVehicles) {
  // The server assigns a number to a new vehicle, which has no id yet.
  if (stockNumber === null) return vehicle.id ? 'required' : null;

  const isDuplicate = stockedVehicles.some(
    (other) =>
      other.id !== vehicle.id && other.stockNumber?.toLowerCase() === stockNumber.toLowerCase(),
  );
  return isDuplicate ? 'duplicate' : null;
}

/**
 * A react-hook-form resolver whose submitted value is the patch. `stockedVehicles` lets a duplicate
 * stock number show beside the field, before the queued change reaches the server.
 */
export function resolveVehicleForm(formValues, { vehicle, fieldNames, stockedVehicles }) {
  const { patch, errors } = parseVehicleForm(formValues, vehicle, fieldNames);
  if ('stockNumber' in patch) {
    errors.stockNumber = validateStockNumber(patch.stockNumber, vehicle, stockedVehicles);
  }

  const fieldErrors = Object.entries(errors)
    .filter(([, code]) => code !== null)
    .map(([name, code]) => [name, { type: code, message: getFieldErrorMessage(name, code) }]);
  return { values: patch, errors: Object.fromEntries(fieldErrors) };
}

import { VEHICLE_FIELDS } from './vehicleFields';

const MESSAGES_BY_CODE = {
  required: 'This is required.',
  too_long: 'This is too long.',
  out_of_range: 'This is out of range.',
  too_many_decimals: 'Use a whole number.',
  ambiguous: 'Check the commas and periods.',
  invalid: 'Check this entry.',
  duplicate: 'This is already in use.',
  check_digit: "This VIN's check digit doesn't match.",
  not_below_list_price: 'The special must be below the list price.',
  required_for_special: 'A special needs this.',
  before_start: "The special can't end before it starts.",
  unknown_disclaimer: 'That disclaimer was deleted. Choose another.',
  forbidden: "Your role can't change this.",
};

const MESSAGES_BY_TYPE = {
  money: {
    invalid: 'Enter an amount, like 25,000.',
    ambiguous: 'Write it like 25,000 or 25.50.',
    out_of_range: 'Enter $0 to $10,000,000.',
    too_many_decimals: 'Use at most two decimals.',
  },
  percentage: {
    invalid: 'Enter a rate, like 6.25.',
    ambiguous: 'Use a period for decimals, like 6.25.',
    out_of_range: 'Enter 0% to 100%.',
    too_many_decimals: 'Use at most four decimals.',
  },
  mileage: {
    invalid: 'Enter miles, like 38,210.',
    ambiguous: 'Write it like 38,210.',
    out_of_range: 'Enter 0 to 9,999,999 miles.',
    too_many_decimals: 'Use whole miles.',
  },
  year: { invalid: 'Enter a year, like 2021.', out_of_range: 'Enter a year, like 2021.' },
  shortText: { too_long: 'Use at most 200 characters.' },
  longText: { too_long: 'Use at most 10,000 characters.' },
};

const MESSAGES_BY_FIELD = {
  vin: { duplicate: 'This VIN is already at this store.' },
  stockNumber: {
    required: 'Enter a stock number.',
    duplicate: 'Another vehicle has this stock number.',
  },
  listPrice: { required_for_special: 'A special needs a list price.' },
  disclaimerIds: { required_for_special: 'A special needs a disclaimer. Pick one or write one.' },
  photos: { required: 'Add a photo.' },
};

/** Returns the user's text for an error `code` on an input of `type`, such as 'money'. */
export function getInputErrorMessage(type, code) {
  return MESSAGES_BY_TYPE[type]?.[code] ?? MESSAGES_BY_CODE[code] ?? MESSAGES_BY_CODE.invalid;
}

/** Returns the user's text for an error `code` on `fieldName`, from the app or the server. */
export function getFieldErrorMessage(fieldName, code) {
  return (
    MESSAGES_BY_FIELD[fieldName]?.[code] ??
    getInputErrorMessage(VEHICLE_FIELDS[fieldName]?.type, code)
  );
}

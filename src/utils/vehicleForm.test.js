import { buildVehicle } from '../../test/builders';
import { PRICING_FIELD_NAMES, SPECS_FIELD_NAMES } from '../constants/vehicleFields';
import { buildFormValues, resolveVehicleForm } from './vehicleForm';

function resolveEdits(edits, { fields, fieldNames = SPECS_FIELD_NAMES } = {}) {
  const vehicle = buildVehicle(fields);
  const stockedVehicles = [vehicle, buildVehicle({ id: 'vehicle-2', stockNumber: 'U1002' })];
  const formValues = { ...buildFormValues(vehicle, fieldNames), ...edits };
  return resolveVehicleForm(formValues, { vehicle, fieldNames, stockedVehicles });
}

describe('the patch', () => {
  test.each([
    ['is empty without edits', {}, {}],
    ['omits a number that was retyped in another notation', { mileage: '38210 mi' }, {}],
    ['holds a mileage of 0', { mileage: '0' }, { mileage: 0 }],
    ['holds null for blank text', { trim: '  ' }, { trim: null }],
    ['holds trimmed text', { extColor: ' Blue ' }, { extColor: 'Blue' }],
  ])('%s', (_, edits, expected) => {
    expect(resolveEdits(edits)).toEqual({ values: expected, errors: {} });
  });

  test('omits unedited text that was stored with trailing whitespace', () => {
    expect(resolveEdits({}, { fields: { description: 'One owner.\n' } }).values).toEqual({});
  });

  test('omits a form value that is not in fieldNames', () => {
    expect(resolveEdits({ dealerCost: '100' }, { fieldNames: ['listPrice'] }).values).toEqual({});
  });
});

describe('errors', () => {
  test.each([
    ['stockNumber', '', 'Enter a stock number.'],
    ['stockNumber', 'u1002', 'Another vehicle has this stock number.'],
    ['year', '21', 'Enter a year, like 2021.'],
    ['mileage', '38.210', 'Write it like 38,210.'],
  ])('%s %j gets "%s"', (fieldName, text, expected) => {
    expect(resolveEdits({ [fieldName]: text }).errors[fieldName].message).toBe(expected);
  });

  test.each([
    ['trim', 201],
    ['description', 10_001],
  ])('%s is too long at %d characters', (fieldName, length) => {
    expect(resolveEdits({ [fieldName]: 'x'.repeat(length) }).errors[fieldName].type).toBe(
      'too_long',
    );
  });

  test("accepts a change to the case of the vehicle's own stock number", () => {
    expect(resolveEdits({ stockNumber: 'u1001' }).errors).toEqual({});
  });

  test('reports a parse error in preference to a pricing rule', () => {
    const options = { fields: { listPrice: null }, fieldNames: PRICING_FIELD_NAMES };

    const { errors } = resolveEdits({ listPrice: '25.000', specialPrice: '100' }, options);

    expect(errors.listPrice.type).toBe('ambiguous');
  });
});

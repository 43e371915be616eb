import ruleCases from '../../server/testdata/rule_cases.json';
import { getVinFormatMessage, normalizeVin, validateVin } from './vin';

describe('normalizeVin', () => {
  test.each(ruleCases.vinNormalization)('$name', ({ text, expectedVin }) => {
    expect(normalizeVin(text)).toBe(expectedVin);
  });
});

describe('validateVin', () => {
  test.each(ruleCases.vinValidation)('$name', ({ vin, expectedError }) => {
    expect(validateVin(vin)).toBe(expectedError);
  });
});

describe('getVinFormatMessage', () => {
  test.each([
    ['IHGCM82633A004352', 'A VIN never has the letter I. Try the number 1.'],
    ['1HGCM82633AO04352', 'A VIN never has the letter O or Q. Try the number 0.'],
    ['1HGCM82633AQ04352', 'A VIN never has the letter O or Q. Try the number 0.'],
    ['1HGCM82633A00435%', 'A VIN has only letters and numbers.'],
    ['1HGCM82633A04352', 'A VIN has 17 characters. You entered 16.'],
  ])('explains how to correct %s', (vin, expected) => {
    expect(getVinFormatMessage(vin)).toBe(expected);
  });

  test('returns null for a wrong check digit, which the user may override', () => {
    expect(getVinFormatMessage('1HGCM82643A004352')).toBeNull();
  });
});

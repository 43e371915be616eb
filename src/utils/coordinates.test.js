import { parseCoordinates } from './coordinates';

test.each([
  '30.2672, -97.7431',
  '30.2672,-97.7431',
  ' 30.2672 −97.7431 ',
  '(30.2672, -97.7431)',
  '30.26720° N, 97.74310° W',
  '30.2672n 97.7431w',
])('reads "%s" as the same point', (text) => {
  expect(parseCoordinates(text).value).toEqual({ latitude: 30.2672, longitude: -97.7431 });
});

test('reads blank text as no coordinates', () => {
  expect(parseCoordinates(' ')).toEqual({ value: null, error: null });
});

test.each([
  ['30.2672', 'invalid'],
  ['30,2672 -97,7431', 'invalid'],
  ['-97.7431, 30.2672', 'out_of_range'],
])('refuses "%s" as %s', (text, expectedError) => {
  expect(parseCoordinates(text)).toEqual({ value: null, error: expectedError });
});

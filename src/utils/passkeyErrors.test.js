import { createPasskeyError } from './passkeyErrors';

test('tells an iPhone user without biometrics what to turn on', () => {
  const error = createPasskeyError({ code: 'ERR_BIOMETRIC', message: '' }, 'Default.');

  expect(error.message).toBe('Turn on Face ID or Touch ID to use a passkey.');
});

test('uses defaultMessage for an unknown cause', () => {
  expect(createPasskeyError(new Error('DomError'), 'Default.').message).toBe('Default.');
});

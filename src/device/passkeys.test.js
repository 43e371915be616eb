import * as Passkeys from 'react-native-passkeys';

import { isAppBusy } from '../stores/busyStore';
import { passkeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };

const createNativeError = (code, message) => Object.assign(new Error(message), { code });

describe.each([
  ['createCredential', Passkeys.create],
  ['getCredential', Passkeys.get],
])('%s', (methodName, nativeMethod) => {
  test("passes the server's options through and returns the credential", async () => {
    nativeMethod.mockResolvedValue({ id: 'credential-1' });

    expect(await passkeys[methodName](OPTIONS)).toEqual({ id: 'credential-1' });
    expect(nativeMethod).toHaveBeenCalledWith({ challenge: 'Y2hhbGxlbmdl' });
  });

  test('defers app updates while the prompt is open', async () => {
    nativeMethod.mockImplementation(async () => isAppBusy());

    expect(await passkeys[methodName](OPTIONS)).toBe(true);
  });

  test.each([
    ['iOS', createNativeError('ERR_USER_CANCELLED', 'The operation couldn’t be completed.')],
    ['Android', createNativeError('Passkey Get', 'UserCancelled')],
  ])('returns null for a cancellation on %s', async (_, error) => {
    nativeMethod.mockRejectedValue(error);

    expect(await passkeys[methodName](OPTIONS)).toBeNull();
  });

  test('rejects with any other error', async () => {
    nativeMethod.mockRejectedValue(createNativeError('Passkey Get', 'NotConfigured'));

    await expect(passkeys[methodName](OPTIONS)).rejects.toThrow('NotConfigured');
  });
});

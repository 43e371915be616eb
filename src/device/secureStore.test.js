import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test.each([
  ['getItem', getItemAsync, ['session']],
  ['setItem', setItemAsync, ['session', 'token']],
  ['deleteItem', deleteItemAsync, ['session']],
])('%s uses an entry that never leaves the device', async (methodName, nativeMethod, args) => {
  await secureStore[methodName](...args);

  expect(nativeMethod).toHaveBeenCalledWith(...args, {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a read error is a rejection, not an absent value', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('session')).rejects.toThrow('User interaction is not allowed');
});

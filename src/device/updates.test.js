import { checkForUpdateAsync, fetchUpdateAsync, reloadAsync } from 'expo-updates';

import { updates } from './updates';

jest.mock('expo-updates', () => ({
  checkForUpdateAsync: jest.fn(),
  fetchUpdateAsync: jest.fn(),
  reloadAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('downloads nothing when the app is current', async () => {
  checkForUpdateAsync.mockResolvedValue({ isAvailable: false, isRollBackToEmbedded: false });

  expect(await updates.downloadUpdate()).toBe(false);
  expect(fetchUpdateAsync).not.toHaveBeenCalled();
});

test('downloads an available update', async () => {
  checkForUpdateAsync.mockResolvedValue({ isAvailable: true, isRollBackToEmbedded: false });
  fetchUpdateAsync.mockResolvedValue({ isNew: true, isRollBackToEmbedded: false });

  expect(await updates.downloadUpdate()).toBe(true);
});

test('treats a rollback directive as an update', async () => {
  checkForUpdateAsync.mockResolvedValue({ isAvailable: false, isRollBackToEmbedded: true });
  fetchUpdateAsync.mockResolvedValue({ isNew: false, isRollBackToEmbedded: true });

  expect(await updates.downloadUpdate()).toBe(true);
});

test("restartApp does not pass a button's press event to reloadAsync", async () => {
  await updates.restartApp({ nativeEvent: {} });

  expect(reloadAsync).toHaveBeenCalledWith();
});

import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import SettingsScreen from './SettingsScreen';

async function renderSettings(role = 'admin') {
  const session = await createTestSession({ role });
  return { ...session, ...(await renderScreen(SettingsScreen, { session })) };
}

test('opens finance defaults for an admin', async () => {
  const { getCurrentRoute } = await renderSettings();

  await pressButton(/^Finance defaults/);

  expect(getCurrentRoute().name).toBe('FinanceDefaults');
});

test.each([
  ['sales_manager', 'Sales manager'],
  ['inventory', 'Inventory specialist'],
])('offers no finance defaults to the role %s', async (role, expectedLabel) => {
  await renderSettings(role);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.queryByText('Finance defaults')).toBeNull();
});

test('saves the chosen theme on the account', async () => {
  const { profile } = await renderSettings();

  await pressControl('radio', 'Dark');

  expect(profile.user.themePref).toBe('dark');
});

test('shows an edited name', async () => {
  await renderSettings();

  await pressButton(/^Test User/);
  await enterText('Name', 'Used Car Manager');
  await pressButton('Save');

  expect(await screen.findByText('Used Car Manager')).toBeOnTheScreen();
});

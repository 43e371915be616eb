import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import ChangePasswordScreen from './ChangePasswordScreen';

test.each([
  ['1234567', 'Use at least 8 characters.'],
  ['é'.repeat(37), 'Use a shorter password.'],
])('refuses the new password %s', async (newPassword, expectedMessage) => {
  await renderScreen(ChangePasswordScreen, { session: await createTestSession() });

  await enterText('New password', newPassword);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

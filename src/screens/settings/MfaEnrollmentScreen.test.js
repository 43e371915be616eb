import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import MfaEnrollmentScreen from './MfaEnrollmentScreen';

const enrollment = { secret: 'ABCDEFGH', otpauthUrl: 'otpauth://totp/Lotside?secret=ABCDEFGH' };

async function renderEnrollment() {
  const session = await createTestSession();
  session.api.on('POST /me/mfa', () => ({ recoveryCodes: ['AAAA-BBBB', 'CCCC-DDDD'] }));
  const params = { enrollment };
  return { ...session, ...(await renderScreen(MfaEnrollmentScreen, { session, params })) };
}

async function verifyCode() {
  await enterText('6-digit code', '123456');
  await pressButton('Verify and turn on');
  await screen.findByText('Save your recovery codes');
}

test('copies the key without the spaces that it is shown with', async () => {
  const { device } = await renderEnrollment();

  await pressButton('Copy key');

  expect(device.clipboard.copyText).toHaveBeenCalledWith('ABCDEFGH');
});

test('opens the authenticator app with the setup link', async () => {
  const { device } = await renderEnrollment();

  await pressButton('Open authenticator app');

  expect(device.linking.openUrl).toHaveBeenCalledWith('otpauth://totp/Lotside?secret=ABCDEFGH');
});

test('explains that no authenticator app is installed', async () => {
  const { device } = await renderEnrollment();
  device.linking.openUrl.mockRejectedValue(new Error('no handler for otpauth'));

  await pressButton('Open authenticator app');

  expect(await screen.findByText(/^No authenticator app on this device/)).toBeOnTheScreen();
});

test('offers the recovery codes after the code is verified', async () => {
  const { device } = await renderEnrollment();

  await verifyCode();
  await pressButton('Copy codes');

  expect(device.clipboard.copyText).toHaveBeenCalledWith('AAAA-BBBB\nCCCC-DDDD');
});

test('asks before Back closes the recovery codes', async () => {
  await renderEnrollment();
  await verifyCode();

  await pressButton('Back');

  expect(await screen.findByText('Did you save your codes?')).toBeOnTheScreen();
});

test('closes without a question once the recovery codes are saved', async () => {
  const { getCurrentRoute } = await renderEnrollment();
  await verifyCode();

  await pressButton('I saved them');

  expect(getCurrentRoute().name).toBe('Main');
});

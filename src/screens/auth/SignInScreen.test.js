import { screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { enterText, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import SignInScreen from './SignInScreen';

async function renderSignIn() {
  const session = await createTestSession({ isSignedIn: false });
  session.api.on('POST /auth/login', () => ({ token: 'password-token' }));
  session.api.on('POST /auth/passkey/options', () => ({ challengeId: 'challenge-1', options: {} }));
  session.api.on('POST /auth/passkey/verify', () => ({ token: 'passkey-token' }));
  const getToken = () => session.services.session.store.getState().token;
  return { ...session, getToken, ...(await renderScreen(SignInScreen, { session })) };
}

async function submitCredentials(email = 'user@example.com', password = 'password') {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

test('starts a session with the token of a password sign-in', async () => {
  const { getToken } = await renderSignIn();

  await submitCredentials();

  await waitFor(() => expect(getToken()).toBe('password-token'));
});

test('trims the email but not the password', async () => {
  const { api } = await renderSignIn();

  await submitCredentials('user@example.com ', ' password ');

  expect(api.getRequests('POST /auth/login')[0].body).toEqual({
    email: 'user@example.com',
    password: ' password ',
  });
});

test('sends nothing for an incomplete email', async () => {
  const { api } = await renderSignIn();

  await submitCredentials('user@example');

  expect(screen.getByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/login')).toEqual([]);
});

test.each([
  [401, 'bad_credentials', 'Incorrect email or password.'],
  [429, 'account_locked', 'Your account is locked.'],
  [403, 'no_membership', "Your account isn't linked to a dealership."],
])('shows the message of a %i %s', async (status, code, message) => {
  const { api } = await renderSignIn();
  api.on('POST /auth/login', () => respondWithError(status, { code, message }));

  await submitCredentials();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('opens the code step for a user with MFA', async () => {
  const { api, getCurrentRoute } = await renderSignIn();
  api.on('POST /auth/login', () => ({ mfaRequired: true, challengeId: 'challenge-1' }));

  await submitCredentials();

  expect(getCurrentRoute()).toEqual({ name: 'MfaCode', params: { challengeId: 'challenge-1' } });
});

test('starts a session with the token of a passkey sign-in', async () => {
  const { device, getToken } = await renderSignIn();
  device.passkeys.getCredential.mockResolvedValue({ id: 'credential-1' });

  await pressButton('Use passkey');

  await waitFor(() => expect(getToken()).toBe('passkey-token'));
});

test('shows no error when the passkey prompt is cancelled', async () => {
  const { api, device } = await renderSignIn();
  device.passkeys.getCredential.mockResolvedValue(null);

  await pressButton('Use passkey');

  expect(device.passkeys.getCredential).toHaveBeenCalled();
  expect(api.getRequests('POST /auth/passkey/verify')).toEqual([]);
  expect(screen.queryByText(/Sign in with your password/)).toBeNull();
});

test('explains that an Android device has no passkey', async () => {
  const { device } = await renderSignIn();
  device.passkeys.getCredential.mockRejectedValue(new Error('NoCredentials'));

  await pressButton('Use passkey');

  expect(await screen.findByText(/^No passkey on this device/)).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { enterText, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import SecurityScreen from './SecurityScreen';

const PASSKEY = {
  id: 'passkey-1',
  name: 'iCloud Keychain',
  createdAt: '2027-01-05T12:00:00Z',
  lastUsedAt: null,
};

/** Renders the screen for a user with MFA, whose sign-in is too old for its removal. */
async function renderSecurity() {
  const session = await createTestSession({ user: { mfaEnrolled: true } });
  const { api, profile } = session;
  let isReauthenticated = false;
  let passkeys = [PASSKEY];
  api.on('GET /me/passkeys', () => ({ items: passkeys }));
  api.on('DELETE /me/passkeys/passkey-1', () => {
    passkeys = [];
  });
  api.on('POST /auth/reauthenticate', ({ body }) => {
    isReauthenticated = body.password === 'correct-password';
    if (!isReauthenticated) {
      respondWithError(403, {
        code: 'incorrect_password',
        message: 'That password is incorrect.',
        fields: { password: 'invalid' },
      });
    }
  });
  api.on('DELETE /me/mfa', () => {
    if (!isReauthenticated) respondWithError(403, { code: 'reauthentication_required' });
    profile.user.mfaEnrolled = false;
  });
  await renderScreen(SecurityScreen, { session });
}

async function removeMfaWithPassword(password) {
  await pressButton('Turn off');
  await screen.findByText('Turn off two-step verification?');
  await pressButton('Turn off');
  await enterText('Password', password);
  await pressButton('Confirm');
}

test('finishes the interrupted change once the password is confirmed', async () => {
  await renderSecurity();

  await removeMfaWithPassword('correct-password');

  expect(await screen.findByText('Off')).toBeOnTheScreen();
});

test('keeps the dialog open after a mistyped password', async () => {
  await renderSecurity();

  await removeMfaWithPassword('mistyped-password');

  expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
});

test('drops a removed passkey from the list', async () => {
  await renderSecurity();

  await pressButton('Remove iCloud Keychain');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('iCloud Keychain')).not.toBeOnTheScreen());
});

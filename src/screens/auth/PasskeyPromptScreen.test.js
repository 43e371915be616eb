import { waitFor } from '@testing-library/react-native';

import { disconnectSession, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import PasskeyPromptScreen from './PasskeyPromptScreen';

async function renderPrompt(credential) {
  const session = await createTestSession({ user: { passkeyPromptDismissed: false } });
  session.api.on('POST /auth/passkey/register/options', () => ({
    challengeId: 'challenge-1',
    options: {},
  }));
  session.api.on('POST /auth/passkey/register', () => ({ id: 'passkey-1' }));
  session.device.passkeys.createCredential.mockResolvedValue(credential);
  return { ...session, ...(await renderScreen(PasskeyPromptScreen, { session })) };
}

test('"Set up" registers the credential and continues', async () => {
  const { api, getCurrentRoute } = await renderPrompt({ id: 'credential-1' });

  await pressButton('Set up');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
  expect(api.getRequests('POST /auth/passkey/register')[0].body).toEqual({
    challengeId: 'challenge-1',
    credential: { id: 'credential-1' },
  });
});

test('stays open when the system prompt is cancelled', async () => {
  const { device, getCurrentRoute } = await renderPrompt(null);

  await pressButton('Set up');

  expect(device.passkeys.createCredential).toHaveBeenCalled();
  expect(getCurrentRoute().name).toBe('Subject');
});

test('"Not now" records the dismissal on the account', async () => {
  const { profile } = await renderPrompt(null);

  await pressButton('Not now');

  await waitFor(() => expect(profile.user.passkeyPromptDismissed).toBe(true));
});

test('"Not now" continues without a connection', async () => {
  const session = await renderPrompt(null);
  await disconnectSession(session);

  await pressButton('Not now');

  expect(session.getCurrentRoute().name).toBe('Main');
});

import { screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { enterText, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import MfaCodeScreen from './MfaCodeScreen';

async function renderCodeStep() {
  const session = await createTestSession({ isSignedIn: false });
  session.api.on('POST /auth/mfa', () => ({ token: 'token-1' }));
  const params = { challengeId: 'challenge-1' };
  return { ...session, ...(await renderScreen(MfaCodeScreen, { session, params })) };
}

test('signs in with a code that was pasted with a space', async () => {
  const { services } = await renderCodeStep();

  await enterText('6-digit code', '123 456');
  await pressButton('Verify');

  await waitFor(() => expect(services.session.store.getState().status).toBe('signedIn'));
});

test('does not spend an attempt on five digits', async () => {
  const { api } = await renderCodeStep();

  await enterText('6-digit code', '12345');
  await pressButton('Verify');

  expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/mfa')).toEqual([]);
});

test('sends a recovery code for the same challenge', async () => {
  const { api } = await renderCodeStep();

  await pressButton('Use a recovery code');
  await enterText('Recovery code', 'ABCD-EFGH-JKLM-NPQR');
  await pressButton('Verify');

  expect(api.getRequests('POST /auth/mfa')[0].body).toEqual({
    challengeId: 'challenge-1',
    code: 'ABCD-EFGH-JKLM-NPQR',
  });
});

test('returns to the password step when the challenge has expired', async () => {
  const { api, getCurrentRoute } = await renderCodeStep();
  api.on('POST /auth/mfa', () =>
    respondWithError(422, { code: 'challenge_expired', message: 'That took too long.' }),
  );

  await enterText('6-digit code', '123456');
  await pressButton('Verify');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
});

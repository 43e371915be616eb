import { screen } from '@testing-library/react-native';

import { buildDisclaimer } from '../../../test/builders';
import { respondWithError } from '../../../test/fakeApi';
import { enterText, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import DisclaimersScreen from './DisclaimersScreen';

async function renderDisclaimers(disclaimers = []) {
  const session = await createTestSession({ location: { disclaimers } });
  await renderScreen(DisclaimersScreen, { session });
  return session;
}

test('lists a disclaimer after it is added', async () => {
  const disclaimers = [];
  const { api } = await renderDisclaimers(disclaimers);
  api.on('POST /locations/location-1/disclaimers', ({ body }) => {
    disclaimers.push(buildDisclaimer(body));
  });

  await pressButton('Add disclaimer');
  await enterText('Title', 'Trade-in');
  await enterText('Text', 'Requires a trade.');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit Trade-in' })).toBeOnTheScreen();
});

test('explains why a disclaimer in use was not deleted', async () => {
  const { api } = await renderDisclaimers([buildDisclaimer({ title: 'Trade-in' })]);
  api.on('DELETE /locations/location-1/disclaimers/:id', () =>
    respondWithError(409, {
      code: 'disclaimer_in_use',
      message: 'Stock U1042 uses this disclaimer.',
    }),
  );

  await pressButton('Edit Trade-in');
  await pressButton('Delete');
  await screen.findByText('Delete this disclaimer?');
  await pressButton('Delete');

  expect(await screen.findByText('Stock U1042 uses this disclaimer.')).toBeOnTheScreen();
});

test('asks before closing the sheet discards typed text', async () => {
  await renderDisclaimers();
  await pressButton('Add disclaimer');
  await enterText('Title', 'Trade-in');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { enterText, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import LocationDetailsScreen from './LocationDetailsScreen';

const SAVE_ROUTE = 'PUT /locations/location-1';

async function renderLocationDetails(handleSave = () => {}) {
  const session = await createTestSession();
  session.api.on(SAVE_ROUTE, handleSave);
  await renderScreen(LocationDetailsScreen, { session });
  return session;
}

test('sends pasted coordinates as two numbers', async () => {
  const { api } = await renderLocationDetails();

  await enterText('Latitude and longitude', '30.2672° N, 97.7431° W');
  await pressButton('Save');

  expect(api.getRequests(SAVE_ROUTE)[0].body).toMatchObject({
    latitude: 30.2672,
    longitude: -97.7431,
  });
});

test("shows the server's field error beside its field", async () => {
  await renderLocationDetails(() =>
    respondWithError(422, {
      code: 'validation_failed',
      fields: { vehicleUrlTemplate: 'too_long' },
    }),
  );

  await pressButton('Save');

  expect(await screen.findByHintText('This is too long.')).toHaveAccessibleName(
    "Your website's vehicle page",
  );
});

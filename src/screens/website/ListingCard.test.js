import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import { useVehicle } from '../../hooks/useVehicle';
import ListingCard from './ListingCard';

const LISTING_URL = 'https://lotside.example.com/listings/1/2';

function LiveListingCard() {
  return <ListingCard vehicle={useVehicle('vehicle-1').vehicle} />;
}

function serveGoogleStatus(api, overrides) {
  const channelStatus = {
    channel: 'google',
    isListed: true,
    missingVehicleFields: [],
    missingLocationFields: [],
    ...overrides,
  };
  api.on('GET /vehicles/vehicle-1/listing', () => ({
    url: LISTING_URL,
    channels: [channelStatus],
  }));
}

async function renderCard({ role, googleStatus, isOffline = false } = {}) {
  const vehicle = buildVehicle({
    id: 'vehicle-1',
    status: 'published',
    year: 2021,
    make: 'Honda',
    model: 'Civic',
    trim: 'EX',
  });
  const session = await createTestSession({
    role,
    location: { name: 'Example Motors' },
    vehicles: [vehicle],
  });
  serveGoogleStatus(session.api, googleStatus);
  session.api.isOffline = isOffline;
  await renderScreen(LiveListingCard, { session });
  return session;
}

test('opens the listing in the browser', async () => {
  const { device } = await renderCard();

  await fireEventAsync.press(await screen.findByRole('button', { name: 'View listing' }));

  expect(device.linking.openUrl).toHaveBeenCalledWith(LISTING_URL);
});

test('shares the title and the address', async () => {
  const { device } = await renderCard();

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Share' }));

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    `2021 Honda Civic EX at Example Motors\n${LISTING_URL}`,
  );
});

test('names the vehicle field that keeps it out of a feed', async () => {
  await renderCard({ googleStatus: { isListed: false, missingVehicleFields: ['extColor'] } });

  expect(await screen.findByText('Add in Specs: exterior color.')).toBeOnTheScreen();
});

test.each([
  ['admin', 'Add in Store details: store code.'],
  ['inventory', 'Ask an admin to add in Store details: store code.'],
])('tells the %s role how to add a missing location field', async (role, expected) => {
  await renderCard({
    role,
    googleStatus: { isListed: false, missingLocationFields: ['storeCode'] },
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('checks again when the vehicle changes', async () => {
  const { api, engine, inventory } = await renderCard({ googleStatus: { isListed: false } });
  await screen.findByText('Not listed');

  serveGoogleStatus(api, { isListed: true });
  inventory.editVehicle('vehicle-1', { extColor: 'Green' });
  await act(() => engine.syncNow());

  expect(await screen.findByText('Listed')).toBeOnTheScreen();
});

test('retries a failed check on request', async () => {
  const { api } = await renderCard({ isOffline: true });
  const retryButton = await screen.findByRole('button', { name: /Couldn't check the listing/ });

  api.isOffline = false;
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('Listed')).toBeOnTheScreen();
});

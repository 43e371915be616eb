import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildActivityEntry } from '../../../test/activityBuilder';
import { buildVehicle } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import ActivityScreen from './ActivityScreen';

const PUBLISHED_PAGE = { items: [buildActivityEntry()], nextCursor: null };

async function renderActivity({ getPage = () => PUBLISHED_PAGE, isOffline = false } = {}) {
  const session = await createTestSession();
  session.api.on('GET /locations/location-1/activity', ({ params }) => getPage(params.cursor));
  session.api.isOffline = isOffline;
  return { session, ...(await renderScreen(ActivityScreen, { session })) };
}

test('opens the vehicle of a pressed entry', async () => {
  const { getCurrentRoute } = await renderActivity();

  await userEvent.press(await screen.findByText('Published'));

  expect(getCurrentRoute()).toEqual({ name: 'VehicleDetail', params: { vehicleId: 'vehicle-1' } });
});

test('loads the next page at the end of the list', async () => {
  const firstPage = { items: [buildActivityEntry({ id: '2', action: 'sold' })], nextCursor: '2' };
  await renderActivity({ getPage: (cursor) => (cursor === '2' ? PUBLISHED_PAGE : firstPage) });
  await screen.findByText('Marked sold');

  fireEvent(screen.UNSAFE_getByType(FlashList.type), 'endReached');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

test('shows the history of the vehicle that the route names', async () => {
  const session = await createTestSession({ vehicles: [buildVehicle()] });
  session.api.on('GET /vehicles/vehicle-1/activity', () => PUBLISHED_PAGE);

  await renderScreen(ActivityScreen, { session, params: { vehicleId: 'vehicle-1' } });

  expect(await screen.findByText('Sales Manager · 12:00 PM')).toBeOnTheScreen();
});

test('explains an empty history', async () => {
  await renderActivity({ getPage: () => ({ items: [], nextCursor: null }) });

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

test('loads on Try again after failing offline', async () => {
  const { session } = await renderActivity({ isOffline: true });
  await screen.findByText("You're offline");
  session.api.isOffline = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

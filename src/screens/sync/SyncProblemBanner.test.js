import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import { useVehicle } from '../../hooks/useVehicle';
import SyncProblemBanner from './SyncProblemBanner';

async function renderBanner(syncState) {
  const BannerScreen = () => <SyncProblemBanner vehicle={buildVehicle({ syncState })} />;
  return renderScreen(BannerScreen, { session: await createTestSession() });
}

test('is absent while changes are only queued', async () => {
  await renderBanner('queued');

  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['conflict', 'Conflict'],
  ['failed', 'Sync'],
])('with syncState %s, opens the %s route', async (syncState, expectedRouteName) => {
  const { getCurrentRoute } = await renderBanner(syncState);

  await userEvent.press(screen.getByRole('button'));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('opens the comparison when a save gets a 409', async () => {
  const vehicle = buildVehicle();
  const session = await createTestSession({ vehicles: [vehicle] });
  const BannerScreen = () => (
    <SyncProblemBanner opensNewConflict vehicle={useVehicle(vehicle.id).vehicle} />
  );
  const { getCurrentRoute } = await renderScreen(BannerScreen, { session });
  session.inventory.editVehicle(vehicle.id, { mileage: 1 });
  await act(async () => {
    session.device.network.emit(false);
    await session.engine.vehicleActions.savePatch(vehicle, { mileage: 2 }, 1);
  });

  await act(async () => session.device.network.emit(true));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Conflict'));
});

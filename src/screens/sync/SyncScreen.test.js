import { screen, userEvent } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { respondWithError } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession, waitForSyncState } from '../../../test/session';
import SyncScreen from './SyncScreen';

const vehicle = buildVehicle();
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function renderRejectedEdit() {
  const session = await createTestSession({ vehicles: [vehicle] });
  const removeRoute = session.api.on('PATCH /vehicles/:id', () =>
    respondWithError(422, {
      code: 'validation_failed',
      fields: { disclaimerIds: 'unknown_disclaimer' },
    }),
  );
  await session.engine.vehicleActions.savePatch(vehicle, { disclaimerIds: ['disclaimer-1'] }, 1);
  await waitForSyncState(session.engine, vehicle.id, 'failed');
  removeRoute();
  return { ...session, ...(await renderScreen(SyncScreen, { session })) };
}

test('says so when nothing is waiting', async () => {
  await renderScreen(SyncScreen, { session: await createTestSession() });

  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});

test("summarizes a vehicle's waiting edits and photos", async () => {
  const session = await createTestSession({ vehicles: [vehicle] });
  session.device.network.emit(false);
  await session.engine.vehicleActions.savePatch(vehicle, { mileage: 1, listPrice: 2 }, 1);
  await session.engine.photoActions.addPhotos(vehicle, ['file:///a.jpg', 'file:///b.jpg']);

  await renderScreen(SyncScreen, { session });

  expect(screen.getByText('3 changes to send')).toBeOnTheScreen();
  expect(screen.getByText('Mileage, List price')).toBeOnTheScreen();
  expect(screen.getByText('2 photos')).toBeOnTheScreen();
});

test('shows the reason for a rejection', async () => {
  await renderRejectedEdit();

  expect(
    screen.getByText('Disclaimers: That disclaimer was deleted. Choose another.'),
  ).toBeOnTheScreen();
});

test('"Fix" opens the tab of the rejected field', async () => {
  const { getCurrentRoute } = await renderRejectedEdit();

  await pressButton('Fix');

  expect(getCurrentRoute()).toEqual({
    name: 'VehicleDetail',
    params: { vehicleId: 'vehicle-1', tab: 'pricing' },
  });
});

test('"Retry all" resends a rejected change', async () => {
  const { inventory } = await renderRejectedEdit();

  await pressButton('Retry all');
  await screen.findByText('Nothing waiting');

  expect(inventory.getVehicle(vehicle.id).disclaimerIds).toEqual(['disclaimer-1']);
});

test('"Discard" removes a rejected change after confirmation', async () => {
  const { engine } = await renderRejectedEdit();

  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await screen.findByText('Nothing waiting');

  expect(engine.views.getView(vehicle.id).disclaimerIds).toEqual([]);
});

test('one "Discard" removes all photos that were rejected for one reason', async () => {
  const session = await createTestSession({ vehicles: [vehicle] });
  session.api.on('POST /vehicles/:id/photos', () => respondWithError(422, { code: 'photo_limit' }));
  await session.engine.photoActions.addPhotos(vehicle, ['file:///a.jpg', 'file:///b.jpg']);
  await renderScreen(SyncScreen, { session });
  await screen.findByText('Not saved: 2 photos');

  await pressButton('Discard');
  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

test('keeps all changes with no overlap, and leaves the overlapping ones in conflict', async () => {
  const overlapping = buildVehicle({ id: 'vehicle-2' });
  const session = await createTestSession({ vehicles: [vehicle, overlapping] });
  const { engine, inventory } = session;
  inventory.editVehicle(vehicle.id, { listPrice: 23000 });
  inventory.editVehicle(overlapping.id, { mileage: 300 });
  await engine.vehicleActions.savePatch(vehicle, { mileage: 200 }, 1);
  await engine.vehicleActions.savePatch(overlapping, { mileage: 200 }, 1);
  await waitForSyncState(engine, overlapping.id, 'conflict');
  await renderScreen(SyncScreen, { session });

  await pressButton('Keep all with no overlap');
  await waitForSyncState(engine, vehicle.id, null);

  expect(inventory.getVehicle(vehicle.id)).toMatchObject({ mileage: 200, listPrice: 23000 });
  expect(engine.views.getView(overlapping.id).syncState).toBe('conflict');
});

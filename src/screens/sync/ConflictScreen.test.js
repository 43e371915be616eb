import { act, screen, waitFor } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession, waitForEmptyOutbox, waitForSyncState } from '../../../test/session';
import { createDeferred } from '../../../test/syncHelpers';
import ConflictScreen from './ConflictScreen';

async function renderConflict({ myPatch, theirPatch }) {
  const vehicle = buildVehicle({ listPrice: 25000, mileage: 100 });
  const session = await createTestSession({ vehicles: [vehicle] });
  session.inventory.editVehicle(vehicle.id, theirPatch, 'Sales Manager');
  await session.engine.vehicleActions.savePatch(vehicle, myPatch, 1);
  await waitForSyncState(session.engine, vehicle.id, 'conflict');
  return {
    ...session,
    ...(await renderScreen(ConflictScreen, { session, params: { vehicleId: vehicle.id } })),
  };
}

async function renderDuplicateVin(theirFields) {
  const session = await createTestSession();
  const { vin } = session.inventory.addVehicle(buildVehicle({ mileage: null, ...theirFields }));
  const vehicleId = await session.engine.vehicleActions.createDraft({
    locationId: 'location-1',
    vin,
    mileage: 500,
  });
  await waitForSyncState(session.engine, vehicleId, 'conflict');
  return {
    ...session,
    ...(await renderScreen(ConflictScreen, { session, params: { vehicleId } })),
  };
}

const PRICE_CONFLICT = { myPatch: { listPrice: 24000 }, theirPatch: { listPrice: 23000 } };

test('shows both values and who made the other edit', async () => {
  await renderConflict(PRICE_CONFLICT);

  expect(screen.getByRole('radio', { name: 'Keep mine, $24,000' })).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: 'Take theirs, $23,000, by Sales Manager' }),
  ).toBeOnTheScreen();
});

test('lists a field that needs a choice first', async () => {
  await renderConflict({ ...PRICE_CONFLICT, myPatch: { mileage: 200, listPrice: 24000 } });

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Keep mine, $24,000');
});

test('requires a choice for a field that both sides changed', async () => {
  await renderConflict(PRICE_CONFLICT);

  expect(screen.getByRole('button', { name: 'Choose 1 field' })).toBeDisabled();
});

test('preselects "Keep mine" for a field that the other side left alone', async () => {
  await renderConflict({ myPatch: { mileage: 200 }, theirPatch: { listPrice: 23000 } });

  expect(screen.getByRole('radio', { name: 'Keep mine, 200 mi' })).toBeChecked();
});

test.each([
  [/Keep mine/, 24000],
  [/Take theirs/, 23000],
])('%s leaves a listPrice of %i on the server', async (option, expectedPrice) => {
  const { engine, inventory } = await renderConflict(PRICE_CONFLICT);

  await pressControl('radio', option);
  await pressButton('Save choices');
  await waitForEmptyOutbox(engine);

  expect(inventory.getVehicle('vehicle-1').listPrice).toBe(expectedPrice);
});

describe('while a save waits for photos to be resized', () => {
  async function startSave() {
    const context = await renderConflict(PRICE_CONFLICT);
    const resize = createDeferred();
    jest.spyOn(context.engine.uploadQueue, 'waitUntilIdle').mockReturnValueOnce(resize.promise);
    await pressControl('radio', /Keep mine/);
    await pressButton('Save choices');
    return { ...context, resize };
  }

  test('disables Save choices', async () => {
    await startSave();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Save choices' })).toBeDisabled(),
    );
  });

  test('a screen that the user opens stays open after the save', async () => {
    const { engine, resize, navigationRef, getCurrentRoute } = await startSave();
    await pressButton('Back');
    await act(async () => navigationRef.navigate('VinScanner'));

    await act(async () => resize.resolve());
    await waitForEmptyOutbox(engine);

    expect(getCurrentRoute().name).toBe('VinScanner');
  });
});

test('refuses choices that together break a pricing rule', async () => {
  await renderConflict({
    myPatch: { specialPrice: 24000, disclaimerText: 'Terms apply.' },
    theirPatch: { listPrice: 23000 },
  });

  expect(
    screen.getByText('Special price: The special must be below the list price.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save choices' })).toBeDisabled();
});

test("moves a duplicate draft's edits to the existing vehicle", async () => {
  const { inventory } = await renderDuplicateVin();

  await pressButton('Move my work');

  await waitFor(() => expect(inventory.getVehicle('vehicle-1').mileage).toBe(500));
});

test('says where to find an existing vehicle that is out of stock', async () => {
  await renderDuplicateVin({ status: 'sold' });

  expect(screen.getByText(/You'll find it under Sold/)).toBeOnTheScreen();
});

test('discards a duplicate draft after confirmation', async () => {
  const { engine, inventory } = await renderDuplicateVin();

  await pressButton('Discard mine');
  await pressButton('Discard');
  await waitForEmptyOutbox(engine);

  expect(inventory.getVehicle('vehicle-1').mileage).toBeNull();
});

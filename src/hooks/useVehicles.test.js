import { act, renderAsync, renderHookAsync } from '@testing-library/react-native';
import { memo } from 'react';

import { buildLocation, buildVehicle } from '../../test/builders';
import { createFakeDevice } from '../../test/fakeDevice';
import { createTestSession } from '../../test/session';
import { getIds } from '../../test/syncHelpers';
import { useVehicles } from './useVehicles';

const vehicles = [1, 2, 3].map((day) =>
  buildVehicle({ id: `vehicle-${day}`, createdAt: `2027-01-0${day}T12:00:00Z` }),
);

function emitEdit({ api, inventory }, vehicleId, patch) {
  const vehicle = inventory.editVehicle(vehicleId, patch);
  const { locationId, changeSequence } = vehicle;
  return act(async () =>
    api.emitEvent({ type: 'vehicle.updated', locationId, changeSequence, vehicle }),
  );
}

test("lists the current location's vehicles, newest first", async () => {
  const { Wrapper } = await createTestSession({
    memberships: ['location-1', 'location-2'].map((id) => ({
      role: 'admin',
      location: buildLocation({ id }),
    })),
    vehicles: [...vehicles, buildVehicle({ id: 'vehicle-4', locationId: 'location-2' })],
  });

  const { result } = await renderHookAsync(useVehicles, { wrapper: Wrapper });

  expect(getIds(result.current.vehicles)).toEqual(['vehicle-3', 'vehicle-2', 'vehicle-1']);
});

test('one live event renders one row', async () => {
  const session = await createTestSession({ vehicles });
  const renderRow = jest.fn(() => null);
  const Row = memo(function Row({ vehicle }) {
    return renderRow(vehicle.id);
  });
  const List = () =>
    useVehicles().vehicles.map((vehicle) => <Row key={vehicle.id} vehicle={vehicle} />);
  await renderAsync(<List />, { wrapper: session.Wrapper });
  renderRow.mockClear();

  await emitEdit(session, 'vehicle-2', { listPrice: 1 });

  expect(renderRow.mock.calls).toEqual([['vehicle-2']]);
});

test('drops a vehicle when another user sells it', async () => {
  const session = await createTestSession({ vehicles });
  const { result } = await renderHookAsync(useVehicles, { wrapper: session.Wrapper });

  await emitEdit(session, 'vehicle-2', { status: 'sold' });

  expect(getIds(result.current.vehicles)).toEqual(['vehicle-3', 'vehicle-1']);
});

test('reports an offline error, and not an empty stock, before the first load', async () => {
  const device = createFakeDevice();
  device.network.emit(false);
  const { services, Wrapper } = await createTestSession({ device, vehicles, isSignedIn: false });
  await services.session.startSession('token-1');

  const { result } = await renderHookAsync(useVehicles, { wrapper: Wrapper });

  expect(result.current).toMatchObject({ isLoading: false, error: { code: 'offline' } });
});

import { act, renderHookAsync, waitFor } from '@testing-library/react-native';

import { buildVehicle } from '../../test/builders';
import { createTestSession } from '../../test/session';
import { getIds } from '../../test/syncHelpers';
import { useVehicleHistory } from './useVehicleHistory';

async function renderSoldHistory() {
  const vehicles = [
    buildVehicle({ status: 'sold' }),
    buildVehicle({ id: 'vehicle-2', status: 'published' }),
  ];
  const { engine, Wrapper } = await createTestSession({ vehicles });
  const { result } = await renderHookAsync(() => useVehicleHistory({ status: 'sold' }), {
    wrapper: Wrapper,
  });
  const getListedIds = () => getIds(result.current.vehicles);
  await waitFor(() => expect(getListedIds()).toEqual(['vehicle-1']));
  return { changeStatus: engine.vehicleActions.changeStatus, getListedIds };
}

test('adds a vehicle that enters the status', async () => {
  const { changeStatus, getListedIds } = await renderSoldHistory();

  await act(() => changeStatus('vehicle-2', 'sell'));

  await waitFor(() => expect(getListedIds()).toEqual(['vehicle-1', 'vehicle-2']));
});

test('removes a vehicle that leaves the status', async () => {
  const { changeStatus, getListedIds } = await renderSoldHistory();

  await act(() => changeStatus('vehicle-1', 'archive'));

  expect(getListedIds()).toEqual([]);
});

import { renderHookAsync, waitFor } from '@testing-library/react-native';

import { buildVehicle } from '../../test/builders';
import { createTestSession } from '../../test/session';
import { useVehicle } from './useVehicle';

test('fetches a sold vehicle, which the device does not hold', async () => {
  const { Wrapper } = await createTestSession({ vehicles: [buildVehicle({ status: 'sold' })] });

  const { result } = await renderHookAsync(() => useVehicle('vehicle-1'), { wrapper: Wrapper });

  await waitFor(() => expect(result.current.vehicle).toMatchObject({ status: 'sold' }));
});

test('reports a vehicle that does not exist', async () => {
  const { Wrapper } = await createTestSession();

  const { result } = await renderHookAsync(() => useVehicle('unknown'), { wrapper: Wrapper });

  await waitFor(() =>
    expect(result.current).toMatchObject({ isLoading: false, error: { status: 404 } }),
  );
});

import { act, renderHookAsync } from '@testing-library/react-native';

import { buildVehicle } from '../../test/builders';
import { createTestSession } from '../../test/session';
import { useVehicleEditor } from './useVehicleEditor';

test.each([
  ['follows a live change while the form is clean', false, 2],
  ['ignores a live change while the form is dirty', true, 1],
])('baseVersion %s', async (_, isDirty, expectedBaseVersion) => {
  const { engine, device, Wrapper } = await createTestSession();
  device.network.emit(false);
  const { result, rerenderAsync } = await renderHookAsync(
    (version) => useVehicleEditor(buildVehicle({ version }), isDirty),
    { wrapper: Wrapper, initialProps: 1 },
  );

  await rerenderAsync(2);
  await act(() => result.current.savePatch({ mileage: 7 }));

  expect(engine.outbox.getChanges()[0].baseVersion).toBe(expectedBaseVersion);
});

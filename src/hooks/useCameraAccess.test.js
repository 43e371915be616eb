import { act, renderHookAsync } from '@testing-library/react-native';

import { createFakeCamera, createFakeDevice } from '../../test/fakeDevice';
import { DeviceProvider } from '../context/DeviceContext';
import { useCameraAccess } from './useCameraAccess';

async function renderAccess(camera) {
  const device = createFakeDevice({ camera });
  const { result } = await renderHookAsync(useCameraAccess, {
    wrapper: ({ children }) => <DeviceProvider device={device}>{children}</DeviceProvider>,
  });
  return { device, result };
}

test('does not request a permission that is granted', async () => {
  const camera = createFakeCamera('granted');

  await renderAccess(camera);

  expect(camera.requestPermission).not.toHaveBeenCalled();
});

test.each(['undetermined', 'denied'])('requests a permission that is %s', async (status) => {
  const camera = createFakeCamera(status);
  camera.requestPermission.mockImplementation(async () => camera.grantPermission());

  const { result } = await renderAccess(camera);

  expect(result.current).toBe('granted');
});

test('is pending while the prompt is open', async () => {
  const camera = createFakeCamera('denied');
  camera.requestPermission.mockReturnValue(new Promise(() => {}));

  const { result } = await renderAccess(camera);

  expect(result.current).toBe('pending');
});

test('does not repeat a refused request', async () => {
  const camera = createFakeCamera('denied');

  const { result } = await renderAccess(camera);

  expect(result.current).toBe('denied');
  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

test('follows a permission that was granted in the system settings', async () => {
  const camera = createFakeCamera('denied');
  const { device, result } = await renderAccess(camera);
  camera.grantPermission();

  await act(async () => device.appState.emit(true));

  expect(result.current).toBe('granted');
});

import { render, renderHook, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { createRef } from 'react';

import { isAppBusy } from '../stores/busyStore';
import { camera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  useCameraPermissions: jest.fn(),
}));

test("passes props and the ref to expo-camera's view", () => {
  const ref = createRef();

  render(<camera.CameraView ref={ref} testID="camera" zoom={0.2} />);

  expect(screen.getByTestId('camera')).toHaveProp('zoom', 0.2);
  expect(ref.current).not.toBeNull();
});

test('an open camera defers app updates', () => {
  render(<camera.CameraView />);

  expect(isAppBusy()).toBe(true);
});

test('the permission prompt defers app updates', async () => {
  useCameraPermissions.mockReturnValue([null, async () => isAppBusy(), jest.fn()]);
  const [, requestPermission] = renderHook(camera.usePermission).result.current;

  expect(await requestPermission()).toBe(true);
});

import { createPermissionHook } from 'expo';
import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
  createStatusEmitter,
} from './memoryStores';

/** Scan with `fireEvent(screen.getByTestId('camera-view'), 'barcodeScanned', { data })`. */
function FakeCameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: `file:///cache/${randomUUID()}.jpg` }),
  }));
  useEffect(() => {
    onCameraReady?.();
  }, [onCameraReady]);
  return <View testID="camera-view" {...props} />;
}

/** Pick with `fireEvent(screen.getByTestId('date-picker'), 'confirm', '2027-03-31')`. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

const mockAsync = (result) => jest.fn(async () => result);

function buildPermission(status) {
  return { status, granted: status === 'granted' };
}

/** Returns a `device.camera` whose permission is 'granted', 'denied' or 'undetermined'. */
export function createFakeCamera(status = 'granted') {
  let permission = buildPermission(status);
  const requestPermission = jest.fn(async () => permission);
  return {
    CameraView: FakeCameraView,
    // Like expo-camera's hook, it returns a null permission until the first read resolves.
    usePermission: createPermissionHook({
      getMethod: async () => permission,
      requestMethod: requestPermission,
    }),
    requestPermission,
    grantPermission() {
      permission = buildPermission('granted');
      return permission;
    },
  };
}

/** Returns a device for Jest. Set `device.disk.isFull` to make every local write reject. */
export function createFakeDevice(overrides = {}) {
  const disk = { isFull: false };
  return {
    disk,
    camera: createFakeCamera(),
    photoLibrary: { pickPhotos: mockAsync([]), getPendingPhotos: mockAsync([]) },
    imageResizer: { resizePhoto: jest.fn(async (uri) => ({ uri, width: 2048, height: 1536 })) },
    fileStore: createMemoryFileStore({ disk }),
    keyValueStore: createMemoryKeyValueStore({ disk }),
    secureStore: createMemorySecureStore(),
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: mockAsync(null),
      getCredential: mockAsync(null),
    },
    network: createStatusEmitter(),
    appState: createStatusEmitter(),
    DatePicker: FakeDatePicker,
    sharing: { shareText: mockAsync(), shareFile: mockAsync() },
    documentPicker: { pickFile: mockAsync(null) },
    clipboard: { copyText: mockAsync() },
    haptics: { notifySuccess: jest.fn(), notifyTap: jest.fn() },
    linking: { openUrl: mockAsync(), openSettings: mockAsync() },
    appearance: { setColorScheme: jest.fn() },
    splashScreen: { hide: jest.fn() },
    updates: { downloadUpdate: mockAsync(false), restartApp: mockAsync() },
    generateUuid: () => randomUUID(),
    appVersion: '1.0.0',
    ...overrides,
  };
}

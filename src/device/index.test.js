import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { createPreviewDevice } from '../../dev/fakes/previewDevice';
import { createFakeDevice } from '../../test/fakeDevice';
import { createNativeDevice } from '.';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-passkeys', () => ({}));

const device = createNativeDevice();

function listMemberPaths(adapters) {
  return Object.entries(adapters).flatMap(([name, adapter]) =>
    typeof adapter === 'object' ? Object.keys(adapter).map((key) => `${name}.${key}`) : name,
  );
}

test.each([
  ["the preview's device", createPreviewDevice({})],
  ["Jest's device", createFakeDevice()],
])('%s has every member of the native device', (_, fakeDevice) => {
  expect(listMemberPaths(fakeDevice)).toEqual(expect.arrayContaining(listMemberPaths(device)));
});

test.each([
  ['clipboard', 'copyText', ['U1042'], Clipboard.setStringAsync, ['U1042']],
  ['haptics', 'notifySuccess', [], Haptics.notificationAsync, ['success']],
  ['haptics', 'notifyTap', [], Haptics.impactAsync, ['light']],
  ['linking', 'openUrl', ['otpauth://totp'], Linking.openURL, ['otpauth://totp']],
  ['linking', 'openSettings', [], Linking.openSettings, []],
  ['splashScreen', 'hide', [], SplashScreen.hide, []],
])('%s.%s calls its native method', (adapterName, methodName, args, nativeMethod, expected) => {
  device[adapterName][methodName](...args);

  expect(nativeMethod).toHaveBeenCalledWith(...expected);
});

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
  [null, 'unspecified'],
])('appearance.setColorScheme maps %s to %s', (scheme, expected) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  device.appearance.setColorScheme(scheme);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('keeps the splash screen until the app hides it', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test("reports the config's version", () => {
  expect(device.appVersion).toBe('2.3.4');
});

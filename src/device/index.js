import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { appState } from './appState';
import { camera } from './camera';
import DatePicker from './DatePicker';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { keyValueStore } from './keyValueStore';
import { createNetwork } from './network';
import { passkeys } from './passkeys';
import { photoLibrary } from './photoLibrary';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { updates } from './updates';

/**
 * Returns the adapters through which the app reaches native modules. Call it once, before the
 * first render: the splash screen then stays visible until `splashScreen.hide()`.
 */
export function createNativeDevice() {
  SplashScreen.preventAutoHideAsync();
  return {
    camera,
    photoLibrary,
    imageResizer,
    fileStore,
    keyValueStore,
    secureStore,
    passkeys,
    network: createNetwork(),
    appState,
    DatePicker,
    sharing,
    documentPicker,
    clipboard: { copyText: (text) => Clipboard.setStringAsync(text) },
    haptics,
    linking: { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() },
    appearance: { setColorScheme },
    splashScreen: { hide: () => SplashScreen.hide() },
    updates,
    generateUuid: () => randomUUID(),
    appVersion: Constants.expoConfig.version,
  };
}

/** Forces 'light' or 'dark' on the system's own UI. Any other value follows the system setting. */
function setColorScheme(scheme) {
  Appearance.setColorScheme(scheme === 'light' || scheme === 'dark' ? scheme : 'unspecified');
}

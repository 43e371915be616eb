import { version } from '../../package.json';
import { appState } from '../../src/device/appState';
import { camera } from '../../src/device/camera';
import { imageResizer } from '../../src/device/imageResizer';
import { keyValueStore } from '../../src/device/keyValueStore';
import { passkeys } from '../../src/device/passkeys';
import { photoLibrary } from '../../src/device/photoLibrary';
import BrowserDatePicker from './BrowserDatePicker';
import { browserFileStore } from './browserFileStore';
import { downloadFile, pickFile } from './browserFileTransfer';
import { fakeCamera } from './fakeCamera';
import { createPrefixedSecureStore } from './prefixedSecureStore';
import { softwarePasskeys } from './softwarePasskeys';

function doNothing() {}

const network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

/** Returns the native adapters that work in a browser, and a fake for each of the others. */
export function createPreviewDevice({ hasRealCamera, hasRealPasskeys }) {
  return {
    camera: hasRealCamera ? camera : fakeCamera,
    photoLibrary,
    imageResizer,
    fileStore: browserFileStore,
    keyValueStore,
    secureStore: createPrefixedSecureStore(keyValueStore),
    passkeys: hasRealPasskeys ? passkeys : softwarePasskeys,
    network,
    appState,
    DatePicker: BrowserDatePicker,
    sharing: { shareText: async (text) => window.alert(text), shareFile: downloadFile },
    documentPicker: { pickFile },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    haptics: { notifySuccess: doNothing, notifyTap: doNothing },
    linking: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSettings: async () => window.alert('A phone opens its settings for Lotside here.'),
    },
    appearance: { setColorScheme: doNothing },
    splashScreen: { hide: doNothing },
    updates: {
      downloadUpdate: async () => false,
      restartApp: async () => window.location.reload(),
    },
    generateUuid: () => crypto.randomUUID(),
    appVersion: version,
  };
}

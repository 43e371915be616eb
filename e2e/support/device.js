import { chromium } from '@playwright/test';

import { createPrefixedSecureStore } from '../../dev/fakes/prefixedSecureStore';
import { createCredentialStore } from '../../src/sync/credentialStore';
import { createMemoryKeyValueStore } from '../../test/memoryStores';
import { getChromiumOptions } from './chromium';
import { startNetworkProxy } from './networkProxy';

const AIRPLANE_MODE_KEY = 'e2e:airplaneMode';

/** Returns the browser storage of a device on which `user` has signed in. */
async function createSignedInStorage(origin, user) {
  const keyValueStore = createMemoryKeyValueStore();
  const secureStore = createPrefixedSecureStore(keyValueStore);
  const credentialStore = createCredentialStore({ keyValueStore, secureStore });
  await credentialStore.saveCredentials({ token: user.token, userId: user.id });
  const localStorage = [...keyValueStore.values].map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

function launchBrowserWithCamera(videoPath) {
  return chromium.launch(
    getChromiumOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
}

async function enableCamera(context) {
  await context.grantPermissions(['camera']);
  // In a browser, expo-camera loads its barcode decoder from a CDN.
  await context.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: require.resolve('zxing-wasm/reader/zxing_reader.wasm') }),
  );
}

// Playwright's setOffline would also block the app's own bundle, which a phone has on disk.
function installAirplaneMode(context) {
  return context.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(key) !== 'true' });
  }, AIRPLANE_MODE_KEY);
}

function setAirplaneMode(page, isEnabled) {
  return page.evaluate(
    ([key, isOffline]) => {
      localStorage.setItem(key, isOffline);
      window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
    },
    [AIRPLANE_MODE_KEY, isEnabled],
  );
}

/**
 * Opens the app on a new device, which has its own storage and its own network.
 *
 * @param options.user The signed-in user, or null for the sign-in screen.
 * @param options.cameraVideoPath An MJPEG or Y4M file that expo-camera gets as the camera image.
 * @param options.hasRealCamera Uses expo-camera. Without a video, the permission is not granted.
 * @param options.hasRealPasskeys Uses react-native-passkeys, for a virtual authenticator.
 * Any other option, such as `viewport` or `colorScheme`, goes to `browser.newContext`.
 */
export async function openDevice(sharedBrowser, previewUrl, options) {
  const { user, cameraVideoPath, hasRealCamera, hasRealPasskeys, ...contextOptions } = options;
  const proxy = await startNetworkProxy(() => Number(process.env.SERVER_PORT));
  const cameraBrowser = cameraVideoPath ? await launchBrowserWithCamera(cameraVideoPath) : null;
  const context = await (cameraBrowser ?? sharedBrowser).newContext({
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: user ? await createSignedInStorage(previewUrl, user) : undefined,
    ...contextOptions,
  });
  await installAirplaneMode(context);
  if (cameraVideoPath) {
    await enableCamera(context);
  }

  const page = await context.newPage();
  const uncaughtErrors = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
  const query = new URLSearchParams({
    apiUrl: proxy.url,
    ...((hasRealCamera || cameraVideoPath) && { realCamera: '' }),
    ...(hasRealPasskeys && { realPasskeys: '' }),
  });
  await page.goto(`${previewUrl}/?${query}`);

  return {
    page,
    apiUrl: proxy.url,
    uncaughtErrors,
    /** Enters airplane mode, which lasts across `page.reload()`, the preview's killed app. */
    async goOffline() {
      proxy.setMode('offline');
      await setAirplaneMode(page, true);
    },
    /** The device still reports a connection, but no data passes. `goOnline` ends it. */
    stallNetwork: () => proxy.setMode('stalled'),
    async goOnline() {
      proxy.setMode('online');
      await setAirplaneMode(page, false);
    },
    async close() {
      await context.close();
      await cameraBrowser?.close();
      proxy.close();
    },
  };
}

/** Makes the fake camera on the scanner screen read `payload`, in a burst like a real camera. */
export async function scanBarcode(page, payload) {
  await page.getByLabel('Barcode payload').fill(payload);
  await page.getByRole('button', { name: 'Emit' }).click();
}

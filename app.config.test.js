import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let config;
let ios;
let androidManifest;
let androidApplication;

const getAndroidName = (element) => element.$['android:name'];
const isRemoval = (element) => element.$['tools:node'] === 'remove';

function getAndroidMetadata(name) {
  const element = androidApplication['meta-data'].find((item) => getAndroidName(item) === name);
  return element.$['android:value'];
}

function introspectReleaseConfig(certificatePath) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'];
  const env = {
    ...process.env,
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    APP_SERVER_URL: 'https://lotside.example.com',
    APP_IOS_BUNDLE_IDENTIFIER: 'com.example.ios',
    APP_ANDROID_PACKAGE: 'com.example.android',
    APP_UPDATE_CERTIFICATE: path.relative(__dirname, certificatePath),
  };
  return JSON.parse(execFileSync(process.execPath, args, { cwd: __dirname, env }));
}

beforeAll(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'lotside-config-'));
  const certificatePath = path.join(directory, 'certificate.pem');
  writeFileSync(certificatePath, 'test certificate');
  config = introspectReleaseConfig(certificatePath);
  rmSync(directory, { recursive: true });

  ios = config._internal.modResults.ios;
  androidManifest = config._internal.modResults.android.manifest.manifest;
  [androidApplication] = androidManifest.application;
}, 120_000);

test('adopts the scene life cycle that Xcode 27 requires', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

describe('identity', () => {
  test('takes both identifiers from the environment', () => {
    expect(config.ios.bundleIdentifier).toBe('com.example.ios');
    expect(config.android.package).toBe('com.example.android');
  });

  test("associates the app with the server's domain for passkeys", () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:lotside.example.com'],
    });
  });

  test('rotates on an iPad', () => {
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test("follows the system's theme", () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test("colors Android's own controls in both themes", () => {
    const { colors, colorsNight, styles } = config._internal.modResults.android;
    const appTheme = styles.resources.style.find((style) => style.$.name === 'AppTheme');
    const attributes = { name: 'colorAccent' };

    expect(appTheme.item).toContainEqual({ $: attributes, _: '@color/colorAccent' });
    expect(colors.resources.color).toContainEqual({ $: attributes, _: '#DC2626' });
    expect(colorsNight.resources.color).toContainEqual({ $: attributes, _: '#F87171' });
  });
});

describe('permissions', () => {
  test('Android requests only the camera, the network and vibration', () => {
    const requested = androidManifest['uses-permission'].filter((element) => !isRemoval(element));

    expect(requested.map(getAndroidName).sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('Android removes the unused permissions that libraries declare', () => {
    expect(androidManifest['uses-permission'].filter(isRemoval).map(getAndroidName).sort()).toEqual(
      [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    );
  });

  test("iOS explains each permission in the user's words", () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription:
        'Lotside uses the camera to scan VIN barcodes and photograph vehicles.',
      NSFaceIDUsageDescription: 'Lotside uses Face ID to sign you in with a passkey.',
      NSLocalNetworkUsageDescription:
        'Lotside connects to your dealership’s server on this network.',
      NSPhotoLibraryUsageDescription: 'Lotside adds the photos that you choose to a vehicle.',
    });
  });
});

describe('privacy', () => {
  test('neither platform allows cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(androidApplication.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test("Android removes the components that upload ML Kit's metrics", () => {
    const components = [...androidApplication.service, ...androidApplication.receiver];

    expect(components.filter(isRemoval).map(getAndroidName)).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test("Android excludes the app's data from backups", () => {
    expect(androidApplication.$['android:allowBackup']).toBe('false');
  });

  test('update requests carry no installation id and no crash text', () => {
    const expected = {
      'EAS-Client-ID': '00000000-0000-0000-0000-000000000000',
      'Expo-Fatal-Error': 'omitted',
    };
    const androidHeaders = getAndroidMetadata(
      'expo.modules.updates.UPDATES_CONFIGURATION_REQUEST_HEADERS_KEY',
    );

    expect(ios.expoPlist.EXUpdatesRequestHeaders).toEqual(expected);
    expect(JSON.parse(androidHeaders)).toEqual(expected);
  });

  test('the iOS privacy manifest declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('updates', () => {
  test("come from the app's own server", () => {
    const expected = 'https://lotside.example.com/updates/manifest';

    expect(ios.expoPlist.EXUpdatesURL).toBe(expected);
    expect(getAndroidMetadata('expo.modules.updates.EXPO_UPDATE_URL')).toBe(expected);
  });

  test('are verified with the embedded certificate', () => {
    expect(ios.expoPlist.EXUpdatesCodeSigningCertificate).toBe('test certificate');
    expect(getAndroidMetadata('expo.modules.updates.CODE_SIGNING_CERTIFICATE')).toBe(
      'test certificate',
    );
  });
});

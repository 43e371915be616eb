const { version } = require('./package.json');
const { privacyManifest } = require('./plugins/privacyManifest');
const { readReleaseSettings } = require('./plugins/releaseSettings');

const DEVELOPMENT_IDENTIFIER = 'com.example.lotside.development';
const BRAND_COLOR = '#DC2626';
const CAMERA_PERMISSION = 'Lotside uses the camera to scan VIN barcodes and photograph vehicles.';

const release = readReleaseSettings(process.env);

function createUpdatesConfig({ apiUrl, updateCertificatePath }) {
  return {
    url: `${apiUrl}/updates/manifest`,
    // src/updates/ checks on every foreground. The native check remains to recover from a crash.
    checkAutomatically: 'ON_ERROR_RECOVERY',
    codeSigningCertificate: updateCertificatePath,
    codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
    // By default these carry an installation id and the text of the last crash.
    requestHeaders: {
      'EAS-Client-ID': '00000000-0000-0000-0000-000000000000',
      'Expo-Fatal-Error': 'omitted',
    },
  };
}

module.exports = {
  name: 'Lotside',
  slug: 'lotside',
  scheme: 'lotside',
  version,
  // An update reaches only builds of the same version, so raise it whenever native code changes.
  runtimeVersion: version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  updates: release ? createUpdatesConfig(release) : { enabled: false },
  extra: { apiUrl: release?.apiUrl },
  ios: {
    bundleIdentifier: process.env.APP_IOS_BUNDLE_IDENTIFIER || DEVELOPMENT_IDENTIFIER,
    buildNumber: release?.buildNumber.toString(),
    associatedDomains: release ? [`webcredentials:${release.passkeyDomain}`] : undefined,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifest,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Lotside connects to your dealership’s server on this network.',
      // Expo's template allows HTTP on the local network, which only a development build needs.
      ...(release && { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } }),
    },
  },
  android: {
    package: process.env.APP_ANDROID_PACKAGE || DEVELOPMENT_IDENTIFIER,
    versionCode: release?.buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // A backup would copy the store's inventory, dealer cost included, to a personal account.
    allowBackup: false,
    // Libraries and Expo's template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Without the scene life cycle, an app that is built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Lotside adds the photos that you choose to a vehicle.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: 'Lotside uses Face ID to sign you in with a passkey.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111827' },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: !release }],
    ['./plugins/withAndroidAccentColor', { light: BRAND_COLOR, dark: '#F87171' }],
    './plugins/withoutMlKitTelemetry',
  ],
};

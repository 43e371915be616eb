const REQUIRED_SETTINGS = [
  'APP_IOS_BUNDLE_IDENTIFIER',
  'APP_ANDROID_PACKAGE',
  'APP_UPDATE_CERTIFICATE',
];

/**
 * Reads the settings of a release build, which .env.example describes. Returns null when
 * APP_SERVER_URL is unset, as it is for a development build.
 */
function readReleaseSettings(environment) {
  if (!environment.APP_SERVER_URL) {
    return null;
  }
  const serverUrl = parseServerUrl(environment.APP_SERVER_URL);
  const missingName = REQUIRED_SETTINGS.find((name) => !environment[name]);
  if (missingName) {
    throw new Error(`${missingName} is required when APP_SERVER_URL is set; see .env.example`);
  }
  return {
    apiUrl: serverUrl.origin,
    passkeyDomain: environment.APP_PASSKEY_DOMAIN || serverUrl.hostname,
    updateCertificatePath: environment.APP_UPDATE_CERTIFICATE,
    buildNumber: parseBuildNumber(environment.APP_BUILD_NUMBER || '1'),
  };
}

function parseServerUrl(text) {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(`APP_SERVER_URL must be an https:// URL with no path, received "${text}"`);
  }
  return url;
}

function parseBuildNumber(text) {
  const buildNumber = Number(text);
  if (!Number.isInteger(buildNumber) || buildNumber < 1) {
    throw new Error(`APP_BUILD_NUMBER must be a positive integer, received "${text}"`);
  }
  return buildNumber;
}

module.exports = { readReleaseSettings };

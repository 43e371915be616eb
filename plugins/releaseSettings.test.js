const { readReleaseSettings } = require('./releaseSettings');

const ENVIRONMENT = {
  APP_SERVER_URL: 'https://lotside.example.com',
  APP_IOS_BUNDLE_IDENTIFIER: 'com.example.ios',
  APP_ANDROID_PACKAGE: 'com.example.android',
  APP_UPDATE_CERTIFICATE: 'certs/certificate.pem',
};

const readWith = (overrides) => readReleaseSettings({ ...ENVIRONMENT, ...overrides });

test('returns null without APP_SERVER_URL', () => {
  expect(readReleaseSettings({})).toBeNull();
});

test('normalizes the letter case and trailing slash of APP_SERVER_URL', () => {
  const { apiUrl } = readWith({ APP_SERVER_URL: 'HTTPS://Lotside.example.com:8443/' });

  expect(apiUrl).toBe('https://lotside.example.com:8443');
});

test.each(['http://lotside.example.com', 'lotside.example.com', 'https://example.com/lotside'])(
  'refuses APP_SERVER_URL %s',
  (url) => {
    expect(() => readWith({ APP_SERVER_URL: url })).toThrow('APP_SERVER_URL must be an https://');
  },
);

test.each(['APP_IOS_BUNDLE_IDENTIFIER', 'APP_ANDROID_PACKAGE', 'APP_UPDATE_CERTIFICATE'])(
  'requires %s',
  (name) => {
    expect(() => readWith({ [name]: '' })).toThrow(`${name} is required`);
  },
);

test("defaults the passkey domain to the server's host", () => {
  expect(readWith({}).passkeyDomain).toBe('lotside.example.com');
});

test('prefers APP_PASSKEY_DOMAIN', () => {
  expect(readWith({ APP_PASSKEY_DOMAIN: 'example.com' }).passkeyDomain).toBe('example.com');
});

test.each(['0', '1.5', 'next'])('refuses APP_BUILD_NUMBER %s', (text) => {
  expect(() => readWith({ APP_BUILD_NUMBER: text })).toThrow('must be a positive integer');
});

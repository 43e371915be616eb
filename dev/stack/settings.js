const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds the server binary, uploaded media and test builds. Git ignores it. */
const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.lotside');

const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/lotside_dev',
  REDIS_URL: 'redis://127.0.0.1:6379',
  SERVER_PORT: '8080',
  METRO_PORT: '8081',
  SMTP_PORT: '2525',
  SECRET_KEY: 'development-only-secret-key-0123456789',
  MAIL_FROM: 'Lotside <lotside@example.com>',
  DATABASE_POOL_SIZE: '8',
  LOG_LEVEL: 'warn',
  // WebAuthn accepts no IP address as a domain.
  PASSKEY_DOMAIN: 'localhost',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

/** Returns the development defaults, overridden by .env, overridden by the environment. */
function loadSettings() {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  return { ...DEFAULT_SETTINGS, ...process.env };
}

module.exports = { DEFAULT_SETTINGS, ROOT_DIRECTORY, STATE_DIRECTORY, loadSettings };

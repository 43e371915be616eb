const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { getDatabaseName } = require('../stack/database');
const { STATE_DIRECTORY } = require('../stack/settings');

// The server shows an MFA secret only at enrollment, so the demo user's is kept in a file.
function getSecretPath(settings) {
  return path.join(STATE_DIRECTORY, `${getDatabaseName(settings.DATABASE_URL)}.mfa-secret`);
}

function saveMfaSecret(settings, secret) {
  writeFileSync(getSecretPath(settings), secret);
}

/** Returns null when another checkout loaded the demo data. */
function loadMfaSecret(settings) {
  const secretPath = getSecretPath(settings);
  return existsSync(secretPath) ? readFileSync(secretPath, 'utf8') : null;
}

module.exports = { loadMfaSecret, saveMfaSecret };

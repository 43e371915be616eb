// `npm run dev:mfa-code`: prints a sign-in code for the demo user who has MFA.
const { loadMfaSecret } = require('./demo/mfaSecret');
const { generateMfaCode } = require('./demo/records');
const { loadSettings } = require('./stack/settings');

const secret = loadMfaSecret(loadSettings());
if (secret) {
  console.log(generateMfaCode(secret));
} else {
  console.error('This checkout has no demo MFA secret. Run `npm run dev -- --reset`.');
  process.exitCode = 1;
}

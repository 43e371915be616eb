// `npm run dev`: starts the server, an SMTP server that prints each message, and Metro.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { describeDemoLogins, loadDemoData } = require('./demo/loadDemoData');
const { getDatabaseName, hasLocations } = require('./stack/database');
const { findFreePort } = require('./stack/ports');
const { EXPO_CLI_PATH, stopProcess } = require('./stack/processes');
const { prepareServer, startServer } = require('./stack/server');
const { STATE_DIRECTORY, loadSettings } = require('./stack/settings');
const { startSmtpServer } = require('./stack/smtpServer');

function getLanHostname() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

function loadDevSettings() {
  const settings = loadSettings();
  const previewUrl = `http://localhost:${settings.METRO_PORT}`;
  return {
    // Every interface and the LAN address, so that a phone reaches the API and opens its links.
    LISTEN_ADDRESS: `:${settings.SERVER_PORT}`,
    PUBLIC_URL: `http://${getLanHostname()}:${settings.SERVER_PORT}`,
    SMTP_URL: `smtp://127.0.0.1:${settings.SMTP_PORT}`,
    MEDIA_DIRECTORY: path.join(STATE_DIRECTORY, 'media', getDatabaseName(settings.DATABASE_URL)),
    CORS_ALLOWED_ORIGINS: `${previewUrl},http://127.0.0.1:${settings.METRO_PORT}`,
    PASSKEY_EXTRA_ORIGINS: previewUrl,
    EXPO_PUBLIC_SERVER_PORT: settings.SERVER_PORT,
    // A lazy bundle's URL cannot name a module outside dev/.
    EXPO_NO_METRO_LAZY: '1',
    ...settings,
  };
}

async function checkPortsAreFree(settings) {
  for (const name of ['SERVER_PORT', 'METRO_PORT', 'SMTP_PORT']) {
    await findFreePort(Number(settings[name])).catch((error) => {
      throw new Error(
        `Port ${settings[name]} is unavailable (${error.code}). Set ${name} in .env.`,
      );
    });
  }
}

function printMessage({ to, subject, text }) {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text}\n---`);
}

function startMetro(settings) {
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--scheme', 'lotside', '--port', settings.METRO_PORT],
    { cwd: __dirname, env: settings, stdio: 'inherit' },
  );
  process.once('exit', () => metro.kill());
  return metro;
}

async function startDevelopmentStack() {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const settings = loadDevSettings();
  await checkPortsAreFree(settings);

  console.log('Building the server and preparing its database. The first run takes a few minutes.');
  await prepareServer(settings, { shouldReset: flags.reset });
  await startSmtpServer(Number(settings.SMTP_PORT), printMessage);
  const server = await startServer(settings);

  if (!(await hasLocations(settings.DATABASE_URL))) {
    console.log('Loading demo data. If this is interrupted, run `npm run dev -- --reset`.');
    await loadDemoData(settings);
  }

  console.log(`\nPreview  http://localhost:${settings.METRO_PORT}`);
  console.log(`Server   ${settings.PUBLIC_URL}\n\n${describeDemoLogins()}\n`);
  const metro = startMetro(settings);

  // Metro owns the terminal, so Ctrl-C usually arrives here as its exit.
  const [exitCode] = await Promise.race([once(metro, 'exit'), once(server, 'exit')]);
  await Promise.all([stopProcess(metro), stopProcess(server)]);
  return exitCode ?? 1;
}

// An explicit exit runs the 'exit' listeners that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit(0));
}

startDevelopmentStack().then(process.exit, (error) => {
  console.error(error.message);
  process.exit(1);
});

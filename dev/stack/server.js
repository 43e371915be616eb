const { spawn } = require('node:child_process');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const which = require('which');

const { loadVinData } = require('../vinData');
const { createDatabaseIfAbsent, dropApplicationTables } = require('./database');
const { canConnect } = require('./ports');
const { hasExited, runProgram } = require('./processes');
const { ROOT_DIRECTORY, STATE_DIRECTORY } = require('./settings');

const BINARY_NAME = process.platform === 'win32' ? 'lotside.exe' : 'lotside';
const SERVER_BINARY_PATH = path.join(STATE_DIRECTORY, BINARY_NAME);
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Runs `lotside` with `args`, and resolves to its output. */
function runServerCommand(settings, args, input) {
  return runProgram(SERVER_BINARY_PATH, args, { env: settings, input });
}

async function checkPrerequisites(settings) {
  if (!(await which('go', { nothrow: true }))) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later.');
  }
  const { hostname, port, host } = new URL(settings.REDIS_URL);
  if (!(await canConnect(hostname, Number(port || 6379)))) {
    throw new Error(`Cannot connect to Redis at ${host}. Start it, or set REDIS_URL in .env.`);
  }
}

/** Builds the server, and creates and migrates its database. `shouldReset` empties it first. */
async function prepareServer(settings, { shouldReset }) {
  await checkPrerequisites(settings);
  await createDatabaseIfAbsent(settings.DATABASE_URL);
  await Promise.all([
    runProgram('go', ['build', '-o', SERVER_BINARY_PATH, './cmd/lotside'], {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
    }),
    loadVinData(settings.DATABASE_URL),
  ]);
  if (shouldReset) {
    await dropApplicationTables(settings.DATABASE_URL);
  }
  await runServerCommand(settings, ['migrate']);
}

/** Starts `lotside serve`, and resolves to its process once it listens on SERVER_PORT. */
async function startServer(settings) {
  const server = spawn(SERVER_BINARY_PATH, ['serve'], {
    env: settings,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => server.kill());

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await canConnect('127.0.0.1', Number(settings.SERVER_PORT)))) {
    if (hasExited(server) || Date.now() > deadline) {
      throw new Error(`The server did not start on port ${settings.SERVER_PORT}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return server;
}

module.exports = { SERVER_BINARY_PATH, prepareServer, runServerCommand, startServer };

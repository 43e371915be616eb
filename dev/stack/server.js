const path = require('node:path');
const which = require('which');

const { loadVinData } = require('../vinData');
const { createDatabaseIfAbsent, dropApplicationTables } = require('./database');
const { canConnect } = require('./ports');
const { runProgram, startListeningProcess } = require('./processes');
const { ROOT_DIRECTORY, STATE_DIRECTORY } = require('./settings');

const BINARY_NAME = process.platform === 'win32' ? 'lotside.exe' : 'lotside';
const SERVER_BINARY_PATH = path.join(STATE_DIRECTORY, BINARY_NAME);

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

async function buildServer() {
  await runProgram('go', ['build', '-o', SERVER_BINARY_PATH, './cmd/lotside'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
  });
}

/** Builds the server, and creates and migrates its database. `shouldReset` empties it first. */
async function prepareServer(settings, { shouldReset }) {
  await checkPrerequisites(settings);
  await createDatabaseIfAbsent(settings.DATABASE_URL);
  await Promise.all([buildServer(), loadVinData(settings.DATABASE_URL)]);
  if (shouldReset) {
    await dropApplicationTables(settings.DATABASE_URL);
  }
  await runServerCommand(settings, ['migrate']);
}

/** Starts `lotside serve`, and resolves to its process once it listens on SERVER_PORT. */
function startServer(settings, log = process.stderr) {
  const port = Number(settings.SERVER_PORT);
  return startListeningProcess(SERVER_BINARY_PATH, ['serve'], { port, log, env: settings });
}

module.exports = { SERVER_BINARY_PATH, buildServer, prepareServer, runServerCommand, startServer };

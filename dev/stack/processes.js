const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const { setTimeout: sleep } = require('node:timers/promises');
const { promisify } = require('node:util');

const { canConnect } = require('./ports');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Runs a program with `input` as its stdin. Resolves to its stdout, or rejects with its stderr. */
async function runProgram(program, args, { input, ...options } = {}) {
  const execution = promisify(execFile)(program, args, { maxBuffer: MAX_OUTPUT_BYTES, ...options });
  execution.child.stdin.end(input);
  const { stdout } = await execution;
  return stdout.trim();
}

function hasExited(child) {
  return child.exitCode !== null || child.signalCode !== null;
}

/**
 * Starts a program that writes its output to the stream `log`, and resolves to its process once it
 * listens on loopback `port`. It is stopped when this process exits.
 */
async function startListeningProcess(program, args, { port, log, ...options }) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn');
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await canConnect('127.0.0.1', port))) {
    if (hasExited(child) || Date.now() > deadline) {
      throw new Error(`${program} did not start on port ${port}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return child;
}

async function stopProcess(child, signal = 'SIGTERM') {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, 'exit');
  }
}

module.exports = { EXPO_CLI_PATH, runProgram, startListeningProcess, stopProcess };

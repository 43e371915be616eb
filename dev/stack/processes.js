const { execFile } = require('node:child_process');
const { once } = require('node:events');
const { promisify } = require('node:util');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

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

async function stopProcess(child) {
  if (!hasExited(child)) {
    child.kill();
    await once(child, 'exit');
  }
}

module.exports = { EXPO_CLI_PATH, hasExited, runProgram, stopProcess };

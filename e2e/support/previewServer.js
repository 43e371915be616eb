import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { EXPO_CLI_PATH, runProgram } from '../../dev/stack/processes';
import { loadSettings, ROOT_DIRECTORY, STATE_DIRECTORY } from '../../dev/stack/settings';

const OUTPUT_DIRECTORY = path.join(STATE_DIRECTORY, 'e2e-preview');

function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map((name) => path.join(directory, name));
}

function hashSources() {
  const names = [
    'App.js',
    'package-lock.json',
    ...listSourceFiles('src'),
    ...listSourceFiles('dev'),
  ];
  const hash = createHash('sha256');
  for (const name of names.sort()) {
    hash.update(name).update(readFileSync(path.join(ROOT_DIRECTORY, name)));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the previous export had the same sources. */
async function exportPreview() {
  const markerPath = path.join(OUTPUT_DIRECTORY, `sources-${hashSources()}`);
  if (existsSync(markerPath)) {
    return;
  }
  await runProgram(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform=web', '--no-minify', `--output-dir=${OUTPUT_DIRECTORY}`],
    { cwd: path.join(ROOT_DIRECTORY, 'dev'), env: loadSettings() },
  );
  writeFileSync(markerPath, '');
}

/** Serves the preview. The first request builds it, so a run that opens no app skips the build. */
export async function startPreviewServer() {
  const serveFile = sirv(OUTPUT_DIRECTORY, { dev: true });
  let build;
  const server = createServer((request, response) => {
    build ??= exportPreview();
    build.then(
      () => serveFile(request, response),
      (error) => response.writeHead(500).end(error.message),
    );
  });
  await once(server.listen(0, 'localhost'), 'listening');
  return { port: server.address().port, close: () => server.close() };
}

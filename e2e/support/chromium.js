import which from 'which';

import { loadSettings } from '../../dev/stack/settings';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const { CHROMIUM_PATH } = loadSettings();
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH in .env.');
  }
  return executablePath;
}

export function getChromiumOptions(extraArgs = []) {
  return { executablePath: findChromium(), args: ['--disable-gpu', ...extraArgs] };
}

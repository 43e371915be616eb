// `npm run update:export [-- directory]`: writes the input of `lotside update publish`.
const { execFileSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const outputDirectory = process.argv[2] ?? 'dist/update';

function runExpo(args, stdout) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    // NODE_ENV makes both commands load the same .env files.
    env: { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', stdout, 'inherit'],
  });
}

function exportUpdate() {
  const publicConfig = runExpo(['config', '--type=public', '--json'], 'pipe');
  if (!JSON.parse(publicConfig).extra?.apiUrl) {
    throw new Error('APP_SERVER_URL is required to export an update; see .env.example');
  }
  // With --source-maps, Hermes moves its debug information out of the bytecode that phones download.
  const flags = ['--platform=ios', '--platform=android', '--source-maps'];
  runExpo(['export', ...flags, `--output-dir=${outputDirectory}`], 'inherit');
  writeFileSync(path.join(outputDirectory, 'expoConfig.json'), publicConfig);
}

try {
  exportUpdate();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

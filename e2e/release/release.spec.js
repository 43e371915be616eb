import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { PASSWORD, USERS } from '../../dev/demo/content';
import { runProgram } from '../../dev/stack/processes';
import { SERVER_BINARY_PATH } from '../../dev/stack/server';
import { DEFAULT_SETTINGS, ROOT_DIRECTORY, STATE_DIRECTORY } from '../../dev/stack/settings';
import packageJson from '../../package.json';
import { expect, test } from '../support/fixtures';
import { downloadAndHash, fetchManifest, hasValidSignature, requestUpdate } from './updateClient';

const EXPORT_TIMEOUT_MS = 1_200_000;
const MAX_BYTECODE_BYTES = 7_000_000;

const RELEASE_DIRECTORY = path.join(STATE_DIRECTORY, 'release');
const EXPORT_DIRECTORY = path.join(RELEASE_DIRECTORY, 'update');
const PRIVATE_KEY_PATH = path.join(RELEASE_DIRECTORY, 'keys', 'private-key.pem');
const CERTIFICATE_PATH = path.join(RELEASE_DIRECTORY, 'certs', 'certificate.pem');

const DEVELOPMENT_STRINGS = [
  ...Object.values(USERS).map(({ email }) => email),
  PASSWORD,
  DEFAULT_SETTINGS.SECRET_KEY,
  'Northgate Motors',
  // From the fake camera, the fake stores and the dev entry.
  'Barcode payload',
  'lotside-preview',
  'realPasskeys',
];

const getRelativePath = (absolutePath) => path.relative(ROOT_DIRECTORY, absolutePath);

const findDevelopmentStrings = (file) => DEVELOPMENT_STRINGS.filter((text) => file.includes(text));

function generateSigningKey() {
  const args = [
    'expo-updates',
    'codesigning:generate',
    `--key-output-directory=${path.dirname(PRIVATE_KEY_PATH)}`,
    `--certificate-output-directory=${path.dirname(CERTIFICATE_PATH)}`,
    '--certificate-validity-duration-years=1',
    '--certificate-common-name=Release test',
  ];
  return runProgram('npx', args, { cwd: ROOT_DIRECTORY });
}

function exportUpdate() {
  return runProgram('npm', ['run', 'update:export', '--', EXPORT_DIRECTORY], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      APP_SERVER_URL: 'https://lotside.example.com',
      APP_IOS_BUNDLE_IDENTIFIER: 'com.example.lotside',
      APP_ANDROID_PACKAGE: 'com.example.lotside',
      APP_UPDATE_CERTIFICATE: getRelativePath(CERTIFICATE_PATH),
    },
  });
}

const readExportedFile = (name) => readFileSync(path.join(EXPORT_DIRECTORY, name));

function getBundlePath(platform) {
  return JSON.parse(readExportedFile('metadata.json')).fileMetadata[platform].bundle;
}

const readBytecode = (platform) => readExportedFile(getBundlePath(platform));

function createClient(platform) {
  return { platform, expoConfig: JSON.parse(readExportedFile('expoConfig.json')) };
}

// One export serves every test, and the rollback at the end depends on the publication.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ server }) => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  rmSync(RELEASE_DIRECTORY, { recursive: true, force: true });
  await generateSigningKey();
  await exportUpdate();
  const flags = [`--directory=${EXPORT_DIRECTORY}`, `--private-key=${PRIVATE_KEY_PATH}`];
  await server.runCommand(['update', 'publish', ...flags]);
});

for (const platform of ['ios', 'android']) {
  test.describe(platform, () => {
    let client;
    let update;

    test.beforeAll(async ({ server }) => {
      client = createClient(platform);
      update = await requestUpdate(server.url, client);
    });

    test('the response declares protocol version 1', () => {
      expect(update.headers.get('expo-protocol-version')).toBe('1');
      expect(update.headers.get('expo-sfv-version')).toBe('0');
    });

    test("the manifest's signature matches the certificate in the app", () => {
      expect(update).toMatchObject({ partName: 'manifest', keyId: 'main' });
      expect(hasValidSignature(update, readFileSync(CERTIFICATE_PATH))).toBe(true);
    });

    test("the manifest gives the updated app its server's address", () => {
      const { extra } = JSON.parse(update.body);

      expect(extra.expoClient.extra.apiUrl).toBe('https://lotside.example.com');
    });

    test('every asset downloads with the hash in the manifest', async () => {
      const { launchAsset, assets } = JSON.parse(update.body);

      expect(assets.map(({ fileExtension }) => fileExtension)).toContain('.ttf');
      for (const { url, hash } of [launchAsset, ...assets]) {
        expect(await downloadAndHash(url, client), url).toBe(hash);
      }
    });

    test('a client that runs the update gets a 204 of protocol version 1', async ({ server }) => {
      const currentUpdateId = JSON.parse(update.body).id;

      const response = await fetchManifest(server.url, { ...client, currentUpdateId });

      expect(response.status).toBe(204);
      expect(response.headers.get('expo-protocol-version')).toBe('1');
    });

    test("the manifest stays out of the client's HTTP cache", () => {
      expect(update.headers.get('Cache-Control')).toBe('no-store');
    });

    test('the bundle is Hermes bytecode', () => {
      expect(readBytecode(platform).toString('hex', 0, 8)).toBe('c61fbc03c103191f');
    });

    test('the bytecode is under 7 MB', () => {
      const byteCount = readBytecode(platform).length;

      console.log(`The ${platform} bytecode has ${byteCount} bytes.`);
      expect(byteCount).toBeLessThan(MAX_BYTECODE_BYTES);
    });

    test('the bundle has no module from dev/, e2e/ or test/', () => {
      const { sources } = JSON.parse(readExportedFile(`${getBundlePath(platform)}.map`));

      expect(sources).toContain('/src/device/index.js');
      expect(sources.filter((source) => /^\/(dev|e2e|test)\//.test(source))).toEqual([]);
    });

    test('the bytecode has no test login and no fake', () => {
      const bytecode = readBytecode(platform);

      expect(bytecode.includes('Connect to publish'), 'strings are searchable').toBe(true);
      expect(findDevelopmentStrings(bytecode)).toEqual([]);
    });
  });
}

test('the server binary has no test login and no fake', () => {
  expect(findDevelopmentStrings(readFileSync(SERVER_BINARY_PATH))).toEqual([]);
});

test('rolling back the only update sends a signed directive', async ({ server }) => {
  const flags = [`--runtime-version=${packageJson.version}`, `--private-key=${PRIVATE_KEY_PATH}`];
  await server.runCommand(['update', 'rollback', ...flags]);

  const directive = await requestUpdate(server.url, createClient('android'));

  expect(JSON.parse(directive.body).type).toBe('rollBackToEmbedded');
  expect(hasValidSignature(directive, readFileSync(CERTIFICATE_PATH))).toBe(true);
});

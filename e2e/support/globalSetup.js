import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { getDatabaseName, replaceDatabaseName } from '../../dev/stack/database';
import { findFreePort } from '../../dev/stack/ports';
import { stopProcess } from '../../dev/stack/processes';
import { prepareServer, startServer } from '../../dev/stack/server';
import { loadSettings, STATE_DIRECTORY } from '../../dev/stack/settings';
import { startMailbox } from './mailbox';
import { startPreviewServer } from './previewServer';

const MEDIA_DIRECTORY = path.join(STATE_DIRECTORY, 'e2e-media');

async function createTestSettings({ previewPort, smtpPort }) {
  const settings = loadSettings();
  const databaseName = `${getDatabaseName(settings.DATABASE_URL)}_e2e`;
  const serverPort = await findFreePort();
  const previewUrl = `http://localhost:${previewPort}`;
  return {
    ...settings,
    DATABASE_URL: replaceDatabaseName(settings.DATABASE_URL, databaseName),
    SERVER_PORT: String(serverPort),
    LISTEN_ADDRESS: `127.0.0.1:${serverPort}`,
    PUBLIC_URL: `http://127.0.0.1:${serverPort}`,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MEDIA_DIRECTORY,
    PREVIEW_URL: previewUrl,
    CORS_ALLOWED_ORIGINS: previewUrl,
    PASSKEY_DOMAIN: 'localhost',
    PASSKEY_EXTRA_ORIGINS: previewUrl,
    // Tests run their own webhook receivers and photo hosts, and share one client address.
    OUTBOUND_ALLOWED_CIDRS: '127.0.0.1/32',
    RATE_LIMIT_PER_MINUTE: '100000',
  };
}

/** Starts the real server on an empty database and free ports. Returns the teardown. */
export default async function startTestStack() {
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  const preview = await startPreviewServer();
  const mailbox = await startMailbox();
  const settings = await createTestSettings({ previewPort: preview.port, smtpPort: mailbox.port });
  await prepareServer(settings, { shouldReset: true });
  const server = await startServer(settings);

  // Workers inherit the environment.
  Object.assign(process.env, settings);

  return async () => {
    await stopProcess(server);
    mailbox.close();
    preview.close();
  };
}

import { expect } from '@playwright/test';
import { createWriteStream } from 'node:fs';
import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from '../../dev/stack/ports';
import { runProgram, startListeningProcess, stopProcess } from '../../dev/stack/processes';
import { runServerCommand, startServer } from '../../dev/stack/server';
import { DEFAULT_SETTINGS } from '../../dev/stack/settings';
import { startSmtpServer } from '../../dev/stack/smtpServer';
import { startNetworkProxy } from '../support/networkProxy';

const NOBODY_ID = 65534;

// PostgreSQL refuses to run as root.
const POSTGRES_USER =
  process.getuid() === 0
    ? { uid: NOBODY_ID, gid: NOBODY_ID }
    : { uid: process.getuid(), gid: process.getgid() };

function createRestartableProcess(program, args, options) {
  let child;
  return {
    async start() {
      child = await startListeningProcess(program, args, options);
    },
    stop: (signal) => stopProcess(child, signal),
  };
}

async function createPostgres(directory, log) {
  const binaryDirectory = await runProgram('pg_config', ['--bindir']);
  const port = await findFreePort();
  const options = { ...POSTGRES_USER, cwd: directory };
  await chown(directory, POSTGRES_USER.uid, POSTGRES_USER.gid);
  await runProgram(
    path.join(binaryDirectory, 'initdb'),
    ['--pgdata=postgres', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    options,
  );
  const { start, stop } = createRestartableProcess(
    path.join(binaryDirectory, 'postgres'),
    ['-D', 'postgres', `--port=${port}`, '--listen_addresses=127.0.0.1', '-k', ''],
    { ...options, port, log },
  );
  // SIGQUIT skips the shutdown checkpoint, so the next start recovers from the write-ahead log.
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop: () => stop('SIGQUIT'),
  };
}

/** This Redis saves nothing, so a restart also loses its keys. */
async function createRedis(directory, log) {
  const port = await findFreePort();
  const args = ['--port', port, '--bind', '127.0.0.1', '--save', ''];
  return {
    url: `redis://127.0.0.1:${port}`,
    ...createRestartableProcess('redis-server', args, { port, log, cwd: directory }),
  };
}

async function createSmtp() {
  const port = await findFreePort();
  const messages = [];
  let server;
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    async start() {
      server = await startSmtpServer(port, (message) => messages.push(message));
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

/**
 * Starts a private PostgreSQL, Redis and SMTP server, and one replica of `lotside serve` behind a
 * load balancer that sends each new connection to the newest replica. All log to `logPath`.
 */
export async function startStack(logPath) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lotside-faults-'));
  const log = createWriteStream(logPath).setMaxListeners(0);
  const postgres = await createPostgres(directory, log);
  const redis = await createRedis(directory, log);
  const smtp = await createSmtp();
  const replicas = [];
  let newestReplicaPort;
  const loadBalancer = await startNetworkProxy(() => newestReplicaPort);
  const settings = {
    ...DEFAULT_SETTINGS,
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    SMTP_URL: smtp.url,
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    PUBLIC_URL: loadBalancer.url,
    SERVER_PORT: new URL(loadBalancer.url).port,
    RATE_LIMIT_PER_MINUTE: '100000',
  };

  async function startReplica() {
    const port = await findFreePort();
    const address = { SERVER_PORT: String(port), LISTEN_ADDRESS: `127.0.0.1:${port}` };
    replicas.push(await startServer({ ...settings, ...address }, log));
    newestReplicaPort = port;
  }

  await Promise.all([postgres.start(), redis.start(), smtp.start()]);
  // PostgreSQL listens before it accepts sessions.
  await expect(() => runServerCommand(settings, ['migrate'])).toPass();
  await startReplica();

  return {
    settings,
    postgres,
    redis,
    smtp,
    replicas,
    startReplica,
    readLog: () => readFile(logPath, 'utf8'),
    async stop() {
      loadBalancer.close();
      await Promise.all(replicas.map((replica) => stopProcess(replica, 'SIGKILL')));
      await Promise.all([postgres.stop(), redis.stop(), smtp.stop()]);
      await rm(directory, { recursive: true });
    },
  };
}

import { runQuery } from '../../dev/stack/database';
import { runProgram, stopProcess } from '../../dev/stack/processes';
import { expect, generateUnusedVin, pollFrequently, test } from './fixtures';
import { expectDeviceToMatchServer, expectServerToMatchWorkload } from './invariants';
import { generateSteps } from './schedule';
import { createWorkload } from './workload';

const KILL_COUNT = 20;
const WRITES_PER_PHASE = 15;

const isSuccess = (status) => status >= 200 && status < 300;
const isServerError = (status) => status >= 500;

/** Resolves after WRITES_PER_PHASE more writes have ended with a status that `isExpected`. */
function waitForWrites(devices, isExpected) {
  const countWrites = () =>
    devices.flatMap((device) => device.writeStatuses).filter(isExpected).length;
  return pollFrequently(countWrites).toBeGreaterThanOrEqual(countWrites() + WRITES_PER_PHASE);
}

/**
 * Runs `injectFault` while three users edit and upload. Then asserts that the server has all of
 * their work once, and that each device catches up with no refresh by its user.
 */
async function expectConvergenceAfter({ devices, location }, injectFault) {
  const workload = createWorkload(devices, location);
  let isRunning = true;

  async function generateLoad() {
    for (let seed = 1; isRunning; seed += 1) {
      await workload.runSteps(generateSteps(seed));
    }
  }

  async function runFault() {
    await waitForWrites(devices, isSuccess);
    await injectFault();
    await waitForWrites(devices, isSuccess);
  }

  await Promise.all([generateLoad(), runFault().finally(() => (isRunning = false))]);
  await workload.drainOutboxes();

  await expectServerToMatchWorkload(devices[0].user.api, workload);
  for (const device of devices) {
    await expect(() => expectDeviceToMatchServer(device, location)).toPass({ timeout: 60_000 });
  }
}

/** Starts a second replica and moves `device` to it. The other devices stay on the first. */
async function moveToNewReplica(stack, device) {
  await stack.startReplica();
  await device.kill();
  await device.ensureReady();
}

function requestMail(user) {
  return user.api.post('/auth/password/forgot', { email: user.email });
}

/** Resolves to the recipients of all mail, once no job is left that could send more. */
async function listMailRecipients({ postgres, smtp }) {
  const countJobs = async () => (await runQuery(postgres.url, 'SELECT FROM pending_jobs')).rowCount;
  await expect.poll(countJobs, { timeout: 120_000 }).toBe(0);
  return smtp.messages.map((message) => message.to);
}

test.describe.configure({ mode: 'parallel' });

test('work survives 20 kills of the server', async ({ stack, devices, location }) => {
  await expectConvergenceAfter({ devices, location }, async () => {
    for (let killCount = 0; killCount < KILL_COUNT; killCount += 1) {
      await stopProcess(stack.replicas.at(-1), 'SIGKILL');
      await stack.startReplica();
      await waitForWrites(devices, isSuccess);
    }
  });
});

test('work survives a crash and restart of PostgreSQL', async ({ stack, devices, location }) => {
  await expectConvergenceAfter({ devices, location }, async () => {
    await stack.postgres.stop();
    await waitForWrites(devices, isServerError);
    await stack.postgres.start();
  });
});

test('work survives a media volume that accepts no data', async ({ stack, devices, location }) => {
  test.skip(process.platform !== 'linux', 'prlimit exists only on Linux');
  // Mounting a small volume needs root. This limit also cuts each write short, with EFBIG.
  const limitFileSize = (byteCount) =>
    runProgram('prlimit', [`--pid=${stack.replicas[0].pid}`, `--fsize=${byteCount}:`]);

  await expectConvergenceAfter({ devices, location }, async () => {
    await limitFileSize(100);
    await waitForWrites(devices, isServerError);
    await waitForWrites(devices, isSuccess);
    await limitFileSize('unlimited');
  });
});

test('mail requested while SMTP is down is sent once', async ({ stack, devices, location }) => {
  await expectConvergenceAfter({ devices, location }, async () => {
    await stack.smtp.stop();
    await requestMail(devices[0].user);
    await expect.poll(stack.readLog).toContain('SMTP_URL');
    await stack.smtp.start();
  });

  expect(await listMailRecipients(stack)).toEqual([devices[0].user.email]);
});

test('mail requested while Redis is down is sent once', async ({ stack, devices, location }) => {
  await expectConvergenceAfter({ devices, location }, async () => {
    await stack.redis.stop();
    await requestMail(devices[0].user);
    await expect.poll(stack.readLog).toContain('REDIS_URL');
    await stack.redis.start();
  });

  expect(await listMailRecipients(stack)).toEqual([devices[0].user.email]);
});

// The job is handed to Redis again after a minute.
test('mail whose retry Redis lost is sent once', { tag: '@full' }, async ({ stack, user }) => {
  await stack.smtp.stop();
  await requestMail(user);
  await expect.poll(stack.readLog).toContain('SMTP_URL');

  await stack.redis.stop();
  await stack.redis.start();
  await stack.smtp.start();

  expect(await listMailRecipients(stack)).toEqual([user.email]);
});

test.describe('with two replicas', () => {
  test.beforeEach(({ stack, devices }) => moveToNewReplica(stack, devices[2]));

  test('devices catch up while Redis is down', async ({ stack, devices, location }) => {
    await expectConvergenceAfter({ devices, location }, () => stack.redis.stop());
  });

  test('events cross replicas again after Redis restarts', async ({ stack, devices, location }) => {
    await stack.redis.stop();
    await stack.redis.start();

    await expect(async () => {
      const draft = { locationId: location.id, vin: generateUnusedVin() };
      await devices[2].getEngine().vehicleActions.createDraft(draft);
      expect(devices[0].eventTypes).toContain('vehicle.updated');
    }).toPass();
  });

  test('sockets move over when one stops', async ({ stack, devices, location }) => {
    await expectConvergenceAfter({ devices, location }, () => stopProcess(stack.replicas[0]));

    const subscriptions = devices[0].eventTypes.filter((type) => type === 'subscribed');
    expect(subscriptions.length).toBeGreaterThan(1);
    expect(stack.replicas[0].exitCode).toBe(0);
  });
});

import { runQuery } from '../../dev/stack/database';
import { test } from './fixtures';
import {
  expectDeviceToMatchServer,
  expectServerToMatchWorkload,
  listServerStock,
} from './invariants';
import { generateFaultSchedule } from './schedule';
import { createWorkload } from './workload';

const QUICK_SCHEDULE_COUNT = 25;
const FULL_SCHEDULE_COUNT = 1_000;
const SCHEDULES_PER_FULL_TEST = 75;
const SCHEDULE_TIMEOUT_MS = 20_000;

// The users' password at bcrypt's lowest cost, because each schedule signs in once.
const FAST_PASSWORD_HASH = '$2b$04$KD5fB9EWvQfPFBCY0jSEwOhRTi7RhNFul0SIfMFhUd2eNx.wEwQ9.';

async function runSchedule(seed, devices, location) {
  const { steps, networkFaults } = generateFaultSchedule(seed);
  const workload = createWorkload(devices, location);
  devices.forEach((device) => (device.getFault = () => networkFaults.pop() ?? 'none'));

  await workload.runSteps(steps);
  await workload.drainOutboxes();
  networkFaults.length = 0;

  const adminApi = devices[0].user.api;
  await expectServerToMatchWorkload(adminApi, workload);
  for (const device of devices) {
    // A dropped last event would otherwise be noticed only at the next heartbeat, in 10 seconds.
    await device.getEngine().syncNow();
    await expectDeviceToMatchServer(device, location);
  }
  for (const vehicle of await listServerStock(adminApi, location)) {
    await adminApi.post(`/vehicles/${vehicle.id}/archive`);
  }
}

function defineTest(firstSeed, lastSeed, details) {
  const title = `three devices converge under fault schedules ${firstSeed} to ${lastSeed}`;
  test(title, details, async ({ stack, devices, location }) => {
    test.setTimeout((lastSeed - firstSeed + 1) * SCHEDULE_TIMEOUT_MS);
    await runQuery(stack.postgres.url, `UPDATE users SET password_hash = '${FAST_PASSWORD_HASH}'`);
    for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
      await test.step(`seed ${seed}`, () => runSchedule(seed, devices, location));
    }
  });
}

test.describe.configure({ mode: 'parallel' });

defineTest(1, QUICK_SCHEDULE_COUNT, {});
for (let seed = QUICK_SCHEDULE_COUNT; seed < FULL_SCHEDULE_COUNT; seed += SCHEDULES_PER_FULL_TEST) {
  defineTest(seed + 1, seed + SCHEDULES_PER_FULL_TEST, { tag: '@full' });
}

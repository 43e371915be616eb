import { expect, test } from '../support/fixtures';
import {
  createExpectations,
  generateSchedule,
  resolveConflicts,
  runSteps,
  SHARED_FIELD_NAME,
  VIN_COUNT,
} from './schedule';
import { startSimulatedDevice } from './simulatedDevice';
import {
  expectDeviceToMatch,
  generateUniqueVins,
  listAllItems,
  listServerPhotoIds,
  listServerStock,
  pollFrequently,
  renderSmallJpeg,
} from './support';

const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 25);
const SCHEDULES_PER_TEST = 25;
const ROLES = ['admin', 'sales_manager', 'inventory'];

/** Reconnects every device and resolves conflicts until all outboxes are empty. */
async function drainOutboxes(devices, expectations) {
  for (const device of devices) {
    device.network.emit(true);
    await device.ensureReady();
  }
  await pollFrequently(async () => {
    for (const [index, device] of devices.entries()) {
      await resolveConflicts({ device, seenValues: expectations.seenValuesByDevice[index] });
    }
    return devices
      .flatMap((device) => device.getChanges())
      .filter(({ state }) => state !== 'failed');
  }).toEqual([]);
  expect(
    devices.flatMap((device) => device.getChanges()),
    'rejected changes',
  ).toEqual([]);
}

function expectNoLostEdit(vehicle, record) {
  expect(vehicle).toMatchObject(record.fields);
  if (record.lastSharedValues.length > 0) {
    expect(record.lastSharedValues).toContain(vehicle[SHARED_FIELD_NAME]);
  }
}

async function expectNoRepeatedOrBlindEdit(api, vehicle, { authorsByValue, seenValuesByDevice }) {
  const entries = await listAllItems(api, `/vehicles/${vehicle.id}/activity?limit=500`);
  const edits = entries
    .flatMap((entry) => entry.changes)
    .filter(({ newValue }) => authorsByValue.has(newValue));
  const values = edits.map((edit) => edit.newValue);
  expect(values, 'each value is applied once').toEqual([...new Set(values)]);
  for (const { oldValue, newValue } of edits) {
    const seenValues = seenValuesByDevice[authorsByValue.get(newValue)];
    expect(seenValues, `the author of "${newValue}" saw the value it replaced`).toContain(oldValue);
  }
}

async function expectPhotos(api, vehicle, { photos, isReordered }) {
  const actualIds = await listServerPhotoIds(api, vehicle.id);
  expect([...actualIds].sort()).toEqual(photos.map(({ id }) => id).sort());
  for (const index of isReordered ? [] : ROLES.keys()) {
    const capturedIds = photos
      .filter(({ deviceIndex }) => deviceIndex === index)
      .map(({ id }) => id);
    expect(actualIds.filter((id) => capturedIds.includes(id))).toEqual(capturedIds);
  }
}

async function runSchedule({ seed, vins, devices, location, api }) {
  const { steps, faults } = generateSchedule(seed);
  const expectations = createExpectations(vins, devices.length);
  devices.forEach((device) => (device.getFault = () => faults.pop() ?? 'none'));

  await runSteps({ steps, devices, location, expectations });
  await drainOutboxes(devices, expectations);
  faults.length = 0;
  await Promise.all(devices.map((device) => device.getEngine().syncNow()));

  const stock = await listServerStock(api, location);
  const createdVins = [...expectations.recordsByVin].flatMap(([vin, { isCreated }]) =>
    isCreated ? vin : [],
  );
  expect(stock.map(({ vin }) => vin).sort()).toEqual(createdVins.sort());
  devices.forEach((device) => expectDeviceToMatch(device, stock));
  for (const vehicle of stock) {
    const record = expectations.recordsByVin.get(vehicle.vin);
    expectNoLostEdit(vehicle, record);
    await expectNoRepeatedOrBlindEdit(api, vehicle, expectations);
    await expectPhotos(api, vehicle, record);
    await api.post(`/vehicles/${vehicle.id}/archive`);
  }
}

test.describe.configure({ mode: 'parallel' });

for (let firstSeed = 1; firstSeed <= SCHEDULE_COUNT; firstSeed += SCHEDULES_PER_TEST) {
  const lastSeed = Math.min(SCHEDULE_COUNT, firstSeed + SCHEDULES_PER_TEST - 1);

  test(`three devices converge under fault schedules ${firstSeed} to ${lastSeed}`, async ({
    admin,
    location,
    createUser,
  }) => {
    test.slow();
    const vins = generateUniqueVins(SCHEDULES_PER_TEST * VIN_COUNT);
    const jpeg = await renderSmallJpeg();
    const devices = await Promise.all(
      ROLES.map(async (role) => startSimulatedDevice({ user: await createUser({ role }), jpeg })),
    );

    for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
      await test.step(`seed ${seed}`, () =>
        runSchedule({ seed, vins: vins.splice(0, VIN_COUNT), devices, location, api: admin.api }));
    }
    await Promise.all(devices.map((device) => device.kill()));
  });
}

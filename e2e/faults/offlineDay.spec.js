import { expect, generateUnusedVin, pollFrequently, test } from './fixtures';
import { expectDeviceToMatchServer, listServedPhotoIds, listServerStock } from './invariants';

const DRAFT_COUNT = 25;
const PHOTOS_PER_DRAFT = 30;
const PATCHES = [{ mileage: 100 }, { listPrice: 19999.99 }, { mileage: 200 }, { extColor: 'Red' }];

async function recordVehicle(device, location) {
  const { vehicleActions, views } = device.getEngine();
  const vehicleId = await vehicleActions.createDraft({
    locationId: location.id,
    vin: generateUnusedVin(),
  });
  const draft = views.getView(vehicleId);
  const photoIds = [];
  while (photoIds.length < PHOTOS_PER_DRAFT) {
    photoIds.push(await device.addPhoto(draft));
  }
  for (const patch of PATCHES) {
    await vehicleActions.savePatch(draft, patch, draft.version);
  }
  return { vehicleId, photoIds };
}

test('25 drafts, 750 photos and 100 edits made with no signal survive repeated kills', async ({
  user,
  location,
  startDevice,
}) => {
  test.slow();
  const device = await startDevice(user);
  device.network.emit(false);
  const records = [];
  while (records.length < DRAFT_COUNT) {
    records.push(await recordVehicle(device, location));
    await device.kill();
    await device.ensureReady();
  }
  expect(device.getChanges()).toHaveLength(875);

  device.network.emit(true);
  for (const remainingCount of [860, 800, 700, 400, 100]) {
    await pollFrequently(() => device.getChanges().length).toBeLessThan(remainingCount);
    await device.kill();
    await device.ensureReady();
  }
  await pollFrequently(() => device.getChanges().length).toBe(0);
  await device.getEngine().syncNow();

  const stock = await listServerStock(user.api, location);
  expect(stock).toMatchObject(
    Array(DRAFT_COUNT).fill({ version: 5, mileage: 200, listPrice: 19999.99, extColor: 'Red' }),
  );
  for (const { vehicleId, photoIds } of records) {
    expect(await listServedPhotoIds(user.api, vehicleId)).toEqual(photoIds);
  }
  await expectDeviceToMatchServer(device, location);
  expect(await device.storage.fileStore.listFiles(`uploads/${user.id}`)).toEqual([]);
});

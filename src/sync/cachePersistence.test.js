import { buildPhoto, buildVehicle } from '../../test/builders';
import { createMemoryFileStore } from '../../test/memoryStores';
import { createCacheFiles } from './cacheFiles';
import { openCachePersistence } from './cachePersistence';
import { createVehicleCache } from './vehicleCache';

const FIRST_SHARD = 'cache/user-1/location.location-1.admin.1.json';
const MANIFEST = 'cache/user-1/location.location-1.admin.manifest.json';

async function openCache(fileStore, rolesByLocationId = { 'location-1': 'admin' }) {
  const cache = createVehicleCache();
  const files = createCacheFiles({ fileStore, userId: 'user-1' });
  return { cache, ...(await openCachePersistence({ cache, files, rolesByLocationId })) };
}

async function createStoredCache() {
  const disk = { isFull: false };
  const fileStore = createMemoryFileStore({ disk });
  const { cache, close } = await openCache(fileStore);
  cache.storeVehicles([buildVehicle({ dealerCost: 19000 }), buildVehicle({ id: 'vehicle-2' })]);
  cache.storePhotoList('vehicle-1', { changeSequence: 1, items: [buildPhoto()] });
  cache.setCheckpoint('location-1', { changeSequence: 2 });
  await close();
  return { disk, fileStore };
}

test('restores vehicles, photo lists and the checkpoint', async () => {
  const { fileStore } = await createStoredCache();

  const { cache } = await openCache(fileStore);

  expect(cache.getVehicle('vehicle-1').dealerCost).toBe(19000);
  expect(cache.getPhotoList('vehicle-1').items).toHaveLength(1);
  expect(cache.getCheckpoint('location-1')).toEqual({ changeSequence: 2 });
});

test("rewrites only a changed vehicle's shard, and then the manifest", async () => {
  const { fileStore } = await createStoredCache();
  const { cache, close } = await openCache(fileStore);
  const writeText = jest.spyOn(fileStore, 'writeText');

  cache.storeVehicles([buildVehicle({ changeSequence: 3 })]);
  cache.setCheckpoint('location-1', { changeSequence: 3 });
  await close();

  expect(writeText.mock.calls.map(([fileName]) => fileName)).toEqual([FIRST_SHARD, MANIFEST]);
});

test('drops a vehicle that was sold', async () => {
  const { fileStore } = await createStoredCache();
  const { cache, close } = await openCache(fileStore);

  cache.storeVehicles([buildVehicle({ changeSequence: 3, status: 'sold' })]);
  await close();

  expect((await openCache(fileStore)).cache.getVehicle('vehicle-1')).toBeUndefined();
});

test.each([
  ['a role change', { 'location-1': 'inventory' }],
  ['a lost membership', { 'location-2': 'admin' }],
])("deletes a location's files after %s", async (_, rolesByLocationId) => {
  const { fileStore } = await createStoredCache();

  await openCache(fileStore, rolesByLocationId);

  expect([...fileStore.files.keys()]).toEqual([]);
});

test.each([
  ['is corrupt', '{"formatVer'],
  ['has another format version', '{"formatVersion":2,"value":{}}'],
])('forgets the checkpoint when a shard %s', async (_, text) => {
  const { fileStore } = await createStoredCache();
  await fileStore.writeText(FIRST_SHARD, text);

  const { cache } = await openCache(fileStore);

  expect(cache.getCheckpoint('location-1')).toBeUndefined();
});

test('writes a change that met a full disk on the next flush', async () => {
  const { disk, fileStore } = await createStoredCache();
  const { cache, flushCache, close } = await openCache(fileStore);
  disk.isFull = true;
  cache.storeVehicles([buildVehicle({ changeSequence: 3, mileage: 7 })]);
  await flushCache();

  disk.isFull = false;
  await close();

  expect((await openCache(fileStore)).cache.getVehicle('vehicle-1').mileage).toBe(7);
});

test('drops a sold vehicle whose shard was written just before the disk filled', async () => {
  const { disk, fileStore } = await createStoredCache();
  const { cache, flushCache, close } = await openCache(fileStore);
  jest.spyOn(fileStore, 'writeText').mockImplementationOnce(async (fileName, text) => {
    fileStore.files.set(fileName, text);
    disk.isFull = true;
  });
  cache.storeVehicles([buildVehicle({ id: 'vehicle-11', changeSequence: 3 })]);
  await flushCache();

  disk.isFull = false;
  cache.storeVehicles([buildVehicle({ id: 'vehicle-11', changeSequence: 4, status: 'sold' })]);
  await close();

  expect((await openCache(fileStore)).cache.getVehicle('vehicle-11')).toBeUndefined();
});

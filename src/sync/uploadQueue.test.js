import { buildVehicle } from '../../test/builders';
import { createFakeDevice } from '../../test/fakeDevice';
import { createDeferred } from '../../test/syncHelpers';
import { createQueueRegistry } from './userQueues';

const vehicle = buildVehicle();

async function openQueues(device = createFakeDevice()) {
  const { outbox, uploadQueue } = await createQueueRegistry(device)('user-1');
  const getQueuedSources = () =>
    outbox.getChanges().map(({ fileName }) => device.fileStore.files.get(fileName));
  return { device, outbox, uploadQueue, getQueuedSources };
}

test('queues photos in capture order when the first resize is the slowest', async () => {
  const { device, uploadQueue, getQueuedSources } = await openQueues();
  const firstResize = createDeferred();
  device.imageResizer.resizePhoto.mockReturnValueOnce(firstResize.promise);

  const tasks = [uploadQueue.addPhotos(vehicle, ['a']), uploadQueue.addPhotos(vehicle, ['b'])];
  await new Promise(setImmediate);
  firstResize.resolve({ uri: 'a', width: 1, height: 1 });
  await Promise.all(tasks);

  expect(getQueuedSources()).toEqual(['a', 'b']);
});

test('resizes one photo at a time', async () => {
  const { device, uploadQueue } = await openQueues();
  device.imageResizer.resizePhoto.mockReturnValueOnce(createDeferred().promise);

  uploadQueue.addPhotos(vehicle, ['a', 'b']);
  await new Promise(setImmediate);

  expect(device.imageResizer.resizePhoto.mock.calls).toEqual([['a']]);
});

test('queues the other photos when one cannot be resized', async () => {
  const { device, uploadQueue, getQueuedSources } = await openQueues();
  device.imageResizer.resizePhoto.mockRejectedValueOnce(new Error('unsupported format'));

  await expect(uploadQueue.addPhotos(vehicle, ['a', 'b'])).rejects.toMatchObject({
    code: 'photo_unreadable',
  });
  expect(getQueuedSources()).toEqual(['b']);
});

test('reports a full disk and queues nothing', async () => {
  const { device, outbox, uploadQueue } = await openQueues();
  device.disk.isFull = true;

  await expect(uploadQueue.addPhotos(vehicle, ['a'])).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(outbox.getChanges()).toEqual([]);
});

test('deletes the file when its change leaves the outbox', async () => {
  const { device, outbox, uploadQueue } = await openQueues();
  await uploadQueue.addPhotos(vehicle, ['a']);

  await outbox.commitEdit((changes) => ({ remove: changes }));

  expect(device.fileStore.files.size).toBe(0);
});

test('deletes at start a file that no change refers to', async () => {
  const device = createFakeDevice();
  await device.fileStore.importFile('a', 'uploads/user-1/orphan.jpg');

  await openQueues(device);

  expect(device.fileStore.files.size).toBe(0);
});

test('keeps every file while the outbox has a record in another format', async () => {
  const device = createFakeDevice();
  await device.fileStore.importFile('a', 'uploads/user-1/photo.jpg');
  await device.keyValueStore.setItem('lotside/outbox/user-1/x', '{"formatVersion":2}');

  await openQueues(device);

  expect(device.fileStore.files.size).toBe(1);
});

test('rejects with file_missing when a queued file has disappeared', async () => {
  const { device, outbox, uploadQueue } = await openQueues();
  await uploadQueue.addPhotos(vehicle, ['a']);

  device.fileStore.files.clear();

  await expect(uploadQueue.getUploadPart(outbox.getChanges()[0].fileName)).rejects.toMatchObject({
    code: 'file_missing',
  });
});

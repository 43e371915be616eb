import { disk, resetDisk } from '../../test/fakeExpoFileSystem';
import { isAppBusy } from '../stores/busyStore';
import { fileStore } from './fileStore';

jest.mock('expo-file-system', () => require('../../test/fakeExpoFileSystem'));

beforeEach(resetDisk);

function importPhoto() {
  disk.contentsByUri.set('file:///cache/resized.jpg', 'JPEG');
  return fileStore.importFile('file:///cache/resized.jpg', 'uploads/1.jpg');
}

test('importFile resolves once the file has left the cache directory', async () => {
  await importPhoto();

  expect([...disk.contentsByUri]).toEqual([['file:///documents/uploads/1.jpg', 'JPEG']]);
});

test('importFile defers app updates', async () => {
  const move = importPhoto();

  expect(isAppBusy()).toBe(true);
  await move;
});

test('getUri resolves a name against the document directory', async () => {
  expect(await fileStore.getUri('uploads/1.jpg')).toBe('file:///documents/uploads/1.jpg');
});

test("getUploadPart returns React Native's multipart value", async () => {
  await importPhoto();

  expect(await fileStore.getUploadPart('uploads/1.jpg')).toEqual({
    uri: 'file:///documents/uploads/1.jpg',
    name: '1.jpg',
    type: 'image/jpeg',
  });
});

test('getUploadPart rejects for an absent file', async () => {
  await expect(fileStore.getUploadPart('uploads/1.jpg')).rejects.toThrow('does not exist');
});

test('readText returns null for an absent file', async () => {
  expect(await fileStore.readText('cache/profile.json')).toBeNull();
});

test('writeText creates missing directories', async () => {
  await fileStore.writeText('cache/user-1/profile.json', '{}');

  expect(await fileStore.readText('cache/user-1/profile.json')).toBe('{}');
});

test('the later of two concurrent writes wins', async () => {
  await Promise.all([fileStore.writeText('a.json', 'old'), fileStore.writeText('a.json', 'new')]);

  expect(await fileStore.readText('a.json')).toBe('new');
});

test('a write to a full disk keeps the previous content', async () => {
  await fileStore.writeText('a.json', 'old');
  disk.isFull = true;

  await expect(fileStore.writeText('a.json', 'new')).rejects.toThrow('ENOSPC');

  expect(await fileStore.readText('a.json')).toBe('old');
});

test('deleteFile removes a file', async () => {
  await importPhoto();

  await fileStore.deleteFile('uploads/1.jpg');

  expect(disk.contentsByUri.size).toBe(0);
});

test('deleteFile accepts an absent file', async () => {
  await expect(fileStore.deleteFile('uploads/1.jpg')).resolves.toBeUndefined();
});

test('deleteTemporaryFile removes a file in the cache directory', async () => {
  disk.contentsByUri.set('file:///cache/Camera/1.jpg', 'JPEG');

  await fileStore.deleteTemporaryFile('file:///cache/Camera/1.jpg');

  expect(disk.contentsByUri.size).toBe(0);
});

test("deleteTemporaryFile keeps a photo in the user's library", async () => {
  disk.contentsByUri.set('content://media/images/1', 'JPEG');

  await fileStore.deleteTemporaryFile('content://media/images/1');

  expect(disk.contentsByUri.size).toBe(1);
});

test('listFiles returns relative names and skips subdirectories', async () => {
  await fileStore.writeText('cache/a.json', '');
  await fileStore.writeText('cache/user-1/b.json', '');

  expect(await fileStore.listFiles('cache')).toEqual(['cache/a.json']);
});

test('listFiles returns no names for an absent directory', async () => {
  expect(await fileStore.listFiles('uploads')).toEqual([]);
});

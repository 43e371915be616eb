import { createMemoryKeyValueStore } from '../../test/memoryStores';
import { buildChange, getIds } from '../../test/syncHelpers';
import { openOutbox } from './outbox';

async function createSubject() {
  const disk = { isFull: false };
  const keyValueStore = createMemoryKeyValueStore({ disk });
  const reopenOutbox = (userId = 'user-1') => openOutbox({ keyValueStore, userId });
  return { disk, keyValueStore, reopenOutbox, outbox: await reopenOutbox() };
}

test('stores each change under its own key, with a format version', async () => {
  const { outbox, keyValueStore } = await createSubject();

  await outbox.addChange(buildChange());

  expect(JSON.parse(await keyValueStore.getItem('lotside/outbox/user-1/change-1'))).toMatchObject({
    formatVersion: 1,
    change: { id: 'change-1', ordinal: 1 },
  });
});

test('keeps the order across a restart, whatever order the keys are listed in', async () => {
  const { outbox, keyValueStore, reopenOutbox } = await createSubject();
  keyValueStore.getAllKeys = async () => [...keyValueStore.values.keys()].sort();
  await outbox.addChange(buildChange({ id: 'c' }));
  await outbox.addChange(buildChange({ id: 'b' }));

  const reopened = await reopenOutbox();
  await reopened.addChange(buildChange({ id: 'a' }));

  expect(getIds(reopened.getChanges())).toEqual(['c', 'b', 'a']);
});

test("hides one user's changes from another", async () => {
  const { outbox, reopenOutbox } = await createSubject();

  await outbox.addChange(buildChange());

  expect((await reopenOutbox('user-2')).getChanges()).toEqual([]);
});

test('reports a full disk and does not list the change', async () => {
  const { outbox, disk } = await createSubject();
  disk.isFull = true;

  await expect(outbox.addChange(buildChange())).rejects.toMatchObject({ code: 'storage_full' });
  expect(outbox.getChanges()).toEqual([]);
});

test('marks a change as sent with a full disk', async () => {
  const { outbox, disk } = await createSubject();
  await outbox.addChange(buildChange());
  disk.isFull = true;

  await outbox.updateChange('change-1', { state: 'sent' });

  expect(outbox.getChanges()[0].state).toBe('sent');
});

test('keeps a rejection and its reason across a restart', async () => {
  const { outbox, reopenOutbox } = await createSubject();
  await outbox.addChange(buildChange());

  await outbox.updateChange('change-1', { state: 'failed', error: { code: 'photo_limit' } });

  expect((await reopenOutbox()).getChanges()).toMatchObject([
    { state: 'failed', error: { code: 'photo_limit' } },
  ]);
});

test("never stores the server's record from a conflict", async () => {
  const { outbox, keyValueStore } = await createSubject();

  await outbox.addChange(
    buildChange({ state: 'conflict', conflict: { vehicle: { dealerCost: 1 } } }),
  );

  expect([...keyValueStore.values.values()].join()).not.toContain('dealerCost');
});

test.each([
  ['another format version', '{"formatVersion":2,"change":{"id":"x"}}'],
  ['invalid JSON', '{"formatVersion":1,"cha'],
])('counts and preserves a record with %s', async (_, text) => {
  const { keyValueStore, reopenOutbox } = await createSubject();
  await keyValueStore.setItem('lotside/outbox/user-1/x', text);

  const outbox = await reopenOutbox();

  expect(outbox.getChanges()).toEqual([]);
  expect(outbox.unreadableCount).toBe(1);
  expect(await keyValueStore.getItem('lotside/outbox/user-1/x')).toBe(text);
});

test.each([
  ['counts a change that leaves while another waits', ['a'], 1],
  ['restarts completedCount when it empties', ['a', 'b'], 0],
])('%s', async (_, removedIds, expectedCount) => {
  const outbox = await openOutbox({ keyValueStore: createMemoryKeyValueStore(), userId: 'user-1' });
  await outbox.commitEdit(() => ({ put: [buildChange({ id: 'a' }), buildChange({ id: 'b' })] }));

  await outbox.commitEdit(() => ({ remove: removedIds.map((id) => ({ id })) }));

  expect(outbox.store.getState().completedCount).toBe(expectedCount);
});

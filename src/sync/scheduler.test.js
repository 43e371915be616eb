import { createMemoryKeyValueStore } from '../../test/memoryStores';
import { buildChange, createDeferred } from '../../test/syncHelpers';
import { createConnectivity } from './connectivity';
import { openOutbox } from './outbox';
import { createScheduler } from './scheduler';

jest.useFakeTimers();

async function createSubject(changes) {
  const outbox = await openOutbox({ keyValueStore: createMemoryKeyValueStore(), userId: 'user-1' });
  await outbox.commitEdit(() => ({ put: changes.map(buildChange) }));
  const connectivity = createConnectivity({});
  const deliverChange = jest.fn((change) => outbox.commitEdit(() => ({ remove: [change] })));
  const getRetryDelay = (failureCount) => 1_000 * 2 ** failureCount;
  const scheduler = createScheduler({ outbox, connectivity, deliverChange, getRetryDelay });

  async function getAttemptedIdsAfter(milliseconds) {
    await jest.advanceTimersByTimeAsync(milliseconds);
    return deliverChange.mock.calls.map(([change]) => change.id);
  }
  return { scheduler, connectivity, deliverChange, getAttemptedIdsAfter };
}

test("sends a vehicle's edits in order", async () => {
  const { scheduler, getAttemptedIdsAfter } = await createSubject([{ id: 'a' }, { id: 'b' }]);

  scheduler.start();

  expect(await getAttemptedIdsAfter(0)).toEqual(['a', 'b']);
});

test('sends nothing while offline', async () => {
  const { scheduler, connectivity, getAttemptedIdsAfter } = await createSubject([{ id: 'a' }]);
  connectivity.setServerReachable(false);

  scheduler.start();

  expect(await getAttemptedIdsAfter(60_000)).toEqual([]);
});

test('retries with a growing delay', async () => {
  const { scheduler, deliverChange, getAttemptedIdsAfter } = await createSubject([{ id: 'a' }]);
  deliverChange.mockRejectedValue(new Error('HTTP 503'));

  scheduler.start();

  expect(await getAttemptedIdsAfter(2_999)).toHaveLength(2);
  expect(await getAttemptedIdsAfter(1)).toHaveLength(3);
});

test('sends at once on reconnect', async () => {
  const { scheduler, connectivity, getAttemptedIdsAfter } = await createSubject([{ id: 'a' }]);
  connectivity.setServerReachable(false);
  scheduler.start();

  connectivity.setServerReachable(true);

  expect(await getAttemptedIdsAfter(0)).toEqual(['a']);
});

test('keeps the retry delay of a request that gets no response while probes do', async () => {
  const { scheduler, connectivity, deliverChange, getAttemptedIdsAfter } = await createSubject([
    { id: 'a' },
  ]);
  deliverChange.mockRejectedValue(new Error('connection reset'));
  scheduler.start();
  await getAttemptedIdsAfter(0);

  connectivity.setServerReachable(false);
  connectivity.setServerReachable(true);

  expect(await getAttemptedIdsAfter(999)).toEqual(['a']);
});

test('runs at most two uploads at once, and an edit beside them', async () => {
  const uploads = ['a', 'b', 'c'].map((id) => ({ id, vehicleId: id, type: 'uploadPhoto' }));
  const { scheduler, deliverChange, getAttemptedIdsAfter } = await createSubject([
    ...uploads,
    { id: 'edit' },
  ]);
  deliverChange.mockReturnValue(createDeferred().promise);

  scheduler.start();

  expect(await getAttemptedIdsAfter(0)).toEqual(['a', 'b', 'edit']);
});

test('flushChanges joins a running attempt and does not repeat it', async () => {
  const { scheduler, getAttemptedIdsAfter } = await createSubject([{ id: 'a' }, { id: 'b' }]);
  scheduler.start();

  await scheduler.flushChanges((changes) => changes);

  expect(await getAttemptedIdsAfter(0)).toEqual(['a', 'b']);
});

test('flushChanges rejects instead of waiting for a retry', async () => {
  const { scheduler, deliverChange } = await createSubject([{ id: 'a' }]);
  deliverChange.mockRejectedValue(new Error('HTTP 503'));
  scheduler.start();

  await expect(scheduler.flushChanges((changes) => changes)).rejects.toThrow('HTTP 503');
});

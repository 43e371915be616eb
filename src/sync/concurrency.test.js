import { createDeferred } from '../../test/syncHelpers';
import { coalesceCalls, createMutex } from './concurrency';

test('a mutex starts a task only after the previous one ends', async () => {
  const runExclusive = createMutex();
  const gate = createDeferred();
  const events = [];
  runExclusive(() => gate.promise.then(() => events.push('first')));
  const second = runExclusive(() => events.push('second'));

  gate.resolve();
  await second;

  expect(events).toEqual(['first', 'second']);
});

test('a mutex continues after a task rejects', async () => {
  const runExclusive = createMutex();

  await expect(runExclusive(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
  await expect(runExclusive(() => 7)).resolves.toBe(7);
});

test('calls made during a coalesced run share one further run', async () => {
  const started = createDeferred();
  const gate = createDeferred();
  const task = jest.fn(() => {
    started.resolve();
    return gate.promise;
  });
  const requestRun = coalesceCalls(task);
  requestRun();
  await started.promise;

  const laterCalls = [requestRun(), requestRun(), requestRun()];
  gate.resolve();
  await Promise.all(laterCalls);

  expect(task).toHaveBeenCalledTimes(2);
});

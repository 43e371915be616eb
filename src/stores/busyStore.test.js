import { beginActivity, isAppBusy, runWhileBusy } from './busyStore';

test('is busy while a task runs', async () => {
  expect(await runWhileBusy(async () => isAppBusy())).toBe(true);
});

test('is idle after a task rejects', async () => {
  await expect(runWhileBusy(() => Promise.reject(new Error('ENOSPC')))).rejects.toThrow('ENOSPC');

  expect(isAppBusy()).toBe(false);
});

test('stays busy until the last of two overlapping activities ends', async () => {
  const endActivity = beginActivity();

  await runWhileBusy(async () => {});

  expect(isAppBusy()).toBe(true);
  endActivity();
});

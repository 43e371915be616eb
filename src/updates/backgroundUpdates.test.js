import { setImmediate as flushPromises } from 'node:timers/promises';

import { createStatusEmitter } from '../../test/memoryStores';
import { beginActivity, runWhileBusy } from '../stores/busyStore';
import { startBackgroundUpdates } from './backgroundUpdates';

async function launchApp(downloadUpdate = jest.fn(async () => true)) {
  const appState = createStatusEmitter();
  const restartApp = jest.fn(async () => {});
  const stop = startBackgroundUpdates({ appState, updates: { downloadUpdate, restartApp } });
  await flushPromises();

  async function leaveAndReturn() {
    appState.emit(false);
    appState.emit(true);
    await flushPromises();
  }
  return { appState, downloadUpdate, restartApp, leaveAndReturn, stop };
}

test('downloads at launch without restarting', async () => {
  const app = await launchApp();

  expect(app.downloadUpdate).toHaveBeenCalledTimes(1);
  expect(app.restartApp).not.toHaveBeenCalled();
});

test('applies a downloaded update on the next foreground', async () => {
  const app = await launchApp();

  await app.leaveAndReturn();

  expect(app.restartApp).toHaveBeenCalledTimes(1);
});

test('does not restart in the background', async () => {
  const app = await launchApp();

  app.appState.emit(false);

  expect(app.restartApp).not.toHaveBeenCalled();
});

test('checks again, and does not restart, on a foreground with no update', async () => {
  const app = await launchApp(jest.fn(async () => false));

  await app.leaveAndReturn();

  expect(app.downloadUpdate).toHaveBeenCalledTimes(2);
  expect(app.restartApp).not.toHaveBeenCalled();
});

test('does not restart while the app is busy', async () => {
  const app = await launchApp();

  await runWhileBusy(app.leaveAndReturn);

  expect(app.restartApp).not.toHaveBeenCalled();
});

test('applies a deferred update on the first idle foreground', async () => {
  const app = await launchApp();
  await runWhileBusy(app.leaveAndReturn);

  await app.leaveAndReturn();

  expect(app.restartApp).toHaveBeenCalledTimes(1);
});

test("does not restart when a picker's result arrives before the foreground event", async () => {
  const app = await launchApp();

  await runWhileBusy(async () => app.appState.emit(false));
  app.appState.emit(true);

  expect(app.restartApp).not.toHaveBeenCalled();
});

test('does not restart during a write that began in the background', async () => {
  const app = await launchApp();
  app.appState.emit(false);

  const endActivity = beginActivity();
  app.appState.emit(true);
  endActivity();

  expect(app.restartApp).not.toHaveBeenCalled();
});

test('retries a failed download on the next foreground', async () => {
  const app = await launchApp(jest.fn().mockRejectedValue(new Error('offline')));

  await app.leaveAndReturn();

  expect(app.downloadUpdate).toHaveBeenCalledTimes(2);
});

test('runs one download at a time', async () => {
  const app = await launchApp(jest.fn(() => new Promise(() => {})));

  await app.leaveAndReturn();

  expect(app.downloadUpdate).toHaveBeenCalledTimes(1);
});

test('ignores foregrounds after it is stopped', async () => {
  const app = await launchApp();

  app.stop();
  await app.leaveAndReturn();

  expect(app.restartApp).not.toHaveBeenCalled();
});

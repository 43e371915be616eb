import { expect } from '@playwright/test';
import { AxiosError, getAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import sharp from 'sharp';
import { WebSocket } from 'ws';

import { createSession } from '../../dev/demo/records';
import { createServices } from '../../src/sync/services';
import {
  createMemoryFileStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
  createStatusEmitter,
} from '../../test/memoryStores';

const RETRY_DELAY_MS = 15;
const sendHttpRequest = getAdapter('http');

/** The JPEG is small, so that a run exercises sync and not the server's image processing. */
function renderJpeg() {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

/** Returns a copy of `store` that calls `beforeCall`, which may throw, ahead of each method. */
function interceptCalls(store, beforeCall) {
  const methodNames = Object.keys(store).filter((name) => typeof store[name] === 'function');
  const wrapMethod =
    (name) =>
    async (...args) => {
      beforeCall();
      return store[name](...args);
    };
  return Object.fromEntries(methodNames.map((name) => [name, wrapMethod(name)]));
}

/**
 * Runs the app's real sync modules in Node against the real server. Storage outlives a launch.
 * After a kill, the launch can reach neither storage nor the network, so it saves nothing more.
 *
 * `device.getFault()` decides the fate of each request and event: 'none', 'dropRequest' or
 * 'dropResponse'. `device.writeStatuses` lists the HTTP status of each write that was sent, with 0
 * for no response, and `device.eventTypes` the type of each socket message.
 */
export async function startSimulatedDevice(settings, user) {
  const jpeg = await renderJpeg();
  const network = createStatusEmitter();
  const storage = {
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
    fileStore: createMemoryFileStore({
      toUploadPart: (_, name) => new File([jpeg], name, { type: 'image/jpeg' }),
    }),
  };
  const device = {
    user,
    network,
    storage,
    writeStatuses: [],
    eventTypes: [],
    receivedByteCount: 0,
    getFault: () => 'none',
  };
  let launch;

  function createLaunch() {
    const current = { remainingStorageCalls: Infinity };
    const httpAgent = new Agent({ keepAlive: true });
    const isKilled = () => current.remainingStorageCalls <= 0;
    const getFault = () => (isKilled() ? 'dropRequest' : device.getFault());

    function countStorageCall() {
      if (isKilled()) {
        throw new Error('storage call after the launch was killed');
      }
      current.remainingStorageCalls -= 1;
    }

    function recordResponse({ method }, { status = 0, headers = '', data = '' } = {}) {
      device.receivedByteCount += Buffer.byteLength(`${headers}${data}`);
      if (method !== 'get' && method !== 'head') {
        device.writeStatuses.push(status);
      }
    }

    async function sendRequest(config) {
      try {
        const response = await sendHttpRequest({ ...config, httpAgent, proxy: false });
        recordResponse(config, response);
        return response;
      } catch (error) {
        recordResponse(config, error.response);
        throw error;
      }
    }

    async function httpAdapter(config) {
      const fault = getFault();
      if (fault === 'none') {
        return sendRequest(config);
      }
      if (fault === 'dropResponse') {
        await Promise.allSettled([sendRequest(config)]);
      }
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    class LossySocket extends WebSocket {
      emit(eventName, ...args) {
        if (eventName !== 'message') {
          return super.emit(eventName, ...args);
        }
        device.receivedByteCount += args[0].length;
        device.eventTypes.push(JSON.parse(args[0]).type);
        return getFault() === 'none' && super.emit(eventName, ...args);
      }
    }

    current.services = createServices({
      apiUrl: settings.PUBLIC_URL,
      httpAdapter,
      createSocket: (url) => new LossySocket(url),
      getRetryDelay: () => RETRY_DELAY_MS,
      device: {
        keyValueStore: interceptCalls(storage.keyValueStore, countStorageCall),
        secureStore: interceptCalls(storage.secureStore, countStorageCall),
        fileStore: interceptCalls(storage.fileStore, countStorageCall),
        network,
        appState: createStatusEmitter(),
        imageResizer: { resizePhoto: async (uri) => ({ uri, width: 2048, height: 1536 }) },
        generateUuid: () => randomUUID(),
      },
    });
    return current;
  }

  device.getEngine = () => launch.services.session.getEngine();
  device.getChanges = () => device.getEngine().outbox.getChanges();

  /** Kills the app in the middle of its background work, after `callCount` more storage calls. */
  device.scheduleKill = (callCount) => {
    launch.remainingStorageCalls = callCount;
  };

  device.kill = () => {
    device.scheduleKill(0);
    return launch.services.stop();
  };

  device.revokeToken = async () => {
    await user.api.post('/auth/logout');
    user.token = null;
  };

  /** Does what the user must do before working: opens a killed app, and signs in again. */
  device.ensureReady = async () => {
    if (launch.remainingStorageCalls !== Infinity) {
      await device.kill();
      launch = createLaunch();
      await launch.services.start();
    }
    if (!user.token) {
      Object.assign(user, await createSession(settings, user));
      await expect(() => launch.services.session.startSession(user.token)).toPass({
        intervals: [0],
      });
    }
  };

  /** Resolves to the new photo's id. */
  device.addPhoto = async (vehicle) => {
    await device.getEngine().photoActions.addPhotos(vehicle, ['file:///camera.jpg']);
    return device.getChanges().at(-1).photoId;
  };

  launch = createLaunch();
  await launch.services.start();
  await launch.services.session.startSession(user.token);
  await device.getEngine().syncNow();
  return device;
}

import { createCacheFiles } from './cacheFiles';
import { openCachePersistence } from './cachePersistence';
import { createCatchUp } from './catchUp';
import { createChangeRequests } from './changeRequests';
import { ignoreError } from './concurrency';
import { createDelivery } from './delivery';
import { createLiveUpdates } from './liveUpdates';
import { createPhotoActions } from './photoActions';
import { createProblemActions } from './problemActions';
import { createScheduler } from './scheduler';
import { removeForbiddenCosts, requeueConflicts } from './userQueues';
import { createVehicleActions } from './vehicleActions';
import { createVehicleCache } from './vehicleCache';
import { createVehicleViews } from './vehicleViews';

/** Loads a user's stored data and connects the sync modules for one token and one set of roles. */
export async function openEngine({ token, userId, rolesByLocationId }, dependencies) {
  const { device, apiUrl, connectivity, session, queryClient } = dependencies;
  const { createClient, createSocket, getRetryDelay, getUserQueues } = dependencies;
  const abortController = new AbortController();
  const client = createClient(token, abortController.signal);

  const { outbox, uploadQueue, versions } = await getUserQueues(userId);
  await outbox
    .commitEdit((changes) => removeForbiddenCosts(changes, rolesByLocationId))
    .catch(ignoreError);

  const cache = createVehicleCache();
  const files = createCacheFiles({ fileStore: device.fileStore, userId });
  const persistence = await openCachePersistence({ cache, files, rolesByLocationId });
  const views = createVehicleViews({ cache, outbox, getLocalUri: uploadQueue.getLocalUri });

  const delivery = createDelivery({
    outbox,
    versions,
    cache,
    flushCache: persistence.flushCache,
    sendChange: createChangeRequests({ client, cache, uploadQueue }),
  });
  const { deliverChange } = delivery;
  const scheduler = createScheduler({ outbox, connectivity, deliverChange, getRetryDelay });

  const catchUp = createCatchUp({ client, cache });
  const url = `${apiUrl.replace(/^http/, 'ws')}/ws`;
  const liveUpdates = createLiveUpdates({
    socketOptions: { url, token, createSocket, getRetryDelay },
    rolesByLocationId,
    connectivity,
    catchUp,
    session,
    queryClient,
  });

  const { generateUuid } = device;
  const modules = { client, outbox, uploadQueue, cache, views, delivery, catchUp };
  const actionDependencies = { ...modules, connectivity, versions, scheduler, generateUuid };

  return {
    ...modules,
    vehicleActions: createVehicleActions(actionDependencies),
    photoActions: createPhotoActions(actionDependencies),
    problemActions: createProblemActions(actionDependencies),
    selectLocation: liveUpdates.selectLocation,
    syncNow() {
      scheduler.retryNow();
      return liveUpdates.refreshLocations();
    },
    start(locationId) {
      scheduler.start();
      liveUpdates.start(locationId);
    },
    resume() {
      scheduler.retryNow();
      liveUpdates.resume();
    },
    flushCache: persistence.flushCache,
    async stop() {
      liveUpdates.stop();
      abortController.abort();
      await scheduler.stop();
      await outbox.commitEdit(requeueConflicts);
      await persistence.close();
      views.stop();
    },
  };
}

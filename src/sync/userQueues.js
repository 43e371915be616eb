import { hasPermission } from '../constants/roles';
import { requeueChange } from './changes';
import { openOutbox } from './outbox';
import { openUploadQueue } from './uploadQueue';
import { createVersionTracker } from './versionTracker';

/**
 * Returns `getUserQueues(userId)`. A user's queues open once and outlive sessions and engines, so
 * a photo that is still being resized when the session expires is queued all the same.
 */
export function createQueueRegistry({ keyValueStore, fileStore, imageResizer, generateUuid }) {
  const queuesByUserId = new Map();

  return async function getUserQueues(userId) {
    if (!queuesByUserId.has(userId)) {
      const outbox = await openOutbox({ keyValueStore, userId });
      const uploadQueue = await openUploadQueue({
        outbox,
        fileStore,
        imageResizer,
        generateUuid,
        userId,
      });
      queuesByUserId.set(userId, { outbox, uploadQueue, versions: createVersionTracker() });
    }
    return queuesByUserId.get(userId);
  };
}

/** Returns the outbox edit that removes dealerCost wherever the user may no longer see it. */
export function removeForbiddenCosts(changes, rolesByLocationId) {
  const edit = { put: [], remove: [] };
  for (const change of changes.filter(({ patch }) => patch && 'dealerCost' in patch)) {
    const role = rolesByLocationId[change.locationId];
    if (role && hasPermission(role, 'viewDealerCost')) {
      continue;
    }
    const { dealerCost, ...patch } = change.patch;
    if (change.type === 'update' && Object.keys(patch).length === 0) {
      edit.remove.push(change);
    } else {
      edit.put.push(requeueChange(change, { patch }));
    }
  }
  return edit;
}

/** Returns the outbox edit that drops the server's records, which were read under one role. */
export function requeueConflicts(changes) {
  return {
    put: changes.filter(({ state }) => state === 'conflict').map((change) => requeueChange(change)),
  };
}

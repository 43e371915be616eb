import { changeVehicleStatus, findVehicleByVin } from '../api/vehicles';
import { omitEmptyFields } from './changeRequests';
import {
  buildPendingChange,
  mergeIntoRejectedChange,
  requeueChange,
  selectFieldChanges,
  selectVehicleChanges,
  UNSENT_VERSION,
} from './changes';
import { ignoreError } from './concurrency';
import { SyncError } from './errors';

const OFFLINE_MESSAGES = {
  publish: 'Connect to publish',
  unpublish: 'Connect to unpublish',
  sell: 'Connect to mark sold',
  archive: 'Connect to archive',
  restore: 'Connect to restore',
};
const UNSYNCED_MESSAGE = "This vehicle has a change that didn't sync. Review it first.";

export function createVehicleActions({
  client,
  connectivity,
  outbox,
  uploadQueue,
  versions,
  cache,
  views,
  scheduler,
  generateUuid,
}) {
  function findViewByVin(locationId, vin) {
    return views.getViews().find((view) => view.locationId === locationId && view.vin === vin);
  }

  /** Searches the device, and then the server, which also has Sold and Archived vehicles. */
  async function findByVin(locationId, vin) {
    if (!findViewByVin(locationId, vin) && connectivity.isOnline()) {
      const vehicle = await findVehicleByVin(client, locationId, vin).catch(ignoreError);
      cache.storeVehicles(vehicle ? [vehicle] : []);
    }
    return findViewByVin(locationId, vin) ?? null;
  }

  function buildUpdate(vehicle, patch, baseVersion) {
    return buildPendingChange(generateUuid(), vehicle, { type: 'update', patch, baseVersion });
  }

  /** Resolves with the draft's id once it is stored. `localDate` is the location's date. */
  async function createDraft({ locationId, localDate, vin, checkDigitOverride, ...fields }) {
    const patch = omitEmptyFields(fields);
    const draft = { ...patch, id: generateUuid(), locationId, vin };
    const create = { type: 'create', patch, checkDigitOverride, localDate };
    const put = [buildPendingChange(generateUuid(), draft, create)];
    // The server decodes each empty field of a new vehicle, so a null one is cleared afterward.
    const clearedFields = Object.entries(fields).filter(([, value]) => value === null);
    if (clearedFields.length > 0) {
      put.push(buildUpdate(draft, Object.fromEntries(clearedFields), UNSENT_VERSION));
    }
    await outbox.commitEdit(() => ({ put }));
    return draft.id;
  }

  /** `baseVersion` is the version that the user saw when they began to edit. */
  async function savePatch(vehicle, patch, baseVersion) {
    if (Object.keys(patch).length === 0) {
      return;
    }
    await outbox.commitEdit((changes) => {
      const update = buildUpdate(vehicle, patch, versions.rebaseVersion(vehicle.id, baseVersion));
      return mergeIntoRejectedChange([...changes, update], vehicle.id) ?? { put: [update] };
    });
  }

  /** Sends the vehicle's pending changes and then the request, which is never queued. */
  async function changeStatus(vehicleId, action) {
    try {
      await connectivity.runWhileOnline(() => sendPendingChanges(vehicleId, action));
      await sendStatusChange(vehicleId, action);
    } catch (error) {
      throw error.code === 'offline' ? new SyncError('offline', OFFLINE_MESSAGES[action]) : error;
    }
    return views.getView(vehicleId);
  }

  /** Only a publish waits for photos: a slow upload must not keep a sold vehicle on the website. */
  async function sendPendingChanges(vehicleId, action) {
    const selectChanges = action === 'publish' ? selectVehicleChanges : selectFieldChanges;
    await uploadQueue.waitUntilIdle();
    await scheduler.flushChanges((changes) => selectChanges(changes, vehicleId));
    const [blockedChange] = selectFieldChanges(outbox.getChanges(), vehicleId);
    if (blockedChange && (action === 'publish' || blockedChange.type === 'create')) {
      throw new SyncError('unsynced_changes', UNSYNCED_MESSAGE);
    }
  }

  async function sendStatusChange(vehicleId, action) {
    const { appliedVersion, ...vehicle } = await changeVehicleStatus(client, vehicleId, action);
    versions.recordStep(vehicleId, appliedVersion - 1, appliedVersion);
    cache.storeVehicles([vehicle]);
    await outbox.commitEdit((changes) => ({ put: versions.rebaseChanges(changes) }));
    await outbox.commitEdit((changes) => ({
      put: selectVehicleChanges(changes, vehicleId)
        .filter((change) => change.error?.code === 'must_stay_publishable')
        .map((change) => requeueChange(change)),
    }));
  }

  return { findByVin, createDraft, savePatch, changeStatus };
}

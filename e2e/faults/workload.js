import { setTimeout as sleep } from 'node:timers/promises';

import { selectVehicleChanges } from '../../src/sync/changes';
import { describeConflict } from '../../src/sync/conflicts';
import { projectPhotos } from '../../src/sync/projection';
import { expect, generateUnusedVin, pollFrequently } from './fixtures';
import { VIN_COUNT } from './schedule';

/** Only the device with the same index edits each of these, so its last value must survive. */
export const PRIVATE_FIELD_NAMES = ['dealerCost', 'msrp', 'mileage'];
export const SHARED_FIELD_NAME = 'listPrice';

/** Answers "Keep mine" for every field, after noting the other side's values as seen. */
async function resolveConflicts({ device, seenValues }) {
  for (const { vehicleId } of device.getChanges().filter(({ state }) => state === 'conflict')) {
    const { fields } = describeConflict(device.getChanges(), vehicleId);
    fields.filter((field) => field.isOverlap).forEach((field) => seenValues.add(field.theirValue));
    const fieldNames = fields.map((field) => field.fieldName);
    await device.getEngine().problemActions.resolveConflict(vehicleId, fieldNames);
  }
}

function listVisiblePhotoIds({ cache, outbox, uploadQueue }, vehicleId) {
  const serverPhotos = cache.getPhotoList(vehicleId)?.items ?? [];
  const changes = selectVehicleChanges(outbox.getChanges(), vehicleId);
  return projectPhotos(serverPhotos, changes, uploadQueue.getLocalUri).map((photo) => photo.id);
}

const ACTIONS = {
  editPrivateField({ engine, vehicle, record, deviceIndex, value }) {
    const patch = { [PRIVATE_FIELD_NAMES[deviceIndex]]: value };
    Object.assign(record.privateFields, patch);
    return engine.vehicleActions.savePatch(vehicle, patch, vehicle.version);
  },
  editSharedField({ engine, vehicle, record, deviceIndex, value, seenValues }) {
    record.lastSharedValues[deviceIndex] = value;
    seenValues.add(vehicle[SHARED_FIELD_NAME]);
    const patch = { [SHARED_FIELD_NAME]: value };
    return engine.vehicleActions.savePatch(vehicle, patch, vehicle.version);
  },
  async addPhoto({ device, vehicle, record, deviceIndex }) {
    record.photos.push({ id: await device.addPhoto(vehicle), deviceIndex });
  },
  async deletePhoto({ engine, vehicle, record, argument }) {
    const photoIds = listVisiblePhotoIds(engine, vehicle.id);
    const photoId = photoIds[argument % photoIds.length];
    if (photoId) {
      record.photos = record.photos.filter(({ id }) => id !== photoId);
      await engine.photoActions.deletePhoto(vehicle, photoId);
    }
  },
  reversePhotos({ engine, vehicle, record }) {
    record.isReordered = true;
    const photoIds = listVisiblePhotoIds(engine, vehicle.id).reverse();
    return engine.photoActions.reorderPhotos(vehicle, photoIds);
  },
  resolveConflicts,
  goOffline: ({ device }) => device.network.emit(false),
  goOnline: ({ device }) => device.network.emit(true),
  killApp: ({ device, argument }) => device.scheduleKill(argument),
  expireToken: ({ device }) => device.revokeToken(),
};

/** Prefers the device's unsent draft to a colleague's vehicle with the same VIN. */
async function findOrCreateVehicle({ views, vehicleActions }, locationId, vin) {
  const matches = views.getViews().filter((view) => view.vin === vin);
  const [vehicle] = matches.sort((first, second) => first.version - second.version);
  return vehicle ?? views.getView(await vehicleActions.createDraft({ locationId, vin }));
}

/**
 * Performs steps on `devices` and records what the users did. Each edit writes a unique number. A
 * record has a VIN and no id, because a duplicate draft's work moves to another vehicle.
 */
export function createWorkload(devices, location) {
  const records = [];
  const seenValuesByDevice = devices.map(() => new Set([null]));
  const deviceIndexesByValue = new Map();

  async function runStep(step, vin) {
    const device = devices[step.deviceIndex];
    await device.ensureReady();
    const engine = device.getEngine();
    const vehicle = await findOrCreateVehicle(engine, location.id, vin);
    if (!records.some((record) => record.vin === vin)) {
      records.push({ vin, privateFields: {}, lastSharedValues: [], photos: [] });
    }
    const record = records.find((candidate) => candidate.vin === vin);
    const value = deviceIndexesByValue.size + 1;
    deviceIndexesByValue.set(value, step.deviceIndex);
    const seenValues = seenValuesByDevice[step.deviceIndex].add(value);
    await ACTIONS[step.action]({ ...step, device, engine, vehicle, record, value, seenValues });
  }

  /** Each call works on new VINs. */
  async function runSteps(steps) {
    const vins = Array.from({ length: VIN_COUNT }, generateUnusedVin);
    for (const step of steps) {
      await runStep(step, vins[step.vinIndex]);
      await sleep(step.delayMs);
    }
  }

  /** Reconnects every device and resolves conflicts until all outboxes are empty. */
  async function drainOutboxes() {
    const listChanges = () => devices.flatMap((device) => device.getChanges());
    for (const device of devices) {
      device.network.emit(true);
      await device.ensureReady();
    }
    await pollFrequently(async () => {
      for (const [index, device] of devices.entries()) {
        await resolveConflicts({ device, seenValues: seenValuesByDevice[index] });
      }
      return listChanges().filter(({ state }) => state !== 'failed').length;
    }).toBe(0);
    expect(listChanges(), 'rejected changes').toEqual([]);
  }

  return {
    location,
    records,
    runSteps,
    drainOutboxes,
    wasSeenByAuthor: ({ oldValue, newValue }) =>
      seenValuesByDevice[deviceIndexesByValue.get(newValue)].has(oldValue),
  };
}

import * as fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';

import { selectVehicleChanges } from '../../src/sync/changes';
import { describeConflict } from '../../src/sync/conflicts';
import { projectPhotos } from '../../src/sync/projection';

/** Only the device with the same index edits each of these, so its last value must survive. */
const PRIVATE_FIELD_NAMES = ['extColor', 'intColor', 'internalNote'];
export const SHARED_FIELD_NAME = 'description';

export const VIN_COUNT = 3;
const STEP_COUNT = 50;

function createWeightedArbitrary(weightsByValue) {
  return fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );
}

/** The seed fixes the steps and the sequence of faults. Timing still varies between runs. */
export function generateSchedule(seed) {
  const step = fc.record({
    action: createWeightedArbitrary({
      editPrivateField: 5,
      editSharedField: 5,
      addPhoto: 5,
      deletePhoto: 2,
      reversePhotos: 1,
      resolveConflicts: 3,
      goOffline: 1,
      goOnline: 3,
      killApp: 3,
    }),
    deviceIndex: fc.nat(PRIVATE_FIELD_NAMES.length - 1),
    vinIndex: fc.nat(VIN_COUNT - 1),
    argument: fc.nat(7),
    delayMs: fc.nat(12),
  });
  const fault = createWeightedArbitrary({ none: 8, dropRequest: 1, dropResponse: 1 });
  const steps = fc.sample(step, { seed, numRuns: STEP_COUNT, unbiased: true });
  steps[seed % STEP_COUNT].action = 'expireToken';
  return { steps, faults: fc.sample(fault, { seed, numRuns: 1_000, unbiased: true }) };
}

/** What the users did, keyed by VIN because a duplicate draft's work moves to another id. */
export function createExpectations(vins, deviceCount) {
  const createRecord = () => ({
    isCreated: false,
    fields: {},
    lastSharedValues: [],
    photos: [],
    isReordered: false,
  });
  return {
    recordsByVin: new Map(vins.map((vin) => [vin, createRecord()])),
    seenValuesByDevice: Array.from({ length: deviceCount }, () => new Set([null])),
    authorsByValue: new Map(),
  };
}

/** Answers "Keep mine" for every field, after noting the other side's values as seen. */
export async function resolveConflicts({ device, seenValues }) {
  for (const { vehicleId } of device.getChanges()) {
    const conflict = describeConflict(device.getChanges(), vehicleId);
    if (conflict) {
      conflict.fields
        .filter(({ isOverlap }) => isOverlap)
        .forEach(({ theirValue }) => seenValues.add(theirValue));
      const fieldNames = conflict.fields.map((field) => field.fieldName);
      await device.getEngine().problemActions.resolveConflict(vehicleId, fieldNames);
    }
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
    Object.assign(record.fields, patch);
    return engine.vehicleActions.savePatch(vehicle, patch, vehicle.version);
  },
  editSharedField({ engine, vehicle, record, deviceIndex, value, seenValues }) {
    record.lastSharedValues[deviceIndex] = value;
    seenValues.add(vehicle[SHARED_FIELD_NAME]);
    return engine.vehicleActions.savePatch(
      vehicle,
      { [SHARED_FIELD_NAME]: value },
      vehicle.version,
    );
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
    return engine.photoActions.reorderPhotos(
      vehicle,
      listVisiblePhotoIds(engine, vehicle.id).reverse(),
    );
  },
  resolveConflicts,
  goOffline: ({ device }) => device.network.emit(false),
  goOnline: ({ device }) => device.network.emit(true),
  killApp: ({ device, argument }) => device.scheduleKill(argument),
  expireToken: ({ device }) => device.revokeToken(),
};

/** Runs `steps`. A device that does not know a step's VIN first creates a draft with it. */
export async function runSteps({ steps, devices, location, expectations }) {
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    await device.ensureReady();
    const engine = device.getEngine();

    const [vin, record] = [...expectations.recordsByVin][step.vinIndex];
    const matches = engine.views.getViews().filter((view) => view.vin === vin);
    const vehicle =
      matches.sort((first, second) => first.version - second.version)[0] ??
      engine.views.getView(
        await engine.vehicleActions.createDraft({ locationId: location.id, vin }),
      );
    record.isCreated = true;

    const value = `step ${stepIndex}`;
    const seenValues = expectations.seenValuesByDevice[step.deviceIndex].add(value);
    expectations.authorsByValue.set(value, step.deviceIndex);
    await ACTIONS[step.action]({ ...step, device, engine, vehicle, record, value, seenValues });
    await sleep(step.delayMs);
  }
}

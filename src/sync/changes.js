/**
 * A write that the server has not confirmed. docs/sync.md lists the properties of each type.
 *
 * @typedef {object} PendingChange
 * @property {string} id Sent as the Idempotency-Key.
 * @property {'create' | 'update' | 'uploadPhoto' | 'reorderPhotos' | 'deletePhoto'} type
 * @property {'queued' | 'sent' | 'conflict' | 'failed'} state
 * @property {number} ordinal The sort key, since the device clock can move backward.
 * @property {string} vehicleId
 * @property {string} locationId
 * @property {object} vehicleSummary Names the vehicle when it is not in the cache.
 * @property {string} createdAt
 */

/** The version of a draft whose create is unconfirmed. The server's versions start at 1. */
export const UNSENT_VERSION = 0;

/** Returns a PendingChange for `vehicle`. The outbox assigns its ordinal. */
export function buildPendingChange(id, vehicle, properties) {
  const { vin, year, make, model, trim, stockNumber } = vehicle;
  return {
    id,
    vehicleId: vehicle.id,
    locationId: vehicle.locationId,
    vehicleSummary: { vin, year, make, model, trim, stockNumber },
    createdAt: new Date().toISOString(),
    state: 'queued',
    ...properties,
  };
}

/** Returns a copy of `change` with `properties` applied and no conflict or error. */
export function requeueChange(change, properties) {
  return { ...change, state: 'queued', conflict: undefined, error: undefined, ...properties };
}

export function isFieldChange(change) {
  return change.type === 'create' || change.type === 'update';
}

/** Returns true when `change` waits for the user and not for the network. */
export function hasProblem(change) {
  return change.state === 'conflict' || change.state === 'failed';
}

export function selectVehicleChanges(changes, vehicleId) {
  return changes.filter((change) => change.vehicleId === vehicleId);
}

export function selectFieldChanges(changes, vehicleId) {
  return selectVehicleChanges(changes, vehicleId).filter(isFieldChange);
}

export function groupChangesByVehicle(changes) {
  const groups = new Map();
  for (const change of changes) {
    const group = groups.get(change.vehicleId) ?? [];
    group.push(change);
    groups.set(change.vehicleId, group);
  }
  return groups;
}

/** Returns the fields that `changes` set. A later value replaces an earlier one. */
export function mergePatches(changes) {
  return Object.assign({}, ...changes.map((change) => change.patch));
}

/**
 * Returns the outbox edit that merges a vehicle's later field changes into its rejected one and
 * requeues the result. A rejected change would otherwise block the edit that corrects it. The
 * result replaces the last change, whose id the server has never seen and so cannot replay.
 * Returns null when there is nothing to merge.
 */
export function mergeIntoRejectedChange(changes, vehicleId) {
  const fieldChanges = selectFieldChanges(changes, vehicleId);
  const [rejected] = fieldChanges;
  if (fieldChanges.length < 2 || rejected.state !== 'failed') {
    return null;
  }
  const [{ id, ordinal }, ...earlierChanges] = [...fieldChanges].reverse();
  const merged = requeueChange(rejected, { id, ordinal, patch: mergePatches(fieldChanges) });
  if (rejected.type === 'update') {
    merged.baseVersion = Math.min(...fieldChanges.map((change) => change.baseVersion));
  }
  return { put: [merged], remove: earlierChanges };
}

/** Changes with one ordering key are sent one at a time. Different keys are independent. */
export function getOrderingKey(change) {
  return `${change.vehicleId}/${isFieldChange(change) ? 'fields' : 'photos'}`;
}

function selectNextChanges(vehicleChanges) {
  const fieldChange = vehicleChanges.find(isFieldChange);
  const photoChange = vehicleChanges.find(
    (change) => !isFieldChange(change) && !hasProblem(change),
  );
  const nextChanges = fieldChange?.type === 'create' ? [fieldChange] : [fieldChange, photoChange];
  return nextChanges.filter((change) => change && !hasProblem(change));
}

/**
 * Returns the next change of each ordering key. A create precedes all of its vehicle's changes.
 * A field change with a problem blocks later field changes; a failed photo change is skipped.
 */
export function selectSendableChanges(changes) {
  return [...groupChangesByVehicle(changes).values()].flatMap(selectNextChanges);
}

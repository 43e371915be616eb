import { buildPendingChange, requeueChange, selectVehicleChanges } from './changes';
import { buildResolvedPatch, describeConflict, isMergeable } from './conflicts';
import { projectPhotos } from './projection';

/** Lists the create last, so that a crash during removal leaves no change without its draft. */
function selectDraftChanges(changes, vehicleId) {
  const getRank = (change) => (change.type === 'create' ? 1 : 0);
  return selectVehicleChanges(changes, vehicleId).sort(
    (first, second) => getRank(first) - getRank(second),
  );
}

/** A screen's copies of `targets` can be stale by the time that the user has answered a prompt. */
function selectCurrentChanges(changes, targets) {
  const targetIds = new Set(targets.map((target) => target.id));
  return changes.filter((change) => targetIds.has(change.id));
}

/** The user's answers to conflicts and rejections. */
export function createProblemActions({ outbox, uploadQueue, scheduler, generateUuid }) {
  function buildResendEdit({ changes, theirVehicle }, patch) {
    if (Object.keys(patch).length === 0) {
      return { remove: changes };
    }
    const [first, ...laterChanges] = changes;
    return {
      put: [requeueChange(first, { patch, baseVersion: theirVehicle.version })],
      remove: laterChanges,
    };
  }

  /** Queues the draft's kept fields and its photos, in their final order, on the other vehicle. */
  function buildMoveEdit({ theirVehicle }, patch, allChanges, draftId) {
    const draftChanges = selectVehicleChanges(allChanges, draftId);
    const put = projectPhotos([], draftChanges, uploadQueue.getLocalUri).map((photo) => {
      const { id, type, photoId, fileName, width, height } = draftChanges.find(
        (change) => change.photoId === photo.id,
      );
      return buildPendingChange(id, theirVehicle, { type, photoId, fileName, width, height });
    });
    if (Object.keys(patch).length > 0) {
      const update = { type: 'update', patch, baseVersion: theirVehicle.version };
      put.push(buildPendingChange(generateUuid(), theirVehicle, update));
    }
    const isMoved = (change) => put.some(({ id }) => id === change.id);
    return {
      put,
      remove: selectDraftChanges(allChanges, draftId).filter((change) => !isMoved(change)),
    };
  }

  /** Keeps the user's values for `keptFieldNames` and takes the other side's for the rest. */
  async function resolveConflict(vehicleId, keptFieldNames) {
    await uploadQueue.waitUntilIdle();
    await outbox.commitEdit((changes) => {
      const conflict = describeConflict(changes, vehicleId);
      if (!conflict) {
        return {};
      }
      const patch = buildResolvedPatch(conflict, keptFieldNames);
      return conflict.isDuplicateVin
        ? buildMoveEdit(conflict, patch, changes, vehicleId)
        : buildResendEdit(conflict, patch);
    });
  }

  async function keepMergeableChanges() {
    for (const { vehicleId } of outbox.getChanges().filter(({ state }) => state === 'conflict')) {
      const conflict = describeConflict(outbox.getChanges(), vehicleId);
      if (conflict && isMergeable(conflict)) {
        await resolveConflict(
          vehicleId,
          conflict.fields.map((field) => field.fieldName),
        );
      }
    }
  }

  /** `targets` belong to one vehicle. Discarding a create that is still pending discards its draft. */
  async function discardChanges(targets) {
    await uploadQueue.waitUntilIdle();
    await outbox.commitEdit((changes) => {
      const discarded = selectCurrentChanges(changes, targets);
      const create = discarded.find((change) => change.type === 'create');
      return { remove: create ? selectDraftChanges(changes, create.vehicleId) : discarded };
    });
  }

  async function retryChanges(targets) {
    await outbox.commitEdit((changes) => ({
      put: selectCurrentChanges(changes, targets)
        .filter((change) => change.state === 'failed')
        .map((change) => requeueChange(change)),
    }));
    scheduler.retryNow();
  }

  return {
    resolveConflict,
    keepMergeableChanges,
    discardChanges,
    retryChanges,
    retryAllChanges: () => retryChanges(outbox.getChanges()),
  };
}

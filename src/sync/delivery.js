import { createStore } from 'zustand/vanilla';

import {
  isFieldChange,
  mergeIntoRejectedChange,
  selectVehicleChanges,
  UNSENT_VERSION,
} from './changes';
import { SyncError } from './errors';

const RETRYABLE_STATUSES = [401, 408, 429];

/** 'server_error' is also a proxy's own 4xx page, which says nothing about the change. */
function isServerFailure(error) {
  return error.status >= 500 || error.code === 'server_error';
}

function isRejection(error) {
  const isRefusedByServer =
    error.status >= 400 && !isServerFailure(error) && !RETRYABLE_STATUSES.includes(error.status);
  return isRefusedByServer || error.code === 'file_missing';
}

function serializeError({ code, message, fields }) {
  return { code, message, fields };
}

/**
 * Makes one attempt at a change and records the outcome in the outbox. The store holds each
 * running upload's progress.
 */
export function createDelivery({ outbox, versions, cache, flushCache, sendChange }) {
  const store = createStore(() => ({ progressByPhotoId: {} }));

  function setProgress(photoId, progress) {
    store.setState(({ progressByPhotoId }) => ({
      progressByPhotoId: { ...progressByPhotoId, [photoId]: progress },
    }));
  }

  function clearProgress(photoId) {
    const { [photoId]: _, ...progressByPhotoId } = store.getState().progressByPhotoId;
    store.setState({ progressByPhotoId });
  }

  async function confirmChange(change, appliedVersion) {
    if (isFieldChange(change)) {
      versions.recordStep(change.vehicleId, change.baseVersion ?? UNSENT_VERSION, appliedVersion);
    }
    // The result is on disk before the change is removed, so a cold start shows one or the other.
    await flushCache();
    await outbox.commitEdit((changes) => {
      const otherChanges = selectVehicleChanges(changes, change.vehicleId).filter(
        ({ id }) => id !== change.id,
      );
      return { put: versions.rebaseChanges(otherChanges), remove: [change] };
    });
  }

  async function recordConflict(change, { code, vehicle, changedFields = [] }) {
    cache.storeVehicles([vehicle]);
    if (
      code === 'version_conflict' &&
      changedFields.length === 0 &&
      vehicle.version > change.baseVersion
    ) {
      versions.recordStep(change.vehicleId, change.baseVersion, vehicle.version);
      await outbox.commitEdit((changes) => ({ put: versions.rebaseChanges(changes) }));
      await outbox.updateChange(change.id, { state: 'queued' });
    } else {
      await outbox.updateChange(change.id, {
        state: 'conflict',
        conflict: { vehicle, changedFields },
      });
    }
  }

  /** Rethrows an error that is neither a conflict nor a rejection. */
  async function recordRefusal(change, error) {
    if (error.code === 'version_conflict' || error.code === 'duplicate_vin') {
      await recordConflict(change, error.body);
    } else if (isRejection(error)) {
      await outbox.updateChange(change.id, { state: 'failed', error: serializeError(error) });
      await outbox.commitEdit(
        (changes) => mergeIntoRejectedChange(changes, change.vehicleId) ?? {},
      );
    } else {
      throw error;
    }
  }

  /** Rejects when the attempt should be repeated after a delay. */
  async function deliverChange(change) {
    try {
      await outbox.updateChange(change.id, { state: 'sent' });
      await sendChange(change, (progress) => setProgress(change.photoId, progress)).then(
        (appliedVersion) => confirmChange(change, appliedVersion),
        (error) => recordRefusal(change, error),
      );
    } catch (error) {
      const isShownToUser = isServerFailure(error) || error instanceof SyncError;
      await outbox.updateChange(change.id, {
        state: 'queued',
        error: isShownToUser ? serializeError(error) : undefined,
      });
      throw error;
    } finally {
      clearProgress(change.photoId);
    }
  }

  return { store, deliverChange };
}

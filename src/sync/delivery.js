import { createStore } from 'zustand/vanilla';

import {
  isFieldChange,
  mergeIntoRejectedChange,
  selectVehicleChanges,
  UNSENT_VERSION,
} from './changes';

const RETRYABLE_STATUSES = [401, 408, 429];

function isRejection(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return (
    error.code === 'file_missing' || (isClientError && !RETRYABLE_STATUSES.includes(error.status))
  );
}

/**
 * Makes one attempt at a change and records the outcome in the outbox. The store holds each
 * running upload's progress, and the count of changes confirmed since the outbox was last empty.
 */
export function createDelivery({ outbox, versions, cache, flushCache, sendChange }) {
  const store = createStore(() => ({ progressByPhotoId: {}, confirmedCount: 0 }));

  function setProgress(photoId, progress) {
    store.setState(({ progressByPhotoId }) => ({
      progressByPhotoId: { ...progressByPhotoId, [photoId]: progress },
    }));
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
    store.setState(({ confirmedCount }) =>
      outbox.getChanges().length === 0
        ? store.getInitialState()
        : { confirmedCount: confirmedCount + 1 },
    );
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

  async function recordFailure(change, error) {
    const { code, message, fields } = error;
    if (code === 'version_conflict' || code === 'duplicate_vin') {
      await recordConflict(change, error.body);
    } else if (isRejection(error)) {
      await outbox.updateChange(change.id, { state: 'failed', error: { code, message, fields } });
      await outbox.commitEdit((changes) => mergeIntoRejectedChange(changes, change.vehicleId));
    } else {
      const serverError = error.status >= 500 ? { code, message, fields } : undefined;
      await outbox.updateChange(change.id, { state: 'queued', error: serverError });
      throw error;
    }
  }

  /** Rejects when the attempt should be repeated after a delay. */
  async function deliverChange(change) {
    try {
      await outbox.updateChange(change.id, { state: 'sent' });
      const onProgress = (progress) => setProgress(change.photoId, progress);
      await confirmChange(change, await sendChange(change, onProgress));
    } catch (error) {
      await recordFailure(change, error);
    }
  }

  return { store, deliverChange };
}

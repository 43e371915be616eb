import { getOrderingKey, selectSendableChanges } from './changes';

// Android allows five requests to a host, so uploads leave connections free for edits and reads.
const MAX_CONCURRENT_UPLOADS = 2;
const MAX_CONCURRENT_EDITS = 2;

/** Decides when each pending change is attempted: in order, while online, with backoff. */
export function createScheduler({ outbox, connectivity, deliverChange, getRetryDelay }) {
  const attemptsByKey = new Map();
  const retryTimersByKey = new Map();
  const failureCountsByKey = new Map();
  let subscriptions = [];
  let isRunning = false;

  function hasCapacity(change) {
    const isUpload = change.type === 'uploadPhoto';
    const attempts = [...attemptsByKey.values()].filter((attempt) => attempt.isUpload === isUpload);
    return attempts.length < (isUpload ? MAX_CONCURRENT_UPLOADS : MAX_CONCURRENT_EDITS);
  }

  function cancelRetry(key) {
    clearTimeout(retryTimersByKey.get(key));
    retryTimersByKey.delete(key);
  }

  function scheduleRetry(key) {
    const failureCount = failureCountsByKey.get(key) ?? 0;
    failureCountsByKey.set(key, failureCount + 1);
    const timer = setTimeout(() => {
      retryTimersByKey.delete(key);
      startAttempts();
    }, getRetryDelay(failureCount));
    retryTimersByKey.set(key, timer);
  }

  /** Resolves with the attempt's error, or with null when it needs no retry. */
  async function runAttempt(change, key) {
    const error = await deliverChange(change).then(
      () => null,
      (reason) => reason,
    );
    attemptsByKey.delete(key);
    if (error && isRunning) {
      scheduleRetry(key);
    } else {
      failureCountsByKey.delete(key);
    }
    startAttempts();
    return error;
  }

  /** Joins the running attempt of the change's ordering key, or starts one. */
  function joinAttempt(change) {
    const key = getOrderingKey(change);
    if (!attemptsByKey.has(key)) {
      cancelRetry(key);
      attemptsByKey.set(key, {
        isUpload: change.type === 'uploadPhoto',
        outcome: runAttempt(change, key),
      });
    }
    return attemptsByKey.get(key).outcome;
  }

  function startAttempts() {
    if (!isRunning || !connectivity.isOnline()) {
      return;
    }
    for (const change of selectSendableChanges(outbox.getChanges())) {
      if (!retryTimersByKey.has(getOrderingKey(change)) && hasCapacity(change)) {
        joinAttempt(change);
      }
    }
  }

  function cancelRetries() {
    [...retryTimersByKey.keys()].forEach(cancelRetry);
  }

  function retryNow() {
    cancelRetries();
    startAttempts();
  }

  /**
   * Sends the changes that `selectChanges` picks, ahead of backoff and the concurrency limits.
   * Resolves when none is left that can be sent, and rejects with the first retryable error.
   */
  async function flushChanges(selectChanges) {
    const getNextChanges = () => selectSendableChanges(selectChanges(outbox.getChanges()));
    while (isRunning && getNextChanges().length > 0) {
      const outcomes = await Promise.all(getNextChanges().map(joinAttempt));
      const error = outcomes.find(Boolean);
      if (error) {
        throw error;
      }
    }
  }

  return {
    retryNow,
    flushChanges,
    start() {
      isRunning = true;
      subscriptions = [outbox.store, connectivity.store].map((store) =>
        store.subscribe(startAttempts),
      );
      startAttempts();
    },
    /** Resolves once the running attempts have recorded their outcomes. */
    async stop() {
      isRunning = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelRetries();
      await Promise.all([...attemptsByKey.values()].map((attempt) => attempt.outcome));
    },
  };
}

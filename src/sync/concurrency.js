/** For the rejection of a background task that a later trigger repeats. */
export function ignoreError() {}

/** Returns `runExclusive(task)`, which runs tasks one at a time in call order. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/**
 * Returns a function that resolves after a run of `task` that started after the call. Runs never
 * overlap, and all calls made during one run share the next.
 */
export function coalesceCalls(task) {
  const runExclusive = createMutex();
  let nextRun = null;
  return function requestRun() {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

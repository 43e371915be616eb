import { createStore } from 'zustand/vanilla';

/** Counts the activities that a restart would interrupt. An app update waits for a count of 0. */
const busyStore = createStore(() => ({ activityCount: 0 }));

function addToActivityCount(delta) {
  busyStore.setState(({ activityCount }) => ({ activityCount: activityCount + delta }));
}

export function isAppBusy() {
  return busyStore.getState().activityCount > 0;
}

/** Marks the app as busy until the returned function is called, which must happen exactly once. */
export function beginActivity() {
  addToActivityCount(1);
  return () => addToActivityCount(-1);
}

/** Marks the app as busy until `task` settles, and returns its result. */
export async function runWhileBusy(task) {
  const endActivity = beginActivity();
  try {
    return await task();
  } finally {
    endActivity();
  }
}

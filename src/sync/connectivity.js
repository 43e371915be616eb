import { createStore } from 'zustand/vanilla';

import { createOfflineError } from '../api/client';
import { ignoreError } from './concurrency';

/**
 * The device is online when the OS reports a network and the last request was answered, so a
 * connection that hangs counts as offline. While the server is unreachable, `sendProbe` runs with
 * backoff; like every request, it reports its outcome through `setServerReachable`.
 */
export function createConnectivity({ network, sendProbe, getRetryDelay }) {
  const store = createStore(() => ({ isOnline: true }));
  let hasNetwork = true;
  let isServerReachable = true;
  let probeCount = 0;
  let probeTimer = null;
  let unsubscribe = null;

  function probeServer() {
    probeCount += 1;
    return sendProbe().catch(ignoreError);
  }

  function publishState() {
    clearTimeout(probeTimer);
    if (unsubscribe && hasNetwork && !isServerReachable) {
      probeTimer = setTimeout(probeServer, getRetryDelay(probeCount));
    }
    const isOnline = hasNetwork && isServerReachable;
    if (isOnline !== store.getState().isOnline) {
      store.setState({ isOnline });
    }
  }

  function setServerReachable(isReachable) {
    isServerReachable = isReachable;
    if (isReachable) {
      probeCount = 0;
    }
    publishState();
  }

  function handleNetworkChange(isConnected) {
    hasNetwork = isConnected;
    probeCount = 0;
    publishState();
    if (hasNetwork && !isServerReachable) {
      probeServer();
    }
  }

  /** Settles like `task()`, unless the device is offline or goes offline first. */
  function runWhileOnline(task) {
    if (!store.getState().isOnline) {
      return Promise.reject(createOfflineError());
    }
    return new Promise((resolve, reject) => {
      const stopListening = store.subscribe(() => reject(createOfflineError()));
      task().then(resolve, reject).finally(stopListening);
    });
  }

  return {
    store,
    isOnline: () => store.getState().isOnline,
    setServerReachable,
    probeServer,
    runWhileOnline,
    start() {
      unsubscribe = network.subscribe(handleNetworkChange);
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(probeTimer);
    },
  };
}

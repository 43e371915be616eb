import { createApiClient } from '../api/client';
import { probeHealth } from '../api/health';
import { createQueryClient } from '../config/queryClient';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createSessionStore } from '../stores/sessionStore';
import { getBackoffDelay } from './backoff';
import { createConnectivity } from './connectivity';
import { openEngine } from './engine';
import { createSession } from './session';
import { createQueueRegistry } from './userQueues';

/** Builds one device's data layer. Instances share no state. */
export function createServices({
  device,
  apiUrl,
  httpAdapter,
  createSocket = (url) => new WebSocket(url),
  getRetryDelay = getBackoffDelay,
}) {
  const queryClient = createQueryClient();
  const store = createSessionStore();
  const preferences = createPreferencesStore(device.keyValueStore);
  const getUserQueues = createQueueRegistry(device);
  const connectivity = createConnectivity({
    network: device.network,
    sendProbe: () => probeHealth(createClient(null)),
    getRetryDelay,
  });
  const session = createSession({
    store,
    preferences,
    queryClient,
    device,
    createClient,
    createEngine,
  });
  const clientOptions = {
    apiUrl,
    adapter: httpAdapter,
    onUnauthorized: session.expireSession,
    onReachabilityChange: connectivity.setServerReachable,
  };
  let unsubscribeFromAppState = null;
  let wasActive = true;

  /** Returns a client bound to `token`, whichever user is signed in when a request is sent. */
  function createClient(token, signal) {
    return createApiClient({ ...clientOptions, getToken: () => token, signal });
  }

  function createEngine(identity) {
    return openEngine(identity, {
      device,
      apiUrl,
      connectivity,
      session,
      queryClient,
      createClient,
      createSocket,
      getRetryDelay,
      getUserQueues,
    });
  }

  function handleAppStateChange(isActive) {
    const { engine } = store.getState();
    if (!isActive) {
      engine?.flushCache();
    } else if (!wasActive) {
      session.restoreSession({ isAppActive: true });
      connectivity.probeServer();
      engine?.resume();
    }
    wasActive = isActive;
  }

  return {
    apiUrl,
    device,
    client: createApiClient({ ...clientOptions, getToken: () => store.getState().token }),
    queryClient,
    connectivity,
    preferences,
    session,
    start() {
      connectivity.start();
      unsubscribeFromAppState = device.appState.subscribe(handleAppStateChange);
      return session.restoreSession({ isAppActive: wasActive });
    },
    stop() {
      unsubscribeFromAppState();
      connectivity.stop();
      return session.suspendSession();
    },
  };
}

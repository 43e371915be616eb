import { createApiClient } from '../api/client';
import { probeHealth } from '../api/health';
import { createQueryClient } from '../config/queryClient';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createSessionStore } from '../stores/sessionStore';
import { getBackoffDelay } from './backoff';
import { createConnectivity } from './connectivity';
import { createSession } from './session';

/** Builds one device's data layer. Instances share no state. */
export function createServices({ device, apiUrl, httpAdapter, getRetryDelay = getBackoffDelay }) {
  const queryClient = createQueryClient();
  const sessionStore = createSessionStore();
  const preferences = createPreferencesStore(device.keyValueStore);
  const connectivity = createConnectivity({
    network: device.network,
    sendProbe: () => probeHealth(createClient(null)),
    getRetryDelay,
  });
  const clientOptions = {
    apiUrl,
    adapter: httpAdapter,
    onUnauthorized: (token) => session.expireSession(token),
    onReachabilityChange: connectivity.setServerReachable,
  };
  const client = createApiClient({
    ...clientOptions,
    getToken: () => sessionStore.getState().token,
  });

  function createClient(token, signal) {
    return createApiClient({ ...clientOptions, getToken: () => token, signal });
  }

  const createEngine = () => ({ start() {}, stop: () => queryClient.clear(), selectLocation() {} });
  const session = createSession({
    store: sessionStore,
    preferences,
    device,
    createClient,
    createEngine,
  });

  return {
    apiUrl,
    device,
    client,
    queryClient,
    connectivity,
    preferences,
    session,
    start() {
      connectivity.start();
      return session.restoreSession();
    },
    stop() {
      connectivity.stop();
      return session.suspendSession();
    },
  };
}

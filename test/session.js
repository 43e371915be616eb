import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, waitFor } from '@testing-library/react-native';

import { DeviceProvider } from '../src/context/DeviceContext';
import { ServicesProvider } from '../src/context/SessionContext';
import { useSession } from '../src/hooks/useSession';
import { createServices } from '../src/sync/services';
import { buildLocation } from './builders';
import { createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';
import { serveInventory } from './fakeInventory';

const TEST_API_URL = 'https://lotside.example.com';

const runningServices = [];

// react-query notifies components from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction(act);

afterEach(async () => {
  cleanup();
  await Promise.all(runningServices.splice(0).map((services) => services.stop()));
});

export function buildUser(overrides) {
  return {
    id: 'user-1',
    email: 'user@example.com',
    displayName: 'Test User',
    mfaEnrolled: false,
    passkeyCount: 0,
    passkeyPromptDismissed: true,
    themePref: 'system',
    ...overrides,
  };
}

/** Starts the app's real services on `device`, as a launch does. They stop after the test. */
export async function startServices({ device, api }) {
  const { httpAdapter, createSocket } = api;
  const services = createServices({ device, apiUrl: TEST_API_URL, httpAdapter, createSocket });
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  // A finite gcTime leaves a timer that keeps Jest from exiting.
  services.queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  runningServices.push(services);
  await services.start();
  return services;
}

/** Unmounts its children at sign-out, as the root navigator does. */
function SignedInGate({ children }) {
  return useSession().status === 'signedIn' ? children : null;
}

/**
 * Returns the app's real services over a fake API, signed in and with the stock loaded. `user` and
 * `location` are overrides. `profile` is the mutable body of GET /me.
 */
export async function createTestSession({
  role = 'admin',
  user,
  location,
  memberships = [{ role, location: buildLocation(location) }],
  vehicles,
  photos,
  device = createFakeDevice(),
  isSignedIn = true,
} = {}) {
  const api = createFakeApi();
  const inventory = serveInventory(api, { vehicles, photos });
  const profile = { user: buildUser(user), memberships };
  api.on('HEAD /healthz', () => {});
  api.on('POST /auth/logout', () => {});
  api.on('GET /me', () => profile);
  api.on('PATCH /me', ({ body }) => Object.assign(profile.user, body));

  const services = await startServices({ device, api });
  if (isSignedIn) {
    await services.session.startSession('token-1');
    await services.session.getEngine().syncNow();
  }

  function Wrapper({ children }) {
    return (
      <DeviceProvider device={device}>
        <ServicesProvider services={services}>
          {isSignedIn ? <SignedInGate>{children}</SignedInGate> : children}
        </ServicesProvider>
      </DeviceProvider>
    );
  }

  return {
    services,
    engine: services.session.getEngine(),
    api,
    inventory,
    profile,
    device,
    Wrapper,
  };
}

const WAIT_OPTIONS = { interval: 5, timeout: 20_000 };

export function waitForEmptyOutbox(engine) {
  return waitFor(() => expect(engine.outbox.getChanges()).toEqual([]), WAIT_OPTIONS);
}

export function waitForSyncState(engine, vehicleId, syncState) {
  return waitFor(
    () => expect(engine.views.getView(vehicleId).syncState).toBe(syncState),
    WAIT_OPTIONS,
  );
}

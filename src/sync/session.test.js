import { waitFor } from '@testing-library/react-native';

import { buildLocation, buildVehicle } from '../../test/builders';
import { respondWithError } from '../../test/fakeApi';
import {
  buildUser,
  createTestSession,
  startServices,
  waitForEmptyOutbox,
} from '../../test/session';

const vehicle = buildVehicle();
const UPDATE_ROUTE = 'PATCH /vehicles/vehicle-1';

const getState = (services) => services.session.store.getState();
const waitForStatus = (services, status) =>
  waitFor(() => expect(getState(services).status).toBe(status));
const buildMemberships = (...ids) =>
  ids.map((id) => ({ role: 'admin', location: buildLocation({ id }) }));
const readStoredText = ({ fileStore, keyValueStore }) =>
  [...fileStore.files.values(), ...keyValueStore.values.values()].join();

async function restartApp({ services, device, api }) {
  await services.stop();
  return startServices({ device, api });
}

describe('at launch', () => {
  test('opens the stored inventory while requests hang', async () => {
    const session = await createTestSession({ vehicles: [vehicle] });
    session.api.on('GET .*', () => new Promise(() => {}));

    const services = await restartApp(session);

    expect(getState(services).engine.views.getView(vehicle.id).stockNumber).toBe('U1001');
  });

  test('opens offline after a refresh has replaced a lost profile file', async () => {
    const session = await createTestSession();
    await session.device.fileStore.deleteFile('cache/user-1/profile.json');
    await session.services.session.refreshProfile();
    session.api.isOffline = true;

    expect(getState(await restartApp(session)).status).toBe('signedIn');
  });

  test('returns to the location that the user chose', async () => {
    const session = await createTestSession({
      memberships: buildMemberships('location-1', 'location-2'),
    });
    session.services.session.selectLocation('location-2');

    expect(getState(await restartApp(session)).locationId).toBe('location-2');
  });

  test('keeps a theme that was chosen offline', async () => {
    const session = await createTestSession();
    session.api.isOffline = true;
    session.services.session.setThemePreference('dark');

    expect((await restartApp(session)).preferences.getState().themePreference).toBe('dark');
  });

  test('ignores a token that survived a reinstall', async () => {
    const session = await createTestSession();
    session.device.keyValueStore.values.clear();

    expect(getState(await restartApp(session)).status).toBe('signedOut');
  });

  test('offers sign-in when the secure store fails in the foreground', async () => {
    const session = await createTestSession();
    session.device.secureStore.getItem = () => Promise.reject(new Error('could not decrypt'));

    expect(getState(await restartApp(session)).status).toBe('signedOut');
  });

  test('waits for a locked phone instead of signing out', async () => {
    const session = await createTestSession();
    const { secureStore, appState } = session.device;
    secureStore.isLocked = true;
    appState.emit(false);
    const services = await restartApp(session);
    expect(getState(services).status).toBe('loading');

    secureStore.isLocked = false;
    appState.emit(true);

    await waitForStatus(services, 'signedIn');
  });
});

describe('when the session ends', () => {
  test('a 401 keeps the outbox, which the next sign-in sends', async () => {
    const { services, engine, api, inventory } = await createTestSession({ vehicles: [vehicle] });
    const removeRoute = api.on(UPDATE_ROUTE, () => respondWithError(401, { code: 'unauthorized' }));
    await engine.vehicleActions.savePatch(vehicle, { mileage: 7 }, 1);
    await waitForStatus(services, 'signedOut');
    removeRoute();

    await services.session.startSession('token-2');
    await waitForEmptyOutbox(services.session.getEngine());

    expect(inventory.getVehicle(vehicle.id).mileage).toBe(7);
  });

  test('close code 4401 expires a session that the server refuses', async () => {
    const { services, api } = await createTestSession();
    api.on('GET /me', () => respondWithError(401, { code: 'unauthorized' }));

    api.sockets.at(-1).emitClose(4401);
    await waitForStatus(services, 'signedOut');

    expect(getState(services).hasExpired).toBe(true);
  });

  test('close code 4401 keeps a valid session whose token reached the socket too late', async () => {
    const { services, api } = await createTestSession();

    api.sockets.at(-1).emitClose(4401);
    await services.session.refreshProfile();

    expect(getState(services).status).toBe('signedIn');
  });

  test('a late 401 for an earlier token does not end the new session', async () => {
    const { services } = await createTestSession();
    await services.session.signOut();
    await services.session.startSession('token-2');

    await services.session.expireSession('token-1');

    expect(getState(services).status).toBe('signedIn');
  });

  test('sign-out deletes the token and every cached file', async () => {
    const { services, device } = await createTestSession({ vehicles: [vehicle] });

    await services.session.signOut();

    expect([...device.fileStore.files.keys()]).toEqual([]);
    expect(await device.secureStore.getItem('lotside.session')).toBeNull();
  });

  test('sign-out revokes the token', async () => {
    const { services, api } = await createTestSession();

    await services.session.signOut();

    await waitFor(() =>
      expect(api.getRequests('POST /auth/logout')).toMatchObject([
        { headers: { Authorization: 'Bearer token-1' } },
      ]),
    );
  });

  test("the next user neither sees nor sends the previous user's changes", async () => {
    const { services, engine, api, device, profile } = await createTestSession({
      vehicles: [vehicle],
    });
    device.network.emit(false);
    await engine.vehicleActions.savePatch(vehicle, { mileage: 7 }, 1);
    await services.session.signOut();

    device.network.emit(true);
    profile.user = buildUser({ id: 'user-2' });
    await services.session.startSession('token-2');
    await services.session.getEngine().syncNow();

    expect(services.session.getEngine().views.getView(vehicle.id).mileage).toBe(38210);
    expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
  });
});

describe('when access changes', () => {
  test('a heartbeat with the inventory role removes the cached dealer cost', async () => {
    const { services, engine, api, device, inventory, profile } = await createTestSession({
      vehicles: [buildVehicle({ dealerCost: 19876 })],
    });
    await engine.flushCache();
    profile.memberships[0].role = 'inventory';
    inventory.addVehicle(vehicle);

    api.emitEvent({
      type: 'heartbeat',
      locationId: 'location-1',
      changeSequence: 1,
      role: 'inventory',
    });
    await waitFor(() => expect(getState(services).memberships[0].role).toBe('inventory'));
    await services.session.getEngine().syncNow();

    expect(services.session.getEngine().views.getView(vehicle.id).dealerCost).toBeUndefined();
    expect(readStoredText(device)).not.toContain('19876');
  });

  test('the inventory role removes dealerCost from a queued edit and keeps the rest', async () => {
    const { services, engine, device, profile } = await createTestSession({ vehicles: [vehicle] });
    device.network.emit(false);
    await engine.vehicleActions.savePatch(vehicle, { dealerCost: 19876, listPrice: 24000 }, 1);

    profile.memberships[0].role = 'inventory';
    await services.session.refreshProfile();

    expect(services.session.getEngine().outbox.getChanges()[0].patch).toEqual({ listPrice: 24000 });
  });

  test("a lost membership selects another location and removes the first one's vehicles", async () => {
    const { services, api, device, profile } = await createTestSession({
      vehicles: [vehicle],
      memberships: buildMemberships('location-1', 'location-2'),
    });
    profile.memberships = buildMemberships('location-2');

    api.sockets.at(-1).emitClose(4403);
    await waitFor(() => expect(getState(services).locationId).toBe('location-2'));

    expect(readStoredText(device)).not.toContain(vehicle.vin);
  });

  test('losing the last membership signs out', async () => {
    const { services, profile } = await createTestSession();
    profile.memberships = [];

    await services.session.refreshProfile();

    expect(getState(services)).toMatchObject({ status: 'signedOut', hasExpired: true });
  });
});

import { waitFor } from '@testing-library/react-native';

import { buildLocation, buildPhoto, buildVehicle } from '../../test/builders';
import { respondWithError } from '../../test/fakeApi';
import {
  createTestSession,
  startServices,
  waitForEmptyOutbox,
  waitForSyncState,
} from '../../test/session';
import { createDeferred, getIds } from '../../test/syncHelpers';

const vehicle = buildVehicle({ photoCount: 0, thumbnailUrl: null });
const NEW_DRAFT = { locationId: 'location-1', vin: '1FTEW1E50KFA00001' };
const UPDATE_ROUTE = 'PATCH /vehicles/vehicle-1';
const UPLOAD_ROUTE = 'POST /vehicles/vehicle-1/photos';
const PUBLISH_ROUTE = 'POST /vehicles/vehicle-1/publish';

async function createSubject({ isOnline = true, ...options } = {}) {
  const session = await createTestSession({ vehicles: [vehicle], ...options });
  const { engine, device } = session;
  device.network.emit(isOnline);
  return {
    ...session,
    ...engine.vehicleActions,
    ...engine.photoActions,
    ...engine.problemActions,
    getQueuedPhotoIds: () => engine.outbox.getChanges().flatMap((change) => change.photoId ?? []),
    async sendOutbox() {
      device.network.emit(true);
      await waitForEmptyOutbox(engine);
    },
  };
}

describe('edits', () => {
  test("a user's consecutive offline edits do not conflict with each other", async () => {
    const { savePatch, sendOutbox, api } = await createSubject({ isOnline: false });
    await savePatch(vehicle, { mileage: 1 }, 1);
    await savePatch(vehicle, { mileage: 2 }, 1);

    await sendOutbox();

    expect(api.getRequests(UPDATE_ROUTE).map(({ body }) => body.baseVersion)).toEqual([1, 2]);
  });

  test('a form opened before its own earlier save moves to that appliedVersion', async () => {
    const { savePatch, sendOutbox, api } = await createSubject();
    await savePatch(vehicle, { mileage: 1 }, 1);
    await sendOutbox();

    await savePatch(vehicle, { trim: 'LX' }, 1);
    await sendOutbox();

    expect(api.getRequests(UPDATE_ROUTE)[1].body.baseVersion).toBe(2);
  });

  test('a replayed edit rebases the next one to appliedVersion, not to a newer version', async () => {
    const { savePatch, sendOutbox, api } = await createSubject({ isOnline: false });
    api.on(UPDATE_ROUTE, () => ({ ...vehicle, version: 9, changeSequence: 9, appliedVersion: 2 }));
    await savePatch(vehicle, { mileage: 1 }, 1);
    await savePatch(vehicle, { mileage: 2 }, 1);

    await sendOutbox();

    expect(api.getRequests(UPDATE_ROUTE)[1].body.baseVersion).toBe(2);
  });

  test.each([500, 503, 429])('a %i is retried with the same Idempotency-Key', async (status) => {
    const { savePatch, sendOutbox, engine, api } = await createSubject({ isOnline: false });
    const removeRoute = api.on(UPDATE_ROUTE, () => {
      removeRoute();
      respondWithError(status, { code: 'unavailable' });
    });
    await savePatch(vehicle, { mileage: 1 }, 1);
    const [{ id }] = engine.outbox.getChanges();

    await sendOutbox();

    expect(api.getRequests(UPDATE_ROUTE).map(({ headers }) => headers['Idempotency-Key'])).toEqual([
      id,
      id,
    ]);
  });

  test('a 409 with no changedFields is resent', async () => {
    const { savePatch, sendOutbox, inventory } = await createSubject();
    inventory.editVehicle(vehicle.id, { status: 'published' });

    await savePatch(vehicle, { mileage: 1 }, 1);
    await sendOutbox();

    expect(inventory.getVehicle(vehicle.id).mileage).toBe(1);
  });

  test('a correction of a rejected edit is sent with the rest of that edit', async () => {
    const { savePatch, sendOutbox, engine, api, inventory } = await createSubject();
    const removeRoute = api.on(UPDATE_ROUTE, () =>
      respondWithError(409, { code: 'duplicate_stock_number' }),
    );
    await savePatch(vehicle, { mileage: 1, stockNumber: 'A1' }, 1);
    await waitForSyncState(engine, vehicle.id, 'failed');
    removeRoute();

    await savePatch(vehicle, { stockNumber: 'A2' }, 1);
    await sendOutbox();

    expect(inventory.getVehicle(vehicle.id)).toMatchObject({ mileage: 1, stockNumber: 'A2' });
  });

  test('a confirmed edit is on disk by the time it leaves the outbox', async () => {
    const { savePatch, sendOutbox, device, api } = await createSubject();
    await savePatch(vehicle, { mileage: 1 }, 1);
    await sendOutbox();

    device.network.emit(false);
    const { session } = await startServices({ device, api });

    expect(session.getEngine().views.getView(vehicle.id).mileage).toBe(1);
  });

  test('the outbox empties while the disk is full', async () => {
    const { savePatch, sendOutbox, device, inventory } = await createSubject({ isOnline: false });
    await savePatch(vehicle, { mileage: 1 }, 1);

    device.disk.isFull = true;
    await sendOutbox();

    expect(inventory.getVehicle(vehicle.id).mileage).toBe(1);
  });

  test('a full disk that stops the next edit from being rebased is reported', async () => {
    const { savePatch, engine, device } = await createSubject({ isOnline: false });
    await savePatch(vehicle, { mileage: 1 }, 1);
    await savePatch(vehicle, { mileage: 2 }, 1);

    device.disk.isFull = true;
    device.network.emit(true);

    await waitFor(() => expect(engine.outbox.getChanges()[0].error?.code).toBe('storage_full'));
  });

  test('"Take theirs" also covers an edit of that field saved during the conflict', async () => {
    const { savePatch, resolveConflict, sendOutbox, engine, inventory } = await createSubject();
    inventory.editVehicle(vehicle.id, { mileage: 50000 });
    await savePatch(vehicle, { mileage: 40000 }, 1);
    await waitForSyncState(engine, vehicle.id, 'conflict');
    await savePatch(vehicle, { mileage: 41000 }, 2);

    await resolveConflict(vehicle.id, []);
    await sendOutbox();

    expect(inventory.getVehicle(vehicle.id).mileage).toBe(50000);
  });

  test("a proxy's 404 page is retried and rejects nothing", async () => {
    const { savePatch, engine, api } = await createSubject();
    api.on(UPDATE_ROUTE, () => respondWithError(404, {}));

    await savePatch(vehicle, { mileage: 1 }, 1);
    await waitFor(() => expect(engine.outbox.getChanges()[0].error).toBeDefined());

    expect(engine.views.getView(vehicle.id).syncState).toBe('queued');
  });
});

describe('drafts', () => {
  test('a create omits empty fields, which the server decodes or assigns', async () => {
    const { createDraft, sendOutbox, api } = await createSubject({ isOnline: false });
    const id = await createDraft({ ...NEW_DRAFT, make: '', year: null, mileage: 0 });

    await sendOutbox();

    expect(api.getRequests('POST /vehicles')[0].body).toEqual({ ...NEW_DRAFT, id, mileage: 0 });
  });

  test('a field that the user cleared stays empty although the server decodes it', async () => {
    const { createDraft, sendOutbox, inventory } = await createSubject({ isOnline: false });
    const id = await createDraft({ ...NEW_DRAFT, trim: null });

    await sendOutbox();

    expect(inventory.getVehicle(id).trim).toBeNull();
  });

  test("a duplicate draft's photos move behind the existing ones, in their final order", async () => {
    const subject = await createSubject({
      isOnline: false,
      photos: [buildPhoto({ id: 'existing' })],
    });
    const draftId = await subject.createDraft({ ...NEW_DRAFT, vin: vehicle.vin });
    const draft = subject.engine.views.getView(draftId);
    await subject.addPhotos(draft, ['a', 'b', 'c']);
    const [firstId, secondId, thirdId] = subject.getQueuedPhotoIds();
    await subject.deletePhoto(draft, secondId);
    await subject.reorderPhotos(draft, [thirdId, firstId]);
    subject.device.network.emit(true);
    await waitForSyncState(subject.engine, draftId, 'conflict');

    await subject.resolveConflict(draftId, []);
    await subject.sendOutbox();

    expect(getIds(subject.inventory.getPhotos(vehicle.id))).toEqual(['existing', thirdId, firstId]);
  });

  test('discarding a create discards its photos', async () => {
    const { createDraft, addPhotos, discardChanges, engine } = await createSubject({
      isOnline: false,
    });
    await addPhotos(engine.views.getView(await createDraft(NEW_DRAFT)), ['a']);

    await discardChanges(engine.outbox.getChanges().slice(0, 1));

    expect(engine.outbox.getChanges()).toEqual([]);
  });

  test('discarding a create discards a photo that is still being resized', async () => {
    const { createDraft, addPhotos, discardChanges, engine } = await createSubject({
      isOnline: false,
    });
    const draft = engine.views.getView(await createDraft(NEW_DRAFT));

    await Promise.all([
      addPhotos(draft, ['a']),
      discardChanges(engine.outbox.getChanges().slice(0, 1)),
    ]);

    expect(engine.outbox.getChanges()).toEqual([]);
  });

  test('findByVin finds an unsent draft', async () => {
    const { createDraft, findByVin } = await createSubject({ isOnline: false });
    const id = await createDraft(NEW_DRAFT);

    expect(await findByVin('location-1', NEW_DRAFT.vin)).toMatchObject({ id });
  });

  test('findByVin finds a sold vehicle on the server', async () => {
    const { findByVin } = await createSubject({ vehicles: [buildVehicle({ status: 'sold' })] });

    expect(await findByVin('location-1', vehicle.vin)).toMatchObject({ status: 'sold' });
  });
});

describe('photos', () => {
  test('a photo that is deleted while it waits is never uploaded', async () => {
    const { addPhotos, deletePhoto, getQueuedPhotoIds, sendOutbox, api } = await createSubject({
      isOnline: false,
    });
    await addPhotos(vehicle, ['a']);

    await deletePhoto(vehicle, getQueuedPhotoIds()[0]);
    await sendOutbox();

    expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  test('retryPhoto uploads a rejected photo', async () => {
    const { addPhotos, retryPhoto, getQueuedPhotoIds, sendOutbox, engine, api, inventory } =
      await createSubject();
    const removeRoute = api.on('POST /vehicles/:id/photos', () =>
      respondWithError(422, { code: 'photo_limit' }),
    );
    await addPhotos(vehicle, ['a']);
    await waitForSyncState(engine, vehicle.id, 'failed');
    removeRoute();

    await retryPhoto(getQueuedPhotoIds()[0]);
    await sendOutbox();

    expect(inventory.getPhotos(vehicle.id)).toHaveLength(1);
  });

  test('uploads resume for a location that is not the current one', async () => {
    const memberships = ['location-1', 'location-2'].map((id) => ({
      role: 'admin',
      location: buildLocation({ id }),
    }));
    const { addPhotos, sendOutbox, services, inventory } = await createSubject({
      isOnline: false,
      memberships,
    });
    await addPhotos(vehicle, ['a']);

    services.session.selectLocation('location-2');
    await sendOutbox();

    expect(inventory.getPhotos(vehicle.id)).toHaveLength(1);
  });
});

describe('status changes', () => {
  test('publish is refused offline and is not sent on reconnect', async () => {
    const { changeStatus, sendOutbox, engine, api } = await createSubject({ isOnline: false });

    await expect(changeStatus(vehicle.id, 'publish')).rejects.toThrow('Connect to publish');
    await sendOutbox();
    await engine.syncNow();

    expect(api.getRequests(PUBLISH_ROUTE)).toEqual([]);
  });

  test('publish follows queued edits and photos that are still being resized', async () => {
    const { savePatch, addPhotos, changeStatus, api } = await createSubject();
    await savePatch(vehicle, { mileage: 1 }, 1);
    addPhotos(vehicle, ['a', 'b']);

    await changeStatus(vehicle.id, 'publish');

    expect(api.requests.filter(({ method }) => method !== 'GET').map(({ path }) => path)).toEqual([
      '/vehicles/vehicle-1',
      '/vehicles/vehicle-1/photos',
      '/vehicles/vehicle-1/photos',
      '/vehicles/vehicle-1/publish',
    ]);
  });

  test('publish is refused when the signal drops while its photos upload', async () => {
    const { addPhotos, changeStatus, api, device } = await createSubject();
    const upload = createDeferred();
    api.on(UPLOAD_ROUTE, () => upload.promise);
    await addPhotos(vehicle, ['a']);
    const publication = changeStatus(vehicle.id, 'publish');

    device.network.emit(false);
    device.network.emit(true);
    upload.resolve();

    await expect(publication).rejects.toThrow('Connect to publish');
  });

  test('a photo that cannot be uploaded does not block "Mark sold"', async () => {
    const { addPhotos, changeStatus, api } = await createSubject();
    api.on(UPLOAD_ROUTE, () => respondWithError(507, { code: 'storage_full' }));
    await addPhotos(vehicle, ['a']);

    expect(await changeStatus(vehicle.id, 'sell')).toMatchObject({ status: 'sold' });
  });

  test('publish is refused while an edit is in conflict', async () => {
    const { savePatch, changeStatus, inventory } = await createSubject();
    inventory.editVehicle(vehicle.id, { listPrice: 1 });
    await savePatch(vehicle, { listPrice: 2 }, 1);

    await expect(changeStatus(vehicle.id, 'publish')).rejects.toMatchObject({
      code: 'unsynced_changes',
    });
  });

  test("a form opened before the user's own publish gets no 409", async () => {
    const { savePatch, changeStatus, sendOutbox, api } = await createSubject();
    await changeStatus(vehicle.id, 'publish');

    await savePatch(vehicle, { mileage: 1 }, 1);
    await sendOutbox();

    expect(api.getRequests(UPDATE_ROUTE).map(({ body }) => body.baseVersion)).toEqual([2]);
  });

  test('unpublish resends an edit that was rejected with must_stay_publishable', async () => {
    const { savePatch, changeStatus, sendOutbox, engine, api, inventory } = await createSubject();
    const removeRoute = api.on(UPDATE_ROUTE, () =>
      respondWithError(422, { code: 'must_stay_publishable' }),
    );
    await savePatch(vehicle, { listPrice: null }, 1);
    await waitForSyncState(engine, vehicle.id, 'failed');
    removeRoute();

    await changeStatus(vehicle.id, 'unpublish');
    await sendOutbox();

    expect(inventory.getVehicle(vehicle.id).listPrice).toBeNull();
  });
});

describe('live updates', () => {
  test('a return to the foreground catches up', async () => {
    const { device, engine, inventory } = await createSubject();
    device.appState.emit(false);
    inventory.editVehicle(vehicle.id, { mileage: 7 });

    device.appState.emit(true);

    await waitFor(() => expect(engine.views.getView(vehicle.id).mileage).toBe(7));
  });

  test.each([
    ['feed.item', ['feed']],
    ['location.updated', ['locations', 'location-1', 'team']],
  ])('%s invalidates the query %j', async (type, queryKey) => {
    const { api, services } = await createSubject();
    services.queryClient.setQueryData(queryKey, {});

    api.emitEvent({ type, locationId: 'location-1' });

    expect(services.queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
  });

  test("location.updated reloads the location's settings", async () => {
    const { api, profile, services } = await createSubject();
    profile.memberships[0].location.taxRatePct = 8;

    api.emitEvent({ type: 'location.updated', locationId: 'location-1' });

    await waitFor(() =>
      expect(services.session.store.getState().memberships[0].location.taxRatePct).toBe(8),
    );
  });

  test('a closed socket and an unreachable server mean offline', async () => {
    const { api, services } = await createSubject();
    api.isOffline = true;

    api.sockets.at(-1).emitClose(1006);

    await waitFor(() => expect(services.connectivity.isOnline()).toBe(false));
  });
});

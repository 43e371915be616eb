// Playwright's expect records a step for each call, which would dominate 1,000 schedules.
import assert from 'node:assert/strict';

import { isInStock } from '../../src/utils/vehicleText';
import { PRIVATE_FIELD_NAMES, SHARED_FIELD_NAME } from './workload';

const EDITED_FIELD_NAMES = [...PRIVATE_FIELD_NAMES, SHARED_FIELD_NAME];

const getIds = (items) => items.map((item) => item.id);
const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

async function listAllItems(api, path, params) {
  const items = [];
  let cursor = '';
  do {
    const page = await api.get(`${path}?${new URLSearchParams({ ...params, limit: 500, cursor })}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function listServerStock(api, location) {
  return listAllItems(api, `/locations/${location.id}/vehicles`, { status: 'draft,published' });
}

/** Resolves to the ids of a vehicle's photos. Rejects if an image or a thumbnail is not served. */
export async function listServedPhotoIds(api, vehicleId) {
  const { items } = await api.get(`/vehicles/${vehicleId}/photos`);
  await Promise.all(items.flatMap((photo) => [api.get(photo.url), api.get(photo.thumbnailUrl)]));
  return getIds(items);
}

/** Asserts that `device` shows exactly what the server lists for its user, with nothing pending. */
export async function expectDeviceToMatchServer(device, location) {
  const stock = await listServerStock(device.user.api, location);
  const expected = stock.map((vehicle) => ({ ...vehicle, syncState: null }));
  const actual = device.getEngine().views.getViews().filter(isInStock);
  assert.deepEqual(indexById(actual), indexById(expected));
}

function expectNoLostEdit(vehicle, { privateFields, lastSharedValues }) {
  assert.deepEqual(vehicle, { ...vehicle, ...privateFields });
  if (lastSharedValues.length > 0) {
    const value = vehicle[SHARED_FIELD_NAME];
    assert.ok(
      lastSharedValues.includes(value),
      `${value} is no device's last ${SHARED_FIELD_NAME}`,
    );
  }
}

async function expectNoRepeatedOrBlindEdit(api, vehicle, { wasSeenByAuthor }) {
  const entries = await listAllItems(api, `/vehicles/${vehicle.id}/activity`);
  const edits = entries
    .flatMap((entry) => entry.changes)
    .filter((edit) => EDITED_FIELD_NAMES.includes(edit.fieldName));
  const values = edits.map((edit) => edit.newValue);
  assert.deepEqual(values, [...new Set(values)]);
  const blindEdits = edits.filter((edit) => !wasSeenByAuthor(edit));
  assert.deepEqual(blindEdits, []);
}

async function expectPhotos(api, vehicle, { photos, isReordered }) {
  const actualIds = await listServedPhotoIds(api, vehicle.id);
  assert.deepEqual([...actualIds].sort(), getIds(photos).sort());
  if (isReordered) {
    return;
  }
  for (const deviceIndex of new Set(photos.map((photo) => photo.deviceIndex))) {
    const capturedIds = getIds(photos.filter((photo) => photo.deviceIndex === deviceIndex));
    const storedIds = actualIds.filter((id) => capturedIds.includes(id));
    assert.deepEqual(storedIds, capturedIds);
  }
}

/** Asserts that the server has each vehicle, edit and photo of `workload` exactly once. */
export async function expectServerToMatchWorkload(adminApi, workload) {
  const stock = await listServerStock(adminApi, workload.location);
  const getSortedVins = (items) => items.map((item) => item.vin).sort();
  assert.deepEqual(getSortedVins(stock), getSortedVins(workload.records));
  for (const vehicle of stock) {
    const record = workload.records.find(({ vin }) => vin === vehicle.vin);
    expectNoLostEdit(vehicle, record);
    await expectNoRepeatedOrBlindEdit(adminApi, vehicle, workload);
    await expectPhotos(adminApi, vehicle, record);
  }
}

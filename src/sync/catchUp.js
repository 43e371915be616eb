import { createStore } from 'zustand/vanilla';

import { listVehicleChanges, listVehicles } from '../api/vehicles';
import { isInStock } from '../utils/vehicleText';
import { coalesceCalls } from './concurrency';

const PAGE_SIZE = 500;

/** Brings the cache up to date with the server. The store holds each location's last error. */
export function createCatchUp({ client, cache }) {
  const store = createStore(() => ({}));
  const runnersByLocationId = new Map();
  const getSequence = (locationId) => cache.getCheckpoint(locationId)?.changeSequence;

  function advanceCheckpoint(locationId, changeSequence) {
    cache.setCheckpoint(locationId, {
      changeSequence: Math.max(changeSequence, getSequence(locationId) ?? 0),
      lastSyncedAt: new Date().toISOString(),
    });
  }

  /** Returns the first page's changeSequence: a later change may have missed an earlier page. */
  async function storePages(fetchPage) {
    const vehicleIds = new Set();
    let changeSequence;
    let cursor;
    do {
      const page = await fetchPage({ limit: PAGE_SIZE, cursor });
      cache.storeVehicles(page.items);
      page.items.forEach((vehicle) => vehicleIds.add(vehicle.id));
      changeSequence ??= page.changeSequence;
      cursor = page.nextCursor;
    } while (cursor);
    return { changeSequence, vehicleIds };
  }

  async function loadStock(locationId) {
    const { changeSequence, vehicleIds } = await storePages((params) =>
      listVehicles(client, locationId, { ...params, status: 'draft,published' }),
    );
    cache.removeVehicles(
      (vehicle) =>
        vehicle.locationId === locationId &&
        isInStock(vehicle) &&
        vehicle.changeSequence <= changeSequence &&
        !vehicleIds.has(vehicle.id),
    );
    advanceCheckpoint(locationId, changeSequence);
  }

  async function loadChanges(locationId, afterSequence) {
    const { changeSequence } = await storePages((params) =>
      listVehicleChanges(client, locationId, { ...params, afterSequence }),
    );
    if (changeSequence >= afterSequence) {
      advanceCheckpoint(locationId, changeSequence);
      return;
    }
    // The sequence moved backward, so the server was restored from a backup.
    cache.setCheckpoint(locationId, undefined);
    cache.removeVehicles((vehicle) => vehicle.locationId === locationId);
    await loadStock(locationId);
  }

  async function runCatchUp(locationId) {
    const sequence = getSequence(locationId);
    try {
      await (sequence === undefined ? loadStock(locationId) : loadChanges(locationId, sequence));
      store.setState({ [locationId]: null });
    } catch (error) {
      store.setState({ [locationId]: error });
    }
  }

  /** Never rejects: the next heartbeat shows the gap again. */
  function catchUpLocation(locationId) {
    if (!runnersByLocationId.has(locationId)) {
      runnersByLocationId.set(
        locationId,
        coalesceCalls(() => runCatchUp(locationId)),
      );
    }
    return runnersByLocationId.get(locationId)();
  }

  function handleChangeEvent({ locationId, changeSequence, vehicle, photos }) {
    if (photos) {
      cache.storePhotoList(vehicle.id, { items: photos, changeSequence: vehicle.changeSequence });
    }
    cache.storeVehicles([vehicle]);
    const sequence = getSequence(locationId);
    if (sequence !== undefined && changeSequence <= sequence + 1) {
      advanceCheckpoint(locationId, changeSequence);
    } else {
      catchUpLocation(locationId);
    }
  }

  function handleHeartbeat({ locationId, changeSequence }) {
    if (changeSequence === getSequence(locationId)) {
      advanceCheckpoint(locationId, changeSequence);
    } else {
      catchUpLocation(locationId);
    }
  }

  return { store, catchUpLocation, handleChangeEvent, handleHeartbeat };
}

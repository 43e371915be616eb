import { shallow } from 'zustand/vanilla/shallow';

import { isInStock } from '../utils/vehicleText';
import { coalesceCalls, ignoreError } from './concurrency';

const FLUSH_DELAY_MS = 500;
const KEY_PREFIX = 'location.';

/**
 * Loads the vehicle cache from files and keeps them current. A location's Draft and Published
 * vehicles are sharded by the last digit of their id, so one change rewrites a sixteenth of them.
 * File names hold the role, and those of a lost role or membership are deleted on load.
 */
export async function openCachePersistence({ cache, files, rolesByLocationId }) {
  const locationIds = Object.keys(rolesByLocationId);
  const getPrefix = (locationId) => `${KEY_PREFIX}${locationId}.${rolesByLocationId[locationId]}.`;
  const getManifestKey = (locationId) => `${getPrefix(locationId)}manifest`;
  const storedShardsByKey = new Map();
  const storedManifestsByLocationId = new Map();
  let flushTimer = null;
  let isClosed = false;

  async function deleteInaccessibleFiles() {
    const isAccessible = (key) => locationIds.some((id) => key.startsWith(getPrefix(id)));
    const keys = (await files.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    await Promise.all(keys.filter((key) => !isAccessible(key)).map(files.deleteValue));
  }

  async function readLocation(locationId) {
    const manifest = await files.readValue(getManifestKey(locationId));
    const shards = await Promise.all(manifest?.shardKeys.map(files.readValue) ?? []);
    if (manifest && shards.every(Boolean)) {
      manifest.shardKeys.forEach((key, index) => storedShardsByKey.set(key, shards[index]));
      storedManifestsByLocationId.set(locationId, manifest);
      cache.setCheckpoint(locationId, manifest.checkpoint);
    }
  }

  function fillCache() {
    const vehiclesById = new Map();
    const photoListsByVehicleId = new Map();
    for (const { vehicles, photoLists } of storedShardsByKey.values()) {
      vehicles.forEach((vehicle) => vehiclesById.set(vehicle.id, vehicle));
      Object.entries(photoLists).forEach(([id, list]) => photoListsByVehicleId.set(id, list));
    }
    cache.store.setState({ vehiclesById, photoListsByVehicleId });
  }

  function buildShards({ vehiclesById, photoListsByVehicleId }, locationId) {
    const prefix = getPrefix(locationId);
    const shardsByKey = new Map();
    function getShard(key) {
      if (!shardsByKey.has(key)) {
        shardsByKey.set(key, { vehicles: [], photoLists: {} });
      }
      return shardsByKey.get(key);
    }
    // A stored shard whose last vehicle left the stock is rewritten as empty.
    [...storedShardsByKey.keys()].filter((key) => key.startsWith(prefix)).forEach(getShard);
    for (const vehicle of vehiclesById.values()) {
      if (vehicle.locationId === locationId && isInStock(vehicle)) {
        const shard = getShard(`${prefix}${vehicle.id.at(-1)}`);
        shard.vehicles.push(vehicle);
        if (photoListsByVehicleId.has(vehicle.id)) {
          shard.photoLists[vehicle.id] = photoListsByVehicleId.get(vehicle.id);
        }
      }
    }
    return shardsByKey;
  }

  function isShardStored(key, { vehicles, photoLists }) {
    const stored = storedShardsByKey.get(key);
    return shallow(vehicles, stored?.vehicles) && shallow(photoLists, stored?.photoLists);
  }

  function isManifestStored(locationId, { checkpoint, shardKeys }) {
    const stored = storedManifestsByLocationId.get(locationId) ?? { shardKeys: [] };
    return checkpoint === stored.checkpoint && shallow(shardKeys, stored.shardKeys);
  }

  /** Writes the manifest last, so that a stored checkpoint is never ahead of the stored shards. */
  async function writeLocation(state, locationId) {
    const shardsByKey = buildShards(state, locationId);
    for (const [key, shard] of shardsByKey) {
      if (!isShardStored(key, shard)) {
        await files.writeValue(key, shard);
        storedShardsByKey.set(key, shard);
      }
    }
    const checkpoint = state.checkpointsByLocationId[locationId];
    const manifest = { checkpoint, shardKeys: [...shardsByKey.keys()] };
    if (!isManifestStored(locationId, manifest)) {
      await files.writeValue(getManifestKey(locationId), manifest);
      storedManifestsByLocationId.set(locationId, manifest);
    }
  }

  const writeLocations = coalesceCalls(async () => {
    const state = cache.store.getState();
    for (const locationId of locationIds) {
      await writeLocation(state, locationId);
    }
  });

  /** Never rejects: after a failed write, the next catch-up starts from an older checkpoint. */
  async function flushCache() {
    clearTimeout(flushTimer);
    flushTimer = null;
    if (!isClosed) {
      await writeLocations().catch(ignoreError);
    }
  }

  await deleteInaccessibleFiles();
  await Promise.all(locationIds.map(readLocation));
  fillCache();
  const unsubscribe = cache.store.subscribe(() => {
    flushTimer ??= setTimeout(flushCache, FLUSH_DELAY_MS);
  });

  return {
    flushCache,
    close() {
      unsubscribe();
      const lastFlush = flushCache();
      isClosed = true;
      return lastFlush;
    },
  };
}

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
  const storedCheckpoints = {};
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
      storedCheckpoints[locationId] = manifest.checkpoint;
    }
  }

  function fillCache() {
    const vehiclesById = new Map();
    const photoListsByVehicleId = new Map();
    for (const { vehicles, photoLists } of storedShardsByKey.values()) {
      vehicles.forEach((vehicle) => vehiclesById.set(vehicle.id, vehicle));
      Object.entries(photoLists).forEach(([id, list]) => photoListsByVehicleId.set(id, list));
    }
    const checkpointsByLocationId = { ...storedCheckpoints };
    cache.store.setState({ vehiclesById, photoListsByVehicleId, checkpointsByLocationId });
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

  /** Writes the manifest last, so that a stored checkpoint is never ahead of the stored shards. */
  async function writeLocation(state, locationId) {
    const shardsByKey = buildShards(state, locationId);
    const changedShards = [...shardsByKey].filter(([key, shard]) => !isShardStored(key, shard));
    const checkpoint = state.checkpointsByLocationId[locationId];
    if (changedShards.length === 0 && checkpoint === storedCheckpoints[locationId]) {
      return;
    }
    for (const [key, shard] of changedShards) {
      await files.writeValue(key, shard);
    }
    const shardKeys = [...shardsByKey.keys()];
    await files.writeValue(getManifestKey(locationId), { checkpoint, shardKeys });
    changedShards.forEach(([key, shard]) => storedShardsByKey.set(key, shard));
    storedCheckpoints[locationId] = checkpoint;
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

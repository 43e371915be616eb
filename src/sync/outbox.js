import { createStore } from 'zustand/vanilla';

import { runWhileBusy } from '../stores/busyStore';
import { requeueChange } from './changes';
import { createMutex } from './concurrency';
import { throwStorageError } from './errors';

const FORMAT_VERSION = 1;

/**
 * 'sent' and 'conflict' are stored as 'queued'. Resending is safe and yields a current conflict,
 * and the server's record in a conflict must not outlive the session.
 */
function serializeChange(change) {
  const storedChange = change.state === 'failed' ? change : requeueChange(change);
  return JSON.stringify({ formatVersion: FORMAT_VERSION, change: storedChange });
}

function parseChange(text) {
  try {
    const { formatVersion, change } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? change : null;
  } catch {
    return null;
  }
}

function sortByOrdinal(changes) {
  return changes.sort((first, second) => first.ordinal - second.ordinal);
}

/**
 * Loads one user's pending changes, each of which has its own key. A record in another format is
 * counted in `unreadableCount` and left as it is, for the app version that can read it.
 * The store's `completedCount` counts the changes that have left since the outbox was last empty.
 */
export async function openOutbox({ keyValueStore, userId }) {
  const keyPrefix = `lotside/outbox/${userId}/`;
  const getKey = (change) => `${keyPrefix}${change.id}`;
  const runExclusive = createMutex();

  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await keyValueStore.multiGet(keys);
  const storedChanges = sortByOrdinal(entries.flatMap(([, text]) => parseChange(text) ?? []));
  const store = createStore(() => ({ changes: storedChanges, completedCount: 0 }));
  let lastOrdinal = storedChanges.at(-1)?.ordinal ?? 0;

  const getChanges = () => store.getState().changes;
  const findChange = (id) => getChanges().find((change) => change.id === id);

  function isStored(change) {
    const current = findChange(change.id);
    return current !== undefined && serializeChange(current) === serializeChange(change);
  }

  async function applyEdit({ put = [], remove = [] }) {
    const newChanges = put.map((change) => ({
      ...change,
      ordinal: change.ordinal ?? ++lastOrdinal,
    }));
    for (const change of newChanges.filter((candidate) => !isStored(candidate))) {
      await keyValueStore.setItem(getKey(change), serializeChange(change)).catch(throwStorageError);
    }
    for (const change of remove) {
      await keyValueStore.removeItem(getKey(change)).catch(throwStorageError);
    }
    const editedIds = new Set([...put, ...remove].map((change) => change.id));
    if (editedIds.size > 0) {
      const otherChanges = getChanges().filter((change) => !editedIds.has(change.id));
      const changes = sortByOrdinal([...otherChanges, ...newChanges]);
      store.setState(({ completedCount }) => ({
        changes,
        completedCount: changes.length === 0 ? 0 : completedCount + remove.length,
      }));
    }
  }

  /**
   * Applies the `{put, remove}` lists that `computeEdit(changes)` returns, one commit at a time.
   * Subscribers see an edit only once it is stored. Writes precede removals, each in list order,
   * so a crash part-way can repeat a change but cannot lose one.
   */
  function commitEdit(computeEdit) {
    return runWhileBusy(() => runExclusive(() => applyEdit(computeEdit(getChanges()))));
  }

  /** Does nothing when the change has been removed. */
  function updateChange(id, properties) {
    return commitEdit(() => {
      const change = findChange(id);
      return change ? { put: [{ ...change, ...properties }] } : {};
    });
  }

  return {
    store,
    unreadableCount: entries.length - storedChanges.length,
    getChanges,
    commitEdit,
    addChange: (change) => commitEdit(() => ({ put: [change] })),
    updateChange,
  };
}

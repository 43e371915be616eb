import { ignoreError } from './concurrency';
import { createRealtimeClient } from './realtime';

const ACCESS_DENIED_CLOSE_CODES = [4401, 4403];

/** Keeps the cache and the profile current, from socket messages and after each interruption. */
export function createLiveUpdates({
  socketOptions,
  rolesByLocationId,
  connectivity,
  catchUp,
  session,
  queryClient,
}) {
  const realtime = createRealtimeClient({
    ...socketOptions,
    onMessage: handleMessage,
    onClose: handleClose,
  });
  const refreshProfile = () => session.refreshProfile().catch(ignoreError);
  const refreshFeed = () => queryClient.invalidateQueries({ queryKey: ['feed'] });
  let currentLocationId = null;
  let unsubscribe = null;

  function handleHeartbeat(message) {
    // The server also sends heartbeats before the subscription, and those name no location.
    if (!message.locationId) {
      return;
    }
    if (message.role !== rolesByLocationId[message.locationId]) {
      refreshProfile();
    }
    catchUp.handleHeartbeat(message);
  }

  function handleMessage(message) {
    switch (message.type) {
      case 'subscribed':
        // These two have no sequence that would reveal an event missed without a socket.
        refreshProfile();
        refreshFeed();
        handleHeartbeat(message);
        break;
      case 'heartbeat':
        handleHeartbeat(message);
        break;
      case 'vehicle.updated':
      case 'photo.updated':
        catchUp.handleChangeEvent(message);
        break;
      case 'location.updated':
        refreshProfile();
        queryClient.invalidateQueries({ queryKey: ['locations', message.locationId, 'team'] });
        break;
      case 'feed.item':
        refreshFeed();
        break;
    }
  }

  /**
   * Only the profile request's 401 ends the session. The server also closes with 4401 when a valid
   * token arrives late on a weak signal, where the user could not sign in again.
   */
  function handleClose(code) {
    if (ACCESS_DENIED_CLOSE_CODES.includes(code)) {
      refreshProfile();
    } else {
      connectivity.probeServer();
    }
  }

  /** Resolves when the current location is up to date. The other locations follow one by one. */
  async function refreshLocations() {
    await Promise.all([refreshProfile(), catchUp.catchUpLocation(currentLocationId)]);
    catchUpOtherLocations();
  }

  async function catchUpOtherLocations() {
    for (const locationId of Object.keys(rolesByLocationId)) {
      if (locationId !== currentLocationId && connectivity.isOnline()) {
        await catchUp.catchUpLocation(locationId);
      }
    }
  }

  function applyConnectivity() {
    if (connectivity.isOnline()) {
      realtime.openSocket();
      refreshLocations();
    } else {
      realtime.closeSocket();
    }
  }

  function subscribeToLocation(locationId) {
    currentLocationId = locationId;
    realtime.subscribeToLocation(locationId);
  }

  return {
    refreshLocations,
    selectLocation(locationId) {
      subscribeToLocation(locationId);
      catchUp.catchUpLocation(locationId);
    },
    start(locationId) {
      subscribeToLocation(locationId);
      unsubscribe = connectivity.store.subscribe(applyConnectivity);
      applyConnectivity();
    },
    /** Replaces the socket, which the OS may have dropped in the background without an event. */
    resume() {
      if (unsubscribe) {
        realtime.closeSocket();
        applyConnectivity();
      }
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      realtime.closeSocket();
    },
  };
}

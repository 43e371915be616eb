import NetInfo from '@react-native-community/netinfo';

/** Returns the network adapter, for which online means that the server at `apiUrl` is reachable. */
export function createNetwork(apiUrl) {
  // The default reachabilityUrl is Google's. `configure` drops existing listeners, so it runs first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'HEAD',
    // Android's own check reports a dealership network with no internet access as offline.
    useNativeReachability: false,
  });

  return {
    /** Calls `listener(isOnline)` with the current state and each change. Returns unsubscribe. */
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}

// Both fields are null while unknown, which must not delay a request.
function isOnline({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}

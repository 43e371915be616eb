import NetInfo from '@react-native-community/netinfo';

import { appState } from './appState';

/** Whether the OS has a network. src/sync/ decides whether the server is reachable through it. */
export function createNetwork() {
  // NetInfo's own check polls Google. Its result, `isInternetReachable`, is therefore never read;
  // on Android it is also false on a dealership network that has the server but no internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isConnected)` with the current state and each change. Returns unsubscribe. */
    subscribe(listener) {
      const subscriptions = [
        // `isConnected` is null while unknown, which must not delay a request.
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
        // iOS sends no event for a change that happens while the app is in the background.
        appState.subscribe((isActive) => {
          if (isActive) NetInfo.refresh();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

import { AppState } from 'react-native';

// iOS reports 'inactive' under Control Center and system prompts, where the user has not left.
const isActiveState = (state) => state !== 'background';

export const appState = {
  /** Calls `listener(isActive)` now and on each change. Returns the unsubscribe function. */
  subscribe(listener) {
    let isActive = isActiveState(AppState.currentState);
    listener(isActive);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isActiveState(state) !== isActive) {
        isActive = !isActive;
        listener(isActive);
      }
    });
    return () => subscription.remove();
  },
};

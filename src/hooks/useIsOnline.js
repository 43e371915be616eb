import { useStore } from 'zustand';

import { useServices } from '../context/SessionContext';

export function useIsOnline() {
  return useStore(useServices().connectivity.store, (state) => state.isOnline);
}

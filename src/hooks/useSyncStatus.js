import { useStore } from 'zustand';

import { useServices } from '../context/SessionContext';

export function useSyncStatus() {
  return useStore(useServices().connectivity.store);
}

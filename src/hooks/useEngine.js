import { useStore } from 'zustand';

import { useServices } from '../context/SessionContext';

/** Returns the sync engine, for other hooks. It exists only while a user is signed in. */
export function useEngine() {
  return useStore(useServices().session.store, (state) => state.engine);
}

import { useStore } from 'zustand';

import { useServices } from '../context/SessionContext';

/** `status` is 'loading', 'signedOut' or 'signedIn'. `hasExpired` means a 401 ended the session. */
export function useSession() {
  const { store, startSession, signOut, refreshProfile, updateProfile } = useServices().session;
  const { status, hasExpired, user, memberships } = useStore(store);
  return {
    status,
    hasExpired,
    user,
    memberships,
    startSession,
    signOut,
    refreshProfile,
    updateProfile,
  };
}

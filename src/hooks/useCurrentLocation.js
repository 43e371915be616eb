import { useStore } from 'zustand';

import { useServices } from '../context/SessionContext';

/** `location` and `role` are null when nobody is signed in or the user has no membership. */
export function useCurrentLocation() {
  const { store, selectLocation } = useServices().session;
  const { memberships, locationId } = useStore(store);
  const membership = memberships.find(({ location }) => location.id === locationId);
  return {
    location: membership?.location ?? null,
    role: membership?.role ?? null,
    memberships,
    selectLocation,
  };
}

import { createStore } from 'zustand/vanilla';

export const SIGNED_OUT_STATE = {
  status: 'signedOut',
  hasExpired: false,
  token: null,
  user: null,
  memberships: [],
  locationId: null,
  engine: null,
};

export function createSessionStore() {
  return createStore(() => ({ ...SIGNED_OUT_STATE, status: 'loading' }));
}

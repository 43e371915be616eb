import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';

import * as meApi from '../api/me';
import { SIGNED_OUT_STATE } from '../stores/sessionStore';
import { createCacheFiles } from './cacheFiles';
import { coalesceCalls, createMutex, ignoreError } from './concurrency';
import { createCredentialStore } from './credentialStore';

const PROFILE_KEY = 'profile';

function getRolesByLocationId(memberships) {
  return Object.fromEntries(memberships.map(({ location, role }) => [location.id, role]));
}

/**
 * Makes every transition of the session store. A sync engine serves one token and one set of
 * roles: when either changes it is replaced, so no response crosses from one to the next.
 */
export function createSession({
  store,
  preferences,
  queryClient,
  device,
  createClient,
  createEngine,
}) {
  const credentialStore = createCredentialStore(device);
  const runExclusive = createMutex();
  const getFiles = (userId) => createCacheFiles({ fileStore: device.fileStore, userId });
  const isCurrentToken = (token) => token !== null && token === store.getState().token;

  async function applyProfile(token, { user, memberships }) {
    const previous = store.getState();
    const rolesByLocationId = getRolesByLocationId(memberships);
    if (
      token === previous.token &&
      shallow(rolesByLocationId, getRolesByLocationId(previous.memberships))
    ) {
      if (user !== previous.user || memberships !== previous.memberships) {
        store.setState({ user, memberships });
      }
      return;
    }
    await previous.engine?.stop();
    const engine = await createEngine({ token, userId: user.id, rolesByLocationId });
    const preferredId = preferences.getState().locationIdByUserId[user.id] ?? previous.locationId;
    const locationId = preferredId in rolesByLocationId ? preferredId : memberships[0].location.id;
    store.setState({
      status: 'signedIn',
      hasExpired: false,
      token,
      user,
      memberships,
      locationId,
      engine,
    });
    engine.start(locationId);
    queryClient.resetQueries({ queryKey: ['locations'] });
  }

  /** Writes even an unchanged profile: without its file, an offline launch ends at sign-in. */
  async function saveProfile(token, profile) {
    await getFiles(profile.user.id).writeValue(PROFILE_KEY, profile).catch(ignoreError);
    await applyProfile(token, profile);
  }

  async function loadStoredSession() {
    await preferences.persist.rehydrate();
    const credentials = await credentialStore.loadCredentials();
    if (!credentials) {
      store.setState(SIGNED_OUT_STATE);
      return;
    }
    const profile =
      (await getFiles(credentials.userId).readValue(PROFILE_KEY)) ??
      (await meApi.getProfile(createClient(credentials.token)).catch(ignoreError));
    if (profile?.memberships.length > 0) {
      await applyProfile(credentials.token, profile);
    } else {
      store.setState(SIGNED_OUT_STATE);
    }
  }

  /**
   * A storage error deletes nothing. In the background the phone may be locked, so the status
   * stays 'loading' for a later call. In the foreground, sign-in is the user's only way forward.
   */
  function restoreSession({ isAppActive }) {
    return runExclusive(async () => {
      if (store.getState().status !== 'loading') {
        return;
      }
      try {
        await loadStoredSession();
      } catch {
        store.setState({ status: isAppActive ? 'signedOut' : 'loading' });
      }
    });
  }

  async function startSession(token) {
    const profile = await meApi.getProfile(createClient(token));
    await runExclusive(async () => {
      await credentialStore.saveCredentials({ token, userId: profile.user.id });
      preferences.setState({ themePreference: profile.user.themePref });
      await saveProfile(token, profile);
    });
    return profile;
  }

  /** Deletes the token and the cached server data. The outbox and its photo files stay. */
  async function clearSession({ hasExpired }) {
    const { token, user, engine } = store.getState();
    await engine.stop();
    await Promise.allSettled([credentialStore.deleteCredentials(), getFiles(user.id).deleteAll()]);
    store.setState({ ...SIGNED_OUT_STATE, hasExpired });
    queryClient.clear();
    meApi.revokeSession(createClient(token)).catch(ignoreError);
  }

  function endSession(token, options) {
    return runExclusive(async () => {
      if (isCurrentToken(token)) {
        await clearSession(options);
      }
    });
  }

  function mergeProfile(token, changes) {
    return runExclusive(async () => {
      const { user, memberships } = store.getState();
      const current = { user, memberships };
      const profile = replaceEqualDeep(current, { ...current, ...changes });
      if (!isCurrentToken(token)) {
        return;
      }
      if (profile.memberships.length === 0) {
        await clearSession({ hasExpired: true });
      } else {
        await saveProfile(token, profile);
      }
    });
  }

  const refreshProfile = coalesceCalls(async () => {
    const { token } = store.getState();
    if (token) {
      await mergeProfile(token, await meApi.getProfile(createClient(token)));
    }
  });

  async function updateProfile(patch) {
    const { token } = store.getState();
    await mergeProfile(token, { user: await meApi.updateProfile(createClient(token), patch) });
  }

  /** Applies at once. The account's copy, which the next sign-in adopts, needs a connection. */
  function setThemePreference(themePreference) {
    preferences.setState({ themePreference });
    updateProfile({ themePref: themePreference }).catch(ignoreError);
  }

  function selectLocation(locationId) {
    const { user, engine } = store.getState();
    preferences.setState(({ locationIdByUserId }) => ({
      locationIdByUserId: { ...locationIdByUserId, [user.id]: locationId },
    }));
    store.setState({ locationId });
    engine.selectLocation(locationId);
  }

  /** Releases the socket and timers and keeps all stored data, so restoreSession can follow. */
  function suspendSession() {
    return runExclusive(async () => {
      await store.getState().engine?.stop();
      store.setState({ ...SIGNED_OUT_STATE, status: 'loading' });
      queryClient.clear();
    });
  }

  return {
    store,
    /** For a callback that can run after the engine was replaced and before React renders. */
    getEngine: () => store.getState().engine,
    restoreSession,
    suspendSession,
    startSession,
    expireSession: (token) => endSession(token, { hasExpired: true }),
    signOut: () => endSession(store.getState().token, { hasExpired: false }),
    refreshProfile,
    updateProfile,
    setThemePreference,
    selectLocation,
  };
}

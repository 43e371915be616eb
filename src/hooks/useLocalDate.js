import { useSyncExternalStore } from 'react';

import { getLocalDate } from '../utils/dates';
import { useCurrentLocation } from './useCurrentLocation';

const CLOCK_POLL_INTERVAL_MS = 15_000;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the current location's yyyy-MM-dd date, and renders again after its midnight. */
export function useLocalDate() {
  const { location } = useCurrentLocation();
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(location.timezone));
}

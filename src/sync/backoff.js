const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that devices do not all retry at once after an outage. */
export function getBackoffDelay(failureCount) {
  const upperBound = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return (upperBound * (1 + Math.random())) / 2;
}

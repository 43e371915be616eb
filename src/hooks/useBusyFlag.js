import { useEffect } from 'react';

import { beginActivity } from '../stores/busyStore';

/** Defers app updates while the calling component is mounted and `isBusy` is true. */
export function useBusyFlag(isBusy) {
  useEffect(() => (isBusy ? beginActivity() : undefined), [isBusy]);
}

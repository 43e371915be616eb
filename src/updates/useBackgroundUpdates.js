import { useEffect } from 'react';

import { startBackgroundUpdates } from './backgroundUpdates';

export function useBackgroundUpdates(device) {
  useEffect(() => startBackgroundUpdates(device), [device]);
}

import { useState } from 'react';

/** Returns a list's `refreshing` and `onRefresh` props. Background refetches show no spinner. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh };
}

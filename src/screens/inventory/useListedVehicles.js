import { useMemo } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useVehicleHistory } from '../../hooks/useVehicleHistory';
import { useVehicles } from '../../hooks/useVehicles';
import { buildSearchIndex, searchVehicles } from '../../utils/search';
import { filterVehicles, sortVehicles } from '../../utils/vehicleFilters';

const SERVER_SEARCH_DEBOUNCE_MS = 250;

function useStockList({ status, query, sortName, filterName, localDate }) {
  const { vehicles, isLoading, error, refetch } = useVehicles();

  // Filtering and sorting come before the index, so that a keystroke only scans strings.
  const searchIndex = useMemo(() => {
    const candidates = filterName
      ? filterVehicles(vehicles, filterName, localDate)
      : vehicles.filter((vehicle) => status === 'all' || vehicle.status === status);
    return buildSearchIndex(sortVehicles(candidates, sortName, localDate));
  }, [filterName, localDate, sortName, status, vehicles]);
  const matches = useMemo(() => searchVehicles(searchIndex, query), [query, searchIndex]);

  return { vehicles: matches, isLoading, error, refetch };
}

/**
 * Returns the rows for `criteria`, in the shape of `useVehicleHistory`. Draft and Published are
 * searched on the phone; Sold and Archived are paged and searched on the server.
 */
export function useListedVehicles(criteria) {
  const { status, query, sortName } = criteria;
  const isHistory = status === 'sold' || status === 'archived';
  const serverQuery = useDebouncedValue(query.trim(), SERVER_SEARCH_DEBOUNCE_MS);

  const stockList = useStockList(criteria);
  const historyList = useVehicleHistory({
    status,
    query: serverQuery,
    sort: sortName,
    enabled: isHistory,
  });
  return isHistory ? historyList : stockList;
}

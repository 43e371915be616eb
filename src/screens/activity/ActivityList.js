import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { buildActivityRows } from '../../utils/activity';
import ActivityListItem from './ActivityListItem';

export default function ActivityList({ query, showsVehicles }) {
  const {
    data: entries,
    error,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
  } = query;
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);
  const rows = useMemo(() => buildActivityRows(entries), [entries]);

  function handleEndReached() {
    if (hasNextPage && !isFetching) fetchNextPage();
  }

  function renderFooter() {
    if (isFetchNextPageError) return <ErrorState error={error} onRetry={() => fetchNextPage()} />;
    return hasNextPage && isFetching ? <LoadingState message="Loading earlier activity…" /> : null;
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No activity yet"
        message="Scan a vehicle or change a price, and it shows here with who did it and when."
      />
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <ActivityListItem row={item} showsVehicle={showsVehicles} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={handleEndReached}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.md }}
      {...refreshProps}
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import VehicleListItem from './VehicleListItem';

const SCAN_BUTTON_CLEARANCE = 88;

// FlashList's default anchors the first visible row, which would hide a new draft above the top.
const SCROLL_ANCHORING = { disabled: true };

function getVehicleKey(vehicle) {
  return vehicle.id;
}

/** `list` is a `useListedVehicles` result. A new `scrollResetKey` scrolls to the top. */
export default function VehicleList({
  list,
  scrollResetKey,
  localDate,
  selectedVehicleId,
  onOpenVehicle,
  header,
  emptyState,
}) {
  const listRef = useRef(null);
  const { refreshing, onRefresh } = usePullToRefresh(list.refetch);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderItem = useCallback(
    ({ item: vehicle }) => (
      <VehicleListItem
        vehicle={vehicle}
        localDate={localDate}
        isSelected={vehicle.id === selectedVehicleId}
        onPress={onOpenVehicle}
      />
    ),
    [localDate, onOpenVehicle, selectedVehicleId],
  );

  function renderFooter() {
    if (list.isFetchingNextPage) return <LoadingState message="Loading more…" />;
    if (!list.hasNextPage || !list.error) return null;
    return <ErrorState error={list.error} onRetry={() => list.fetchNextPage()} />;
  }

  function handleEndReached() {
    if (list.hasNextPage && !list.isFetchingNextPage) list.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      testID="vehicle-list"
      data={list.vehicles}
      keyExtractor={getVehicleKey}
      renderItem={renderItem}
      ListHeaderComponent={list.vehicles.length > 0 ? header : null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={renderFooter()}
      refreshing={refreshing}
      onRefresh={onRefresh}
      onEndReached={handleEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: SCAN_BUTTON_CLEARANCE },
});

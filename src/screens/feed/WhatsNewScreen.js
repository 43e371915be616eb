import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { sizes, spacing } from '../../constants/theme';
import { useFeed } from '../../hooks/useFeed';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import FeedItemCard from './FeedItemCard';

export default function WhatsNewScreen() {
  const { query, unreadCount, markFeedRead } = useFeed();
  const refreshProps = usePullToRefresh(query.refetch);
  const newItemIds = useNewItemIds(query.data?.items.slice(0, unreadCount) ?? []);

  useFocusEffect(
    useCallback(() => {
      if (unreadCount > 0) markFeedRead();
    }, [markFeedRead, unreadCount]),
  );

  return (
    <Screen title="What's New">
      <QueryState query={query}>
        {({ items }) => (
          <FlatList
            {...refreshProps}
            data={items}
            renderItem={({ item }) => (
              <FeedItemCard item={item} isNew={newItemIds.includes(item.id)} />
            )}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="bullhorn-outline"
                title="Nothing new yet"
                message="Updates to Lotside will show up here."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

/** Opening the screen marks the feed as read, but its items stay labeled new until the user leaves. */
function useNewItemIds(unreadItems) {
  const isFocused = useIsFocused();
  const [newItemIds, setNewItemIds] = useState([]);
  const nextIds = isFocused
    ? [...new Set([...newItemIds, ...unreadItems.map(({ id }) => id)])]
    : [];
  if (nextIds.length !== newItemIds.length) setNewItemIds(nextIds);
  return nextIds;
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    padding: spacing.md,
  },
});

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as feedApi from '../api/feed';
import { useApiClient } from './useApiClient';

const FEED_QUERY_KEY = ['feed'];

export function useFeed() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: FEED_QUERY_KEY, queryFn: () => feedApi.getFeed(client) });
  const { mutate: markFeedRead } = useMutation({
    mutationFn: () => feedApi.markFeedRead(client),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FEED_QUERY_KEY }),
  });
  return { query, unreadCount: query.data?.unreadCount ?? 0, markFeedRead };
}

import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { deleteWebhook, getWebsite, saveWebhook, sendTestWebhook } from '../api/website';
import { useApiClient } from './useApiClient';
import { useCurrentLocation } from './useCurrentLocation';

const POLL_INTERVAL_MS = 10_000;

function getQueryKey(locationId) {
  return ['locations', locationId, 'website'];
}

/** Polls while the calling screen has focus, because no socket event reports a delivery. */
export function useWebsite() {
  const client = useApiClient();
  const { location } = useCurrentLocation();
  return useQuery({
    queryKey: getQueryKey(location.id),
    queryFn: () => getWebsite(client, location.id),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

function useWebhookMutation(sendRequest) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { location } = useCurrentLocation();
  return useMutation({
    mutationFn: (input) => sendRequest(client, location.id, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getQueryKey(location.id) }),
  });
}

export function useSaveWebhook() {
  return useWebhookMutation(saveWebhook);
}

export function useDeleteWebhook() {
  return useWebhookMutation(deleteWebhook);
}

export function useSendTestWebhook() {
  return useWebhookMutation(sendTestWebhook);
}

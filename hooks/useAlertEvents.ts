import { useFocusEffect } from '@react-navigation/native';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { getAccountQueryKey } from '@/hooks/useAccountScope';
import { useRefreshAlertRules } from '@/hooks/useAlertRules';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse } from '@/lib/api/client';
import { CURSOR_PAGING } from '@/lib/api/paging';
import { useUserId } from '@/stores/session';

function useEventScope() {
  const userId = useUserId();
  const eventsKey = useMemo(() => [...getAccountQueryKey(userId), 'alertEvents'], [userId]);
  return { api: useApi(), eventsKey, isSignedIn: userId !== null };
}

export function useAlertEvents() {
  const { api, eventsKey, isSignedIn } = useEventScope();
  const queryClient = useQueryClient();
  // The Inbox is the source of truth when a push is lost, so it loads with its count on every
  // opening. Its tab stays mounted while another one shows.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: eventsKey }, { cancelRefetch: false });
    }, [queryClient, eventsKey]),
  );
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...eventsKey, 'list'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/alert-events', { params: { query: { cursor } }, signal })),
    enabled: isSignedIn,
  });
}

export function useUnreadEventCount(): number {
  const { api, eventsKey, isSignedIn } = useEventScope();
  const { data } = useQuery({
    queryKey: [...eventsKey, 'unreadCount'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/alert-events/unread-count', { signal })),
    enabled: isSignedIn,
  });
  return data?.count ?? 0;
}

/** Returns a function that gives the query options of one event. */
export function useAlertEventOptions() {
  const { api, eventsKey, isSignedIn } = useEventScope();
  return (eventId: string) =>
    queryOptions({
      queryKey: [...eventsKey, 'detail', eventId],
      queryFn: () =>
        unwrapResponse(
          api.GET('/alert-events/{event_id}', { params: { path: { event_id: eventId } } }),
        ),
      enabled: isSignedIn,
      meta: { persist: false },
    });
}

/** Returns a function that reloads the Inbox, its count, and the rules' last match times. */
export function useRefreshInbox(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const { eventsKey } = useEventScope();
  const refreshRules = useRefreshAlertRules();
  return () =>
    Promise.all([queryClient.invalidateQueries({ queryKey: eventsKey }), refreshRules()]);
}

export function useMarkEventRead() {
  const api = useApi();
  return useMutation({
    mutationFn: (eventId: string) =>
      unwrapResponse(
        api.PATCH('/alert-events/{event_id}', {
          params: { path: { event_id: eventId } },
          body: { read: true },
        }),
      ),
    onSuccess: useRefreshInbox(),
  });
}

export function useMarkAllEventsRead() {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/alert-events/mark-all-read')),
    onSuccess: useRefreshInbox(),
  });
}

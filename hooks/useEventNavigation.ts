/** Opens what an event refers to. The selected server never changes. */

import { useNavigation } from '@react-navigation/native';
import { queryOptions, useQueryClient } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useAlertEventOptions, useMarkEventRead } from '@/hooks/useAlertEvents';
import { useApi } from '@/hooks/useServices';
import type { AlertEvent } from '@/lib/alerts/types';
import { unwrapResponse, type ApiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import type { PushMessage } from '@/lib/services/pushGateway';

function requestTarget(api: ApiClient, { refType, refId, server }: AlertEvent) {
  if (refType === 'post')
    return api.GET('/posts/{postId}', { params: { path: { postId: refId } } });
  if (refType === 'recruit')
    return api.GET('/recruits/{recruitId}', { params: { path: { recruitId: refId } } });
  return api.GET('/listings/{listing_id}', {
    params: { path: { listing_id: refId }, query: { server: server! } },
  });
}

/** Returns a function that gives the options of the query "does the event's target exist". */
export function useTargetExistsOptions() {
  const api = useApi();
  const { accountKey } = useAccountScope();
  return (event: AlertEvent) =>
    queryOptions({
      queryKey: [...accountKey, 'alertEventTarget', event.id],
      queryFn: async () => {
        // A megaphone line has no screen of its own: the event holds its whole text.
        if (event.refType === 'megaphone') return false;
        try {
          await unwrapResponse<unknown>(requestTarget(api, event));
          return true;
        } catch (error) {
          if (hasErrorCode(error, 'not_found')) return false;
          throw error;
        }
      },
      meta: { persist: false },
    });
}

export function useEventNavigation() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { isSignedIn } = useAccountScope();
  const getEventOptions = useAlertEventOptions();
  const getTargetExistsOptions = useTargetExistsOptions();
  const markRead = useMarkEventRead();

  function openInbox(): void {
    navigation.navigate('Home', { screen: 'Alerts', params: { view: 'inbox' } }, { pop: true });
  }

  function openTarget({ refType, refId, server }: AlertEvent): void {
    if (refType === 'post') navigation.navigate('PostDetail', { postId: refId });
    else if (refType === 'recruit') navigation.navigate('RecruitDetail', { recruitId: refId });
    else navigation.navigate('Listing', { server: server!, listingId: refId });
  }

  /** Opens the target, or the event's own text when the target is gone or cannot be loaded. */
  async function openEvent(event: AlertEvent): Promise<void> {
    if (!event.read) markRead.mutate(event.id);
    const targetExists = await queryClient
      .fetchQuery(getTargetExistsOptions(event))
      .catch(() => false);
    if (targetExists) return openTarget(event);
    queryClient.setQueryData(getEventOptions(event.id).queryKey, event);
    navigation.navigate('AlertEvent', { eventId: event.id });
  }

  /** A push of several matches opens the Inbox. */
  async function openPush({ data: { eventId, matchCount } }: PushMessage): Promise<void> {
    if (!isSignedIn || !eventId || matchCount !== '1') return openInbox();
    const event = await queryClient.fetchQuery(getEventOptions(eventId)).catch(() => null);
    // That screen shows why the event did not load, and offers a retry.
    return event ? openEvent(event) : navigation.navigate('AlertEvent', { eventId });
  }

  return { openInbox, openTarget, openEvent, openPush };
}

import { useCallback } from 'react';

import { EventRow } from '@/components/alerts/EventRow';
import { PushPermissionBanner } from '@/components/alerts/PushPermissionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  useAlertEvents,
  useMarkAllEventsRead,
  useRefreshInbox,
  useUnreadEventCount,
} from '@/hooks/useAlertEvents';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { AlertEvent } from '@/lib/alerts/types';
import { getItemId } from '@/lib/api/paging';
import { t } from '@/lib/i18n';
import { useIsOffline } from '@/stores/connection';
import { showErrorToast } from '@/stores/toast';

function InboxHeader() {
  const count = useUnreadEventCount();
  const isOffline = useIsOffline();
  const markAllRead = useMarkAllEventsRead();
  if (count === 0) return <SectionHeader title={t('alerts.inbox.allRead')} className="-my-2" />;
  return (
    <SectionHeader
      title={t('alerts.inbox.unreadCount', { count })}
      className="-my-2"
      action={{
        label: t('alerts.inbox.markAllRead'),
        disabled: isOffline || markAllRead.isPending,
        onPress: () => markAllRead.mutate(undefined, { onError: showErrorToast }),
      }}
    />
  );
}

export function Inbox({ onShowRules }: { onShowRules: () => void }) {
  const query = useAlertEvents();
  const refreshInbox = useRefreshInbox();
  const now = useCurrentTime();
  const hasEvents = Boolean(query.data?.pages[0]?.items.length);
  const renderRow = useCallback((event: AlertEvent) => <EventRow event={event} now={now} />, [now]);

  return (
    <PagedList
      query={query}
      getKey={getItemId}
      renderRow={renderRow}
      onRefresh={refreshInbox}
      hasAds
      header={
        <>
          <PushPermissionBanner isListEmpty={!hasEvents} />
          {hasEvents && <InboxHeader />}
        </>
      }
      emptyState={
        <EmptyState
          icon="file-tray-outline"
          title={t('alerts.inbox.emptyTitle')}
          message={t('alerts.inbox.emptyMessage')}
          action={{ label: t('alerts.inbox.emptyAction'), onPress: onShowRules }}
        />
      }
    />
  );
}

import { useQuery } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/stack';
import { AlertsSignInPrompt } from '@/components/alerts/AlertsSignInPrompt';
import { EventText } from '@/components/alerts/EventText';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAlertEventOptions } from '@/hooks/useAlertEvents';
import { useEventNavigation } from '@/hooks/useEventNavigation';
import { t } from '@/lib/i18n';

export function AlertEventScreen({ route }: ScreenProps<'AlertEvent'>) {
  const { openInbox } = useEventNavigation();
  const getEventOptions = useAlertEventOptions();
  const query = useQuery(getEventOptions(route.params.eventId));

  const notFoundState = (
    <EmptyState
      icon="file-tray-outline"
      title={t('alerts.event.notFoundTitle')}
      message={t('alerts.event.notFoundMessage')}
      action={{ label: t('alerts.event.openInbox'), onPress: openInbox }}
    />
  );

  return (
    <Screen title={t('alerts.event.title')}>
      {query.isEnabled ? (
        <ScrollBody>
          <QueryContent query={query} skeleton={<Skeleton />} notFoundState={notFoundState}>
            {(event) => <EventText event={event} />}
          </QueryContent>
        </ScrollBody>
      ) : (
        <AlertsSignInPrompt />
      )}
    </Screen>
  );
}

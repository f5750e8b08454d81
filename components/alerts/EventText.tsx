import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { AlertTile } from '@/components/alerts/AlertTile';
import { AdBanner } from '@/components/ui/AdBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useEventNavigation, useTargetExistsOptions } from '@/hooks/useEventNavigation';
import { formatEventSource } from '@/lib/alerts/labels';
import type { AlertEvent } from '@/lib/alerts/types';
import { t } from '@/lib/i18n';
import { joinFacts } from '@/lib/text';
import { formatDateTime } from '@/lib/time';

function TargetStatus({ event }: { event: AlertEvent }) {
  const { openTarget } = useEventNavigation();
  const { data: targetExists } = useQuery(useTargetExistsOptions()(event));
  if (event.refType === 'megaphone') {
    const message = t('alerts.event.whisperHint', { name: event.title });
    return <Banner tone="info" icon="chatbubble-outline" message={message} />;
  }
  if (targetExists === false) return <Banner message={t(`alerts.event.gone.${event.refType}`)} />;
  return (
    <Button label={t(`alerts.event.open.${event.refType}`)} onPress={() => openTarget(event)} />
  );
}

/** The text that an event keeps: a megaphone line, or what is left of a target that is gone. */
export function EventText({ event }: { event: AlertEvent }) {
  const navigation = useNavigation();
  const { ruleId } = event;
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <AlertTile kind={event.kind} icon={event.icon} category={event.category} size={56} />
          <View className="flex-1">
            <Text role="heading" variant="title" selectable>
              {event.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinFacts([formatEventSource(event), formatDateTime(event.createdAt)])}
            </Text>
          </View>
        </View>
        <View className="rounded-control bg-surfaceMuted p-3.5">
          <Text selectable>{event.body}</Text>
        </View>
      </Card>
      <TargetStatus event={event} />
      {ruleId && (
        <Button
          variant="outline"
          icon="options-outline"
          label={t('alerts.event.editRule')}
          onPress={() => navigation.navigate('AlertEditor', { ruleId })}
        />
      )}
      <AdBanner placement="detail" />
    </>
  );
}

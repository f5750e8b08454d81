import { memo, useTransition } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AlertTile } from '@/components/alerts/AlertTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEventNavigation } from '@/hooks/useEventNavigation';
import { useTheme } from '@/hooks/useTheme';
import { formatEventSource } from '@/lib/alerts/labels';
import type { AlertEvent } from '@/lib/alerts/types';
import { t } from '@/lib/i18n';
import { joinFacts } from '@/lib/text';
import { formatTimeAgo } from '@/lib/time';

export const EventRow = memo(function EventRow({ event, now }: { event: AlertEvent; now: number }) {
  const { colors } = useTheme();
  const { openEvent } = useEventNavigation();
  const [isOpening, startOpening] = useTransition();
  const footnote = joinFacts([formatEventSource(event), formatTimeAgo(event.createdAt, now)]);
  const labelParts = [!event.read && t('alerts.inbox.unread'), event.title, event.body, footnote];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-busy={isOpening}
      disabled={isOpening}
      onPress={() => startOpening(() => openEvent(event))}
      className="flex-row items-center gap-3 rounded-card bg-surface p-3"
    >
      <AlertTile kind={event.kind} icon={event.icon} category={event.category} />
      <View className="flex-1">
        <Text variant="heading" color={event.read ? 'textMuted' : 'text'} numberOfLines={2}>
          {event.title}
        </Text>
        <Text
          variant={event.read ? 'caption' : 'captionStrong'}
          color={event.read ? 'textMuted' : 'text'}
          numberOfLines={2}
        >
          {event.body}
        </Text>
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      </View>
      <View className="w-5 items-center">
        {isOpening && <ActivityIndicator color={colors.positive} />}
        {!isOpening && !event.read && <View className="h-2.5 w-2.5 rounded-full bg-positive" />}
      </View>
    </Touchable>
  );
});

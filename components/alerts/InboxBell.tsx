import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useUnreadEventCount } from '@/hooks/useAlertEvents';
import { useEventNavigation } from '@/hooks/useEventNavigation';
import { formatUnreadCount } from '@/lib/alerts/labels';
import { t } from '@/lib/i18n';

export function InboxBell() {
  const { openInbox } = useEventNavigation();
  const count = useUnreadEventCount();
  return (
    <View>
      <IconButton
        icon="notifications"
        label={count ? t('alerts.bellWithCount', { count }) : t('alerts.views.inbox')}
        onPress={openInbox}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 min-w-5 items-center rounded-full border-2 border-surface bg-text px-1"
        >
          <Text variant="badge" color="textInverse" maxFontSizeMultiplier={1.1}>
            {formatUnreadCount(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

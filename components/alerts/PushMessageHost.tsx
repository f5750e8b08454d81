import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { useRefreshInbox } from '@/hooks/useAlertEvents';
import { useEventNavigation } from '@/hooks/useEventNavigation';
import { useServices } from '@/hooks/useServices';
import { useSignal } from '@/hooks/useSignals';
import { t } from '@/lib/i18n';
import type { PushMessage } from '@/lib/services/pushGateway';
import { useUserId } from '@/stores/session';

const BANNER_DURATION_MS = 6000;

/** Keeps the Inbox live, opens tapped pushes, and shows a push that arrives in the foreground. */
export function PushMessageHost() {
  const { pushGateway } = useServices();
  const insets = useSafeAreaInsets();
  const isSignedIn = useUserId() !== null;
  const refreshInbox = useRefreshInbox();
  const { openPush } = useEventNavigation();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useSignal((signal) => {
    if (signal.type === 'inboxChanged') void refreshInbox();
  });

  const onMessage = useEffectEvent((push: PushMessage) => {
    // A push that was on its way during sign-out belongs to the previous account.
    if (!isSignedIn) return;
    setMessage(push);
    AccessibilityInfo.announceForAccessibility(`${push.title}, ${push.body}`);
    void refreshInbox();
  });
  const onOpen = useEffectEvent(openPush);
  useEffect(() => pushGateway.onMessage((push) => onMessage(push)), [pushGateway]);
  useEffect(() => pushGateway.onOpen((push) => void onOpen(push)), [pushGateway]);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View
      role="status"
      className="absolute inset-x-1.5 flex-row items-center rounded-card border border-toastBorder bg-tabBar pr-1"
      style={[SHADOWS.floating, { top: insets.top + 2 }]}
    >
      <Touchable
        onPress={() => {
          setMessage(null);
          void openPush(message);
        }}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
          <Icon name="notifications" color="onAccent" />
        </View>
        <View className="flex-1">
          <Text variant="heading" color="onTabBar" numberOfLines={1}>
            {message.title}
          </Text>
          <Text variant="caption" color="onTabBarMuted" numberOfLines={2}>
            {message.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        fill="none"
        color="onTabBarMuted"
        label={t('common.close')}
        onPress={() => setMessage(null)}
      />
    </View>
  );
}

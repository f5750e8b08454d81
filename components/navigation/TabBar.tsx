import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { playTapHaptic } from '@/lib/haptics';
import { t } from '@/lib/i18n';

const TABS = {
  Market: { icon: 'storefront', labelKey: 'common.tabs.market' },
  Alerts: { icon: 'notifications', labelKey: 'common.tabs.alerts' },
  Database: { icon: 'book', labelKey: 'common.tabs.database' },
  Community: { icon: 'chatbubbles', labelKey: 'common.tabs.community' },
  Tools: { icon: 'construct', labelKey: 'common.tabs.tools' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function selectTab(route: (typeof state.routes)[number]): void {
    playTapHaptic();
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      className="flex-row gap-2 bg-background pt-1"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View role="tablist" className="flex-1 flex-row rounded-r-card bg-tabBar px-1">
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof typeof TABS];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'onTabBarMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              className="min-h-[58px] min-w-touch shrink grow items-center justify-center gap-0.5"
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <FittedText variant="tab" color={color} numberOfLines={1}>
                {t(labelKey)}
              </FittedText>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        aria-label={t('common.tabs.account')}
        onPress={() => {
          playTapHaptic();
          navigation.navigate('Account');
        }}
        className="w-[14%] min-w-touch items-center justify-center rounded-l-card bg-tabBar"
      >
        <Icon name="person-circle-outline" size={32} color="onTabBarMuted" />
      </Touchable>
    </View>
  );
}

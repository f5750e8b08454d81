import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface CatalogRowProps {
  tile: ReactNode;
  title: string;
  badge?: ReactNode;
  subtitle: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** The card that stands for an item or a monster in a list. */
export function CatalogRow({ tile, title, badge, subtitle, trailing, onPress }: CatalogRowProps) {
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-surface p-2.5 pr-3.5"
    >
      {tile}
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="heading" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {badge}
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {trailing ?? <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

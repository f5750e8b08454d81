import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';

export const HERO_TILE_SIZE = 88;

interface DetailHeroProps {
  tile: ReactNode;
  name: string;
  subtitle: string;
  badges?: ReactNode;
}

/** The white top of an item or monster page. Its parent has the gutter as padding. */
export function DetailHero({ tile, name, subtitle, badges }: DetailHeroProps) {
  const maxDisplayLength = useIsNarrow() ? 9 : 16;
  return (
    <View className="-mx-gutter -mt-1 flex-row items-center gap-3.5 rounded-b-panel bg-surface px-gutter pb-4 pt-1">
      {tile}
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={name.length > maxDisplayLength ? 'title' : 'display'}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">{badges}</View>
      </View>
    </View>
  );
}

import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatDropOdds, formatDropRate } from '@/lib/catalog/labels';
import type { Drop } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';

export function DropRate({ drop }: { drop: Drop }) {
  const note = drop.isMvpReward ? t('catalog.drops.mvpReward') : formatDropOdds(drop.rate);
  return (
    <View className="items-end">
      <Text variant="heading">{formatDropRate(drop.rate)}</Text>
      {note !== null && (
        <Text variant="caption" color={drop.isMvpReward ? 'positive' : 'textMuted'}>
          {note}
        </Text>
      )}
    </View>
  );
}

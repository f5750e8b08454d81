import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FittedText } from '@/components/ui/FittedText';
import { t } from '@/lib/i18n';
import { formatJobName } from '@/lib/planner/messages';
import { getPointPools, type PointPool } from '@/lib/planner/pointPools';
import type { BuildEditorStore } from '@/stores/buildEditor';

const PointCounter = memo(function PointCounter(props: PointPool & { isOnlyPool: boolean }) {
  const { tierName, usedPoints, totalPoints, isOnlyPool } = props;
  const job = formatJobName(tierName);
  return (
    <View
      accessible
      role="meter"
      aria-label={t('planner.counter', { job, used: usedPoints, total: totalPoints })}
      className="flex-1 justify-end gap-1"
    >
      <View className="flex-row items-baseline justify-between gap-x-1.5">
        <FittedText
          variant="label"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          className="shrink"
        >
          {isOnlyPool ? t('planner.skillPoints') : job}
        </FittedText>
        <FittedText variant="label" color="textMuted" className="shrink-0">
          <FittedText variant="title">{usedPoints}</FittedText> / {totalPoints}
        </FittedText>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-surface">
        <View
          className="h-2 rounded-full bg-accent"
          style={{ width: `${(100 * usedPoints) / Math.max(1, totalPoints)}%` }}
        />
      </View>
    </View>
  );
});

export function PointCounters({ store }: { store: BuildEditorStore }) {
  const tree = useStore(store, (state) => state.tree);
  const build = useStore(store, (state) => state.build);
  const pools = getPointPools(tree, build);
  return (
    <View className="-mt-1 flex-row gap-4 px-0.5 pb-1">
      {pools.map((pool, tier) => (
        <PointCounter key={tier} {...pool} isOnlyPool={pools.length === 1} />
      ))}
    </View>
  );
}

import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';
import { formatListingCount } from '@/lib/market/listingText';
import type { ChartDay } from '@/lib/market/priceChart';
import { formatNumber } from '@/lib/numberFormat';
import { joinFacts } from '@/lib/text';
import { formatDate } from '@/lib/time';

const LEGEND_ENTRIES = [
  { name: 'median', mark: 'h-[3px] w-3 rounded-full bg-positive' },
  { name: 'minimum', mark: 'h-0.5 w-3 border-x-4 border-chartSecondary' },
  { name: 'listings', mark: 'h-2.5 w-1.5 rounded-sm bg-border' },
] as const;

export function ChartLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
      {LEGEND_ENTRIES.map(({ name, mark }) => (
        <View key={name} className="flex-row items-center gap-1.5">
          <View className={mark} />
          <Text variant="caption" color="textMuted">
            {t(`market.history.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The figures of the day under the finger. `fraction` is its position, from 0 to 1. */
export function ChartReadout({
  day: { date, point },
  fraction,
}: {
  day: ChartDay;
  fraction: number;
}) {
  return (
    <View className="absolute -top-1.5 left-0 right-0 flex-row" style={{ pointerEvents: 'none' }}>
      <View style={{ flexGrow: fraction + 0.01 }} />
      <View className="shrink rounded-[10px] bg-tabBar px-2.5 py-1">
        <FittedText variant="caption" color="onTabBarMuted">
          {joinFacts([formatDate(date), point && formatListingCount(point.count)])}
        </FittedText>
        <FittedText variant="captionStrong" color="onTabBar">
          {point
            ? joinFacts([
                formatNumber(point.median),
                t('market.history.low', { price: formatNumber(point.min) }),
              ])
            : t('market.history.noDataOnDay')}
        </FittedText>
      </View>
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

import { useWindowDimensions, View } from 'react-native';

import { PriceChange } from '@/components/prices/PriceChange';
import { Icon } from '@/components/ui/Icon';
import { ItemTile } from '@/components/ui/ItemTile';
import { Price } from '@/components/ui/Price';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import type { PriceHistory } from '@/hooks/usePriceHistory';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { formatItemName } from '@/lib/market/listingText';
import { getChangePercent, judgeTodayPrice } from '@/lib/market/priceTrend';
import { formatNumber, formatOptionalNumber } from '@/lib/numberFormat';
import { formatDate } from '@/lib/time';

// The gutter, the tile and the least that a name can be read in.
const RESERVED_WIDTH = 190;
const PRICE_DIGIT_WIDTH = 15;

const VERDICTS = {
  cheaper: { icon: 'trending-down', fill: 'bg-selected', messageKey: 'market.history.lowerThan' },
  typical: { icon: 'swap-horizontal', fill: 'bg-surface', messageKey: 'market.history.inRange' },
  moreExpensive: {
    icon: 'trending-up',
    fill: 'bg-warningSurface',
    messageKey: 'market.history.higherThan',
  },
} as const;

export function HistoryHeader({ history, server }: { history: PriceHistory; server: GameServer }) {
  const { item, points, today, days } = history;
  const latest = points.at(-1);
  const percent = getChangePercent(points);
  const { width, fontScale } = useWindowDimensions();
  const priceWidth = String(latest?.median ?? '').length * PRICE_DIGIT_WIDTH;
  const isStacked = width / fontScale < RESERVED_WIDTH + priceWidth;

  function getSubtitle(): string {
    if (!latest) return server;
    if (latest.date === today) return t('market.history.medianToday', { server });
    return t('market.history.medianOn', { server, date: formatDate(latest.date) });
  }

  const priceBlock = latest && (
    <View
      className={
        isStacked ? 'flex-row flex-wrap items-center justify-between gap-x-2' : 'items-end'
      }
    >
      <Price value={latest.median} size="medium" />
      {percent !== null && (
        <PriceChange
          percent={percent}
          label={t('market.history.changeInDays', { percent: Math.abs(percent), count: days })}
        />
      )}
    </View>
  );
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2.5">
        <ItemTile icon={item.icon} category={item.category} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {formatItemName(item.name, item.slots)}
          </Text>
          <Text variant="caption" color="textMuted">
            {getSubtitle()}
          </Text>
        </View>
        {!isStacked && priceBlock}
      </View>
      {isStacked && priceBlock}
    </View>
  );
}

/** The period's figures, and how today compares with it. */
export function HistorySummary({ history }: { history: PriceHistory }) {
  const { points, today, days, referencePrice } = history;
  const verdict = judgeTodayPrice(points, today);
  return (
    <>
      <StatRow
        stats={[
          {
            label: t('market.history.periodLow', { count: days }),
            value: formatNumber(Math.min(...points.map(({ min }) => min))),
          },
          { label: t('market.history.usual'), value: formatOptionalNumber(referencePrice) },
          {
            label: t('market.history.peakMedian'),
            value: formatNumber(Math.max(...points.map(({ median }) => median))),
          },
        ]}
      />
      {verdict && (
        <View
          className={`flex-row items-center gap-3.5 rounded-card p-4 ${VERDICTS[verdict.kind].fill}`}
        >
          <Icon name={VERDICTS[verdict.kind].icon} size={24} />
          <View className="flex-1">
            <Text variant="heading">{t(`market.history.verdicts.${verdict.kind}`)}</Text>
            <Text variant="caption">
              {t(VERDICTS[verdict.kind].messageKey, {
                dayCount: verdict.dayCount,
                count: verdict.earlierDayCount,
              })}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

import { View } from 'react-native';

import { PriceChange } from '@/components/prices/PriceChange';
import { Icon } from '@/components/ui/Icon';
import { ItemTile } from '@/components/ui/ItemTile';
import { Panel } from '@/components/ui/Panel';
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

const VERDICTS = {
  cheaper: { icon: 'trending-down', messageKey: 'market.history.lowerThan' },
  typical: { icon: 'swap-horizontal', messageKey: 'market.history.inRange' },
  moreExpensive: { icon: 'trending-up', messageKey: 'market.history.higherThan' },
} as const;

export function HistoryHeader({ history, server }: { history: PriceHistory; server: GameServer }) {
  const { item, points, today, days } = history;
  const latest = points.at(-1);
  const percent = getChangePercent(points);

  function getSubtitle(): string {
    if (!latest) return server;
    if (latest.date === today) return t('market.history.medianToday', { server });
    return t('market.history.medianOn', { server, date: formatDate(latest.date) });
  }

  return (
    <View className="flex-row items-center gap-2.5">
      <ItemTile icon={item.icon} category={item.category} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <Text variant="heading" numberOfLines={1}>
            {formatItemName(item.name, item.slots)}
          </Text>
          <Text variant="caption" color="textMuted">
            {getSubtitle()}
          </Text>
        </View>
        {latest && (
          <View className="items-end">
            <Price value={latest.median} size="medium" />
            {percent !== null && (
              <PriceChange
                percent={percent}
                label={t('market.history.changeInDays', {
                  percent: Math.abs(percent),
                  count: days,
                })}
              />
            )}
          </View>
        )}
      </View>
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
        <Panel className="flex-row items-center gap-3.5 p-4">
          <View>
            <Icon name={VERDICTS[verdict.kind].icon} size={24} />
          </View>
          <View className="flex-1">
            <Text variant="heading">{t(`market.history.verdicts.${verdict.kind}`)}</Text>
            <Text variant="caption">
              {t(VERDICTS[verdict.kind].messageKey, {
                dayCount: verdict.dayCount,
                count: verdict.earlierDayCount,
              })}
            </Text>
          </View>
        </Panel>
      )}
    </>
  );
}

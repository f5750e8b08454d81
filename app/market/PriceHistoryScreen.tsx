import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { HistoryHeader, HistorySummary } from '@/components/prices/HistorySummary';
import { PriceChart } from '@/components/prices/PriceChart';
import { VariantPicker } from '@/components/prices/VariantPicker';
import { WatchButton } from '@/components/prices/WatchButton';
import { AdBanner } from '@/components/ui/AdBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useOpenAlertEditor } from '@/hooks/useOpenAlertEditor';
import { usePriceHistory, type HistoryDays } from '@/hooks/usePriceHistory';
import { t } from '@/lib/i18n';

const PERIODS: HistoryDays[] = [7, 30, 90];
const MIN_CHART_POINTS = 2;

export function PriceHistoryScreen({ route, navigation }: ScreenProps<'PriceHistory'>) {
  const { server, itemId, refine = 0, hasCards = false } = route.params;
  const openAlertEditor = useOpenAlertEditor();
  const [days, setDays] = useState<HistoryDays>(30);
  const query = usePriceHistory(itemId, { server, days, refine, hasCards });
  // A period or variant that fails to load must not take the pickers away.
  const [loadedHistory, setLoadedHistory] = useState(query.data);
  if (query.data && query.data !== loadedHistory) setLoadedHistory(query.data);
  const item = loadedHistory?.item;
  const headerHistory = query.data ?? (loadedHistory && { ...loadedHistory, points: [] });
  const chartHistory = query.data && query.data.points.length >= MIN_CHART_POINTS && query.data;

  return (
    <Screen
      title={t('market.history.title')}
      actions={item && <WatchButton server={server} itemId={itemId} name={item.name} />}
      header={headerHistory && <HistoryHeader history={headerHistory} server={server} />}
      footer={
        item && (
          <>
            <Button
              variant="outline"
              label={t('market.history.seeListings')}
              onPress={() =>
                navigation.navigate('ItemListings', { server, itemId, refine: refine || undefined })
              }
              className="flex-1"
            />
            <Button
              label={t('market.createAlert')}
              onPress={() =>
                openAlertEditor({
                  type: 'listing',
                  server,
                  keyword: item.name,
                  itemId,
                  minRefine: refine || undefined,
                })
              }
              className="flex-1"
            />
          </>
        )
      }
    >
      <ScrollBody refreshControl={useRefreshControl(query.refetch)}>
        {loadedHistory && (
          <VariantPicker
            variants={loadedHistory.variants}
            value={{ refine, hasCards }}
            onChange={navigation.setParams}
          />
        )}
        <Card>
          <SegmentedControl
            fill="muted"
            label={t('market.history.period')}
            options={PERIODS.map((count) => ({
              value: count,
              label: t('market.history.days', { count }),
            }))}
            value={days}
            onChange={setDays}
          />
          <QueryContent
            query={query}
            skeleton={
              <Skeleton>
                <SkeletonBlock className="h-72" />
              </Skeleton>
            }
          >
            {() =>
              chartHistory ? (
                <PriceChart history={chartHistory} />
              ) : (
                <EmptyState
                  icon="analytics-outline"
                  title={t('market.history.notEnoughData')}
                  message={t('market.history.notEnoughDataHint')}
                />
              )
            }
          </QueryContent>
        </Card>
        {chartHistory && <HistorySummary history={chartHistory} />}
        <Text variant="caption" color="textMuted" className="px-3 text-center">
          {t('market.history.askingPrices')}
        </Text>
        <AdBanner placement="detail" />
      </ScrollBody>
    </Screen>
  );
}

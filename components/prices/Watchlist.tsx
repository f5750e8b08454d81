import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PriceChange } from '@/components/prices/PriceChange';
import { Sparkline } from '@/components/prices/Sparkline';
import { WatchButton } from '@/components/prices/WatchButton';
import { Icon } from '@/components/ui/Icon';
import { ItemTile } from '@/components/ui/ItemTile';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Price } from '@/components/ui/Price';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useItemPrices } from '@/hooks/useItemPrices';
import type { Schemas } from '@/lib/api/client';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import { formatItemName, formatListingCount } from '@/lib/market/listingText';
import { useWatchlists } from '@/stores/watchlist';

const MIN_WIDTH_WITH_INLINE_SPARKLINE = 360;
const LONG_PRICE = 100_000_000;

function PriceTrend({ overview }: { overview: Schemas['ItemOverview'] }) {
  const { width, fontScale } = useWindowDimensions();
  const { sparkline, changePercent, lowestPrice } = overview;
  const isWide =
    width / fontScale >= MIN_WIDTH_WITH_INLINE_SPARKLINE && (lowestPrice ?? 0) < LONG_PRICE;
  const chart = <Sparkline values={sparkline} isRise={(changePercent ?? 0) > 0} />;
  return (
    <>
      {isWide && chart}
      <View className="min-w-[84px] items-end">
        {lowestPrice !== null && <Price value={lowestPrice} />}
        <View className="flex-row items-center gap-1">
          {!isWide && chart}
          {changePercent !== null && <PriceChange percent={changePercent} />}
        </View>
      </View>
    </>
  );
}

/** Replaces `PriceTrend` under the name, where a long price would leave the name no width. */
function StackedPrice({ overview }: { overview: Schemas['ItemOverview'] }) {
  const { changePercent, lowestPrice } = overview;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      {lowestPrice !== null && <Price value={lowestPrice} />}
      {changePercent !== null && <PriceChange percent={changePercent} />}
    </View>
  );
}

export function Watchlist({ server }: { server: GameServer }) {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const isNarrow = useIsNarrow();
  const items = useWatchlists((lists) => lists[server]);
  const { data: prices } = useItemPrices(
    server,
    items.map(({ itemId }) => itemId),
  );
  const editAction = {
    label: t(isEditing ? 'common.done' : 'common.edit'),
    onPress: () => setIsEditing(!isEditing),
  };

  if (items.length === 0) {
    return (
      <View>
        <SectionHeader title={t('prices.watchlist.title')} />
        <View className="flex-row items-center gap-3 rounded-card bg-surface p-3.5">
          <Icon name="star-outline" size={22} color="textMuted" />
          <Text variant="caption" color="textMuted" className="flex-1">
            {t('prices.watchlist.empty')}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View>
      <SectionHeader title={t('prices.watchlist.title')} action={editAction} />
      <ListGroup>
        {items.map(({ itemId, name }) => {
          const overview = prices?.[itemId];
          const isStacked = isNarrow && (overview?.lowestPrice ?? 0) >= LONG_PRICE;
          return (
            <ListRow
              key={itemId}
              leading={
                overview ? (
                  <ItemTile icon={overview.icon} category={overview.category} size={40} />
                ) : (
                  <SkeletonBlock className="h-10 w-10" />
                )
              }
              title={overview ? formatItemName(overview.name, overview.slots) : name}
              subtitle={
                overview &&
                (overview.listingCount > 0
                  ? formatListingCount(overview.listingCount)
                  : t('prices.watchlist.notOnSale'))
              }
              detail={overview && isStacked && <StackedPrice overview={overview} />}
              trailing={
                isEditing ? (
                  <WatchButton server={server} itemId={itemId} name={name} fill="muted" />
                ) : (
                  overview && !isStacked && <PriceTrend overview={overview} />
                )
              }
              onPress={
                isEditing
                  ? undefined
                  : () => navigation.navigate('ItemListings', { server, itemId })
              }
            />
          );
        })}
      </ListGroup>
    </View>
  );
}

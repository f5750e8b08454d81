import { View } from 'react-native';

import { RefineBadge } from '@/components/market/RefineBadge';
import { ItemTile } from '@/components/ui/ItemTile';
import { Price } from '@/components/ui/Price';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { t } from '@/lib/i18n';
import { formatItemName, type Listing } from '@/lib/market/listingText';
import { formatNumber } from '@/lib/numberFormat';
import { formatTimeAgo } from '@/lib/time';

const HERO_CLASSES = '-mx-gutter -mt-1 rounded-b-panel bg-surface px-gutter pb-4';

// A longer name or price would be cramped beside the tile, so the price moves under both.
const MAX_INLINE_NAME_LENGTH = 24;
const MAX_INLINE_PRICE = 99_999_999;
const MAX_NARROW_INLINE_PRICE = 9_999_999;

function PriceFacts({ listing }: { listing: Listing }) {
  const now = useCurrentTime();
  const { price, quantity, server, seenAt, soldOut } = listing;
  return (
    <View>
      <Price value={price} size="large" color={soldOut ? 'textMuted' : 'text'} />
      <Text variant="caption" color="textMuted">
        {t('market.listing.facts', {
          quantity: formatNumber(quantity),
          server,
          time: formatTimeAgo(seenAt, now),
        })}
      </Text>
    </View>
  );
}

export function ListingHero({ listing }: { listing: Listing }) {
  const maxInlinePrice = useIsNarrow() ? MAX_NARROW_INLINE_PRICE : MAX_INLINE_PRICE;
  const { itemName, catalogName, slots, price } = listing;
  const isStacked = itemName.length > MAX_INLINE_NAME_LENGTH || price > maxInlinePrice;
  return (
    <View className={`gap-2 ${HERO_CLASSES}`}>
      <View className="flex-row items-center gap-3.5">
        <ItemTile icon={listing.icon} category={listing.category} size={isStacked ? 64 : 88} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <RefineBadge refine={listing.refine} />
            <Text role="heading" variant="title" className="max-w-full">
              {formatItemName(itemName, slots)}
            </Text>
          </View>
          {catalogName && catalogName !== itemName ? (
            <Text variant="caption" color="textMuted">
              {catalogName}
            </Text>
          ) : null}
          {!isStacked && <PriceFacts listing={listing} />}
        </View>
      </View>
      {isStacked && <PriceFacts listing={listing} />}
    </View>
  );
}

export function ListingHeroSkeleton() {
  return (
    <View className={`flex-row items-center gap-3.5 ${HERO_CLASSES}`}>
      <SkeletonBlock className="h-[88px] w-[88px]" />
      <View className="flex-1 gap-3">
        <SkeletonBlock className="h-4 w-1/2" />
        <SkeletonBlock className="h-6 w-2/3" />
        <SkeletonBlock className="h-3 w-5/6" />
      </View>
    </View>
  );
}

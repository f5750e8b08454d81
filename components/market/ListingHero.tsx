import { View } from 'react-native';

import { RefineBadge } from '@/components/market/RefineBadge';
import { ItemTile } from '@/components/ui/ItemTile';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { t } from '@/lib/i18n';
import { formatItemName, type Listing } from '@/lib/market/listingText';
import { formatNumber } from '@/lib/numberFormat';
import { formatTimeAgo } from '@/lib/time';

const LONG_PRICE = 100_000_000;

export function ListingHero({ listing }: { listing: Listing }) {
  const now = useCurrentTime();
  const { itemName, catalogName, slots, price, quantity, server, seenAt, soldOut } = listing;
  return (
    <View className="-mx-gutter -mt-1 flex-row items-center gap-3.5 rounded-b-panel bg-surface px-gutter pb-4">
      <ItemTile icon={listing.icon} category={listing.category} size={88} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <RefineBadge refine={listing.refine} />
          <Text role="heading" variant="title" className="shrink">
            {formatItemName(itemName, slots)}
          </Text>
        </View>
        {catalogName && catalogName !== itemName ? (
          <Text variant="caption" color="textMuted">
            {catalogName}
          </Text>
        ) : null}
        <Price
          value={price}
          size={price < LONG_PRICE ? 'large' : 'medium'}
          color={soldOut ? 'textMuted' : 'text'}
        />
        <Text variant="caption" color="textMuted">
          {t('market.listing.facts', {
            quantity: formatNumber(quantity),
            server,
            time: formatTimeAgo(seenAt, now),
          })}
        </Text>
      </View>
    </View>
  );
}

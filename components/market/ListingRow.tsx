import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PriceBadge } from '@/components/market/PriceBadge';
import { RefineBadge } from '@/components/market/RefineBadge';
import { ItemTile } from '@/components/ui/ItemTile';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { t } from '@/lib/i18n';
import { describeListing, formatMapName, type Listing } from '@/lib/market/listingText';
import { joinFacts } from '@/lib/text';
import { formatAge } from '@/lib/time';

// The gutter and the row's padding, tile and gaps.
const RESERVED_WIDTH = 114;
const SLOT_MARK_WIDTH = 10;
const REFINE_BADGE_WIDTH = 36;
const NAME_CHARACTER_WIDTH = 8.5;
const MIN_VISIBLE_NAME_LENGTH = 12;
const PRICE_DIGIT_WIDTH = 12;

/** The width, at a font scale of 1, of the refine badge, the start of the name and the price. */
function estimateTitleWidth({ refine, itemName, price }: Listing): number {
  return (
    (refine > 0 ? REFINE_BADGE_WIDTH : 0) +
    Math.min(itemName.length, MIN_VISIBLE_NAME_LENGTH) * NAME_CHARACTER_WIDTH +
    String(price).length * PRICE_DIGIT_WIDTH
  );
}

function SlotMarks({ count, filled }: { count: number; filled: number }) {
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('market.row.slots', { count, filled })}
      className="flex-row gap-0.5"
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`h-2.5 w-[7px] rounded-sm border ${index < filled ? 'border-filledSlot bg-filledSlot' : 'border-borderStrong'}`}
        />
      ))}
    </View>
  );
}

function ListingRowContent({ listing }: { listing: Listing }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { width, fontScale } = useWindowDimensions();
  const { server, id, itemName, price, stallTitle, map } = listing;
  const isNarrow = useIsNarrow();
  const slotMarks = <SlotMarks count={listing.slots} filled={listing.cards.length} />;
  const titleWidth = width - RESERVED_WIDTH - (isNarrow ? 0 : listing.slots * SLOT_MARK_WIDTH);
  const hasRoomForPrice = estimateTitleWidth(listing) * fontScale <= titleWidth;

  return (
    <Touchable
      testID="listing-row"
      onPress={() => navigation.navigate('Listing', { server, listingId: id })}
      className="flex-row gap-2.5 rounded-card bg-surface p-3"
    >
      <ItemTile icon={listing.icon} category={listing.category} />
      <View className="flex-1 gap-px">
        <View className={hasRoomForPrice ? 'flex-row items-center justify-between gap-2' : ''}>
          <View className="shrink flex-row items-center gap-1.5">
            <RefineBadge refine={listing.refine} />
            <Text variant="heading" numberOfLines={1} className="shrink">
              {itemName}
            </Text>
            {!isNarrow && slotMarks}
          </View>
          <Price value={price} />
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          {isNarrow && slotMarks}
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {describeListing(listing)}
          </Text>
          <PriceBadge listing={listing} />
        </View>
        <View className="flex-row gap-2">
          <Text variant="caption" color="textMuted" numberOfLines={1} className="shrink">
            {stallTitle || t('market.listing.untitledStall')}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            className="-ml-1 max-w-[40%] shrink-0"
          >
            {map && `· ${formatMapName(map)}`}
          </Text>
          <Text variant="caption" color="textMuted" className="ml-auto shrink-0">
            {joinFacts([server, formatAge(listing.seenAt, now)])}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

// Each search returns new objects, so an unchanged listing is recognized by its content.
const ListingRow = memo(
  ListingRowContent,
  (previous, next) => replaceEqualDeep(previous.listing, next.listing) === previous.listing,
);

export function renderListingRow(listing: Listing): ReactElement {
  return <ListingRow listing={listing} />;
}

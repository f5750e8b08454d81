import { View } from 'react-native';

import { renderListingRow } from '@/components/market/ListingRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useListingSearch } from '@/hooks/useListingSearch';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';

const ROW_COUNT = 5;

/** Draws nothing without listings: the price card above it shows loading, errors and "none". */
export function CheapestListings({ server, itemId }: { server: GameServer; itemId: number }) {
  const { query } = useListingSearch({ server, itemId, sort: 'price' }, () => true);
  const listings = query.data?.pages[0]?.items.slice(0, ROW_COUNT) ?? [];
  if (listings.length === 0) return null;
  return (
    <View className="-mt-2.5">
      <SectionHeader title={t('catalog.market.cheapest')} />
      <View className="gap-2">
        {listings.map((listing) => (
          <View key={listing.id}>{renderListingRow(listing)}</View>
        ))}
      </View>
    </View>
  );
}

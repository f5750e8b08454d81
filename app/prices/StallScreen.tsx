import type { ScreenProps } from '@/app/navigation/stack';
import { renderListingRow } from '@/components/market/ListingRow';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemTile } from '@/components/ui/ItemTile';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { useListing, useStallListings } from '@/hooks/useListings';
import { t } from '@/lib/i18n';
import { formatLocation, getListingKey } from '@/lib/market/listingText';
import { joinFacts } from '@/lib/text';

export function StallScreen({ route, navigation }: ScreenProps<'Stall'>) {
  const { server, listingId } = route.params;
  const listing = useListing(server, listingId).data;
  return (
    <Screen
      title={t('prices.stall.title')}
      header={
        listing && (
          <ListRow
            leading={<ItemTile icon="shop" category="other" />}
            title={listing.stallTitle || t('market.listing.untitledStall')}
            subtitle={joinFacts([listing.sellerName, server, formatLocation(listing)])}
          />
        )
      }
    >
      <PagedList
        hasAds
        query={useStallListings(server, listingId)}
        getKey={getListingKey}
        renderRow={renderListingRow}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            title={t('prices.stall.empty')}
            message={t('prices.stall.emptyHint')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

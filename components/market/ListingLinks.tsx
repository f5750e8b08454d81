import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '@/components/ui/ListRow';
import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';
import { formatLocation } from '@/lib/market/listingText';
import { joinFacts } from '@/lib/text';

/** The listing's stall, its seller and its item, each with the screen that says more. */
export function ListingLinks({ listing }: { listing: Schemas['ListingDetail'] }) {
  const navigation = useNavigation();
  const {
    server,
    id,
    itemId,
    itemName,
    stallTitle,
    sellerName,
    stallListingCount: count,
  } = listing;
  return (
    <ListGroup>
      <ListRow
        icon="storefront-outline"
        title={stallTitle || t('market.listing.untitledStall')}
        subtitle={joinFacts([
          formatLocation(listing),
          count > 0 && t('market.listing.moreItems', { count }),
        ])}
        onPress={
          count > 0 ? () => navigation.navigate('Stall', { server, listingId: id }) : undefined
        }
      />
      {sellerName ? (
        <ListRow
          icon="shield-checkmark-outline"
          title={sellerName}
          subtitle={t('market.listing.checkSeller')}
          onPress={() => navigation.navigate('NameCheck', { name: sellerName, server })}
        />
      ) : null}
      <ListRow
        icon="book-outline"
        title={t('market.listing.itemInfo')}
        onPress={() => navigation.navigate('Item', { itemId, name: itemName, server })}
      />
    </ListGroup>
  );
}

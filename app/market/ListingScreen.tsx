import type { ScreenProps } from '@/app/navigation/stack';
import { ListingAttributes } from '@/components/market/ListingAttributes';
import { ListingHero, ListingHeroSkeleton } from '@/components/market/ListingHero';
import { ListingLinks } from '@/components/market/ListingLinks';
import { ListingNotice } from '@/components/market/ListingNotice';
import { PricePositionCard } from '@/components/market/PricePositionCard';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { WatchButton } from '@/components/prices/WatchButton';
import { AdBanner } from '@/components/ui/AdBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton, SkeletonCard } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useListing } from '@/hooks/useListings';
import { useOpenAlertEditor } from '@/hooks/useOpenAlertEditor';
import { useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/lib/api/errors';
import { t } from '@/lib/i18n';
import { createShareText, formatRefinedName, type Listing } from '@/lib/market/listingText';
import { showErrorToast } from '@/stores/toast';

export function ListingScreen({ route, navigation }: ScreenProps<'Listing'>) {
  const { server, listingId } = route.params;
  const { shareSheet } = useServices();
  const openAlertEditor = useOpenAlertEditor();
  const query = useListing(server, listingId);
  const listing = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  function renderActions(shown: Listing) {
    return (
      <>
        <IconButton
          icon="share-outline"
          fill="muted"
          label={t('common.share')}
          onPress={() => shareSheet.shareText(createShareText(shown)).catch(showErrorToast)}
        />
        <WatchButton server={server} itemId={shown.itemId} name={shown.itemName} fill="muted" />
      </>
    );
  }

  function renderFooter({ itemId, itemName, refine, hasCards, cards }: Listing) {
    return (
      <>
        <Button
          variant="outline"
          label={t('market.history.title')}
          onPress={() =>
            navigation.navigate('PriceHistory', {
              server,
              itemId,
              refine,
              hasCards: hasCards ?? cards.length > 0,
            })
          }
          className="shrink grow"
        />
        <Button
          label={t('market.listing.createAlert')}
          onPress={() =>
            openAlertEditor({
              type: 'listing',
              server,
              keyword: itemName,
              itemId,
              minRefine: refine || undefined,
            })
          }
          className="shrink grow"
        />
      </>
    );
  }

  return (
    <Screen
      tone="surface"
      title={t('market.listing.title')}
      actions={listing && renderActions(listing)}
      footer={listing && renderFooter(listing)}
    >
      <ScrollBody refreshControl={useRefreshControl(query.refetch)}>
        {listing && <ListingHero listing={listing} />}
        <QueryContent
          query={query}
          skeleton={
            <>
              {!listing && <ListingHeroSkeleton />}
              <Skeleton count={3}>
                <SkeletonCard />
              </Skeleton>
            </>
          }
          notFoundState={
            <EmptyState
              icon="time-outline"
              title={t('market.listing.soldOut')}
              message={t('market.listing.removedHint')}
              action={{ label: t('common.back'), onPress: navigation.goBack }}
            />
          }
        >
          {(detail) => (
            <>
              <ListingNotice listing={detail} />
              {detail.pricePosition && (
                <PricePositionCard
                  name={formatRefinedName(detail.itemName, detail.refine)}
                  price={detail.price}
                  hasCards={detail.hasCards === true}
                  position={detail.pricePosition}
                />
              )}
              <ListingAttributes listing={detail} />
              <ListingLinks listing={detail} />
              <AdBanner placement="detail" />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

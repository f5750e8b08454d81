import { Banner } from '@/components/ui/Banner';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { t } from '@/lib/i18n';
import type { Listing } from '@/lib/market/listingText';
import { formatPrice } from '@/lib/numberFormat';
import { formatTimeAgo } from '@/lib/time';

/** The most important status of a listing: sold out, an outlier or a deal. */
export function ListingNotice({ listing }: { listing: Listing }) {
  const now = useCurrentTime();
  const { soldOut, seenAt, isOutlier, discountPercent, referencePrice } = listing;
  if (soldOut) {
    return (
      <Banner
        icon="time-outline"
        message={t('market.listing.soldOutHint', { time: formatTimeAgo(seenAt, now) })}
      />
    );
  }
  if (isOutlier) return <Banner message={t('market.listing.outlier')} />;
  if (discountPercent === null || referencePrice === null) return null;
  const message = t('market.listing.deal', {
    percent: discountPercent,
    price: formatPrice(referencePrice),
  });
  return <Banner tone="info" icon="pricetag-outline" message={message} />;
}

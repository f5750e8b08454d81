import { Badge } from '@/components/ui/Badge';
import { describeOutlier, type Listing } from '@/lib/market/listingText';

/** Marks a deal or an outlier. */
export function PriceBadge({ listing }: { listing: Listing }) {
  if (listing.isOutlier) return <Badge tone="warning" label={describeOutlier(listing)} />;
  if (listing.discountPercent === null) return null;
  return <Badge label={`−${listing.discountPercent}%`} />;
}

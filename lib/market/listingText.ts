/** The wording of listings, shared by rows, detail pages and shared text. */

import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';
import { formatNumber, formatPrice, formatSignedNumber } from '@/lib/numberFormat';
import { joinFacts } from '@/lib/text';

export type Listing = Schemas['ListingRow'];

export function getListingKey(listing: Listing): string {
  return `${listing.server}:${listing.id}`;
}

export function formatListingCount(count: number): string {
  return t('market.listingCount', { count, total: formatNumber(count) });
}

export function formatItemName(name: string, slots: number): string {
  return slots > 0 ? `${name} [${slots}]` : name;
}

export function formatRefinedName(name: string, refine: number): string {
  return refine > 0 ? `+${refine} ${name}` : name;
}

export function formatListingName({ itemName, slots, refine }: Listing): string {
  return formatRefinedName(formatItemName(itemName, slots), refine);
}

/** Capitalizes a town's code. Other codes, such as `prt_fild08`, are what players type. */
export function formatMapName(map: string): string {
  return /^[a-z]+$/.test(map) ? map.charAt(0).toUpperCase() + map.slice(1) : map;
}

/** Gives what is known of the stall's map and coordinates, or an empty string. */
export function formatLocation({ map, x, y }: Pick<Listing, 'map' | 'x' | 'y'>): string {
  const coordinates = x !== null && y !== null && `${x}, ${y}`;
  return [map && formatMapName(map), coordinates].filter(Boolean).join(' ');
}

function countNames(names: string[]): string[] {
  return [...new Set(names)].map((name) => {
    const count = names.filter((other) => other === name).length;
    return count > 1 ? `${name} ×${count}` : name;
  });
}

function formatOption({ name, value }: Listing['options'][number]): string {
  return value === null ? name : `${name} ${formatSignedNumber(value)}`;
}

function listAdditions({ cards, enchants, options }: Listing): string[] {
  return [...countNames(cards.map((card) => card.name)), ...enchants, ...options.map(formatOption)];
}

/** A row's second line: what sets this listing apart from others of its item. */
export function describeListing(listing: Listing): string {
  const additions = listAdditions(listing);
  if (additions.length > 0) return additions.join(', ');
  if (listing.slots === 0)
    return t('market.row.quantity', { quantity: formatNumber(listing.quantity) });
  return t(listing.hasDetails ? 'market.row.noCards' : 'market.row.detailsPending');
}

export function describeOutlier({ price, referencePrice }: Listing): string {
  if (referencePrice === null) return t('market.row.unusual');
  return t(price < referencePrice ? 'market.row.unusuallyLow' : 'market.row.unusuallyHigh');
}

export function createShareText(listing: Listing): string {
  return [
    `${formatListingName(listing)}: ${formatPrice(listing.price)}`,
    listAdditions(listing).join(', '),
    joinFacts([listing.server, listing.stallTitle, listing.sellerName, formatLocation(listing)]),
    t('market.listing.sharedBy'),
  ]
    .filter(Boolean)
    .join('\n');
}

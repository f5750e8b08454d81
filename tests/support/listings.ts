import type { SearchPage } from '@/hooks/useListingSearch';
import type { Listing } from '@/lib/market/listingText';

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  const now = new Date().toISOString();
  return {
    id: '1',
    server: 'RO',
    itemId: 985,
    itemName: 'Elunium',
    catalogName: 'Elunium',
    category: 'other',
    icon: 'ore',
    refine: 0,
    slots: 0,
    grade: null,
    hasDetails: true,
    cards: [],
    enchants: [],
    options: [],
    makerName: null,
    hasCards: false,
    price: 12_000,
    quantity: 1,
    stallTitle: 'Ores',
    sellerName: null,
    map: 'prontera',
    x: 152,
    y: 98,
    firstSeenAt: now,
    seenAt: now,
    soldOut: false,
    referencePrice: null,
    discountPercent: null,
    isOutlier: false,
    ...overrides,
  };
}

export function buildSearchPage(items: Listing[], overrides: Partial<SearchPage> = {}): SearchPage {
  const price = items[0]?.price ?? null;
  return {
    items,
    nextCursor: null,
    summary: { count: items.length, min: price, median: price, max: price },
    isCrawlPending: false,
    source: {},
    matchedItems: [],
    matchedItemCount: 0,
    didYouMean: null,
    ...overrides,
  };
}

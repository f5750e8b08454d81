import type { Schemas } from '@/lib/api/client';

export type PricesByItemId = Record<
  number,
  Pick<Schemas['ItemOverview'], 'lowestPrice'> | undefined
>;

/** Returns undefined for an item that is not on sale. */
export function getLowestPrice(prices: PricesByItemId, itemId: number): number | undefined {
  return prices[itemId]?.lowestPrice ?? undefined;
}

export interface OutfitTotal {
  /** The sum over the items that are on sale. */
  price: number;
  unlistedCount: number;
}

export function calculateOutfitTotal(itemIds: number[], prices: PricesByItemId): OutfitTotal {
  const listedPrices = itemIds.flatMap((itemId) => getLowestPrice(prices, itemId) ?? []);
  return {
    price: listedPrices.reduce((sum, price) => sum + price, 0),
    unlistedCount: itemIds.length - listedPrices.length,
  };
}

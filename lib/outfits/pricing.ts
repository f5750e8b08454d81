/** The lowest current price by item id. An item that is not on sale has no entry. */
export type PricesByItemId = Record<number, number>;

export interface OutfitTotal {
  /** The sum over the items that are on sale. */
  price: number;
  unlistedCount: number;
}

export function calculateOutfitTotal(itemIds: number[], prices: PricesByItemId): OutfitTotal {
  const listedPrices = itemIds.flatMap((itemId) => prices[itemId] ?? []);
  return {
    price: listedPrices.reduce((sum, price) => sum + price, 0),
    unlistedCount: itemIds.length - listedPrices.length,
  };
}

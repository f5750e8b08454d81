import type { UseQueryResult } from '@tanstack/react-query';

import { useMarketQuery } from '@/hooks/useMarketQuery';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import type { GameServer } from '@/lib/gameServer';

export type ItemPrices = Record<number, Schemas['ItemOverview'] | undefined>;

/** The lowest price, listing count and 7-day trend of up to 100 items, by item id. */
export function useItemPrices(server: GameServer, itemIds: number[]): UseQueryResult<ItemPrices> {
  const api = useApi();
  const query = { server, itemIds: [...new Set(itemIds)].sort((a, b) => a - b) };
  return useMarketQuery<ItemPrices>(server, {
    queryKey: ['market', server, 'itemPrices', query.itemIds],
    queryFn: async ({ signal }) => {
      const { items } = await unwrapResponse(
        api.GET('/market/items', { params: { query }, signal }),
      );
      return Object.fromEntries(items.map((item) => [item.itemId, item]));
    },
    enabled: itemIds.length > 0,
    // Known prices stay up while a changed list loads, but never another server's.
    placeholderData: (data, previousQuery) =>
      previousQuery?.queryKey[1] === server ? data : undefined,
  });
}

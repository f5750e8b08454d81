import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMarketQuery } from '@/hooks/useMarketQuery';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse } from '@/lib/api/client';
import { CURSOR_PAGING, type Page } from '@/lib/api/paging';
import type { ItemCategory } from '@/lib/catalog/types';
import type { GameServer } from '@/lib/gameServer';
import type { Listing } from '@/lib/market/listingText';

const TOP_DEAL_COUNT = 8;

export function useTopDeals(server: GameServer): UseQueryResult<Page<Listing>> {
  const api = useApi();
  const query = { server, limit: TOP_DEAL_COUNT };
  return useMarketQuery(server, {
    queryKey: ['market', server, 'topDeals'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/deals', { params: { query }, signal })),
  });
}

export function useDeals(
  server: GameServer,
  category: ItemCategory | undefined,
): UseInfiniteQueryResult<InfiniteData<Page<Listing>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['market', server, 'deals', category],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/deals', { params: { query: { server, category, cursor } }, signal }),
      ),
    ...CURSOR_PAGING,
  });
}

import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMarketQuery } from '@/hooks/useMarketQuery';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import { CURSOR_PAGING, type Page } from '@/lib/api/paging';
import type { GameServer } from '@/lib/gameServer';
import type { Listing } from '@/lib/market/listingText';

export function useListing(
  server: GameServer,
  listingId: string,
): UseQueryResult<Schemas['ListingDetail']> {
  const api = useApi();
  const params = { path: { listing_id: listingId }, query: { server } };
  return useMarketQuery(server, {
    queryKey: ['market', server, 'listing', listingId],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/listings/{listing_id}', { params, signal })),
  });
}

/** The other listings of the stall that sells `listingId`. */
export function useStallListings(
  server: GameServer,
  listingId: string,
): UseInfiniteQueryResult<InfiniteData<Page<Listing>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['market', server, 'stall', listingId],
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { path: { listing_id: listingId }, query: { server, cursor } };
      return unwrapResponse(api.GET('/listings/{listing_id}/stall', { params, signal }));
    },
    ...CURSOR_PAGING,
  });
}

import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import { CURSOR_PAGING, type Page } from '@/lib/api/paging';
import type { GameServer } from '@/lib/gameServer';

export type MegaphoneLine = Schemas['MegaphoneLine'];

export function useMegaphones(
  server: GameServer,
  q: string,
): UseInfiniteQueryResult<InfiniteData<Page<MegaphoneLine>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['market', server, 'megaphones', q],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/megaphones', { params: { query: { server, q, cursor } }, signal })),
    placeholderData: keepPreviousData,
    ...CURSOR_PAGING,
  });
}

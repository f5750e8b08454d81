import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import type { GameServer } from '@/lib/gameServer';

export interface PriceCheckQuery {
  server: GameServer;
  itemId: number;
  refine: number;
  cardIds: number[];
}

export function usePriceCheck(query: PriceCheckQuery): UseQueryResult<Schemas['PriceCheck']> {
  const api = useApi();
  return useQuery({
    queryKey: ['market', query.server, 'priceCheck', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/market/price-check', { params: { query }, signal })),
  });
}

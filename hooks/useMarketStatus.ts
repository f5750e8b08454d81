import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { useMarketQuery } from '@/hooks/useMarketQuery';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import type { GameServer } from '@/lib/gameServer';

// A crawl that changes nothing sends no signal, but still renews the data's age.
const REFETCH_INTERVAL_MS = 30_000;

export function useMarketStatus(server: GameServer): UseQueryResult<Schemas['MarketStatus']> {
  const api = useApi();
  return useMarketQuery(server, {
    queryKey: ['market', server, 'status'],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/market/status', { params: { query: { server } }, signal })),
    refetchInterval: useIsFocused() && REFETCH_INTERVAL_MS,
  });
}

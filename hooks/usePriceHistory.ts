import { hashKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import type { GameServer } from '@/lib/gameServer';

export type HistoryDays = Schemas['HistoryDays'];
export type PriceVariant = Pick<Schemas['PriceVariant'], 'refine' | 'hasCards'>;
/** `days` is the period that the points were requested for. */
export type PriceHistory = Schemas['PriceHistory'] & { days: HistoryDays };

export function usePriceHistory(
  itemId: number,
  query: PriceVariant & { server: GameServer; days: HistoryDays },
): UseQueryResult<PriceHistory> {
  const api = useApi();
  const params = { path: { item_id: itemId }, query };
  const variantKey = ['market', query.server, 'history', itemId, query.refine, query.hasCards];
  return useQuery({
    queryKey: [...variantKey, query.days],
    queryFn: async ({ signal }) => ({
      ...(await unwrapResponse(api.GET('/items/{item_id}/history', { params, signal }))),
      days: query.days,
    }),
    // The chart stays up while another period loads, but never under another variant's label.
    placeholderData: (data, previousQuery) =>
      previousQuery && hashKey(previousQuery.queryKey.slice(0, -1)) === hashKey(variantKey)
        ? data
        : undefined,
  });
}

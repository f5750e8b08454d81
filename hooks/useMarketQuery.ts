import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useMarketChange } from '@/hooks/useMarketChange';
import type { GameServer } from '@/lib/gameServer';

/** A query that is fetched again when the market of `server` changes. */
export function useMarketQuery<Data>(
  server: GameServer,
  options: UseQueryOptions<Data>,
): UseQueryResult<Data> {
  const query = useQuery(options);
  useMarketChange(server, () => {
    if (query.isEnabled) void query.refetch({ cancelRefetch: false });
  });
  return query;
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/hooks/useServices';
import { unwrapResponse } from '@/lib/api/client';
import type { CatalogItem } from '@/lib/catalog/types';

/** An item of the server's catalog, which is larger than the bundled one after an import. */
export function useServerItem(itemId: number): UseQueryResult<CatalogItem> {
  const api = useApi();
  return useQuery({
    queryKey: ['serverItem', itemId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/items/{item_id}', { params: { path: { item_id: itemId } }, signal }),
      ),
  });
}

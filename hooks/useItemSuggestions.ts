import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import type { GameServer } from '@/lib/gameServer';

const SUGGESTION_COUNT = 5;

interface SuggestionOptions {
  server: GameServer;
  text: string;
  category?: Schemas['ItemCategory'];
}

/** Items of the catalog and of live listings whose name has `text`. Empty on any failure. */
export function useItemSuggestions({
  server,
  text,
  category,
}: SuggestionOptions): Schemas['ListedItem'][] {
  const api = useApi();
  const query = { server, q: useDebouncedValue(text.trim()), category, limit: SUGGESTION_COUNT };
  const { data } = useQuery({
    queryKey: ['itemSuggestions', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/market/suggestions', { params: { query }, signal })),
    enabled: query.q !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
  return text.trim() && query.q && data ? data.items : [];
}

import {
  hashKey,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useMarketChange } from '@/hooks/useMarketChange';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import { CURSOR_PAGING } from '@/lib/api/paging';
import type { ItemCategory } from '@/lib/catalog/types';
import type { GameServer } from '@/lib/gameServer';
import type { ListingSort, SearchFilters } from '@/lib/market/searchFilters';

const CRAWL_POLL_INTERVAL_MS = 3000;

export type SearchPage = Schemas['ListingSearchPage'];
export type SearchData = InfiniteData<SearchPage>;

export interface SearchParameters extends SearchFilters {
  server: GameServer;
  q?: string;
  category?: ItemCategory;
  itemId?: number;
  sort: ListingSort;
}

export interface ListingSearch {
  query: UseInfiniteQueryResult<SearchData>;
  /** Defined while newer results wait for the user. Call it to show them. */
  showNewResults?: () => void;
}

function hasSameRows(page: SearchPage, otherPage: SearchPage): boolean {
  const describeRows = ({ items }: SearchPage): string => items.map(({ id }) => id).join();
  return describeRows(page) === describeRows(otherPage);
}

/**
 * Searches listings and follows the market. Changed rows replace the shown ones at once only
 * while `isListIdle()`; otherwise they wait behind `showNewResults`.
 */
export function useListingSearch(
  parameters: SearchParameters,
  isListIdle: () => boolean,
): ListingSearch {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['market', parameters.server, 'search', parameters];
  const [update, setUpdate] = useState<{ keyHash: string; page: SearchPage }>();

  function fetchPage(cursor?: string, signal?: AbortSignal): Promise<SearchPage> {
    return unwrapResponse(
      api.GET('/listings', { params: { query: { ...parameters, cursor } }, signal }),
    );
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    ...CURSOR_PAGING,
    // A return to the app reconnects the socket, which goes through `checkForUpdate`.
    refetchOnWindowFocus: false,
    // A crawl that finds nothing sends no signal, so "Checking stalls" needs a poll to end.
    refetchInterval: ({ state }) => {
      const page = state.data?.pages[0];
      return page?.isCrawlPending && page.items.length === 0 ? CRAWL_POLL_INTERVAL_MS : false;
    },
  });

  function replacePages(page: SearchPage): void {
    queryClient.setQueryData<SearchData>(queryKey, { pages: [page], pageParams: [undefined] });
    setUpdate(undefined);
  }

  async function checkForUpdate(): Promise<void> {
    const page = await fetchPage();
    const data = queryClient.getQueryData<SearchData>(queryKey);
    const [shownPage, ...laterPages] = data?.pages ?? [];
    if (!data || !shownPage?.items.length || isListIdle()) return replacePages(page);
    if (!hasSameRows(page, shownPage)) {
      return setUpdate({ keyHash: hashKey(queryKey), page });
    }
    queryClient.setQueryData<SearchData>(queryKey, { ...data, pages: [page, ...laterPages] });
    setUpdate(undefined);
  }

  // The shown results stay if the check fails, and the API client reports the outage.
  useMarketChange(parameters.server, () => void checkForUpdate().catch(() => {}));

  const isUpdateWaiting =
    update?.keyHash === hashKey(queryKey) &&
    query.data?.pages[0] !== undefined &&
    !hasSameRows(update.page, query.data.pages[0]);
  return { query, showNewResults: isUpdateWaiting ? () => replacePages(update.page) : undefined };
}

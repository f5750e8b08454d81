import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Options of `useInfiniteQuery` for the API's `{items, nextCursor}` lists. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

export function getItemId(item: { id: string }): string {
  return item.id;
}

/** Joins the pages. A row that moved between pages while they loaded appears once. */
export function flattenPages<Item>(
  data: InfiniteData<Page<Item>> | undefined,
  getKey: (item: Item) => string,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

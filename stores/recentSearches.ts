import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { normalizeText } from '@/lib/text';
import { createPersistOptions } from '@/stores/persistence';

const MAX_RECENT_SEARCHES = 8;

interface RecentSearches {
  queries: string[];
}

export const useRecentSearches = create<RecentSearches>()(
  persist((): RecentSearches => ({ queries: [] }), createPersistOptions('recentSearches')),
);

export function addRecentSearch(query: string): void {
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) return;
  useRecentSearches.setState(({ queries }) => {
    const others = queries.filter((other) => normalizeText(other) !== normalizedQuery);
    return { queries: [query.trim(), ...others].slice(0, MAX_RECENT_SEARCHES) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ queries: [] });
}

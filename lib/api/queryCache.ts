/** The query client, and the part of its cache that survives a restart. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { hasErrorCode } from '@/lib/api/errors';
import { version } from '@/package.json';

const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
// Android's AsyncStorage cannot read a value of over 2 MB.
const MAX_PERSISTED_QUERIES = 40;

type PersistedQuery = DehydratedState['queries'][number];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request fails at once while offline, in place of pausing; recovery refetches.
      // Queries are never collected, because collection also removes their persisted pages.
      queries: { networkMode: 'always', retry: false, staleTime: 10_000, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first page of a query's last good data, and drops a later failure. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const firstPage = isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  // Invalidated, so that a restart fetches it again however recently it was stored.
  const changes = { data: firstPage, status: 'success', error: null, isInvalidated: true } as const;
  return { ...query, state: { ...query.state, ...changes } };
}

function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERIES)
    .map(trimQuery);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const PERSIST_OPTIONS: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'stallwatch.queryCache',
    serialize: serializeCache,
  }),
  maxAge: MAX_AGE_MS,
  // Another app version may expect other response shapes.
  buster: version,
  dehydrateOptions: {
    // Content that was deleted or hidden must not return after an offline restart.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined &&
      !hasErrorCode(state.error, 'not_found') &&
      meta?.persist !== false,
  },
};

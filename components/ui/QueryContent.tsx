import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '@/components/ui/EmptyState';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { Skeleton } from '@/components/ui/Skeleton';
import { hasErrorCode } from '@/lib/api/errors';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactElement;
  notFoundState?: ReactElement;
}

/** Draws a query's data with the Offline chip, or else its loading or error state. */
export function QueryContent<Data>(props: QueryContentProps<Data>) {
  const { query, children, skeleton = <Skeleton count={4} />, notFoundState } = props;
  const errorState = <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  // Content that was deleted or hidden must not live on in the cache.
  if (hasErrorCode(query.error, 'not_found')) return notFoundState ?? errorState;
  if (query.data === undefined) return query.isError ? errorState : skeleton;
  return (
    <>
      <OfflineChip hasFailedRefresh={query.isError} />
      {children(query.data)}
    </>
  );
}

import { dehydrate } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import { createQueryClient, PERSIST_OPTIONS } from '@/lib/api/queryCache';

async function listPersistedQueries(refetchError: ApiError) {
  const client = createQueryClient();
  const queryKey = ['post'];
  client.setQueryData(queryKey, { title: 'Where to farm Elunium' });
  await client.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(refetchError),
    staleTime: 0,
  });
  return dehydrate(client, PERSIST_OPTIONS.dehydrateOptions).queries;
}

it('persists data whose refetch could not connect', async () => {
  expect(await listPersistedQueries(new ApiError(0, { code: 'network' }))).toHaveLength(1);
});

it('does not persist data that the server no longer has', async () => {
  expect(await listPersistedQueries(new ApiError(404, { code: 'not_found' }))).toHaveLength(0);
});

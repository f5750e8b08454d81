import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useDoubleTapSafeMutation } from '@/hooks/useCommunityMutation';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import { CURSOR_PAGING, type Page } from '@/lib/api/paging';

export function useBlockedUsers(): UseInfiniteQueryResult<InfiniteData<Page<Schemas['Author']>>> {
  const api = useApi();
  const { accountKey, isSignedIn } = useAccountScope();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...accountKey, 'blocks'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/blocks', { params: { query: { cursor } }, signal })),
    enabled: isSignedIn,
  });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useDoubleTapSafeMutation((id) =>
    unwrapResponse(api.DELETE('/blocks/{id}', { params: { path: { id } } })),
  );
}

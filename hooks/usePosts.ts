import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useCommunityMutation } from '@/hooks/useCommunityMutation';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse } from '@/lib/api/client';
import { CURSOR_PAGING, type Page } from '@/lib/api/paging';
import { buildPostContent, type PostForm } from '@/lib/community/postForm';
import type { Board, Post } from '@/lib/community/types';
import type { GameServer } from '@/lib/gameServer';
import type { PostDraft } from '@/stores/communityDrafts';

// Posts carry their whole body, and the first page of each board is stored on the phone.
const PAGE_SIZE = 20;

export function usePosts(board: Board, searchText: string) {
  const api = useApi();
  const { accountKey, isSignedIn } = useAccountScope();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...accountKey, 'posts', board, searchText],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/posts', {
          params: { query: { board, q: searchText, cursor, limit: PAGE_SIZE } },
          signal,
        }),
      ),
    enabled: isSignedIn,
    meta: { persist: searchText === '' },
  });
}

/** Starts from a list's copy of the post, so that it opens at once and also offline. */
export function usePost(postId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { accountKey, isSignedIn } = useAccountScope();
  return useQuery({
    queryKey: [...accountKey, 'post', postId],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/posts/{postId}', { params: { path: { postId } }, signal })),
    enabled: isSignedIn,
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: [...accountKey, 'posts'] })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find((post) => post.id === postId),
    staleTime: 0,
  });
}

export function useNameCheck(name: string, server: GameServer) {
  const api = useApi();
  const { accountKey, isSignedIn } = useAccountScope();
  return useQuery({
    queryKey: [...accountKey, 'nameCheck', server, name],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/name-checks', { params: { query: { name, server } }, signal })),
    enabled: isSignedIn,
    meta: { persist: false },
  });
}

export function useCreatePost() {
  const api = useApi();
  return useCommunityMutation((draft: PostDraft) => {
    const { board, idempotencyKey } = draft;
    const body = { ...buildPostContent(draft), board, idempotencyKey };
    return unwrapResponse(api.POST('/posts', { body }));
  });
}

export function useUpdatePost(postId: string) {
  const api = useApi();
  return useCommunityMutation((form: PostForm) =>
    unwrapResponse(
      api.PUT('/posts/{postId}', { params: { path: { postId } }, body: buildPostContent(form) }),
    ),
  );
}

export function useDeletePost() {
  const api = useApi();
  return useCommunityMutation((postId: string) =>
    unwrapResponse(api.DELETE('/posts/{postId}', { params: { path: { postId } } })),
  );
}

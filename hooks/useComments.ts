import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useCommunityMutation } from '@/hooks/useCommunityMutation';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse } from '@/lib/api/client';
import { CURSOR_PAGING } from '@/lib/api/paging';
import type { PostComment } from '@/lib/community/types';
import type { CommentDraft } from '@/stores/communityDrafts';

/** Newest first: each further page holds earlier comments. */
export function useComments(postId: string) {
  const api = useApi();
  const { accountKey, isSignedIn } = useAccountScope();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...accountKey, 'comments', postId],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/posts/{postId}/comments', {
          params: { path: { postId }, query: { cursor } },
          signal,
        }),
      ),
    enabled: isSignedIn,
    // A comment's notification opens the post, which must then show that comment.
    staleTime: 0,
  });
}

export function useCreateComment(postId: string) {
  const api = useApi();
  return useCommunityMutation((body: CommentDraft) =>
    unwrapResponse(api.POST('/posts/{postId}/comments', { params: { path: { postId } }, body })),
  );
}

export function useDeleteComment() {
  const api = useApi();
  return useCommunityMutation(({ id: commentId, postId }: PostComment) =>
    unwrapResponse(
      api.DELETE('/posts/{postId}/comments/{commentId}', {
        params: { path: { postId, commentId } },
      }),
    ),
  );
}

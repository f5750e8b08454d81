import { useInfiniteQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useCommunityMutation, useDoubleTapSafeMutation } from '@/hooks/useCommunityMutation';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import { CURSOR_PAGING, type Page } from '@/lib/api/paging';
import type { ContentTarget } from '@/lib/community/types';

type PageRequest = { params: { query: { cursor?: string } }; signal: AbortSignal };

function useModerationList<Item>(
  listName: string,
  fetchPage: (request: PageRequest) => Promise<Page<Item>>,
) {
  const { accountKey, isSignedIn } = useAccountScope();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...accountKey, 'moderation', listName],
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchPage({ params: { query: { cursor } }, signal }),
    enabled: isSignedIn,
    staleTime: 0,
    // The lists hold hidden content, which is not stored on the phone.
    meta: { persist: false },
  });
}

export function useReportCases() {
  const api = useApi();
  return useModerationList('reports', (request) =>
    unwrapResponse(api.GET('/moderation/reports', request)),
  );
}

export function useBans() {
  const api = useApi();
  return useModerationList('bans', (request) =>
    unwrapResponse(api.GET('/moderation/bans', request)),
  );
}

export function useModerationActions() {
  const api = useApi();
  return useModerationList('actions', (request) =>
    unwrapResponse(api.GET('/moderation/actions', request)),
  );
}

export function useSetContentState({ type: targetType, id: targetId }: ContentTarget) {
  const api = useApi();
  return useDoubleTapSafeMutation((state: Schemas['ContentState']) =>
    unwrapResponse(
      api.PATCH('/moderation/content/{targetType}/{targetId}', {
        params: { path: { targetType, targetId } },
        body: { state },
      }),
    ),
  );
}

export function useDismissCase() {
  const api = useApi();
  return useDoubleTapSafeMutation((caseId: string) =>
    unwrapResponse(
      api.POST('/moderation/reports/{caseId}/dismissal', { params: { path: { caseId } } }),
    ),
  );
}

export function useImposeBan(userId: string) {
  const api = useApi();
  return useCommunityMutation((days: number) =>
    unwrapResponse(
      api.PUT('/moderation/bans/{userId}', { params: { path: { userId } }, body: { days } }),
    ),
  );
}

export function useRevokeBan() {
  const api = useApi();
  return useDoubleTapSafeMutation((userId: string) =>
    unwrapResponse(api.DELETE('/moderation/bans/{userId}', { params: { path: { userId } } })),
  );
}

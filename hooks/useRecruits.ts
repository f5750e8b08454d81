import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useCommunityMutation, useDoubleTapSafeMutation } from '@/hooks/useCommunityMutation';
import { useApi } from '@/hooks/useServices';
import { useSignal } from '@/hooks/useSignals';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import { CURSOR_PAGING, type Page } from '@/lib/api/paging';
import type { operations } from '@/lib/api/schema';
import type { JoinRequest, Recruit } from '@/lib/recruitment/recruit';

export type RecruitFilters = NonNullable<operations['listRecruits']['parameters']['query']>;

function useRecruitScope(): { recruitsKey: unknown[]; isSignedIn: boolean } {
  const { accountKey, isSignedIn } = useAccountScope();
  return { recruitsKey: [...accountKey, 'recruits'], isSignedIn };
}

export function useRecruits(
  filters: RecruitFilters,
): UseInfiniteQueryResult<InfiniteData<Page<Recruit>>> {
  const api = useApi();
  const { recruitsKey, isSignedIn } = useRecruitScope();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...recruitsKey, 'list', filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/recruits', { params: { query: { ...filters, cursor } }, signal })),
    enabled: isSignedIn,
  });
}

export function useRecruit(recruitId: string): UseQueryResult<Recruit> {
  const api = useApi();
  const { recruitsKey, isSignedIn } = useRecruitScope();
  return useQuery({
    queryKey: [...recruitsKey, recruitId],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/recruits/{recruitId}', { params: { path: { recruitId } }, signal })),
    enabled: isSignedIn,
  });
}

/** The requests to a recruit. Only its owner can read them. */
export function useJoinRequests(
  recruitId: string,
): UseInfiniteQueryResult<InfiniteData<Page<JoinRequest>>> {
  const api = useApi();
  const { recruitsKey, isSignedIn } = useRecruitScope();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...recruitsKey, recruitId, 'joinRequests'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/recruits/{recruitId}/join-requests', {
          params: { path: { recruitId }, query: { cursor, limit: 100 } },
          signal,
        }),
      ),
    enabled: isSignedIn,
  });
}

export function useRefreshRecruits(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { recruitsKey } = useRecruitScope();
  return () => queryClient.invalidateQueries({ queryKey: recruitsKey });
}

/** Requests and answers reach the Inbox, so its signal refreshes recruits too. Mount it once. */
export function useLiveRecruits(): void {
  const refreshRecruits = useRefreshRecruits();
  useSignal((signal) => {
    if (signal.type === 'inboxChanged') void refreshRecruits();
  });
}

export function useCreateRecruit(): UseMutationResult<Recruit, Error, Schemas['RecruitCreate']> {
  const api = useApi();
  return useDoubleTapSafeMutation((body) => unwrapResponse(api.POST('/recruits', { body })));
}

export function useCloseRecruit(): UseMutationResult<Recruit, Error, string> {
  const api = useApi();
  return useCommunityMutation((recruitId) =>
    unwrapResponse(
      api.PATCH('/recruits/{recruitId}', {
        params: { path: { recruitId } },
        body: { state: 'closed' },
      }),
    ),
  );
}

export function useRequestToJoin(recruitId: string): UseMutationResult<JoinRequest, Error, string> {
  const api = useApi();
  return useDoubleTapSafeMutation((characterName) =>
    unwrapResponse(
      api.POST('/recruits/{recruitId}/join-requests', {
        params: { path: { recruitId } },
        body: { characterName },
      }),
    ),
  );
}

export function useAnswerJoinRequest(
  joinRequestId: string,
): UseMutationResult<JoinRequest, Error, Schemas['JoinRequestAnswer']['state']> {
  const api = useApi();
  return useDoubleTapSafeMutation((state) =>
    unwrapResponse(
      api.PATCH('/join-requests/{joinRequestId}', {
        params: { path: { joinRequestId } },
        body: { state },
      }),
    ),
  );
}

export function useWithdrawJoinRequest(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useCommunityMutation((joinRequestId) =>
    unwrapResponse(
      api.DELETE('/join-requests/{joinRequestId}', { params: { path: { joinRequestId } } }),
    ),
  );
}

import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccountQueryKey, useAccountScope } from '@/hooks/useAccountScope';
import { useLocale } from '@/hooks/useLocale';
import { useApi } from '@/hooks/useServices';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import { useIsOffline } from '@/stores/connection';
import { useUserId } from '@/stores/session';

export type Account = Schemas['Account'];

export function getProfileQueryKey(userId: string | null): readonly unknown[] {
  return [...getAccountQueryKey(userId), 'profile'];
}

/** The signed-in user's own account. A guest has no data. */
export function useAccount(): UseQueryResult<Account> {
  const api = useApi();
  const userId = useUserId();
  return useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: ({ signal }) => unwrapResponse(api.GET('/me', { signal })),
    enabled: userId !== null,
  });
}

export function useUpdateAccount(): UseMutationResult<Account, Error, Schemas['AccountUpdate']> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { accountKey } = useAccountScope();
  return useMutation({
    // Each reply holds the whole account, so updates run one at a time.
    scope: { id: 'profile' },
    mutationFn: (body) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: (account, changes) => {
      // The updater form stores nothing if the session ended during the request.
      queryClient.setQueryData(getProfileQueryKey(account.id), (cached) => cached && account);
      if (changes.nickname) void queryClient.invalidateQueries({ queryKey: accountKey });
    },
  });
}

/** Tells the server the app's language, in which it writes notifications. Mount it once. */
export function useAccountLocaleSync(): void {
  const locale = useLocale();
  const isOffline = useIsOffline();
  const { data: account, dataUpdatedAt } = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();
  const isOutOfSync = account !== undefined && account.locale !== locale;

  // `dataUpdatedAt` retries a failed update after the next refetch.
  useEffect(() => {
    if (isOutOfSync && !isOffline) updateAccount({ locale });
  }, [isOutOfSync, isOffline, locale, updateAccount, dataUpdatedAt]);
}

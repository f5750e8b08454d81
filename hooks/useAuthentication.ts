import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getProfileQueryKey, type Account } from '@/hooks/useAccount';
import { useApi, useServices } from '@/hooks/useServices';
import { unwrapResponse } from '@/lib/api/client';
import { getLocale } from '@/lib/i18n';
import { revokeSession, startSession } from '@/stores/session';

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email) =>
      unwrapResponse(api.POST('/auth/codes', { body: { email, locale: getLocale() } })),
  });
}

export function useSignIn(): UseMutationResult<Account, Error, { email: string; code: string }> {
  const { api, tokenStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (credentials) => {
      const { token, user } = await unwrapResponse(
        api.POST('/auth/tokens', { body: { ...credentials, locale: getLocale() } }),
      );
      queryClient.setQueryData(getProfileQueryKey(user.id), user);
      await startSession(tokenStore, { token, userId: user.id });
      return user;
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, tokenStore } = useServices();
  return useMutation({
    mutationFn: () =>
      revokeSession(tokenStore, 'signedOut', () =>
        unwrapResponse(api.DELETE('/auth/tokens/current')),
      ),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, tokenStore } = useServices();
  return useMutation({
    mutationFn: () => revokeSession(tokenStore, 'deleted', () => unwrapResponse(api.DELETE('/me'))),
  });
}

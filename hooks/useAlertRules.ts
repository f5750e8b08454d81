import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { updatePushPermission } from '@/hooks/usePushRegistration';
import { useApi, useServices } from '@/hooks/useServices';
import { DuplicateRuleError, findDuplicateRule } from '@/lib/alerts/duplicateRule';
import { MAX_STORED_RULES, type AlertConditions } from '@/lib/alerts/types';
import { unwrapResponse, type Schemas } from '@/lib/api/client';
import { CURSOR_PAGING } from '@/lib/api/paging';

export function useAlertRules() {
  const api = useApi();
  const { accountKey, isSignedIn } = useAccountScope();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...accountKey, 'alertRules'],
    queryFn: ({ pageParam: cursor, signal }) => {
      const query = { cursor, limit: MAX_STORED_RULES };
      return unwrapResponse(api.GET('/alert-rules', { params: { query }, signal }));
    },
    enabled: isSignedIn,
  });
}

/** Returns a function that refreshes the rules, also of an account that signs in later. */
export function useRefreshAlertRules(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[2] === 'alertRules' });
}

/** A mutation that refreshes the rules, and asks for push permission on the first save. */
function useRuleSaveMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const { pushGateway } = useServices();
  const refreshRules = useRefreshAlertRules();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      void updatePushPermission(pushGateway);
      return refreshRules();
    },
    // A duplicate, a deleted rule and a lost reply can each mean that the list is out of date.
    onError: () => void refreshRules(),
  });
}

/** Creates a rule, or changes the one with `ruleId`. It can fail with a `DuplicateRuleError`. */
export function useSaveAlertRule(ruleId: string | undefined) {
  const api = useApi();
  return useRuleSaveMutation(async (body: Schemas['AlertRuleCreate']) => {
    // The cache lacks a rule whose reply was lost, and one that another phone has just created.
    const query = { limit: MAX_STORED_RULES };
    const { items } = await unwrapResponse(api.GET('/alert-rules', { params: { query } }));
    const otherRules = items.filter(({ id }) => id !== ruleId);
    const duplicate = findDuplicateRule(otherRules, body);
    if (duplicate) throw new DuplicateRuleError(duplicate);
    return unwrapResponse(
      ruleId
        ? api.PATCH('/alert-rules/{rule_id}', { params: { path: { rule_id: ruleId } }, body })
        : api.POST('/alert-rules', { body }),
    );
  });
}

/** Creates all the rules or none. */
export function useCreateAlertRules() {
  const api = useApi();
  return useRuleSaveMutation((rules: AlertConditions[]) =>
    unwrapResponse(api.POST('/alert-rules/batch', { body: { rules } })),
  );
}

export function useToggleAlertRule(ruleId: string) {
  const api = useApi();
  const params = { path: { rule_id: ruleId } };
  return useMutation({
    mutationFn: (enabled: boolean) =>
      unwrapResponse(api.PATCH('/alert-rules/{rule_id}', { params, body: { enabled } })),
    // Quick taps reach the server in order.
    scope: { id: ruleId },
    onSettled: useRefreshAlertRules(),
  });
}

export function useDeleteAlertRule() {
  const api = useApi();
  return useMutation({
    mutationFn: (ruleId: string) =>
      unwrapResponse(
        api.DELETE('/alert-rules/{rule_id}', { params: { path: { rule_id: ruleId } } }),
      ),
    onSettled: useRefreshAlertRules(),
  });
}

/** Counts the live listings that a listing or outfit rule matches. */
export function useMatchCount({ type, ...conditions }: AlertConditions) {
  const api = useApi();
  const query = { ...conditions, isCostumeOnly: type === 'outfit' };
  return useQuery({
    queryKey: ['matchCount', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/market/match-count', { params: { query }, signal })),
    select: ({ count }) => count,
    gcTime: 0,
    meta: { persist: false },
  });
}

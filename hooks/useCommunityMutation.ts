import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { ApiError } from '@/lib/api/errors';

// The cache is out of date: a ban began, or the content was deleted, hidden or reviewed.
const STALE_CACHE_STATUSES = [403, 404, 409];
// The longest time between the two presses of a double tap.
const DOUBLE_TAP_MS = 500;

/**
 * A mutation that refetches the account's data afterwards. One write can change boards, name
 * checks, recruits, the Inbox and the moderation lists, so no narrower key is safe.
 */
export function useCommunityMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const { accountKey } = useAccountScope();
  return useMutation({
    mutationFn,
    onSettled(_result, error) {
      if (!error || (error instanceof ApiError && STALE_CACHE_STATUSES.includes(error.status))) {
        void queryClient.invalidateQueries({ queryKey: accountKey });
      }
    },
  });
}

/**
 * A community mutation whose result moves another button under the finger, such as the next row's.
 * It stays pending for at least `DOUBLE_TAP_MS`, so that a second tap meets a disabled button.
 */
export function useDoubleTapSafeMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  return useCommunityMutation((variables) => {
    const minimumDuration = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    return mutationFn(variables).finally(() => minimumDuration);
  });
}

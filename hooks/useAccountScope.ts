import { useUserId } from '@/stores/session';

export function getAccountQueryKey(userId: string | null): readonly ['account', string | null] {
  return ['account', userId];
}

/**
 * Member queries start their key with `accountKey` and run only when `isSignedIn`. One account's
 * data is then never shown to another, and is removed from the cache when the session ends.
 */
export function useAccountScope(): {
  accountKey: ReturnType<typeof getAccountQueryKey>;
  isSignedIn: boolean;
} {
  const userId = useUserId();
  return { accountKey: getAccountQueryKey(userId), isSignedIn: userId !== null };
}

import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOffline } from '@/stores/connection';

/** The end of the account's ban, or null when none is active. */
export function useBanEnd(): string | null {
  const bannedUntil = useAccount().data?.bannedUntil;
  const now = useCurrentTime();
  return bannedUntil && Date.parse(bannedUntil) > now ? bannedUntil : null;
}

/** False while posting, commenting and reporting would fail: offline, or banned. */
export function useCanWrite(): boolean {
  const isOffline = useIsOffline();
  const banEnd = useBanEnd();
  return !isOffline && banEnd === null;
}

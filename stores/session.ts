/** Who is signed in. The token is kept in the `TokenStore`, and the user id beside it. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { hasErrorCode } from '@/lib/api/errors';
import { createEmitter } from '@/lib/emitter';
import type { TokenStore } from '@/lib/services/tokenStore';

const USER_ID_KEY = 'stallwatch.userId';

export interface Session {
  token: string;
  userId: string;
}

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

/** Stores that hold an account's data subscribe here to clear it. */
export const sessionEndEmitter = createEmitter<{ userId: string; reason: SessionEndReason }>();

let isRevoking = false;

export function useUserId(): string | null {
  return useSessionStore((state) => state.session?.userId ?? null);
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}

export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  // iOS keeps the keychain after an uninstall, so a token without a user id is ignored.
  const [token, userId] = await Promise.all([
    tokenStore.getToken(),
    AsyncStorage.getItem(USER_ID_KEY),
  ]);
  useSessionStore.setState({ session: token && userId ? { token, userId } : null });
}

export async function startSession(tokenStore: TokenStore, session: Session): Promise<void> {
  try {
    await tokenStore.setToken(session.token);
    await AsyncStorage.setItem(USER_ID_KEY, session.userId);
  } catch {
    // The sign-in code is already spent, so with full storage the session lasts until a restart.
  }
  useSessionStore.setState({ session });
}

export async function endSession(tokenStore: TokenStore, reason: SessionEndReason): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session || (reason === 'expired' && isRevoking)) return;
  useSessionStore.setState({ session: null });
  sessionEndEmitter.emit({ userId: session.userId, reason });
  await Promise.all([tokenStore.deleteToken(), AsyncStorage.removeItem(USER_ID_KEY)]);
}

/**
 * Ends the session after `sendRequest` revoked it on the server. The socket can report that
 * revocation before the reply arrives, and this must not count as an expiry.
 */
export async function revokeSession(
  tokenStore: TokenStore,
  reason: Exclude<SessionEndReason, 'expired'>,
  sendRequest: () => Promise<unknown>,
): Promise<void> {
  isRevoking = true;
  try {
    await sendRequest().finally(() => (isRevoking = false));
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    // A dead token completes a sign-out, but it deleted nothing: the user must sign in first.
    if (reason === 'deleted') {
      await endSession(tokenStore, 'expired');
      throw error;
    }
  }
  await endSession(tokenStore, reason);
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/lib/api/errors';
import {
  endSession,
  getSessionToken,
  revokeSession,
  sessionEndEmitter,
  startSession,
} from '@/stores/session';

const tokenStore = { getToken: jest.fn(), setToken: jest.fn(), deleteToken: jest.fn() };
let reasons: string[];
sessionEndEmitter.subscribe(({ reason }) => reasons.push(reason));

beforeEach(async () => {
  reasons = [];
  await startSession(tokenStore, { token: 'token-1', userId: 'user-1' });
});

it('reports a deletion although the socket closes before the reply', async () => {
  await revokeSession(tokenStore, 'deleted', () => endSession(tokenStore, 'expired'));

  expect(reasons).toEqual(['deleted']);
});

it('reports an expiry when a dead token deleted nothing', async () => {
  const deletion = revokeSession(tokenStore, 'deleted', () => Promise.reject(new ApiError(401)));

  await expect(deletion).rejects.toMatchObject({ code: 'unauthorized' });
  expect(reasons).toEqual(['expired']);
});

it('completes a sign-out with a dead token', async () => {
  await revokeSession(tokenStore, 'signedOut', () => Promise.reject(new ApiError(401)));

  expect(reasons).toEqual(['signedOut']);
});

it('keeps the session when the request fails', async () => {
  const signOut = revokeSession(tokenStore, 'signedOut', () => Promise.reject(new ApiError(500)));

  await expect(signOut).rejects.toMatchObject({ status: 500 });
  expect(reasons).toEqual([]);
});

it('starts a session although the storage is full', async () => {
  await endSession(tokenStore, 'signedOut');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await startSession(tokenStore, { token: 'token-2', userId: 'user-2' });

  expect(getSessionToken()).toBe('token-2');
});

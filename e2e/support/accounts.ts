import { randomBytes, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createApi, unwrapResponse } from '@/e2e/support/api';
import { APP_URL, MAILBOX_URL } from '@/e2e/support/urls';
import type { ApiClient } from '@/lib/api/client';
import { getLocale } from '@/lib/i18n';

export interface TestUser {
  id: string;
  email: string;
  nickname: string;
  token: string;
  /** A client that is signed in as this user. */
  api: ApiClient;
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  const response = await fetch(`${MAILBOX_URL}/codes/${email}`);
  return (await response.json()).code;
}

/** Signs in through the API with the mailed code. A new account gets a chosen nickname. */
export async function createUser({
  email = createEmail(),
  nickname = `Player${randomBytes(3).toString('hex')}`,
} = {}): Promise<TestUser> {
  const guestApi = createApi({ 'X-Forwarded-For': `127.${randomBytes(3).join('.')}` });
  const locale = getLocale();
  await unwrapResponse(guestApi.POST('/auth/codes', { body: { email, locale } }));
  const code = await readSignInCode(email);
  const { token, user } = await unwrapResponse(
    guestApi.POST('/auth/tokens', { body: { email, code, locale } }),
  );
  const api = createApi({ Authorization: `Bearer ${token}` });
  const account = user.hasChosenNickname
    ? user
    : await unwrapResponse(api.PATCH('/me', { body: { nickname } }));
  return { id: user.id, email, nickname: account.nickname, token, api };
}

/** Stores the user's session on the phone. Open the app with `page.goto` afterwards. */
export async function storeSession(page: Page, user: TestUser): Promise<void> {
  await page.goto(`${APP_URL}/metadata.json`);
  await page.evaluate(
    ({ id, token }) => {
      localStorage.setItem('stallwatch.userId', id);
      localStorage.setItem('stallwatch.dev.token', token);
    },
    { id: user.id, token: user.token },
  );
}

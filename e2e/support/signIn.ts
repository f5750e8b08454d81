import { expect, type Locator, type Page } from '@playwright/test';

import { createEmail, readSignInCode } from '@/e2e/support/accounts';
import { t } from '@/lib/i18n';

export function getCodeCells(page: Page): Locator {
  return page.getByRole('textbox', { name: t('account.code.digit') });
}

/** Submits `email` on the open sign-in screen, and returns the mailed code. */
export async function requestCodeThroughScreen(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: t('account.signIn.email') }).fill(email);
  await page.getByRole('button', { name: t('account.signIn.sendCode') }).click();
  await expect(getCodeCells(page).first()).toBeVisible();
  return readSignInCode(email);
}

/** Completes the open sign-in screen, skipping the nickname prompt of a new account. */
export async function signInThroughScreen(page: Page, email = createEmail()): Promise<void> {
  const code = await requestCodeThroughScreen(page, email);
  const signInReply = page.waitForResponse(
    (response) => response.url().endsWith('/auth/tokens') && response.request().method() === 'POST',
  );
  await getCodeCells(page).first().fill(code);
  const { user } = await (await signInReply).json();
  if (user.hasChosenNickname) return;
  await page.getByRole('button', { name: t('account.nickname.later') }).click();
}

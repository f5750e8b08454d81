import { randomInt } from 'node:crypto';

import { createEmail, createUser, storeSession } from '@/e2e/support/accounts';
import { captureScreen } from '@/e2e/support/capture';
import { failApi, goOffline, restoreApi, stallApi } from '@/e2e/support/network';
import { captureWithText, pressButton } from '@/e2e/support/screenSteps';
import { getCodeCells, requestCodeThroughScreen } from '@/e2e/support/signIn';
import { test } from '@/e2e/support/test';
import { t } from '@/lib/i18n';

function createLongestNickname(): string {
  return `프론테라중앙광장상인조합${randomInt(1000, 10_000)}`;
}

test('sign-in', async ({ page }) => {
  await page.goto('/account');
  await captureWithText(page, t('account.guestTitle'), 'account/guest');
  await pressButton(page, 'common.signIn');
  await captureWithText(page, t('account.signIn.title'), 'account/sign-in');
  await failApi(page, '/auth/codes', 503);
  await page.getByRole('textbox', { name: t('account.signIn.email') }).fill('pippa@example.com');
  await pressButton(page, 'account.signIn.sendCode');
  await captureWithText(page, t('errors.service_unavailable'), 'account/sign-in-error');
  await restoreApi(page);

  const code = await requestCodeThroughScreen(page, createEmail());
  await page.keyboard.type(code === '482000' ? '483' : '482');
  await captureScreen(page, 'account/code');
  await page.keyboard.type('000');
  await captureWithText(page, t('account.errors.wrong_code'), 'account/code-error');
  await getCodeCells(page).first().fill(code);
  await captureWithText(page, t('account.nickname.promptTitle'), 'account/nickname-prompt');
  await pressButton(page, 'account.nickname.later');
  await captureWithText(page, t('account.nickname.generated'), 'account/new-member');
});

test('account', async ({ page }) => {
  const user = await createUser({ nickname: createLongestNickname() });
  await storeSession(page, user);
  await stallApi(page, '/me');
  await page.goto('/account');
  await captureWithText(page, t('account.theme.title'), 'account/member-loading');
  await page.goto('about:blank');
  await restoreApi(page);
  await failApi(page, '/me');
  await page.goto('/account');
  await captureWithText(page, t('errors.title'), 'account/member-error');
  await restoreApi(page);
  await page.reload();
  await captureWithText(page, user.nickname, 'account/member');

  await pressButton(page, 'account.nickname.change');
  await page.getByRole('textbox', { name: t('account.nickname.label') }).fill('Trader');
  await pressButton(page, 'common.save');
  await captureWithText(page, t('account.errors.nickname_taken'), 'account/nickname-sheet');
  await pressButton(page, 'common.close');
  await pressButton(page, 'account.theme.title');
  await captureWithText(page, t('account.theme.dark'), 'account/theme-sheet');
  await pressButton(page, 'common.close');
  await pressButton(page, 'account.notifications.title');
  await captureWithText(page, t('account.notifications.section'), 'account/notifications');
  await pressButton(page, 'common.back');
  await pressButton(page, 'account.about.title');
  await captureWithText(page, t('account.about.credits'), 'account/about');
  await pressButton(page, 'common.back');
  await goOffline(page);
  await pressButton(page, 'account.signOut.label');
  await captureWithText(page, t('account.signOut.failedTitle'), 'account/sign-out-offline');
});

test('moderator and banned member', async ({ page }) => {
  const moderator = await createUser({ email: 'moderator@example.com' });
  await storeSession(page, moderator);
  await page.goto('/account');
  await captureWithText(page, t('account.moderationQueue'), 'account/moderator');

  const user = await createUser();
  await moderator.api.PUT('/moderation/bans/{userId}', {
    params: { path: { userId: user.id } },
    body: { days: 7 },
  });
  await storeSession(page, user);
  await page.goto('/account');
  await captureWithText(page, user.nickname, 'account/banned');
  await pressButton(page, 'account.deletion.label');
  await captureWithText(page, t('account.deletion.title'), 'account/deletion');
});

test('blocked users', async ({ page }) => {
  const user = await createUser();
  await storeSession(page, user);
  await page.goto('/account/blocked-users');
  await captureWithText(page, t('account.blocks.emptyTitle'), 'account/blocked-empty');

  for (const blocked of [
    await createUser(),
    await createUser({ nickname: createLongestNickname() }),
  ]) {
    await user.api.POST('/blocks', { body: { userId: blocked.id } });
  }
  await page.evaluate(() => localStorage.removeItem('stallwatch.queryCache'));
  await page.reload();
  await captureWithText(page, t('account.blocks.hint'), 'account/blocked');
});

import type { Page } from '@playwright/test';

import { createEmail, createUser, storeSession } from '@/e2e/support/accounts';
import { createRule } from '@/e2e/support/alerts';
import { unwrapResponse } from '@/e2e/support/api';
import { goOffline } from '@/e2e/support/network';
import { storePushPermission } from '@/e2e/support/push';
import { getCodeCells, requestCodeThroughScreen, signInThroughScreen } from '@/e2e/support/signIn';
import { getButton, saveNewBuild, tapSkill } from '@/e2e/support/skillSimulator';
import { expect, test } from '@/e2e/support/test';

const GUEST_TITLE = 'You are browsing as a guest';
// No stall sells it, so the first crawl fires no rule and puts no push over the screen.
const KEYWORD = 'Moonglass Lantern';

async function openAlertsTab(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
}

test('acceptance check 12: Data deletion', async ({ page }) => {
  const user = await createUser();
  await createRule(user, { keyword: KEYWORD });
  await storeSession(page, user);
  await storePushPermission(page, 'granted');
  await page.goto('/skill-simulator');
  await tapSkill(page, 'Bash');
  await saveNewBuild(page, 'Bash build');
  await expect
    .poll(async () => (await unwrapResponse(user.api.GET('/skill-builds'))).items.length)
    .toBe(1);
  await page.goto('/alerts');
  await expect(page.getByText(KEYWORD)).toBeVisible();

  await getButton(page, 'Account').click();
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('Your data is deleted.')).toBeVisible();
  await getButton(page, 'Sign in').click();
  await signInThroughScreen(page, user.email);
  await expect(page.getByText(user.email)).toBeVisible();

  await openAlertsTab(page);
  await expect(page.getByText('Add your first alert').first()).toBeVisible();
  await page.goto('/skill-builds');
  await expect(page.getByRole('heading', { name: 'No builds yet' })).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(new RegExp(`${user.id}|${KEYWORD}|Bash build`));
});

test('a new user types the code after a wrong try and picks a nickname', async ({ page }) => {
  const email = createEmail();
  const nickname = `새내기${email.slice(0, 6)}`;
  await page.goto('/account');
  await getButton(page, 'Sign in').click();
  const code = await requestCodeThroughScreen(page, email);

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right.');
  await page.keyboard.type(code);
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Change nickname')).toBeVisible();
  await expect(page.getByText(nickname)).toBeVisible();
});

test('the code can be pasted with the sentence around it', async ({ page }) => {
  await page.goto('/sign-in');
  const code = await requestCodeThroughScreen(page, createEmail());
  await page.evaluate((text) => navigator.clipboard.writeText(text), `${code} is your code`);

  await getCodeCells(page).first().press('ControlOrMeta+V');

  await expect(page.getByRole('heading', { name: 'Choose a nickname' })).toBeVisible();
});

test('tapping a later code cell focuses the first empty one', async ({ page }) => {
  await page.goto('/sign-in');
  await requestCodeThroughScreen(page, createEmail());
  await page.keyboard.type('4');

  await getCodeCells(page).nth(4).click();

  await expect(getCodeCells(page).nth(1)).toBeFocused();
});

test('signing out revokes the token and hides the data from the next account', async ({ page }) => {
  const user = await createUser();
  await createRule(user, { keyword: KEYWORD });
  await storeSession(page, user);
  await storePushPermission(page, 'granted');
  await page.goto('/alerts');
  await expect(page.getByText(KEYWORD)).toBeVisible();

  await getButton(page, 'Account').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText(GUEST_TITLE)).toBeVisible();
  await getButton(page, 'Sign in').click();
  await signInThroughScreen(page);
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await goOffline(page);
  await openAlertsTab(page);

  await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();
  await expect(page.getByText(KEYWORD)).toBeHidden();
  expect((await user.api.GET('/me')).response.status).toBe(401);
});

test('choosing Korean translates the app and reaches the account', async ({ page }) => {
  const user = await createUser();
  await storeSession(page, user);
  await page.goto('/account');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();

  await expect(page.getByRole('heading', { name: '계정' })).toBeVisible();
  await expect.poll(async () => (await user.api.GET('/me')).data?.locale).toBe('ko');
});

test('a change of language keeps the selected tab', async ({ page }) => {
  await page.goto('/tools');
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Language' }).click();

  await page.getByRole('radio', { name: '한국어' }).click();
  await page.getByRole('button', { name: '뒤로' }).click();

  await expect(page.getByRole('tab', { name: '도구', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: '도구' })).toBeVisible();
});

test('an open alert is hidden from another account that signs in after an expiry', async ({
  page,
}) => {
  const user = await createUser();
  const rule = await createRule(user, { keyword: KEYWORD });
  await storeSession(page, user);
  await page.goto(`/alerts/editor?ruleId=${rule.id}`);
  await expect(page.getByLabel('Keyword')).toHaveValue(KEYWORD);

  await unwrapResponse(user.api.DELETE('/auth/tokens/current'));
  await signInThroughScreen(page);

  await expect(page.getByRole('heading', { name: 'Edit alert' })).toBeVisible();
  await expect(page.getByLabel('Keyword')).toBeHidden();
});

test('an open build is hidden from another account that signs in after an expiry', async ({
  page,
}) => {
  const user = await createUser();
  await storeSession(page, user);
  await page.goto('/skill-simulator');
  await tapSkill(page, 'Bash');
  await saveNewBuild(page, 'Siege build');
  await page.goto('/skill-builds');
  await page.getByRole('button', { name: /^Siege build/ }).click();
  await expect(page.getByRole('heading', { name: 'Siege build' })).toBeVisible();

  await unwrapResponse(user.api.DELETE('/auth/tokens/current'));
  await signInThroughScreen(page);

  await expect(page.getByText('This build cannot be opened')).toBeVisible();
});

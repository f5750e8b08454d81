import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createUser, storeSession, type TestUser } from '@/e2e/support/accounts';
import { createRule, ingestListing, ingestMegaphone, listEvents } from '@/e2e/support/alerts';
import { unwrapResponse } from '@/e2e/support/api';
import { captureScreen } from '@/e2e/support/capture';
import { failApi, goOffline, restoreApi, stallApi } from '@/e2e/support/network';
import { storePushPermission, waitForDeviceRegistration } from '@/e2e/support/push';
import { expect, test } from '@/e2e/support/test';
import { t } from '@/lib/i18n';

const LONG_NAME = 'Very Strong Ice Two-Handed Sword of Doom';

async function captureWhenShown(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `alerts/${name}`);
}

async function createMatchedRules(user: TestUser): Promise<void> {
  await createRule(user, { type: 'megaphone', keyword: 'buying elunium', enabled: false });
  await createRule(user, { type: 'megaphone', keyword: 'oridecon' });
  await createRule(user, { type: 'party', keyword: 'Glast Heim' });
  await createRule(user, { type: 'outfit', keyword: 'Wizard Hat', server: 'RO' });
  await createRule(user, { keyword: LONG_NAME, maxPrice: 2_147_483_647, minRefine: 7 });
  await createRule(user, { keyword: 'Poring Card', maxPrice: 500_000 });

  const owner = await createUser();
  const board = { board: 'free', title: 'Where do you farm Elunium?', body: 'Any tips?' } as const;
  const post = await unwrapResponse(user.api.POST('/posts', { body: board }));
  const params = { path: { postId: post.id } };
  const comment = { body: 'Try the Orc Dungeon, second floor.' };
  await unwrapResponse(owner.api.POST('/posts/{postId}/comments', { params, body: comment }));
  await unwrapResponse(user.api.DELETE('/posts/{postId}', { params }));
  await ingestMegaphone(
    'Torvald',
    'Buying Oridecon, any amount, 45k each. Meet me at the fountain!',
  );
  await ingestListing({ itemId: 1158, itemName: LONG_NAME, refine: 10, price: 1_999_999_999 });
  await ingestListing({ price: 410_000 });
  await expect.poll(async () => (await listEvents(user)).length).toBeGreaterThanOrEqual(4);
}

test('alerts as a guest and without data', async ({ page }) => {
  await page.goto('/alerts');
  await captureWhenShown(page, t('alerts.guest.title'), 'guest');

  await storeSession(page, await createUser());
  await stallApi(page, '/alert-rules*');
  await page.goto('/alerts');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'alerts/rules-loading');
  await failApi(page, '/**');
  await page.reload();
  await captureWhenShown(page, t('errors.title'), 'rules-error');
  await restoreApi(page);
  await page.reload();
  await captureWhenShown(page, t('alerts.rules.emptyTitle'), 'rules-empty');
  await page.getByRole('tab', { name: t('alerts.views.inbox') }).click();
  await captureWhenShown(page, t('alerts.inbox.emptyTitle'), 'inbox-empty');
  await page.goto(`/alerts/events/${randomUUID()}`);
  await captureWhenShown(page, t('alerts.event.notFoundTitle'), 'event-not-found');
});

test('rules, Inbox and events', async ({ page }) => {
  const user = await createUser();
  await createMatchedRules(user);
  await storeSession(page, user);
  await storePushPermission(page, 'denied');
  await page.goto('/alerts');
  await captureWhenShown(page, 'Poring Card', 'rules');

  await storePushPermission(page, 'granted');
  const registration = waitForDeviceRegistration(page);
  await page.goto('/alerts?view=inbox');
  await registration;
  await page.getByRole('button', { name: /Torvald/ }).click();
  await captureWhenShown(page, t('alerts.event.editRule'), 'event-megaphone');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: /Orc Dungeon/ }).click();
  await captureWhenShown(page, t('alerts.event.gone.post'), 'event-gone');
  await page.getByRole('button', { name: t('common.back') }).click();
  await captureWhenShown(page, t('alerts.inbox.markAllRead'), 'inbox');

  await ingestListing({ server: 'RO', itemId: 2252, price: 95_000 });
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'alerts/foreground-banner');
  await expect(page.getByRole('status')).toBeHidden();
  await goOffline(page);
  await captureWhenShown(page, t('common.offlineHint'), 'inbox-offline');
});

test('alert editor', async ({ page }) => {
  const user = await createUser();
  const rules = Array.from({ length: 20 }, (_, index) => ({
    type: 'party' as const,
    server: 'RO' as const,
    keyword: `Dungeon ${index}`,
  }));
  const { items } = await unwrapResponse(user.api.POST('/alert-rules/batch', { body: { rules } }));
  const saveButton = page.getByRole('button', { name: t('alerts.editor.save') });
  await storeSession(page, user);

  await page.goto('/alerts/editor');
  await captureWhenShown(page, t('alerts.editor.newTitle'), 'editor-empty');
  await page.getByLabel(t('alerts.editor.maxPrice')).fill('1.5');
  await saveButton.click();
  await captureWhenShown(page, t('common.price.errors.fraction'), 'editor-invalid');
  await page.getByLabel(t('alerts.editor.maxPrice')).fill('500k');
  await page.getByLabel(t('alerts.editor.keyword')).fill('poring');
  await captureWhenShown(page, 'Poring Card', 'editor-suggestions');
  await page.getByRole('button', { name: /^Poring Card/ }).click();
  const discountLabel = t('common.increase', { label: t('alerts.editor.minDiscount') });
  await page.getByRole('button', { name: discountLabel }).click();
  await captureWhenShown(page, t('alerts.editor.matchCountHint'), 'editor-filled');
  await saveButton.click();
  await captureWhenShown(page, t('alerts.editor.saveDisabled'), 'editor-limit');

  await createRule(user, { keyword: 'Elunium', enabled: false });
  await page.goto('/alerts/editor?type=listing&server=RoZ&keyword=Elunium');
  await saveButton.click();
  await captureWhenShown(page, t('alerts.editor.duplicateDisabled'), 'editor-duplicate');

  await page.goto(`/alerts/editor?ruleId=${items[0]?.id}`);
  await expect(saveButton).toBeVisible();
  await goOffline(page);
  await captureWhenShown(page, t('alerts.editor.offlineHint'), 'editor-party-offline');
});

import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createUser, storeSession, type TestUser } from '@/e2e/support/accounts';
import { createRule, ingestListing, ingestMegaphone, listEvents } from '@/e2e/support/alerts';
import { createApi, unwrapResponse } from '@/e2e/support/api';
import { listPushTitles, storePushPermission, waitForDeviceRegistration } from '@/e2e/support/push';
import { addStallListing } from '@/e2e/support/stallSite';
import { expect, test } from '@/e2e/support/test';

const PUSH_TIMEOUT = { timeout: 60_000 };
const PORING_CARD = { server: 'RoZ', itemId: 4001 } as const;

const createUniqueName = () => `Relic ${randomBytes(4).toString('hex')}`;

async function openAlerts(page: Page, user: TestUser, path = '/alerts'): Promise<string> {
  await storeSession(page, user);
  await storePushPermission(page, 'granted');
  const registration = waitForDeviceRegistration(page);
  await page.goto(path);
  return registration;
}

/** Waits until the crawler has stored the listing `listingId` of RoZ at `price`. */
async function waitUntilCrawled(listingId: string, price: number): Promise<void> {
  const params = { path: { listing_id: listingId }, query: { server: 'RoZ' } } as const;
  const getPrice = async () =>
    (await createApi().GET('/listings/{listing_id}', { params })).data?.price;
  await expect.poll(getPrice, PUSH_TIMEOUT).toBe(price);
}

/** The queue is matched in order, so a later listing's event proves that earlier ones are done. */
async function waitUntilMatched(): Promise<void> {
  const [observer, keyword] = [await createUser(), createUniqueName()];
  await createRule(observer, { keyword });
  await ingestListing({ itemId: 999_001, itemName: keyword });
  await expect.poll(() => listEvents(observer)).toHaveLength(1);
}

/** Other Poring Cards on the stall site must be known already, or they would count as new. */
async function waitUntilPoringCardsAreCrawled(): Promise<void> {
  await createRule(await createUser(), { keyword: 'Poring Card' });
  const price = 900_000;
  await waitUntilCrawled((await addStallListing({ ...PORING_CARD, price })).id, price);
}

test('acceptance check 3: Alert without sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Alerts' }).click();

  await page.getByRole('button', { name: 'New alert' }).click();

  await expect(page.getByRole('textbox', { name: /Email/ })).toBeVisible();
});

test('acceptance check 4: Listing alert fires', async ({ page }) => {
  await waitUntilPoringCardsAreCrawled();
  const user = await createUser();
  await storeSession(page, user);
  await page.goto('/alerts');
  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByLabel('Keyword').fill('Poring Card');
  await page.getByRole('tab', { name: 'RoZ' }).click();
  await page.getByLabel('Maximum price').fill('500000');
  await page.getByRole('button', { name: 'Save alert' }).click();
  const registration = waitForDeviceRegistration(page);
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  const pushToken = await registration;

  const { id } = await addStallListing({ ...PORING_CARD, price: 400_000 });

  await expect(page.getByRole('status').getByText(/^400,000 z/)).toBeVisible(PUSH_TIMEOUT);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Inbox · 1' }).click();
  await expect(page.getByRole('button', { name: /^Unread, Poring Card, 400,000 z/ })).toBeVisible();

  await addStallListing({ ...PORING_CARD, id, price: 399_000 });
  await waitUntilCrawled(id, 399_000);
  await waitUntilMatched();

  expect(await listEvents(user)).toHaveLength(1);
  expect(await listPushTitles(pushToken)).toEqual(['Poring Card']);
});

test('acceptance check 5: Max price filter', async ({ page }) => {
  await waitUntilPoringCardsAreCrawled();
  const user = await createUser();
  await createRule(user, { keyword: 'Poring Card', maxPrice: 500_000 });

  await ingestListing({ ...PORING_CARD, price: 600_000 });
  await waitUntilMatched();

  await openAlerts(page, user, '/alerts?view=inbox');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('acceptance check 6: Rule limit', async ({ page }) => {
  const user = await createUser();
  const rules = Array.from({ length: 20 }, (_, index) => ({
    type: 'party' as const,
    server: 'RO' as const,
    keyword: `Dungeon ${index}`,
  }));
  await unwrapResponse(user.api.POST('/alert-rules/batch', { body: { rules } }));
  await createRule(user, { keyword: 'Elunium', enabled: false });
  await openAlerts(page, user);
  const toggle = page.getByRole('switch', { name: 'Alert for Elunium' });

  await toggle.click();

  await expect(page.getByRole('alert')).toContainText('You can have 20 alerts on at once');
  await expect(toggle).not.toBeChecked();
});

test('a push that arrived while the app was closed opens the megaphone text', async ({ page }) => {
  const [user, keyword] = [await createUser(), createUniqueName()];
  await createRule(user, { type: 'megaphone', keyword });
  const pushToken = await openAlerts(page, user);
  await page.goto('about:blank');
  await ingestMegaphone('Torvald', `Buying ${keyword}`);
  await expect.poll(() => listPushTitles(pushToken)).toEqual(['Torvald']);

  await page.goto('/');
  await page.getByRole('button', { name: /SIMULATED PUSH/ }).click();

  await expect(page.getByText('To answer, whisper Torvald in the game.')).toBeVisible();
  await expect.poll(() => listEvents(user)).toMatchObject([{ read: true }]);
});

test('with permission denied, the rule is saved and the Inbox fills live', async ({ page }) => {
  const [user, keyword] = [await createUser(), createUniqueName()];
  await storeSession(page, user);
  await page.goto('/alerts');
  await page.getByRole('button', { name: 'Create an alert' }).click();
  await page.getByLabel('Keyword').fill(keyword);
  await page.getByRole('button', { name: 'Save alert' }).click();
  await page.getByRole('button', { name: 'Don’t allow' }).click();
  await expect(page.getByText('Notifications are off.')).toBeVisible();

  await ingestListing({ server: 'RO', itemId: 999_002, itemName: keyword });

  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await expect(page.getByRole('button', { name: `Unread, ${keyword}` })).toBeVisible();
});

test('the Inbox loads on each opening while the socket is silent', async ({ page }) => {
  const [user, keyword] = [await createUser(), createUniqueName()];
  await createRule(user, { keyword });
  await page.routeWebSocket(/\/ws$/, () => {});
  await storeSession(page, user);
  await page.goto('/alerts?view=inbox');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Tools' }).click();
  await ingestListing({ itemId: 999_002, itemName: keyword });
  await expect.poll(() => listEvents(user)).toHaveLength(1);

  await page.getByRole('button', { name: 'Inbox', exact: true }).click();

  await expect(page.getByRole('heading', { name: '1 unread' })).toBeVisible();
  await expect(page.getByRole('button', { name: new RegExp(keyword) })).toBeVisible();
});

test('a toast leaves the floating button uncovered', async ({ page }) => {
  await openAlerts(page, await createUser());
  const addButton = page.getByRole('button', { name: 'New alert' });
  await addButton.click();
  await page.getByLabel('Keyword').fill(createUniqueName());

  await page.getByRole('button', { name: 'Save alert' }).click();

  await expect(addButton).toBeVisible();
  const toastBox = await page.getByRole('status').filter({ hasText: 'Alert saved' }).boundingBox();
  const buttonBox = await addButton.boundingBox();
  expect(toastBox!.y + toastBox!.height).toBeLessThan(buttonBox!.y);
});

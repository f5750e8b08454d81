import { randomInt } from 'node:crypto';

import { createUser, storeSession } from '@/e2e/support/accounts';
import { createRule, ingestListing } from '@/e2e/support/alerts';
import { createApi, unwrapResponse } from '@/e2e/support/api';
import { getListingRows, searchMarket, selectServer, waitForListings } from '@/e2e/support/market';
import { goOffline } from '@/e2e/support/network';
import { addStallListing } from '@/e2e/support/stallSite';
import { expect, test } from '@/e2e/support/test';

const HYDRA_CARD_ID = 4035;

/** Lists an item that no other test knows on RO, once per price. */
async function listNewItem(prices: number[]) {
  const itemId = randomInt(1_000_000, 9_000_000);
  const item = { server: 'RO', itemId, itemName: `Relic ${itemId}`, slots: 0 } as const;
  for (const price of prices) await ingestListing({ ...item, price });
  return item;
}

test('acceptance check 1: Server switch', async ({ page }) => {
  await waitForListings('RO', 'Elunium');
  await waitForListings('RoZ', 'Elunium');
  await page.goto('/');

  await selectServer(page, 'RoZ');
  await searchMarket(page, 'Elunium');

  await expect(page.getByRole('group', { name: /^Median/ })).toBeVisible();
  const rows = await getListingRows(page).allInnerTexts();
  expect(rows.length).toBeGreaterThan(1);
  for (const row of rows) expect(row).toMatch(/Elunium.*RoZ · /s);
});

test('acceptance check 2: Price header', async ({ page }) => {
  const { itemName } = await listNewItem([900, 100, 200]);
  await page.goto('/');

  await searchMarket(page, itemName);

  await expect(page.getByRole('group', { name: 'Lowest 100' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Median 200' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Highest 900' })).toBeVisible();
});

test('keeps the selected server after a restart', async ({ page }) => {
  await page.goto('/');
  await selectServer(page, 'RoZ');

  await page.reload();

  await expect(page.getByRole('tab', { name: 'RoZ', selected: true })).toBeVisible();
});

test('filters by a typed price', async ({ page }) => {
  const { itemName } = await listNewItem([400_000, 500_000, 600_000]);
  await page.goto('/');
  await searchMarket(page, itemName);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Highest price').fill('500k');
  await page.getByRole('button', { name: 'Show listings' }).click();

  await expect(getListingRows(page)).toHaveText([/400,000/, /500,000/]);
});

test('shows a new listing without a reload', async ({ page }) => {
  const item = await listNewItem([200]);
  await page.goto('/');
  await searchMarket(page, item.itemName);
  await expect(getListingRows(page)).toHaveCount(1);

  await ingestListing({ ...item, price: 100 });

  await expect(getListingRows(page)).toHaveText([/100\sz/, /200\sz/]);
});

test('shows the cached search after an offline restart', async ({ page }) => {
  const { itemName } = await listNewItem([12_345]);
  await page.goto('/');
  await searchMarket(page, itemName);
  await page.waitForFunction(
    (name) => localStorage.getItem('stallwatch.queryCache')?.includes(`"q":"${name}"`),
    itemName,
  );

  await goOffline(page);
  await page.reload();
  await page.getByRole('button', { name: itemName, exact: true }).click();

  await expect(getListingRows(page)).toHaveText([/12,345/]);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test('goes from a search to a listing and its price history', async ({ page }) => {
  await waitForListings('RO', 'Oridecon');
  await page.goto('/');
  await searchMarket(page, 'Oridecon');
  await expect(page.getByRole('group', { name: /^Median/ })).toBeVisible();

  await getListingRows(page).first().click();
  await page.getByRole('button', { name: 'Price history' }).click();
  await page.getByRole('tab', { name: '90 days' }).click();

  await expect(page.getByRole('img', { name: /^Price chart of 90 days/ })).toBeVisible();
});

test('a card at 30% under its usual price reaches Deals and a 20% deal alert', async ({ page }) => {
  await waitForListings('RO', 'Hydra Card');
  const user = await createUser();
  const card = { server: 'RO', itemId: HYDRA_CARD_ID } as const;
  await createRule(user, { ...card, keyword: 'Hydra Card', minDiscountPercent: 20 });
  const params = { path: { item_id: HYDRA_CARD_ID }, query: { server: card.server } };
  const history = await unwrapResponse(createApi().GET('/items/{item_id}/history', { params }));
  await storeSession(page, user);

  await addStallListing({
    ...card,
    price: Math.floor(history.referencePrice! * 0.7),
    stallTitle: 'Quitting sale',
  });
  await page.goto('/alerts?view=inbox');

  await expect(page.getByRole('button', { name: /Hydra Card.*30% under the usual/ })).toBeVisible({
    timeout: 60_000,
  });
  await page.goto('/deals');
  await page.getByRole('tab', { name: 'Cards' }).click();
  await expect(
    getListingRows(page)
      .filter({ hasText: /Hydra Card.*−30%.*Quitting sale/ })
      .first(),
  ).toBeVisible();
});

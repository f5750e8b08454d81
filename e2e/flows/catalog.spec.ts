import { createFeedApi, unwrapResponse } from '@/e2e/support/api';
import { goOffline } from '@/e2e/support/network';
import { expect, test } from '@/e2e/support/test';

test('acceptance check 11: Offline (an item page renders, on a first launch)', async ({ page }) => {
  await goOffline(page);
  await page.goto('/');

  await page.getByRole('tab', { name: 'Database' }).click();
  await page.getByRole('searchbox', { name: 'Item name or id' }).fill('poring card');
  await page.getByRole('button', { name: /^Poring Card/ }).click();

  await expect(page.getByText('LUK +2 and Perfect Dodge +1.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Poring Lv 1.*0\.01%/ })).toBeVisible();
  await expect(page.getByText('Prices need a connection')).toBeVisible();
});

test('reads no catalog asset at start-up', async ({ page }) => {
  const assetUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('.gz')) assetUrls.push(request.url());
  });

  await page.goto('/');
  await page.waitForLoadState('networkidle');

  await expect(page.getByRole('tab', { name: 'Database' })).toBeVisible();
  expect(assetUrls).toEqual([]);
});

test('shows a repeated drop twice on the monster page and on the item page', async ({ page }) => {
  await page.goto('/monsters/1002');
  const appleRows = page.getByRole('button', { name: /^Apple/ });
  await expect(appleRows).toHaveText([/10%/, /1\.5%/]);

  await appleRows.first().click();

  await expect(page.getByRole('button', { name: /^Poring Lv 1/ })).toHaveText([/10%/, /1\.5%/]);
});

test('describes an item outside the catalog from its listings', async ({ page }) => {
  const listing = { id: 'uncatalogued-1', server: 'RO', itemId: 490001, price: 7_654_321 } as const;
  const body = { listings: [{ ...listing, itemName: 'Starlit Pendant' }] };
  await unwrapResponse(createFeedApi().POST('/ingest/listings', { body }));

  await page.goto('/items/490001');

  await expect(page.getByRole('heading', { name: 'Starlit Pendant' })).toBeVisible();
  await expect(page.getByRole('button', { name: /7,654,321/ }).last()).toBeVisible();
});

import type { Page } from '@playwright/test';

import { createFeedApi, unwrapResponse } from '@/e2e/support/api';
import { captureScreen } from '@/e2e/support/capture';
import { failApi, goOffline, stallApi } from '@/e2e/support/network';
import { expect, test } from '@/e2e/support/test';
import { t } from '@/lib/i18n';

const CATALOG_ASSETS = '**/*.gz';

async function captureWhenShown(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `catalog/${name}`);
}

test.beforeAll(async () => {
  const listings = [
    { itemId: 4035, price: 1_250_000 },
    { itemId: 490002, price: 1_999_999_999, itemName: 'Costume Ancient Starlit Dragon Wings' },
  ].map((listing) => ({ ...listing, id: `catalog-${listing.itemId}`, server: 'RO' as const }));
  await unwrapResponse(createFeedApi().POST('/ingest/listings', { body: { listings } }));
});

test('database', async ({ page }) => {
  await page.goto('/database');
  await captureWhenShown(page, 'Acorn', 'database-items');
  await page.getByRole('tab', { name: t('market.categories.weapon') }).click();
  await captureWhenShown(page, 'Arbalest', 'database-weapons');
  await page.getByRole('searchbox').fill('jellopy');
  await captureWhenShown(page, t('catalog.search.noItems'), 'database-empty');
  await page.getByRole('searchbox').fill('');
  await page.getByRole('tab', { name: t('catalog.sections.monsters') }).click();
  await captureWhenShown(page, 'Poring', 'database-monsters');
  await page.getByRole('button', { name: t('catalog.filters.element'), exact: true }).click();
  await captureWhenShown(page, t('catalog.filters.any'), 'database-element-sheet');
});

test('database loading', async ({ page }) => {
  await page.route(CATALOG_ASSETS, () => {});
  await page.goto('/database');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'catalog/database-loading');
});

test('database error', async ({ page }) => {
  await page.route(CATALOG_ASSETS, (route) => route.abort());
  await page.goto('/database');
  await captureWhenShown(page, t('catalog.loadError.title'), 'database-error');
});

test('item', async ({ page }) => {
  await page.goto('/items/4035');
  await captureWhenShown(page, '0.01%', 'item-card');
  await page.goto('/items/1260');
  await captureWhenShown(page, 'Ghoul', 'item-long-name');
  await page.goto('/items/490002');
  await captureWhenShown(page, '1,999,999,999', 'item-uncatalogued');
});

test('item price loading', async ({ page }) => {
  await stallApi(page, '/market/items*');
  await page.goto('/items/2252');
  await captureWhenShown(page, 'Bathory', 'item-price-loading');
});

test('item price error', async ({ page }) => {
  await failApi(page, '/market/items*', 400);
  await page.goto('/items/4700');
  await captureWhenShown(page, t('common.retry'), 'item-price-error');
});

test('item offline', async ({ page }) => {
  await goOffline(page);
  await page.goto('/items/985');
  await captureWhenShown(page, t('catalog.market.offline'), 'item-offline');
});

test('monster', async ({ page }) => {
  await page.goto('/monsters/1002');
  await captureWhenShown(page, 'Jellopy', 'monster');
  await page.goto('/monsters/1039');
  await captureWhenShown(page, 'Baphomet Doll', 'monster-mvp');
  await page.goto('/monsters/1');
  await captureWhenShown(page, t('catalog.monster.notFound'), 'monster-not-found');
});

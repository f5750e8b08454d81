import type { Page } from '@playwright/test';

import { ingestListing } from '@/e2e/support/alerts';
import { captureScreen } from '@/e2e/support/capture';
import { getListingRows, searchMarket, selectServer, waitForListings } from '@/e2e/support/market';
import { failApi, goOffline, restoreApi, stallApi } from '@/e2e/support/network';
import { expect, test } from '@/e2e/support/test';
import { API_URL } from '@/e2e/support/urls';
import { t, type TranslationKey } from '@/lib/i18n';

const PRICE_KEY = /^(price|referencePrice|lowestPrice|min|median|max)$/;
const LONG_NAME = 'Thanatos Two-Handed Greatsword of the Abyss';
const LONG_LISTING = {
  server: 'RO',
  id: 'long-name',
  itemId: 990_001,
  itemName: LONG_NAME,
} as const;

const waitForText = (page: Page, key: TranslationKey) =>
  expect(page.getByText(t(key)).filter({ visible: true }).first()).toBeVisible();
const waitForSummary = (page: Page) => waitForText(page, 'market.summary.median');
const pressButton = (page: Page, key: TranslationKey) =>
  page
    .getByRole('button', { name: t(key) })
    .first()
    .click();

/** Captures the loading and error states of the screen at `url`, which reads `apiPattern`. */
async function captureRequestStates(page: Page, name: string, url: string, apiPattern: string) {
  await stallApi(page, apiPattern);
  await page.goto(url);
  await expect(page.getByRole('progressbar').filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  // Restoring the API answers the stalled requests, which an open app would cache.
  await page.goto('about:blank');
  await restoreApi(page);
  // Any successful reply would make the app retry, and show the skeleton again.
  await failApi(page, '/**');
  await page.goto(url);
  await expect(page.getByText(t('errors.title')).filter({ visible: true })).toBeAttached();
  await captureScreen(page, `${name}-error`);
  await restoreApi(page);
  await page.goto(url);
}

async function captureOffline(page: Page, name: string) {
  const goOnline = await goOffline(page);
  await waitForText(page, 'common.offline');
  await captureScreen(page, `${name}-offline`);
  await goOnline();
}

/** Raises every price in the API's replies to ten digits. */
async function inflatePrices(page: Page) {
  await page.route(`${API_URL}/**`, async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) =>
      PRICE_KEY.test(key) && typeof value === 'number' && value < 1e7 ? 1e9 + value * 800 : value,
    );
    await route.fulfill({ response, json });
  });
}

async function addToWatchlist(page: Page, itemId: number) {
  await page.goto(`/market/RO/items/${itemId}/history`);
  await page
    .getByRole('button', { name: new RegExp(t('prices.watchlist.add', { name: '.+' })) })
    .click();
}

async function pickItem(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

test.beforeEach(async () => {
  await waitForListings('RO', 'Katana');
  await ingestListing({
    ...LONG_LISTING,
    refine: 20,
    slots: 4,
    price: 9_999_999_999,
    cards: [4035, 4035, 4092],
    enchants: ['Sharp 2', 'STR +3'],
    options: [{ name: 'ATK', value: 18 }],
    grade: 'UNIQUE',
    stallTitle: 'Everything must go, no haggling, whisper me for bundles',
    sellerName: 'WWWWWWWWWWWWWWWWWWWWWWW',
    x: 152,
    y: 98,
  });
});

test('market start', async ({ page }) => {
  await captureRequestStates(page, 'market/start', '/', '/{listings,deals}?**');
  await expect(page.getByText('%').first()).toBeVisible();
  await captureScreen(page, 'market/start-first-launch');

  for (const itemId of [984, 2214, 2406]) await addToWatchlist(page, itemId);
  await page.goto('/');
  await expect(page.getByText(/[▲▼]/).first()).toBeVisible();
  await captureScreen(page, 'market/start');
  await captureOffline(page, 'market/start');
  await pressButton(page, 'common.edit');
  await captureScreen(page, 'market/watchlist-edit');
});

test('search', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill('pori');
  await waitForSummary(page);
  await captureScreen(page, 'market/search-suggestions');
  await searchMarket(page, 'katana');
  await expect(getListingRows(page).first()).toContainText('Katana');
  await captureScreen(page, 'market/search');
  await pressButton(page, 'market.filters.title');
  await page.getByLabel(t('market.filters.minPrice')).fill('1.5m');
  await page.getByLabel(t('market.filters.maxPrice')).fill('1.5');
  await waitForText(page, 'common.price.errors.fraction');
  await captureScreen(page, 'market/filters');
  await pressButton(page, 'common.close');
  await captureOffline(page, 'market/search');

  await searchMarket(page, 'Greatsword');
  await expect(getListingRows(page)).toHaveCount(1);
  await captureScreen(page, 'market/search-long');
  await searchMarket(page, 'elunum');
  await expect(getListingRows(page)).toHaveCount(0);
  await captureScreen(page, 'market/search-misspelled');
  await selectServer(page, 'RoZ');
  await searchMarket(page, 'Elunium');
  await expect(getListingRows(page).first()).toBeVisible({ timeout: 80_000 });
  await stallApi(page, '/listings?**');
  await searchMarket(page, 'Oridecon');
  await waitForText(page, 'market.slowSearch');
  await captureScreen(page, 'market/search-slow');
});

test('listing and stall', async ({ page }) => {
  const listings = await waitForListings('RO', 'Katana');
  const listing = listings.find(({ cards }) => cards.length > 0) ?? listings[0]!;
  const url = `/market/RO/listings/${listing.id}`;
  await captureRequestStates(page, 'market/listing', url, '/listings/*');
  await waitForText(page, 'market.listing.itemInfo');
  await captureScreen(page, 'market/listing');
  await captureOffline(page, 'market/listing');

  await captureRequestStates(page, 'market/stall', `${url}/stall`, '/listings/*/stall?**');
  await expect(getListingRows(page).first()).toBeVisible();
  await captureScreen(page, 'market/stall');

  await page.goto(`/market/RO/listings/${LONG_LISTING.id}`);
  await waitForText(page, 'market.listing.itemInfo');
  await captureScreen(page, 'market/listing-long');
  await page.goto('/market/RO/listings/unknown');
  await waitForText(page, 'market.listing.soldOut');
  await captureScreen(page, 'market/listing-removed');
});

test('price history', async ({ page }) => {
  const url = '/market/RO/items/4001/history';
  await captureRequestStates(page, 'market/history', url, '/items/*/history?**');
  await waitForText(page, 'market.history.usual');
  await page.getByText(t('market.history.today'), { exact: true }).waitFor();
  await page.mouse.click(240, 330);
  await captureScreen(page, 'market/history');
  await captureOffline(page, 'market/history');

  await page.goto('/market/RO/items/1117/history?refine=7');
  await page.getByRole('tab', { name: t('market.history.days', { count: 90 }) }).click();
  await waitForText(page, 'market.history.usual');
  await captureScreen(page, 'market/history-variants');
  await pressButton(page, 'market.history.seeListings');
  await waitForText(page, 'market.summary.lowest');
  await captureScreen(page, 'market/item-listings');
  await page.goto(`/market/RO/items/${LONG_LISTING.itemId}/history`);
  await waitForText(page, 'market.history.notEnoughData');
  await captureScreen(page, 'market/history-empty');
});

test('deals and megaphones', async ({ page }) => {
  await captureRequestStates(page, 'prices/deals', '/deals', '/deals?**');
  await expect(getListingRows(page).first()).toBeVisible();
  await captureScreen(page, 'prices/deals');
  await captureOffline(page, 'prices/deals');
  await page.route('**/deals?**', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.getByRole('tab', { name: t('market.categories.armor') }).click();
  await waitForText(page, 'prices.deals.emptyHint');
  await captureScreen(page, 'prices/deals-empty');

  await captureRequestStates(page, 'prices/megaphones', '/megaphones', '/megaphones?**');
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
  await captureScreen(page, 'prices/megaphones');
  await page.getByRole('searchbox').fill('no such words');
  await waitForText(page, 'prices.megaphones.noResults');
  await captureScreen(page, 'prices/megaphones-empty');
});

test('price check', async ({ page }) => {
  await page.goto('/price-check');
  await waitForText(page, 'prices.check.intro');
  await captureScreen(page, 'prices/check-empty');
  await pressButton(page, 'prices.check.pickItem');
  await pickItem(page, 'Katana [4]');
  const refineLabel = t('common.increase', { label: t('prices.check.refine') });
  await page.getByRole('button', { name: refineLabel }).click({ clickCount: 7, delay: 50 });
  await pressButton(page, 'prices.check.addCard');
  await pickItem(page, 'Hydra Card');
  await waitForText(page, 'prices.check.looseCards');
  await captureScreen(page, 'prices/check');
  await goOffline(page);
  await page.getByRole('button', { name: refineLabel }).click();
  await waitForText(page, 'errors.offlineTitle');
  await captureScreen(page, 'prices/check-offline');
});

test('ten-digit prices', async ({ page }) => {
  const listings = await waitForListings('RO', 'Poring Card');
  const listing = listings.find(({ itemId }) => itemId === 4001)!;
  const findText = (text: string) => page.getByText(text).filter({ visible: true }).first();
  await inflatePrices(page);
  await addToWatchlist(page, 2214);

  await page.goto('/');
  await expect(page.getByText(/[▲▼]/).first()).toBeVisible();
  await captureScreen(page, 'prices/ten-digit-deals');
  await captureScreen(page, 'prices/ten-digit-watchlist', findText('Bunny Band'));
  await page.goto(`/market/RO/listings/${listing.id}`);
  await waitForText(page, 'market.listing.itemInfo');
  await captureScreen(page, 'prices/ten-digit-listing');
  await page.goto('/market/RO/items/4001/history');
  await waitForText(page, 'market.history.usual');
  await page.mouse.click(240, 330);
  await captureScreen(page, 'prices/ten-digit-history');
  await captureScreen(page, 'prices/ten-digit-summary', findText(t('market.history.peakMedian')));
  await page.goto('/price-check');
  await pressButton(page, 'prices.check.pickItem');
  await pickItem(page, 'Katana [4]');
  await captureScreen(page, 'prices/ten-digit-check', findText(t('prices.check.exact')));
  await restoreApi(page);
});

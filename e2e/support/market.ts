import { expect, type Page } from '@playwright/test';

import { createApi, unwrapResponse } from '@/e2e/support/api';
import type { GameServer } from '@/lib/gameServer';
import { t } from '@/lib/i18n';
import type { Listing } from '@/lib/market/listingText';

const CRAWL_TIMEOUT_MS = 80_000;

/** Waits until the worker has crawled listings for `q`, and returns the cheapest ones. */
export async function waitForListings(server: GameServer, q: string): Promise<Listing[]> {
  const fetchListings = async () =>
    (await unwrapResponse(createApi().GET('/listings', { params: { query: { server, q } } })))
      .items;
  await expect.poll(fetchListings, { timeout: CRAWL_TIMEOUT_MS }).not.toEqual([]);
  return fetchListings();
}

export async function searchMarket(page: Page, text: string): Promise<void> {
  const field = page.getByRole('searchbox', { name: t('market.searchPlaceholder') });
  await field.fill(text);
  await field.press('Enter');
}

export async function selectServer(page: Page, server: GameServer): Promise<void> {
  await page.getByRole('tab', { name: server, exact: true }).click();
}

export function getListingRows(page: Page) {
  return page.getByTestId('listing-row').filter({ visible: true });
}

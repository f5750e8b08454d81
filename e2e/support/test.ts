import { test as baseTest, expect, type Page } from '@playwright/test';

import { APP_URL } from '@/e2e/support/urls';
import { resolveLocale, setLocale } from '@/lib/i18n';

// Chromium itself logs each refused or failed request, which tests cause on purpose.
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** Opens another phone: a page with its own storage. */
  openDevice: () => Promise<Page>;
  watchConsole: (page: Page) => void;
}

/** Fails on any console error, and makes `t` speak the project's language. */
export const test = baseTest.extend<Fixtures>({
  baseURL: APP_URL,
  watchConsole: async ({}, use) => {
    const errors: string[] = [];
    await use((page) => {
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() !== 'error' || BROWSER_NETWORK_MESSAGE.test(message.text())) return;
        errors.push(message.text());
      });
    });
    expect(errors, 'console errors').toEqual([]);
  },
  page: async ({ page, locale, watchConsole }, use) => {
    setLocale(resolveLocale([locale?.slice(0, 2) ?? null]));
    watchConsole(page);
    await use(page);
  },
  openDevice: async ({ browser, watchConsole }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      watchConsole(page);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };

import type { Page } from '@playwright/test';

import { API_URL } from '@/e2e/support/urls';

const ALL_API_ROUTES = `${API_URL}/**`;

function setOnlineFlag(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
}

/**
 * Turns on airplane mode, also across reloads, and returns a function that turns it off.
 * The app's own files still load, as they do on a phone.
 */
export async function goOffline(page: Page): Promise<() => Promise<void>> {
  const route = await page.route(ALL_API_ROUTES, (request) =>
    request.abort('internetdisconnected'),
  );
  const script = await page.addInitScript(setOnlineFlag, false);
  await page.evaluate(setOnlineFlag, false);
  return async () => {
    await route.dispose();
    await script.dispose();
    await page.evaluate(setOnlineFlag, true);
  };
}

/** Answers API paths that match the glob `pathPattern` with `status`, until `restoreApi`. */
export async function failApi(page: Page, pathPattern: string, status = 500): Promise<void> {
  await page.route(`${API_URL}${pathPattern}`, (route) => route.fulfill({ status, body: '' }));
}

/** Leaves API paths that match the glob `pathPattern` unanswered, until `restoreApi`. */
export async function stallApi(page: Page, pathPattern: string): Promise<void> {
  await page.route(`${API_URL}${pathPattern}`, () => {});
}

export async function restoreApi(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

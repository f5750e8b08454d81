import type { Page } from '@playwright/test';

import { PUSH_RELAY_URL } from '@/e2e/support/urls';

/** Answers the fake's permission prompt in advance. Call it after `storeSession`. */
export async function storePushPermission(page: Page, permission: 'granted' | 'denied') {
  await page.evaluate((answer) => {
    const appState = { state: { permission: answer }, version: 1 };
    localStorage.setItem('stallwatch.dev.pushPermission', answer);
    localStorage.setItem('stallwatch.push', JSON.stringify(appState));
  }, permission);
}

/** Resolves once the app has sent its push token. Call it before the step that sends it. */
export async function waitForDeviceRegistration(page: Page): Promise<string> {
  const response = await page.waitForResponse((reply) => reply.url().endsWith('/devices'));
  return response.request().postDataJSON().pushToken;
}

/** Returns the titles of all pushes that the relay fake accepted for `pushToken`. */
export async function listPushTitles(pushToken: string): Promise<string[]> {
  const response = await fetch(`${PUSH_RELAY_URL}/control/pushes?token=${pushToken}`);
  const pushes: { title: string }[] = await response.json();
  return pushes.map((push) => push.title);
}

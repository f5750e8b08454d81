import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '@/dev/launcher/serverStack';
import { getLocale } from '@/lib/i18n';

const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, '.local/screenshots');
const LAYOUT_DELAY_MS = 250;

// The last variant is the default, which leaves the page as the test had it.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

/** Saves the screen in both themes and sizes, as `<name>.<locale>.<theme>.<width>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const fileName = `${name}.${getLocale()}.${colorScheme}.${width}.png`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
  }
}

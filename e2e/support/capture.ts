import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '@/dev/launcher/serverStack';
import { setFontScale } from '@/e2e/support/fontScale';
import { getLocale } from '@/lib/i18n';

const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, '.local/screenshots');
const LAYOUT_DELAY_MS = 250;
const LARGE_FONT_SCALE = 1.3;

// The last variant is the default, which leaves the page as the test had it.
const VARIANTS = [
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

async function saveScreenshot(page: Page, fileName: string, subject?: Locator): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
}

/**
 * Saves the screen in both themes and sizes, as `<name>.<locale>.<theme>.<width>.png`, and the
 * light theme again at `LARGE_FONT_SCALE`, with `large-text` in place of the theme. `subject` is
 * scrolled into view in each.
 */
export async function captureScreen(page: Page, name: string, subject?: Locator): Promise<void> {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await saveScreenshot(page, `${name}.${getLocale()}.${colorScheme}.${width}.png`, subject);
    if (colorScheme === 'light') {
      await setFontScale(page, LARGE_FONT_SCALE);
      await saveScreenshot(page, `${name}.${getLocale()}.large-text.${width}.png`, subject);
      await setFontScale(page, 1);
    }
  }
}

import { expect, type Page } from '@playwright/test';

import { captureScreen } from '@/e2e/support/capture';
import { t, type TranslationKey } from '@/lib/i18n';

/** Presses the button whose name contains the translation of `key`. */
export async function pressButton(page: Page, key: TranslationKey): Promise<void> {
  await page.getByRole('button', { name: t(key) }).click();
}

/** Captures the screen once `text` shows. */
export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

import type { Page } from '@playwright/test';

import type { OutfitSlot } from '@/constants/outfits/types';
import { unwrapResponse } from '@/e2e/support/api';
import type { TestUser } from '@/e2e/support/accounts';
import { expect } from '@/e2e/support/test';
import { t } from '@/lib/i18n';

export const OUTFIT_SIMULATOR_PATH = '/outfits/simulator';

export async function selectSlot(page: Page, slot: OutfitSlot): Promise<void> {
  await page.getByRole('tab', { name: t(`outfits.slots.${slot}`) }).click();
}

export async function toggleCostume(page: Page, slot: OutfitSlot, name: string): Promise<void> {
  await selectSlot(page, slot);
  await page.getByRole('checkbox').getByText(name, { exact: true }).click();
}

export async function saveOutfit(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: t('outfits.save') }).click();
  await page.getByRole('textbox', { name: t('saves.name') }).fill(name);
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByText(t('outfits.saved', { name }))).toBeVisible();
}

/** Uses up `ruleCount` of the user's enabled rules with keywords that match nothing. */
export async function createFillerRules(user: TestUser, ruleCount: number): Promise<void> {
  const rules = Array.from({ length: ruleCount }, (_, index) => ({
    type: 'megaphone' as const,
    server: 'RO' as const,
    keyword: `filler ${index}`,
  }));
  await unwrapResponse(user.api.POST('/alert-rules/batch', { body: { rules } }));
}

import type { Locator, Page } from '@playwright/test';

import { expect } from '@/e2e/support/test';
import { t } from '@/lib/i18n';
import { formatJobName } from '@/lib/planner/messages';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getSkillTile(page: Page, skillName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${skillName}, `) });
}

export async function tapSkill(page: Page, skillName: string, count = 1): Promise<void> {
  for (let index = 0; index < count; index += 1) await getSkillTile(page, skillName).click();
}

/** Holds the tile until `response`, the sign that the long press was recognized, is visible. */
export async function longPressSkill(page: Page, skillName: string, response: Locator) {
  await getSkillTile(page, skillName).hover();
  await page.mouse.down();
  await expect(response).toBeVisible();
  await page.mouse.up();
}

export async function openJobSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: t('planner.jobChip', { job: '' }) }).click();
}

export async function selectJob(page: Page, jobName: string): Promise<void> {
  await openJobSheet(page);
  await page.getByRole('radio', { name: formatJobName(jobName), exact: true }).click();
}

export async function saveNewBuild(page: Page, name: string): Promise<void> {
  await getButton(page, t('planner.save')).click();
  await page.getByLabel(t('saves.name'), { exact: true }).fill(name);
  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

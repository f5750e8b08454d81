import { randomUUID } from 'node:crypto';

import { createUser, storeSession } from '@/e2e/support/accounts';
import { unwrapResponse } from '@/e2e/support/api';
import { captureScreen } from '@/e2e/support/capture';
import { goOffline, restoreApi, stallApi } from '@/e2e/support/network';
import {
  getButton,
  getSkillTile,
  longPressSkill,
  openJobSheet,
  saveNewBuild,
  selectJob,
  tapSkill,
} from '@/e2e/support/skillSimulator';
import { expect, test } from '@/e2e/support/test';
import { t } from '@/lib/i18n';

const LONG_NAME = 'Two-hand agility knight for Glast Heim 2';

test('skill simulator', async ({ page }) => {
  await page.goto('/skill-simulator');
  await expect(getSkillTile(page, 'Bash')).toBeVisible();
  await captureScreen(page, 'planner/simulator-empty');

  await tapSkill(page, 'Sword Mastery');
  await tapSkill(page, 'Bash', 5);
  await tapSkill(page, 'Magnum Break', 3);
  await tapSkill(page, 'Two-Handed Sword Mastery', 10);
  await tapSkill(page, 'Provoke', 2);
  await tapSkill(page, 'Endure');
  await captureScreen(page, 'planner/simulator-locked');

  await longPressSkill(page, 'Bash', page.getByRole('alert').getByText('Magnum Break'));
  await captureScreen(page, 'planner/simulator-refused');

  await getButton(page, t('planner.levels.chip', { base: 99, job: 50 })).click();
  await getButton(page, `${t('planner.levels.jobLevel')} 10`).click();
  await captureScreen(page, 'planner/levels');
  await getButton(page, t('common.done')).click();

  await getButton(page, t('planner.import.chip')).click();
  await page.getByLabel(t('planner.import.label')).fill('SW1-KNIGHT-99-50');
  await getButton(page, t('planner.import.submit')).click();
  await captureScreen(page, 'planner/import');
});

test('second class', async ({ page }) => {
  await page.goto('/skill-simulator');
  await selectJob(page, 'Crusader');
  await tapSkill(page, 'Grand Cross');
  await getButton(page, t('planner.addPrerequisites', { cost: 16 })).click();
  await tapSkill(page, 'Heal');
  await captureScreen(page, 'planner/simulator-second-class');

  await openJobSheet(page);
  await captureScreen(page, 'planner/jobs');
  await page.keyboard.press('Escape');

  await getButton(page, t('planner.save')).click();
  await captureScreen(page, 'planner/name');
});

test("a guest's saves", async ({ page }) => {
  await page.goto('/tools');
  await expect(getButton(page, t('planner.title'))).toBeVisible();
  await captureScreen(page, 'planner/tools');

  await getButton(page, t('planner.savedBuilds.title')).click();
  await expect(page.getByText(t('planner.savedBuilds.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'planner/builds-empty');

  await page.goto('/skill-simulator');
  await saveNewBuild(page, LONG_NAME);
  await page.evaluate(() => localStorage.setItem('stallwatch.saves/guest/skillBuild/damaged', '{'));
  await page.goto('/skill-builds');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'planner/builds-guest');

  await page.goto(`/skill-simulator?buildId=${randomUUID()}`);
  await expect(page.getByText(t('planner.unavailable.title'))).toBeVisible();
  await captureScreen(page, 'planner/simulator-missing');
});

test("a member's saves", async ({ page }) => {
  const user = await createUser();
  const builds = { Knight: LONG_NAME, Priest: 'Full support', Blacksmith: 'Pure forger' };
  for (const [job, name] of Object.entries(builds)) {
    const levels = { baseLevel: 99, jobLevel: 50, firstJobLevel: 50 };
    const skills = [{ skillId: 5, level: 11 }];
    const body = { name, job, ...levels, skills, updatedAt: new Date().toISOString() };
    const params = { path: { save_id: randomUUID() } };
    await unwrapResponse(user.api.PUT('/skill-builds/{save_id}', { params, body }));
  }
  await storeSession(page, user);
  await stallApi(page, '/skill-builds*');
  await page.goto('/skill-builds');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, 'planner/builds-loading');

  await restoreApi(page);
  await page.goto('/tools');
  await page.getByText(LONG_NAME).scrollIntoViewIfNeeded();
  await captureScreen(page, 'planner/tools-recent');

  await page.getByText(LONG_NAME).click();
  await expect(page.getByText(t('planner.repaired'))).toBeVisible();
  await captureScreen(page, 'planner/simulator-repaired');

  await goOffline(page);
  await page.goto('/skill-builds');
  await getButton(page, t('saves.options', { name: 'Full support' })).click();
  await captureScreen(page, 'planner/builds-options');

  await page.getByRole('button', { name: t('saves.duplicate') }).click();
  await expect(page.getByText(t('saves.notSynced'))).toBeVisible();
  await captureScreen(page, 'planner/builds-offline');
});

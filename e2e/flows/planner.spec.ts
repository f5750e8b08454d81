import { createUser, storeSession, type TestUser } from '@/e2e/support/accounts';
import { unwrapResponse } from '@/e2e/support/api';
import { goOffline } from '@/e2e/support/network';
import { signInThroughScreen } from '@/e2e/support/signIn';
import {
  getButton,
  getSkillTile,
  longPressSkill,
  saveNewBuild,
  selectJob,
  tapSkill,
} from '@/e2e/support/skillSimulator';
import { expect, test } from '@/e2e/support/test';

async function listAccountBuildNames(user: TestUser): Promise<string[]> {
  const { items } = await unwrapResponse(user.api.GET('/skill-builds'));
  return items.map(({ name }) => name);
}

test('acceptance check 7: Skill prerequisites', async ({ page }) => {
  await page.goto('/tools');
  await getButton(page, 'Skill simulator').click();
  await selectJob(page, 'Archer');
  await tapSkill(page, "Owl's Eye", 3);
  await tapSkill(page, "Vulture's Eye");

  await longPressSkill(page, "Owl's Eye", page.getByRole('alert'));

  await expect(page.getByRole('alert')).toContainText("Vulture's Eye needs Owl's Eye at level 3.");
  await expect(getSkillTile(page, "Owl's Eye")).toContainText('3/10');
});

test('acceptance check 8: Skill points', async ({ page }) => {
  await page.goto('/skill-simulator');
  await expect(getButton(page, 'Base 99 · Job 50')).toBeVisible();

  for (const skillName of ['Sword Mastery', 'Bash', 'Provoke', 'Increase HP Recovery', 'Endure']) {
    await tapSkill(page, skillName, 10);
  }

  await expect(page.getByRole('meter')).toContainText('49 / 49');
  await expect(getSkillTile(page, 'Endure')).toContainText('9/10');
  await expect(page.getByRole('alert')).toContainText('You are 1 point short for Endure.');
});

test('a tapped skill stays in view above its panel on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/skill-simulator');
  await selectJob(page, 'Knight');

  await tapSkill(page, 'Brandish Spear');

  await expect(page.getByRole('region', { name: 'Selected skill' })).toBeVisible();
  await expect(getSkillTile(page, 'Brandish Spear')).toBeInViewport({ ratio: 0.9 });
});

test('Import is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto('/skill-simulator');

  await expect(getButton(page, 'Import')).toBeInViewport({ ratio: 0.75 });
});

test("a guest's Knight build appears on a second device after sign-in on both", async ({
  page,
  openDevice,
}) => {
  test.slow(true, 'It starts the app three times and signs in twice.');
  await page.goto('/skill-simulator');
  await selectJob(page, 'Knight');
  await tapSkill(page, 'Peco Peco Riding');
  await getButton(page, 'Add prerequisites (6)').click();
  await getButton(page, 'Increase Peco Peco Riding').click();
  await saveNewBuild(page, 'Peco knight');

  const user = await createUser();
  await page.goto('/skill-builds');
  await getButton(page, 'Sign in').click();
  await signInThroughScreen(page, user.email);
  await expect.poll(() => listAccountBuildNames(user)).toEqual(['Peco knight']);
  const secondDevice = await openDevice();
  await secondDevice.goto('/sign-in');
  await signInThroughScreen(secondDevice, user.email);
  await secondDevice.getByRole('tab', { name: 'Tools' }).click();
  await secondDevice.getByRole('button', { name: /^Peco knight/ }).click();

  await expect(getSkillTile(secondDevice, 'Peco Peco Riding')).toContainText('1/1');
  await expect(getSkillTile(secondDevice, 'Provoke')).toContainText('5/10');
});

test('a build saved offline reaches the account on reconnect', async ({ page }) => {
  const user = await createUser();
  await storeSession(page, user);
  const goOnline = await goOffline(page);
  await page.goto('/skill-simulator');
  await tapSkill(page, 'Bash');
  await saveNewBuild(page, 'Made on a plane');
  expect(await listAccountBuildNames(user)).toEqual([]);

  await goOnline();

  await expect.poll(() => listAccountBuildNames(user)).toEqual(['Made on a plane']);
});

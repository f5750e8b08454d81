import { createUser, storeSession, type TestUser } from '@/e2e/support/accounts';
import { ingestListing } from '@/e2e/support/alerts';
import { unwrapResponse } from '@/e2e/support/api';
import { goOffline } from '@/e2e/support/network';
import {
  createFillerRules,
  OUTFIT_SIMULATOR_PATH,
  saveOutfit,
  toggleCostume,
} from '@/e2e/support/outfits';
import { storePushPermission } from '@/e2e/support/push';
import { expect, test } from '@/e2e/support/test';

async function listOutfitRuleKeywords(user: TestUser): Promise<string[]> {
  const { items } = await unwrapResponse(
    user.api.GET('/alert-rules', { params: { query: { limit: 100 } } }),
  );
  return items
    .filter(({ type }) => type === 'outfit')
    .map(({ keyword }) => keyword)
    .sort();
}

test('a member dresses, saves and reopens an outfit, then sets its alerts', async ({ page }) => {
  const user = await createUser();
  await storeSession(page, user);
  await storePushPermission(page, 'granted');
  await ingestListing({ server: 'RO', itemId: 2214, price: 1_400_000 });
  await page.goto(OUTFIT_SIMULATOR_PATH);

  await page.getByRole('button', { name: 'Job: Mage' }).click();
  await page.getByRole('radio', { name: 'Archer' }).click();
  await toggleCostume(page, 'top', 'Bunny Band');
  await expect(page.getByRole('checkbox', { name: 'Bunny Band' })).toContainText(/from .+ z/);
  await toggleCostume(page, 'garment', 'Manteau');
  await saveOutfit(page, 'Forest bunny');

  await page.goto('/outfits');
  await page.getByRole('button', { name: /^Forest bunny/ }).click();
  await expect(page.getByRole('button', { name: 'Job: Archer' })).toBeVisible();
  await page.getByRole('button', { name: 'Alert me for 2 items' }).click();

  await expect(page.getByText('2 alerts are on for RO.')).toBeVisible();
  expect(await listOutfitRuleKeywords(user)).toEqual(['Bunny Band', 'Manteau']);
});

test('no alert is set when the outfit would exceed the rule limit', async ({ page }) => {
  const user = await createUser();
  await createFillerRules(user, 19);
  await storeSession(page, user);
  await page.goto(OUTFIT_SIMULATOR_PATH);
  await toggleCostume(page, 'top', 'Crown');
  await toggleCostume(page, 'low', 'Pipe');

  await page.getByRole('button', { name: 'Alert me for 2 items' }).click();

  await expect(page.getByRole('alertdialog', { name: 'No room for these alerts' })).toBeVisible();
  expect(await listOutfitRuleKeywords(user)).toEqual([]);
});

test('an outfit that a guest saves offline survives a restart', async ({ page }) => {
  await goOffline(page);
  await page.goto(OUTFIT_SIMULATOR_PATH);
  await toggleCostume(page, 'top', 'Santa Hat');
  await saveOutfit(page, 'Winter');

  await page.goto('/outfits');
  await page.getByRole('button', { name: /^Winter/ }).click();

  await expect(page.getByRole('checkbox', { name: 'Santa Hat' })).toBeChecked();
});

test('a drag turns the character', async ({ page }) => {
  await page.goto(OUTFIT_SIMULATOR_PATH);
  const character = page.getByRole('img', { name: 'Character from the front' });
  await character.hover({ position: { x: 20, y: 120 } });
  const bounds = (await character.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(bounds.x + 150, bounds.y + 120, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Character from the back' })).toBeVisible();
});

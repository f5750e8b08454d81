import { createUser, storeSession } from '@/e2e/support/accounts';
import { ingestListing } from '@/e2e/support/alerts';
import { captureScreen } from '@/e2e/support/capture';
import { goOffline, stallApi } from '@/e2e/support/network';
import {
  createFillerRules,
  OUTFIT_SIMULATOR_PATH,
  saveOutfit,
  toggleCostume,
} from '@/e2e/support/outfits';
import { expect, test } from '@/e2e/support/test';
import { t } from '@/lib/i18n';

test('outfit simulator', async ({ page }) => {
  await ingestListing({ server: 'RO', itemId: 2214, price: 1_400_000 });
  await ingestListing({ server: 'RO', itemId: 2318, price: 1_000_000_000 });
  await page.goto(OUTFIT_SIMULATOR_PATH);
  await expect(page.getByRole('checkbox', { name: 'Bunny Band' })).toContainText(' z');
  await captureScreen(page, 'outfits/start');

  const picks = [
    ['top', 'Wizard Hat'],
    ['mid', 'Elven Ears'],
    ['low', 'Romantic Leaf'],
    ['garment', 'Manteau'],
    ['costume', "Lord's Clothes"],
  ] as const;
  for (const [slot, name] of picks) {
    await toggleCostume(page, slot, name);
    await captureScreen(page, `outfits/slot-${slot}`);
  }

  await page.getByRole('button', { name: t('outfits.total', { server: 'RO' }) }).click();
  await captureScreen(page, 'outfits/summary');
});

test('outfit trait pickers', async ({ page }) => {
  await page.goto(OUTFIT_SIMULATOR_PATH);
  for (const trait of ['job', 'gender', 'hair', 'hairColor'] as const) {
    await page.getByRole('button', { name: `${t(`outfits.traits.${trait}`)}:` }).click();
    await captureScreen(page, `outfits/picker-${trait}`);
    await page.getByRole('radio').nth(1).click();
  }
});

test('saved outfits', async ({ page }) => {
  await page.goto('/outfits');
  await expect(page.getByText(t('outfits.savedEmpty.title'))).toBeVisible();
  await captureScreen(page, 'outfits/saved-empty');

  await page.getByRole('button', { name: t('outfits.savedEmpty.action') }).click();
  await toggleCostume(page, 'top', 'Bunny Band');
  await saveOutfit(page, 'Bunny');
  await toggleCostume(page, 'costume', 'Wedding Dress');
  await toggleCostume(page, 'top', 'Crown');
  await saveOutfit(page, 'For the wedding in the cathedral, Sunday');
  await captureScreen(page, 'outfits/saved-open');
  await page.goto('/outfits');
  await expect(page.getByText('Bunny', { exact: true })).toBeVisible();
  await captureScreen(page, 'outfits/saved-list');

  await page.goto(`${OUTFIT_SIMULATOR_PATH}?outfitId=deleted`);
  await expect(page.getByText(t('outfits.missing.title'))).toBeVisible();
  await captureScreen(page, 'outfits/saved-missing');
});

test('outfit simulator without prices', async ({ page }) => {
  await stallApi(page, '/market/items*');
  await page.goto(OUTFIT_SIMULATOR_PATH);
  await toggleCostume(page, 'top', 'Angel Wing');
  await captureScreen(page, 'outfits/state-loading');

  await goOffline(page);
  await page.reload();
  await toggleCostume(page, 'top', 'Corsair');
  await captureScreen(page, 'outfits/state-offline');
});

test('outfit alert limit', async ({ page }) => {
  const user = await createUser();
  await createFillerRules(user, 20);
  await storeSession(page, user);
  await page.goto(OUTFIT_SIMULATOR_PATH);
  await toggleCostume(page, 'top', 'Crown');
  await page.getByRole('button', { name: t('outfits.alertAction', { count: 1 }) }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'outfits/state-alert-limit');
});

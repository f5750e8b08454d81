import { captureScreen } from '@/e2e/support/capture';
import { expect, test } from '@/e2e/support/test';
import { t } from '@/lib/i18n';

test('market start', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: t('common.tabs.market') })).toBeVisible();
  await captureScreen(page, 'market/start');
});

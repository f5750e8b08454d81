import { createUser, storeSession } from '@/e2e/support/accounts';
import { captureScreen } from '@/e2e/support/capture';
import { failApi, goOffline, restoreApi, stallApi } from '@/e2e/support/network';
import { acceptRequest, createRecruit, requestToJoin } from '@/e2e/support/recruits';
import { captureWithText, pressButton } from '@/e2e/support/screenSteps';
import { test } from '@/e2e/support/test';
import { t } from '@/lib/i18n';

const LONGEST_TITLE =
  'Endless Tower to floor 100 tonight, we still need a high priest and two wizards!';
const LONGEST_NAME = 'Wilhelmina von Morroc X';

test('recruit list', async ({ page }) => {
  await storeSession(page, await createUser());
  await stallApi(page, '/recruits?*');
  await page.goto('/community');
  await captureWithText(page, t('recruitment.anyKind'), 'recruitment/list-loading');
  await page.goto('about:blank');
  await restoreApi(page);
  await failApi(page, '/**');
  await page.goto('/community');
  await captureWithText(page, t('errors.title'), 'recruitment/list-error');
  await restoreApi(page);
  await page.reload();
  await page.getByText('RoZ', { exact: true }).last().click();
  await captureWithText(page, 'Sphinx runs', 'recruitment/list');

  await pressButton(page, 'recruitment.anyPurpose');
  await captureWithText(page, t('recruitment.purposes.quest'), 'recruitment/list-filter');
  await page.getByRole('radio', { name: t('recruitment.purposes.quest') }).click();
  await captureWithText(page, t('recruitment.noMatches'), 'recruitment/list-empty');
  await pressButton(page, 'recruitment.clearFilters');
  await goOffline(page);
  await captureWithText(page, t('common.offlineHint'), 'recruitment/list-offline');
});

test('recruit editor', async ({ page }) => {
  await storeSession(page, await createUser());
  await page.goto('/recruits/mine');
  await captureWithText(page, t('recruitment.mine.owner.empty'), 'recruitment/mine-empty');
  await pressButton(page, 'recruitment.mine.owner.action');
  await page.getByRole('switch').click();
  await captureWithText(page, t('recruitment.form.lifetime'), 'recruitment/editor');
  await page.getByRole('textbox', { name: t('recruitment.form.minLevel') }).fill('120');
  await pressButton(page, 'recruitment.form.post');
  await captureWithText(page, t('recruitment.form.nameMissing'), 'recruitment/editor-errors');
});

test('recruit detail', async ({ page }) => {
  const [owner, applicant] = [await createUser(), await createUser()];
  const recruit = await createRecruit(owner, {
    title: LONGEST_TITLE,
    contactName: LONGEST_NAME,
    slots: 11,
    startsAt: new Date(Date.now() + 3 * 3_600_000).toISOString(),
  });
  await acceptRequest(owner, await requestToJoin(await createUser(), recruit));
  const fullRecruit = await createRecruit(owner, { kind: 'guild', purpose: 'siege', slots: 1 });
  await acceptRequest(owner, await requestToJoin(applicant, fullRecruit));

  await storeSession(page, applicant);
  await page.goto(`/recruits/${recruit.id}`);
  await captureWithText(page, LONGEST_TITLE, 'recruitment/detail');
  await pressButton(page, 'recruitment.actions.request');
  await page.getByRole('textbox', { name: t('recruitment.join.characterName') }).fill(LONGEST_NAME);
  await captureScreen(page, 'recruitment/detail-join');
  await pressButton(page, 'recruitment.join.send');
  await captureWithText(page, t('recruitment.actions.withdraw'), 'recruitment/detail-pending');
  await page.goto(`/recruits/${fullRecruit.id}`);
  await captureWithText(page, t('recruitment.actions.leave'), 'recruitment/detail-accepted');
  await page.goto(`/recruits/${owner.id}`);
  await captureWithText(page, t('recruitment.detail.notFound'), 'recruitment/detail-not-found');

  await storeSession(page, owner);
  await page.goto('/recruits/mine');
  await captureWithText(page, LONGEST_TITLE, 'recruitment/mine');
  await page.getByRole('button', { name: LONGEST_TITLE }).click();
  await page.getByText(t('recruitment.requests.members')).scrollIntoViewIfNeeded();
  await captureWithText(page, t('recruitment.requests.accept'), 'recruitment/detail-owner');
});

import { createUser, storeSession } from '@/e2e/support/accounts';
import { acceptRequest, createRecruit, requestToJoin } from '@/e2e/support/recruits';
import { signInThroughScreen } from '@/e2e/support/signIn';
import { expect, test } from '@/e2e/support/test';

test('acceptance check 9: Recruitment fills', async ({ page: ownerPage, openDevice }) => {
  // It starts the app on three devices.
  test.slow();
  const owner = await createUser();
  const recruit = await createRecruit(owner, { slots: 2 });
  await acceptRequest(owner, await requestToJoin(await createUser(), recruit));
  const [applicantPage, visitorPage] = [await openDevice(), await openDevice()];
  await storeSession(ownerPage, owner);
  await storeSession(applicantPage, await createUser());
  await storeSession(visitorPage, await createUser());
  await ownerPage.goto(`/recruits/${recruit.id}`);
  await expect(ownerPage.getByRole('img', { name: '1 of 2 slots filled' })).toBeVisible();

  await applicantPage.goto(`/recruits/${recruit.id}`);
  await applicantPage.getByRole('button', { name: 'Request to join' }).click();
  await applicantPage.getByRole('textbox', { name: 'Your character' }).fill('Kestrel');
  await applicantPage.getByRole('button', { name: 'Send request' }).click();
  await ownerPage.getByRole('button', { name: 'Accept' }).click();

  await expect(ownerPage.getByText('Full', { exact: true })).toBeVisible();
  await expect(applicantPage.getByText('Kestrel is in.')).toBeVisible();
  await visitorPage.goto(`/recruits/${recruit.id}`);
  await expect(visitorPage.getByText('Full', { exact: true })).toBeVisible();
  await expect(visitorPage.getByRole('button', { name: 'Request to join' })).toBeHidden();
});

test('a posted recruit is listed until its owner closes it', async ({ page }) => {
  const owner = await createUser();
  const title = `Sphinx with ${owner.nickname}`;
  const card = page.getByRole('button', { name: title });
  await storeSession(page, owner);
  await page.goto('/community');
  await page.getByRole('button', { name: 'New recruitment' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Contact character' }).fill('Mirelle');
  await page.getByRole('switch', { name: 'Set a start time' }).click();
  await page.getByRole('button', { name: 'Post recruitment' }).click();
  await expect(page.getByText('Start, in your time')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await card.click();
  await page.getByRole('button', { name: 'Close recruitment' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Close recruitment' }).click();
  await expect(page.getByText('This recruitment is closed.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'New recruitment' })).toBeVisible();
  await expect(card).toBeHidden();
});

test('a half-typed join request survives an expired session', async ({ page }) => {
  const recruit = await createRecruit(await createUser());
  const applicant = await createUser();
  await storeSession(page, applicant);
  await page.goto(`/recruits/${recruit.id}`);
  await page.getByRole('button', { name: 'Request to join' }).click();
  await page.getByRole('textbox', { name: 'Your character' }).fill('Kestrel');

  await applicant.api.DELETE('/auth/tokens/current');
  await signInThroughScreen(page, applicant.email);
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('You asked to join as Kestrel.')).toBeVisible();
});

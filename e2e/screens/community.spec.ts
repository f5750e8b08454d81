import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createUser, storeSession } from '@/e2e/support/accounts';
import { unwrapResponse } from '@/e2e/support/api';
import { captureScreen } from '@/e2e/support/capture';
import {
  attachPhotos,
  createPost,
  getButton,
  getModerator,
  openBoard,
  reportPost,
  SAMPLE_PHOTO_PATH,
} from '@/e2e/support/community';
import { failApi, goOffline, restoreApi, stallApi } from '@/e2e/support/network';
import { expect, test } from '@/e2e/support/test';
import { API_URL } from '@/e2e/support/urls';
import { t } from '@/lib/i18n';

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `community/${name}`);
}

async function answerWithEmptyPage(page: Page, pathPattern: string): Promise<void> {
  await page.route(`${API_URL}${pathPattern}`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
}

function createLongNickname(): string {
  return `WWWWWWWWWW${randomBytes(3).toString('hex')}`;
}

test('board states', async ({ page }) => {
  await page.goto('/community');
  await captureWithText(page, t('community.guest.title'), 'guest');
  await storeSession(page, await createUser());
  await stallApi(page, '/posts?*');
  await openBoard(page, 'free');
  await captureScreen(page, 'community/board-loading');
  await failApi(page, '/posts?*');
  await openBoard(page, 'free');
  await captureWithText(page, t('errors.title'), 'board-error');
  await answerWithEmptyPage(page, '/posts?*');
  await openBoard(page, 'free');
  await captureWithText(page, t('community.emptyTitle'), 'board-empty');
  await page.getByRole('searchbox').fill('Mjolnir');
  await captureWithText(page, t('community.search.emptyTitle'), 'board-no-results');
  await restoreApi(page);
});

test('boards and post detail', async ({ page }) => {
  await storeSession(page, await createUser());
  await openBoard(page, 'free');
  await captureWithText(page, 'Finally, a +7 Katana', 'board-free');
  await getButton(page, t('community.boards.scam')).click();
  await captureWithText(page, 'Swapped the item', 'board-scam');
  await page.getByText('Swapped the item').click();
  await captureWithText(page, 'Tried the same', 'post-scam');

  await openBoard(page, 'tips');
  await page.getByText('My three farming loops').click();
  await captureWithText(page, 'skip stop 4', 'post');
  await page.getByText('skip stop 4').scrollIntoViewIfNeeded();
  await captureScreen(page, 'community/post-comments');
  await getButton(page, t('community.viewer.image', { number: 1, total: 3 })).click();
  await captureScreen(page, 'community/viewer');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('community.options.title.post')).click();
  await captureScreen(page, 'community/options');
  await getButton(page, t('community.options.block', { nickname: 'Mirelle' })).click();
  await captureScreen(page, 'community/block');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('community.options.title.comment')).first().click();
  await getButton(page, t('community.options.report')).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'community/report');
  await getButton(page, t('community.report.send')).click();
  await captureWithText(page, t('community.report.sentTitle'), 'report-sent');
  await getButton(page, t('common.done')).click();
  await getButton(page, t('common.back')).click();
  await goOffline(page);
  await captureWithText(page, t('common.offlineHint'), 'board-offline');
});

test('compose', async ({ page }) => {
  await storeSession(page, await createUser());
  await page.goto('/compose/free');
  await captureWithText(page, t('community.compose.title'), 'compose-empty');
  await page.getByLabel(t('community.compose.titleLabel')).fill('Which hat suits a Knight?');
  await attachPhotos(page, [SAMPLE_PHOTO_PATH]);
  await getButton(page, t('community.compose.submit')).click();
  await captureWithText(page, t('community.rules.accept'), 'rules');
  await getButton(page, t('common.close')).click();

  const damagedFile = { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from('text') };
  await attachPhotos(page, [damagedFile]);
  await expect(page.getByText(t('community.errors.image_format_unsupported'))).toBeVisible();
  await stallApi(page, '/images');
  await attachPhotos(page, [SAMPLE_PHOTO_PATH]);
  await captureWithText(page, t('community.photos.uploading'), 'compose-uploads');
  await restoreApi(page);

  await page.goto('/compose/scam');
  await getButton(page, t('community.compose.submit')).click();
  await captureWithText(page, t('community.validation.required'), 'compose-invalid');
  await goOffline(page);
  await captureWithText(page, t('community.offlineHint'), 'compose-offline');
});

test('name check', async ({ page }) => {
  await storeSession(page, await createUser());
  await page.goto('/name-check');
  await captureWithText(page, t('community.nameCheck.startTitle'), 'name-check-start');
  await page.getByRole('searchbox').fill('LiI0rc');
  await captureWithText(page, t('community.nameCheck.noReports'), 'name-check-none');
  await page.getByRole('tab', { name: 'RoZ' }).click();
  await captureWithText(page, t('community.nameCheck.lookAlikeHint'), 'name-check-found');
});

test('hidden post and ban', async ({ page }) => {
  const author = await createUser({ nickname: createLongNickname() });
  const post = await createPost(author, {
    board: 'scam',
    title: 'W'.repeat(80),
    body: 'The longest title and names.',
    server: 'RoZ',
    suspectName: 'W'.repeat(23),
  });
  await storeSession(page, author);
  await page.goto(`/posts/${post.id}`);
  await getButton(page, t('community.options.title.post')).click();
  await getButton(page, t('common.edit')).click();
  await captureWithText(page, t('community.compose.editTitle'), 'edit');

  await reportPost(post, 5);
  await page.goto(`/posts/${post.id}`);
  await captureWithText(page, t('community.state.underReviewHint'), 'post-under-review');
  const moderator = await getModerator();
  await unwrapResponse(
    moderator.api.PUT('/moderation/bans/{userId}', {
      params: { path: { userId: author.id } },
      body: { days: 7 },
    }),
  );
  await storeSession(page, author);
  await page.evaluate(() => localStorage.removeItem('stallwatch.queryCache'));
  await openBoard(page, 'scam');
  await captureWithText(page, t('community.state.underReview'), 'board-banned');

  await storeSession(page, await createUser());
  await page.goto(`/posts/${post.id}`);
  await captureWithText(page, t('community.post.unavailableTitle'), 'post-unavailable');
});

test('moderation', async ({ page }) => {
  const author = await createUser({ nickname: createLongNickname() });
  await reportPost(await createPost(author, { title: 'Selling accounts' }), 2);
  await storeSession(page, await getModerator());
  await page.goto('/moderation');
  await captureWithText(page, 'Selling accounts', 'moderation-queue');
  await getButton(page, t('community.options.title.post')).first().click();
  await captureScreen(page, 'community/moderation-options');
  await getButton(page, t('moderation.ban.title', { nickname: author.nickname })).click();
  await captureScreen(page, 'community/moderation-ban');
  await getButton(page, t('moderation.ban.confirm')).click();
  await getButton(page, t('moderation.hide')).first().click();
  await page.getByRole('tab', { name: t('moderation.views.bans') }).click();
  await captureWithText(page, t('moderation.ban.lift'), 'moderation-bans');
  await page.getByRole('tab', { name: t('moderation.views.log') }).click();
  await captureWithText(page, t('moderation.automatic'), 'moderation-log');
  await answerWithEmptyPage(page, '/moderation/reports*');
  await page.reload();
  await captureWithText(page, t('moderation.empty.reports.title'), 'moderation-empty');
});

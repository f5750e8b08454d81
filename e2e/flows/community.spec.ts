import { createUser, storeSession } from '@/e2e/support/accounts';
import { unwrapResponse } from '@/e2e/support/api';
import {
  attachPhotos,
  createPost,
  createUniqueTitle,
  getButton,
  getModerator,
  openBoard,
  reportPost,
  SAMPLE_PHOTO_PATH,
} from '@/e2e/support/community';
import { goOffline } from '@/e2e/support/network';
import { expect, test } from '@/e2e/support/test';
import { API_URL } from '@/e2e/support/urls';

test('acceptance check 10: Auto-hide', async ({ page, openDevice }) => {
  const author = await createUser();
  const otherPost = await createPost(author);
  const post = await createPost(author);
  await reportPost(post, 4);
  const readerPage = await openDevice();
  await storeSession(readerPage, await createUser());
  await openBoard(readerPage, 'free');
  await expect(readerPage.getByText(post.title)).toBeVisible();

  await storeSession(page, await createUser());
  await page.goto(`/posts/${post.id}`);
  await getButton(page, 'Post options').click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();

  await openBoard(readerPage, 'free');
  await expect(readerPage.getByText(otherPost.title)).toBeVisible();
  await expect(readerPage.getByText(post.title)).toBeHidden();
  const authorPage = await openDevice();
  await storeSession(authorPage, author);
  await openBoard(authorPage, 'free');
  await expect(authorPage.getByText('Under review')).toBeVisible();
});

test('acceptance check 11: Offline, Compose', async ({ page }) => {
  const post = await createPost(await createUser());
  await storeSession(page, await createUser());
  await openBoard(page, 'free');
  await expect(page.getByText(post.title)).toBeVisible();

  const goOnline = await goOffline(page);
  await expect(page.getByText('Showing what was saved on this phone').last()).toBeVisible();
  await expect(page.getByText(post.title)).toBeVisible();
  await getButton(page, 'New post').click();
  await page.getByLabel('Title').fill('Written on the train');

  await expect(getButton(page, 'Post')).toBeDisabled();
  await goOnline();
  await expect(getButton(page, 'Post')).toBeEnabled();
});

test('a post with photos reaches another member, who comments', async ({ page, openDevice }) => {
  const title = createUniqueTitle();
  await storeSession(page, await createUser());
  await openBoard(page, 'tips');
  await getButton(page, 'New post').click();
  await page.getByLabel('Title').fill(title);
  const jpegPhoto = await page.screenshot({ type: 'jpeg' });
  await attachPhotos(page, [SAMPLE_PHOTO_PATH]);
  await attachPhotos(page, [{ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpegPhoto }]);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await getButton(page, 'Post').click();
  await getButton(page, 'Agree and post').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  const readerPage = await openDevice();
  await storeSession(readerPage, await createUser());
  await openBoard(readerPage, 'tips');
  await readerPage.getByText(title).click();
  await getButton(readerPage, 'Photo 2 of 2').click();
  const fullImage = readerPage.getByRole('img', { name: 'Photo 2 of 2' });
  await expect(fullImage).toHaveJSProperty('naturalWidth', 390);
  await expect(fullImage).toBeInViewport({ ratio: 0.9 });
  await getButton(readerPage, 'Close').click();
  await readerPage.getByLabel('Write a comment').fill('Great route');
  await getButton(readerPage, 'Send comment').click();
  await expect(readerPage.getByRole('heading', { name: '1 comment' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Great route')).toBeVisible();
});

test('a draft survives a lost reply and a restart, and posts once', async ({ page }) => {
  const author = await createUser();
  const title = createUniqueTitle();
  await storeSession(page, author);
  await page.goto('/compose/free');
  await page.getByLabel('Title').fill(title);
  const lostReply = await page.route(`${API_URL}/posts`, async (route) => {
    await route.fetch();
    await route.fulfill({ status: 502, body: '' });
  });
  await getButton(page, 'Post').click();
  await getButton(page, 'Agree and post').click();
  await expect(page.getByText('Stallwatch is having trouble')).toBeVisible();
  await lostReply.dispose();

  await page.reload();
  await expect(page.getByLabel('Title')).toHaveValue(title);
  await getButton(page, 'Post').click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  const posts = await unwrapResponse(author.api.GET('/posts', { params: { query: { q: title } } }));
  expect(posts.items).toHaveLength(1);
});

test('an author edits and then deletes a post', async ({ page }) => {
  const author = await createUser();
  const post = await createPost(author);
  await storeSession(page, author);
  await openBoard(page, 'free');
  await page.getByText(post.title).click();

  await getButton(page, 'Post options').click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Title').fill(`${post.title} edited`);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: `${post.title} edited` })).toBeVisible();

  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect(getButton(page, 'New post')).toBeVisible();
  await expect(page.getByText(post.title)).toBeHidden();
});

test("blocking removes the author's posts from the board", async ({ page }) => {
  const author = await createUser();
  const post = await createPost(author);
  await storeSession(page, await createUser());
  await openBoard(page, 'free');
  await page.getByText(post.title).click();

  await getButton(page, 'Post options').click();
  await getButton(page, `Block ${author.nickname}`).click();
  await getButton(page.getByRole('alertdialog'), 'Block').click();

  await expect(getButton(page, 'New post')).toBeVisible();
  await expect(page.getByText(post.title)).toBeHidden();
});

test('a moderator restores a post that reports hid', async ({ page }) => {
  const post = await createPost(await createUser());
  await reportPost(post, 5);
  await storeSession(page, await getModerator());
  await page.goto('/moderation');
  await expect(page.getByText(post.title)).toBeVisible();

  await getButton(page, 'Restore').first().click();

  await expect(page.getByText(post.title)).toBeHidden();
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText(`Restored content by ${post.author?.nickname}`)).toBeVisible();
  const reader = await createUser();
  const reply = await reader.api.GET('/posts/{postId}', { params: { path: { postId: post.id } } });
  expect(reply.data?.state).toBe('visible');
});

test('a member who is banned from the queue can read but not write', async ({
  page,
  openDevice,
}) => {
  const author = await createUser();
  const post = await createPost(author);
  await reportPost(post, 1);
  await storeSession(page, await getModerator());
  await page.goto('/moderation');
  await expect(page.getByText(post.title)).toBeVisible();

  await getButton(page, 'Post options').first().click();
  await getButton(page, `Ban ${author.nickname}`).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await getButton(page, 'Ban').click();
  await expect(page.getByText(`${author.nickname} is banned until`)).toBeVisible();

  const authorPage = await openDevice();
  await storeSession(authorPage, author);
  await openBoard(authorPage, 'free');
  await expect(authorPage.getByText(post.title)).toBeVisible();
  await expect(authorPage.getByText('You are banned until')).toBeVisible();
  await getButton(authorPage, 'New post').click();
  await expect(getButton(authorPage, 'Post')).toBeDisabled();
});

import { randomBytes } from 'node:crypto';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '@/dev/launcher/serverStack';
import { createUser, type TestUser } from '@/e2e/support/accounts';
import { unwrapResponse } from '@/e2e/support/api';
import type { Schemas } from '@/lib/api/client';
import type { Board, Post } from '@/lib/community/types';
import { t } from '@/lib/i18n';

export const SAMPLE_PHOTO_PATH = path.join(REPOSITORY_ROOT, 'assets/icon.png');

let moderator: Promise<TestUser> | undefined;

/** The seeded moderator. One sign-in is shared, because an email gets five codes an hour. */
export function getModerator(): Promise<TestUser> {
  return (moderator ??= createUser({ email: 'moderator@example.com' }));
}

export function createUniqueTitle(): string {
  return `Post ${randomBytes(4).toString('hex')}`;
}

export function createPost(
  author: TestUser,
  fields: Partial<Schemas['PostCreate']> = {},
): Promise<Post> {
  const body = { board: 'free' as const, title: createUniqueTitle(), ...fields };
  return unwrapResponse(author.api.POST('/posts', { body }));
}

/** Reports the post from `reportCount` new accounts. */
export async function reportPost(post: Post, reportCount: number): Promise<void> {
  const body = { targetType: 'post', targetId: post.id, reason: 'spam' } as const;
  for (let index = 0; index < reportCount; index += 1) {
    const reporter = await createUser();
    await unwrapResponse(reporter.api.POST('/reports', { body }));
  }
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openBoard(page: Page, board: Board): Promise<void> {
  await page.goto('/community');
  await getButton(page, t(`community.boards.${board}`)).click();
}

export async function attachPhotos(
  page: Page,
  files: string[] | { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('community.photos.add')).click();
  await (await fileChooser).setFiles(files);
}

import type { Account } from '@/hooks/useAccount';
import type { Post, PostComment } from '@/lib/community/types';
import { TEST_USER_ID } from '@/tests/support/renderScreen';

const CREATED_AT = '2026-01-01T12:00:00Z';
const OTHER_AUTHOR = { id: 'other-user', nickname: 'Mirelle' };

export function buildAccount(overrides: Partial<Account> = {}): Partial<Account> {
  return { id: TEST_USER_ID, nickname: 'Me', isModerator: false, bannedUntil: null, ...overrides };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    board: 'free',
    author: OTHER_AUTHOR,
    title: 'Where to farm Elunium',
    body: '',
    images: [],
    server: null,
    suspectName: null,
    state: 'visible',
    isUnderReview: false,
    commentCount: 0,
    createdAt: CREATED_AT,
    editedAt: null,
    ...overrides,
  };
}

export function buildComment(body: string): PostComment {
  return {
    id: body,
    postId: 'post-1',
    author: OTHER_AUTHOR,
    body,
    state: 'visible',
    createdAt: CREATED_AT,
  };
}

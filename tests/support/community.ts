import type { Post, PostComment } from '@/lib/community/types';

const CREATED_AT = '2026-01-01T12:00:00Z';
const OTHER_AUTHOR = { id: 'other-user', nickname: 'Mirelle' };

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    board: 'free',
    authorId: OTHER_AUTHOR.id,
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
    authorId: OTHER_AUTHOR.id,
    author: OTHER_AUTHOR,
    body,
    state: 'visible',
    createdAt: CREATED_AT,
  };
}

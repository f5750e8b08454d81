/** Unsent posts and comments, and the acceptance of the rules, for each account on this phone. */

import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PostForm } from '@/lib/community/postForm';
import { createPersistOptions } from '@/stores/persistence';
import { sessionEndEmitter, useUserId } from '@/stores/session';

/** The key is stored with the text, so a retry after a restart still cannot post twice. */
export type PostDraft = PostForm & { idempotencyKey: string };

export interface CommentDraft {
  body: string;
  idempotencyKey: string;
}

export interface AccountDrafts {
  /** By the board from which Compose was opened, or by the key that `usePostDraft` gives a report. */
  posts: Partial<Record<string, PostDraft>>;
  commentsByPostId: Partial<Record<string, CommentDraft>>;
  hasAcceptedRules: boolean;
}

const NO_DRAFTS: AccountDrafts = { posts: {}, commentsByPostId: {}, hasAcceptedRules: false };

export const useDraftStore = create<{ byUserId: Partial<Record<string, AccountDrafts>> }>()(
  persist(() => ({ byUserId: {} }), createPersistOptions('communityDrafts')),
);

function setAccountDrafts(userId: string, drafts: AccountDrafts | undefined): void {
  useDraftStore.setState(({ byUserId }) => ({ byUserId: { ...byUserId, [userId]: drafts } }));
}

type UpdateDrafts = (getChanges: (drafts: AccountDrafts) => Partial<AccountDrafts>) => void;

/** Returns the signed-in account's drafts, and a function that updates them. */
export function useAccountDrafts(): [AccountDrafts, UpdateDrafts] {
  const userId = useUserId();
  const drafts = useDraftStore((state) => (userId && state.byUserId[userId]) || NO_DRAFTS);

  const updateDrafts: UpdateDrafts = (getChanges) => {
    if (!userId) return;
    const currentDrafts = useDraftStore.getState().byUserId[userId] ?? NO_DRAFTS;
    setAccountDrafts(userId, { ...currentDrafts, ...getChanges(currentDrafts) });
  };
  return [drafts, updateDrafts];
}

sessionEndEmitter.subscribe(({ userId, reason }) => {
  // An expired session keeps its drafts for the same account's next sign-in.
  if (reason !== 'expired') setAccountDrafts(userId, undefined);
});

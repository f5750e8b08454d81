import { useState } from 'react';

import { isPostFormBlank, type PostForm } from '@/lib/community/postForm';
import { createUuid } from '@/lib/uuid';
import { useAccountDrafts, type PostDraft } from '@/stores/communityDrafts';

type InitialFields = Pick<PostForm, 'board' | 'server' | 'suspectName'>;

/** The stored draft that was started from `board`, or else a new one with the initial fields. */
export function usePostDraft(initialFields: InitialFields) {
  const { board } = initialFields;
  const [{ posts }, updateDrafts] = useAccountDrafts();
  // Holds the other fields while the draft has no text or image, and so is not worth storing.
  const [blankDraft, setBlankDraft] = useState<PostDraft>(() => ({
    ...initialFields,
    title: '',
    body: '',
    images: [],
    idempotencyKey: createUuid(),
  }));

  function updateDraft(getChanges: (form: PostForm) => Partial<PostForm>): void {
    updateDrafts((drafts) => {
      const currentDraft = drafts.posts[board] ?? blankDraft;
      const nextDraft = { ...currentDraft, ...getChanges(currentDraft) };
      const isBlank = isPostFormBlank(nextDraft);
      // An emptied draft starts another post, which must not overwrite one that was sent.
      if (isBlank) setBlankDraft({ ...nextDraft, idempotencyKey: createUuid() });
      return { posts: { ...drafts.posts, [board]: isBlank ? undefined : nextDraft } };
    });
  }

  function deleteDraft(): void {
    updateDrafts((drafts) => ({ posts: { ...drafts.posts, [board]: undefined } }));
  }

  return { draft: posts[board] ?? blankDraft, isStored: !!posts[board], updateDraft, deleteDraft };
}

import { useState } from 'react';

import { isPostFormBlank, type PostForm } from '@/lib/community/postForm';
import { normalizeText } from '@/lib/text';
import { createUuid } from '@/lib/uuid';
import { useAccountDrafts, type AccountDrafts, type PostDraft } from '@/stores/communityDrafts';

type InitialFields = Pick<PostForm, 'board' | 'server' | 'suspectName'>;

function getSuspectKey({ board, server, suspectName }: InitialFields): string {
  return `${board}/${server}/${normalizeText(suspectName)}`;
}

/** A report of a named character never continues the board's draft about someone else. */
function selectDraftKey(posts: AccountDrafts['posts'], initialFields: InitialFields): string {
  const { board, suspectName } = initialFields;
  if (!suspectName) return board;
  const suspectKey = getSuspectKey(initialFields);
  const boardDraft = posts[board];
  const isBoardDraftUsable = !boardDraft || getSuspectKey(boardDraft) === suspectKey;
  return isBoardDraftUsable && !posts[suspectKey] ? board : suspectKey;
}

/** The stored draft that was started from the same fields, or else a new one with them. */
export function usePostDraft(initialFields: InitialFields) {
  const [{ posts }, updateDrafts] = useAccountDrafts();
  const [draftKey] = useState(() => selectDraftKey(posts, initialFields));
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
      const currentDraft = drafts.posts[draftKey] ?? blankDraft;
      const nextDraft = { ...currentDraft, ...getChanges(currentDraft) };
      const isBlank = isPostFormBlank(nextDraft);
      // An emptied draft starts another post, which must not overwrite one that was sent.
      if (isBlank) setBlankDraft({ ...nextDraft, idempotencyKey: createUuid() });
      return { posts: { ...drafts.posts, [draftKey]: isBlank ? undefined : nextDraft } };
    });
  }

  function deleteDraft(): void {
    updateDrafts((drafts) => ({ posts: { ...drafts.posts, [draftKey]: undefined } }));
  }

  return {
    draft: posts[draftKey] ?? blankDraft,
    isStored: !!posts[draftKey],
    updateDraft,
    deleteDraft,
  };
}

import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useCreateComment } from '@/hooks/useComments';
import { getErrorMessage } from '@/lib/api/errors';
import { validateLength } from '@/lib/community/postForm';
import { t } from '@/lib/i18n';
import { createUuid } from '@/lib/uuid';
import { useAccountDrafts, type CommentDraft } from '@/stores/communityDrafts';

/** The comment field of Post Detail's footer. */
export function CommentComposer({ postId, onSent }: { postId: string; onSent: () => void }) {
  const [{ commentsByPostId }, updateDrafts] = useAccountDrafts();
  const [errorMessage, setErrorMessage] = useState<string>();
  const createComment = useCreateComment(postId);
  const canWrite = useCanWrite();
  const draft = commentsByPostId[postId];

  function changeBody(body: string): void {
    setErrorMessage(undefined);
    // Different text is a different comment, so it gets a new key.
    const nextDraft = body === '' ? undefined : { body, idempotencyKey: createUuid() };
    updateDrafts((drafts) => ({
      commentsByPostId: { ...drafts.commentsByPostId, [postId]: nextDraft },
    }));
  }

  async function sendComment(sentDraft: CommentDraft): Promise<void> {
    const lengthError = validateLength('comment', sentDraft.body);
    setErrorMessage(lengthError);
    if (lengthError) return;
    try {
      await createComment.mutateAsync(sentDraft);
    } catch (error) {
      return setErrorMessage(getErrorMessage(error));
    }
    changeBody('');
    onSent();
  }

  return (
    <View className="flex-1 gap-2">
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          aria-label={t('community.comments.placeholder')}
          placeholder={t('community.comments.placeholder')}
          value={draft?.body ?? ''}
          onChangeText={changeBody}
          readOnly={createComment.isPending}
          className="max-h-32 min-h-touch min-w-0 flex-1 rounded-[22px] bg-surfaceMuted px-4 py-3 web:[field-sizing:content]"
        />
        <IconButton
          icon="arrow-up"
          fill="accent"
          label={t('community.comments.send')}
          disabled={!canWrite || !draft?.body.trim() || createComment.isPending}
          onPress={() => draft && sendComment(draft)}
        />
      </View>
    </View>
  );
}

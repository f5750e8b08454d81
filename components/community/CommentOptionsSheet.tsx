import { ContentOptionsSheet } from '@/components/community/ContentOptionsSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useDeleteComment } from '@/hooks/useComments';
import { createContentTarget, type PostComment } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { showOutcomeToast } from '@/stores/toast';

interface CommentOptionsSheetProps {
  comment: PostComment;
  onClose: () => void;
}

export function CommentOptionsSheet({ comment, onClose }: CommentOptionsSheetProps) {
  const canWrite = useCanWrite();
  const deleteComment = useDeleteComment();

  async function confirmDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('community.comments.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await showOutcomeToast(deleteComment.mutateAsync(comment), t('community.comments.deleted'));
  }

  return (
    <ContentOptionsSheet target={createContentTarget('comment', comment)} onClose={onClose}>
      <ListRow
        icon="trash-outline"
        title={t('common.delete')}
        isDestructive
        disabled={!canWrite}
        onPress={confirmDeletion}
      />
    </ContentOptionsSheet>
  );
}

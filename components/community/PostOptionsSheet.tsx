import { useNavigation } from '@react-navigation/native';

import { ContentOptionsSheet } from '@/components/community/ContentOptionsSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useCanWrite } from '@/hooks/useCanWrite';
import { useDeletePost } from '@/hooks/usePosts';
import { createContentTarget, type Post } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { requestConfirmation } from '@/stores/confirmation';
import { showOutcomeToast } from '@/stores/toast';

interface PostOptionsSheetProps {
  post: Post;
  onClose: () => void;
  /** Called after the post is deleted, or its author blocked. */
  onRemoved?: () => void;
}

export function PostOptionsSheet({ post, onClose, onRemoved }: PostOptionsSheetProps) {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const deletePost = useDeletePost();

  async function confirmDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('community.post.deleteTitle'),
      message: t('community.post.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const deletion = deletePost.mutateAsync(post.id);
    if (await showOutcomeToast(deletion, t('community.post.deleted'))) onRemoved?.();
  }

  return (
    <ContentOptionsSheet
      target={createContentTarget('post', post)}
      onClose={onClose}
      onBlocked={onRemoved}
    >
      {post.state === 'visible' && (
        <ListRow
          icon="create-outline"
          title={t('common.edit')}
          disabled={!canWrite}
          onPress={() => {
            onClose();
            navigation.navigate('EditPost', { postId: post.id });
          }}
        />
      )}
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

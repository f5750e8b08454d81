import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { PostFields } from '@/components/community/PostFields';
import { PostSubmitBar } from '@/components/community/PostSubmitBar';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { QueryContent } from '@/components/ui/QueryContent';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePostEditor } from '@/hooks/usePostEditor';
import { usePost, useUpdatePost } from '@/hooks/usePosts';
import { createFormFromPost, type PostForm } from '@/lib/community/postForm';
import type { Post } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { useSelectedServer } from '@/stores/preferences';
import { showToast } from '@/stores/toast';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>) {
  const postQuery = usePost(route.params.postId);
  if (postQuery.data) return <EditPostForm post={postQuery.data} />;
  return (
    <Screen title={t('community.compose.editTitle')}>
      <ScrollBody>
        <QueryContent query={postQuery}>{() => null}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}

function EditPostForm({ post }: { post: Post }) {
  const navigation = useNavigation();
  // Only changes are kept here, so that the other fields follow a refetch of a cached post.
  const [changes, setChanges] = useState<Partial<PostForm>>({});
  const savedForm = createFormFromPost(post, useSelectedServer());
  const form = { ...savedForm, ...changes };
  const editor = usePostEditor(form, (getChanges) =>
    setChanges((current) => ({ ...current, ...getChanges({ ...savedForm, ...current }) })),
  );
  const updatePost = useUpdatePost(post.id);
  const allowLeaving = useDiscardGuard(
    JSON.stringify(form) !== JSON.stringify(savedForm) || editor.photoUploads.uploads.length > 0,
  );

  function savePost(): void {
    if (!editor.validateForm()) return;
    updatePost.mutate(form, {
      onSuccess() {
        showToast({ message: t('community.compose.saved') });
        allowLeaving();
        navigation.goBack();
      },
      onError: editor.showSendError,
    });
  }

  return (
    <Screen
      title={t('community.compose.editTitle')}
      footer={
        <PostSubmitBar
          editor={editor}
          label={t('common.save')}
          isSending={updatePost.isPending}
          onSubmit={savePost}
        />
      }
    >
      <ScrollBody>
        <PostFields editor={editor} />
      </ScrollBody>
    </Screen>
  );
}

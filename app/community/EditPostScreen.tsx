import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { MemberGate } from '@/components/community/MemberGate';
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
import { useUserId } from '@/stores/session';
import { showToast } from '@/stores/toast';

type PostChanges = Partial<PostForm>;

export function EditPostScreen({ route }: ScreenProps<'EditPost'>) {
  const userId = useUserId() ?? '';
  const postQuery = usePost(route.params.postId);
  // Kept outside the gate, so that the changes survive an expired session.
  const [changesByUserId, setChangesByUserId] = useState<Record<string, PostChanges>>({});

  function updateChanges(getChanges: (changes: PostChanges) => PostChanges): void {
    setChangesByUserId((current) => ({ ...current, [userId]: getChanges(current[userId] ?? {}) }));
  }

  return (
    <MemberGate>
      {postQuery.data ? (
        <EditPostForm
          post={postQuery.data}
          changes={changesByUserId[userId]}
          updateChanges={updateChanges}
        />
      ) : (
        <Screen title={t('community.compose.editTitle')}>
          <ScrollBody>
            <QueryContent query={postQuery}>{() => null}</QueryContent>
          </ScrollBody>
        </Screen>
      )}
    </MemberGate>
  );
}

interface EditPostFormProps {
  post: Post;
  /** Only the edited fields, so that the others follow a refetch of a cached post. */
  changes: PostChanges | undefined;
  updateChanges: (getChanges: (changes: PostChanges) => PostChanges) => void;
}

function EditPostForm({ post, changes, updateChanges }: EditPostFormProps) {
  const navigation = useNavigation();
  const savedForm = createFormFromPost(post, useSelectedServer());
  const form = { ...savedForm, ...changes };
  const editor = usePostEditor(form, (getChanges) =>
    updateChanges((current) => ({ ...current, ...getChanges({ ...savedForm, ...current }) })),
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

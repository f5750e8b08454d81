import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { PostFields } from '@/components/community/PostFields';
import { PostSubmitBar } from '@/components/community/PostSubmitBar';
import { RulesSheet } from '@/components/community/RulesSheet';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePostDraft } from '@/hooks/usePostDraft';
import { usePostEditor } from '@/hooks/usePostEditor';
import { useCreatePost } from '@/hooks/usePosts';
import { BOARDS } from '@/lib/community/types';
import { t } from '@/lib/i18n';
import { useAccountDrafts } from '@/stores/communityDrafts';
import { requestConfirmation } from '@/stores/confirmation';
import { useSelectedServer } from '@/stores/preferences';

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>) {
  const selectedServer = useSelectedServer();
  const { board, server = selectedServer, suspectName = '' } = route.params;
  const { draft, isStored, updateDraft, deleteDraft } = usePostDraft({
    board,
    server,
    suspectName,
  });
  const [{ hasAcceptedRules }, updateDrafts] = useAccountDrafts();
  const [rulesPurpose, setRulesPurpose] = useState<'read' | 'accept' | null>(null);
  const editor = usePostEditor(draft, updateDraft);
  const createPost = useCreatePost();
  // The draft is stored as it changes. Only unfinished uploads would be lost by leaving.
  const allowLeaving = useDiscardGuard(editor.photoUploads.uploads.length > 0);

  async function sendPost(): Promise<void> {
    try {
      const post = await createPost.mutateAsync(draft);
      if (navigation.isFocused()) navigation.replace('PostDetail', { postId: post.id });
      deleteDraft();
    } catch (error) {
      editor.showSendError(error);
    }
  }

  function submitPost(): void {
    if (!editor.validateForm()) return;
    if (hasAcceptedRules) void sendPost();
    else setRulesPurpose('accept');
  }

  function acceptRules(): void {
    updateDrafts(() => ({ hasAcceptedRules: true }));
    setRulesPurpose(null);
    void sendPost();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('community.compose.discardTitle'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteDraft();
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('community.compose.title')}
      actions={
        isStored && (
          <IconButton
            icon="trash-outline"
            label={t('community.compose.discard')}
            onPress={confirmDiscard}
          />
        )
      }
      footer={
        <PostSubmitBar
          editor={editor}
          label={t('community.compose.submit')}
          isSending={createPost.isPending}
          onSubmit={submitPost}
        />
      }
    >
      <ScrollBody>
        <ChipRow selectedIndex={BOARDS.indexOf(draft.board)}>
          {BOARDS.map((option) => (
            <Chip
              key={option}
              label={t(`community.boards.${option}`)}
              isSelected={option === draft.board}
              onPress={() => editor.changeFields({ board: option })}
            />
          ))}
        </ChipRow>
        <PostFields editor={editor} />
        <View className="flex-row items-center gap-3 px-1">
          <Text variant="caption" color="textMuted" className="flex-1">
            {isStored && t('community.compose.draftSaved')}
          </Text>
          <TextButton label={t('community.rules.title')} onPress={() => setRulesPurpose('read')} />
        </View>
      </ScrollBody>
      {rulesPurpose && (
        <RulesSheet
          onClose={() => setRulesPurpose(null)}
          onAccept={rulesPurpose === 'accept' ? acceptRules : undefined}
        />
      )}
    </Screen>
  );
}

import { View } from 'react-native';

import { BannedNotice } from '@/components/community/BannedNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OfflineChip } from '@/components/ui/OfflineChip';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { PostEditor } from '@/hooks/usePostEditor';
import { t } from '@/lib/i18n';

interface PostSubmitBarProps {
  editor: PostEditor;
  label: string;
  isSending: boolean;
  onSubmit: () => void;
}

/** The editor's footer: its button, and the reason when that is disabled or has failed. */
export function PostSubmitBar({ editor, label, isSending, onSubmit }: PostSubmitBarProps) {
  const canWrite = useCanWrite();
  const { uploads } = editor.photoUploads;
  const isUploading = uploads.some((upload) => !upload.error);
  return (
    <View className="flex-1 gap-2">
      <OfflineChip hint={t('community.offlineHint')} />
      <BannedNotice />
      {canWrite && editor.errorMessage && <Banner tone="error" message={editor.errorMessage} />}
      <Button
        label={isUploading ? t('community.photos.uploading') : label}
        disabled={!canWrite}
        isLoading={isSending || isUploading}
        onPress={onSubmit}
      />
    </View>
  );
}

import { View } from 'react-native';

import { AttachmentPicker } from '@/components/community/AttachmentPicker';
import { ServerPicker } from '@/components/navigation/ServerSwitch';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { PostEditor } from '@/hooks/usePostEditor';
import { t } from '@/lib/i18n';

export function PostFields({ editor }: { editor: PostEditor }) {
  const { form, fieldErrors, photoUploads, changeFields, removeImage } = editor;
  return (
    <>
      <Card>
        <TextField
          label={t('community.compose.titleLabel')}
          placeholder={t(`community.compose.titlePlaceholders.${form.board}`)}
          value={form.title}
          error={fieldErrors.title}
          onChangeText={(title) => changeFields({ title })}
        />
        {form.board === 'scam' && (
          <>
            <TextField
              label={t('community.compose.suspectLabel')}
              hint={t('community.compose.suspectHint')}
              autoCapitalize="none"
              autoCorrect={false}
              value={form.suspectName}
              error={fieldErrors.suspectName}
              onChangeText={(suspectName) => changeFields({ suspectName })}
            />
            <View className="gap-1.5">
              <Text variant="label">{t('common.gameServer')}</Text>
              <ServerPicker
                fill="muted"

                value={form.server}
                onChange={(server) => changeFields({ server })}
              />
            </View>
          </>
        )}
        <TextField
          multiline
          label={t('community.compose.bodyLabel')}
          placeholder={t(`community.boardDescriptions.${form.board}`)}
          value={form.body}
          error={fieldErrors.body}
          onChangeText={(body) => changeFields({ body })}
        />
      </Card>
      <Card>
        <AttachmentPicker
          images={form.images}
          photoUploads={photoUploads}
          onRemoveImage={removeImage}
        />
      </Card>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';

interface TargetPreviewProps {
  target: Schemas['TargetSummary'];
  maxBodyLines: number;
}

/** A quotation of the content. A tap opens it where members see it. */
export function TargetPreview({ target, maxBodyLines }: TargetPreviewProps) {
  const navigation = useNavigation();
  const { type, id, postId, title, body, characterName } = target;

  function openTarget(): void {
    if (postId) navigation.navigate('PostDetail', { postId });
    else navigation.navigate('RecruitDetail', { recruitId: id });
  }

  return (
    <Touchable
      onPress={openTarget}
      className="min-h-touch flex-row items-center gap-2 rounded-control bg-surfaceMuted p-3"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {type === 'comment'
            ? t('moderation.commentOn', { title })
            : t(`moderation.targets.${type}`)}
        </Text>
        {type !== 'comment' && <Text variant="heading">{title}</Text>}
        {characterName && (
          <Text variant="captionStrong">{t('moderation.character', { characterName })}</Text>
        )}
        {body !== '' && <Text numberOfLines={maxBodyLines}>{body}</Text>}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

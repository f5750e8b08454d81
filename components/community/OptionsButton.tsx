import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { ContentTarget } from '@/lib/community/types';
import { t } from '@/lib/i18n';

interface OptionsButtonProps {
  type: ContentTarget['type'];
  onPress: () => void;
}

/** Opens a `ContentOptionsSheet`. Its margins keep an `AuthorRow` at the avatar's height. */
export function OptionsButton({ type, onPress }: OptionsButtonProps) {
  return (
    <View className="-my-1.5 -mr-2">
      <IconButton
        icon="ellipsis-horizontal"
        fill="none"
        color="textMuted"
        label={t(`community.options.title.${type}`)}
        onPress={onPress}
      />
    </View>
  );
}

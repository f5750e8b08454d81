import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { t } from '@/lib/i18n';
import type { Save, SaveKind } from '@/lib/saves/saveKinds';
import { formatTimeAgo } from '@/lib/time';

interface SaveRowProps {
  save: Save<SaveKind>;
  thumbnail: ReactNode;
  subtitle: string;
  isUnsynced?: boolean;
  onOpen: () => void;
  onShowOptions?: () => void;
}

export function SaveRow(props: SaveRowProps) {
  const { save, thumbnail, subtitle, isUnsynced, onOpen, onShowOptions } = props;
  const now = useCurrentTime();
  return (
    <View className="flex-row items-center rounded-card bg-surface pr-1">
      <Touchable onPress={onOpen} className="flex-1 flex-row items-center gap-3 p-3">
        {thumbnail}
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {save.name}
          </Text>
          <Text variant="caption">{subtitle}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" color="textMuted">
              {formatTimeAgo(save.updatedAt, now)}
            </Text>
            {isUnsynced && (
              <Badge tone="warning" icon="cloud-offline-outline" label={t('saves.notSynced')} />
            )}
          </View>
        </View>
        {!onShowOptions && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {onShowOptions && (
        <IconButton
          icon="ellipsis-vertical"
          fill="none"
          color="textMuted"
          label={t('saves.options', { name: save.name })}
          onPress={onShowOptions}
        />
      )}
    </View>
  );
}

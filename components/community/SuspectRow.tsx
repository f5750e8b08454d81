import { View } from 'react-native';

import { CharacterName } from '@/components/community/CharacterName';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Post } from '@/lib/community/types';
import { t } from '@/lib/i18n';

/** The character that a scam report names. Draws nothing for other boards. */
export function SuspectRow({ post: { suspectName, server } }: { post: Post }) {
  if (!suspectName || !server) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-warningSurface px-3 py-2">
      <Icon name="warning-outline" size={18} />
      <View className="flex-1">
        <CharacterName name={suspectName} />
        <Text variant="caption">{t('community.post.unverified')}</Text>
      </View>
      <Badge tone="dark" label={server} />
    </View>
  );
}

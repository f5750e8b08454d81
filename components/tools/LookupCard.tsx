import { View } from 'react-native';

import { ItemTile } from '@/components/ui/ItemTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TileTone } from '@/constants/theme';

interface LookupCardProps {
  title: string;
  subtitle: string;
  icon: string;
  tone: TileTone;
  onOpen: () => void;
}

export function LookupCard({ title, subtitle, icon, tone, onOpen }: LookupCardProps) {
  return (
    <Touchable
      aria-label={title}
      onPress={onOpen}
      className="flex-1 gap-2 rounded-card bg-surface p-3"
    >
      <ItemTile icon={icon} category={tone} size={44} />
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

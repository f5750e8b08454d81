import { View } from 'react-native';

import { GameIcon } from '@/components/ui/GameIcon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';

interface CategoryTileProps {
  icon: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A square tile with a game icon, underlined while selected. Put several in a `ChipRow`. */
export function CategoryTile({ icon, label, isSelected, onPress }: CategoryTileProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'positive' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-16 min-w-16 items-center justify-center gap-1 overflow-hidden rounded-control px-1.5 py-2 ${isSelected ? 'bg-selected' : 'bg-surface'}`}
    >
      <GameIcon name={icon} size={26} fill={colors[color]} />
      <Text variant="smallLabel" color={color}>
        {label}
      </Text>
      {isSelected && <View className="absolute bottom-0 h-1 w-10 rounded-t-full bg-accent" />}
    </Touchable>
  );
}

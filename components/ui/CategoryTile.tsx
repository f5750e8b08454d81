import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { GameIcon } from '@/components/ui/GameIcon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';

interface CategoryTileProps {
  icon: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Replaces the icon. */
  image?: ReactNode;
  /** Grows and shrinks to share a row that does not scroll. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

/** A square tile with a game icon, underlined while selected. Put several in a `ChipRow`. */
export function CategoryTile(props: CategoryTileProps) {
  const { icon, label, isSelected, onPress, image, isFlexible, accessibilityLabel } = props;
  const { colors } = useTheme();
  const color = isSelected ? 'positive' : 'textMuted';
  // In a narrow row, equal widths would cut the longest label.
  const flexibleWidth = useIsNarrow() ? 'min-w-[17%] grow' : 'flex-1';
  const Label = isFlexible ? FittedText : Text;
  return (
    <Touchable
      role="tab"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-16 items-center justify-center gap-1 overflow-hidden rounded-control py-2 ${isFlexible ? `px-0.5 ${flexibleWidth}` : 'min-w-16 px-1.5'} ${isSelected ? 'bg-selected' : 'bg-surface'}`}
    >
      {image ?? <GameIcon name={icon} size={26} fill={colors[color]} />}
      <Label variant="smallLabel" color={color}>
        {label}
      </Label>
      {isSelected && <View className="absolute bottom-0 h-1 w-10 rounded-t-full bg-accent" />}
    </Touchable>
  );
}

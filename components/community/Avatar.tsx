import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TILE_COLORS } from '@/constants/theme';

const PALETTE = Object.values(TILE_COLORS);
const SHAPE_CLASSES = 'h-8 w-8 items-center justify-center rounded-full';

/** The nickname's first character, in a color that the nickname determines. */
export function Avatar({ nickname }: { nickname: string | undefined }) {
  if (!nickname) {
    return (
      <View className={`${SHAPE_CLASSES} bg-surfaceMuted`}>
        <Icon name="person" size={16} color="textMuted" />
      </View>
    );
  }
  const characters = [...nickname];
  const codeSum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { fill, glyph } = PALETTE[codeSum % PALETTE.length] ?? TILE_COLORS.other;
  return (
    <View aria-hidden className={SHAPE_CLASSES} style={{ backgroundColor: fill }}>
      <Text variant="subheading" allowFontScaling={false} style={{ color: glyph }}>
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

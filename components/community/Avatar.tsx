import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TILE_COLORS } from '@/constants/theme';

const PALETTE = Object.values(TILE_COLORS);

/** The nickname's first character, in a color that the nickname determines. */
export function Avatar({ nickname, isLarge }: { nickname: string | undefined; isLarge?: boolean }) {
  const shapeClasses = `items-center justify-center rounded-full ${isLarge ? 'h-14 w-14' : 'h-8 w-8'}`;
  if (!nickname) {
    return (
      <View className={`${shapeClasses} bg-surfaceMuted`}>
        <Icon name="person" size={16} color="textMuted" />
      </View>
    );
  }
  const characters = [...nickname];
  const codeSum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { fill, glyph } = PALETTE[codeSum % PALETTE.length] ?? TILE_COLORS.other;
  return (
    <View aria-hidden className={shapeClasses} style={{ backgroundColor: fill }}>
      <Text
        variant={isLarge ? 'display' : 'subheading'}
        allowFontScaling={false}
        style={{ color: glyph }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

import { Image } from 'expo-image';
import { View } from 'react-native';

import { GameIcon } from '@/components/ui/GameIcon';
import { TILE_COLORS, type TileTone } from '@/constants/theme';

interface ItemTileProps {
  icon: string;
  category: TileTone;
  spriteUrl?: string | null;
  size?: number;
}

export function ItemTile({ icon, category, spriteUrl, size = 48 }: ItemTileProps) {
  const { fill, glyph } = TILE_COLORS[category];
  const glyphSize = Math.round(size * 0.6);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: fill }}
    >
      {spriteUrl ? (
        <Image
          source={spriteUrl}
          contentFit="contain"
          style={{ width: glyphSize, height: glyphSize }}
        />
      ) : (
        <GameIcon name={icon} size={glyphSize} fill={glyph} />
      )}
    </View>
  );
}

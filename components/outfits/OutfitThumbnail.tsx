import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { OutfitFigure } from '@/components/outfits/OutfitFigure';
import { TILE_COLORS } from '@/constants/theme';
import { readAppearance, type SavedAppearance } from '@/lib/outfits/appearance';

export function ThumbnailFrame({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: TILE_COLORS.costume.fill,
      }}
    >
      {children}
    </View>
  );
}

export function OutfitThumbnail({ outfit, size }: { outfit: SavedAppearance; size: number }) {
  const appearance = useMemo(() => readAppearance(outfit), [outfit]);
  return (
    <ThumbnailFrame size={size}>
      <OutfitFigure appearance={appearance} height={size * 0.96} />
    </ThumbnailFrame>
  );
}

import { memo } from 'react';

import { ShapeCanvas } from '@/components/outfits/ShapeCanvas';
import { FIGURE_VIEW_BOX, type ViewBox } from '@/constants/outfits/canvas';
import { GROUND_SHADOW } from '@/constants/outfits/clothing';
import { mirrorShapes } from '@/constants/outfits/shapes';
import type { Appearance } from '@/lib/outfits/appearance';
import { composeFigure } from '@/lib/outfits/composition';
import { VIEWS_BY_FACING, type Facing } from '@/lib/outfits/facing';

interface OutfitFigureProps {
  appearance: Appearance;
  height: number;
  facing?: Facing;
  /** The part of the canvas to show. Defaults to all of it. */
  viewBox?: ViewBox;
}

export const OutfitFigure = memo(function OutfitFigure(props: OutfitFigureProps) {
  const { appearance, height, facing = 'front', viewBox = FIGURE_VIEW_BOX } = props;
  const shapes = [GROUND_SHADOW, ...composeFigure(appearance, VIEWS_BY_FACING[facing])];
  return (
    <ShapeCanvas
      shapes={facing === 'left' ? mirrorShapes(shapes) : shapes}
      viewBox={viewBox}
      width={(height * viewBox.width) / viewBox.height}
      height={height}
      hairColor={appearance.hairColor}
    />
  );
});

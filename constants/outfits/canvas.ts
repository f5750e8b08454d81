import type { ArtView, Layer, OutfitSlot } from '@/constants/outfits/types';

export interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** x = 0 is the character's center line, so `scale(-1 1)` mirrors a shape. */
export const FIGURE_VIEW_BOX: ViewBox = { x: -100, y: 0, width: 200, height: 258 };

/** Without the room that hats and wings need. */
export const BARE_FIGURE_VIEW_BOX: ViewBox = { x: -82, y: 34, width: 164, height: 224 };

export const PORTRAIT_VIEW_BOX: ViewBox = { x: -82, y: 34, width: 164, height: 176 };

export const THUMBNAIL_VIEW_BOXES: Record<OutfitSlot, ViewBox> = {
  top: { x: -88, y: 0, width: 176, height: 160 },
  mid: { x: -82, y: 62, width: 164, height: 108 },
  low: { x: -70, y: 68, width: 140, height: 124 },
  garment: { x: -96, y: 112, width: 192, height: 140 },
  costume: { x: -62, y: 140, width: 124, height: 112 },
};

/** Paint order per view, from farthest to nearest. */
export const LAYER_ORDER: Record<ArtView, readonly Layer[]> = {
  front: [
    'behind',
    'cape',
    'rearHair',
    'body',
    'collar',
    'head',
    'hair',
    'hairTop',
    'lowerFace',
    'upperFace',
    'hat',
  ],
  side: [
    'behind',
    'body',
    'cape',
    'collar',
    'rearHair',
    'head',
    'hair',
    'hairTop',
    'lowerFace',
    'upperFace',
    'hat',
  ],
  back: [
    'behind',
    'body',
    'cape',
    'collar',
    'head',
    'hair',
    'hairTop',
    'lowerFace',
    'upperFace',
    'rearHair',
    'hat',
  ],
};

import { FRONT_FACE_PATH, SIDE_FACE_PATH } from '@/constants/outfits/head';
import { COLORS } from '@/constants/outfits/palette';
import { drawFill, drawOnLayer, drawPair, traceEllipse } from '@/constants/outfits/shapes';
import type { Drawing, Shape } from '@/constants/outfits/types';

function drawForm(path: string): Shape {
  return { path, fill: COLORS.mannequin, stroke: COLORS.mannequinOutline, strokeWidth: 2.4 };
}

// As large as a head with hair, so that headbands and hats rest on it.
const SKULL = drawForm(traceEllipse(0, 110, 50, 45));
const EYES = drawPair([drawFill(traceEllipse(19, 127, 4, 6), COLORS.mannequinOutline)]);
const TORSO = drawForm(
  'M-9 150 Q-22 152 -26 166 L-37 196 Q-32 203 -27 197 L-21 184 L-19 246 H-3 L0 210 L3 246 H19 L21 184 L27 197 Q32 203 37 196 L26 166 Q22 152 9 150Z',
);

/** The plain forms that item thumbnails are shown on. */
export const MANNEQUIN = {
  head: drawOnLayer('head', {
    front: [SKULL, drawFill(FRONT_FACE_PATH, COLORS.mannequin), ...EYES],
    side: [SKULL, drawFill(SIDE_FACE_PATH, COLORS.mannequin)],
    back: [SKULL],
  }),
  torso: drawOnLayer('body', { front: [TORSO], side: [TORSO], back: [TORSO] }),
} satisfies Record<string, Drawing>;

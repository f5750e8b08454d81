/** Parts that several items share. */
import { COLORS } from '@/constants/outfits/palette';
import {
  drawCord,
  drawCrease,
  drawPair,
  drawSolid,
  drawTrim,
  traceEllipse,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { Paint, Shape } from '@/constants/outfits/types';

/** A small wing that opens up and to the right of the origin. */
export const FEATHERED_WING = [
  drawSolid(
    'M0 0 C0 -18 16 -32 42 -36 C44 -28 39 -22 33 -19 Q38 -19 41 -17 C39 -9 32 -6 26 -6 Q29 -4 31 -1 C26 5 19 5 15 4 C12 10 0 10 0 0Z',
    COLORS.white,
    [drawCrease('M33 -19 Q26 -16 20 -16 M26 -6 Q21 -6 17 -8 M15 4 C7 2 7 -8 13 -7')],
  ),
];

export function drawBow(x: number, y: number, color: Paint): Shape[] {
  return transformShapes(`translate(${x} ${y})`, [
    ...drawPair([
      drawTrim('M0 0 L10 15 L5 14 L3 18Z', color),
      drawTrim('M0 0 C16 -15 19 11 0 0Z', color),
    ]),
    drawTrim(traceEllipse(0, 0, 3), color),
  ]);
}

/** A strap around the back of the head, as the back view shows it. */
export function drawRearStrap(y: number, color: Paint, width: number): Shape[] {
  return drawCord(`M-51 ${y} Q0 ${y + 12} 51 ${y}`, color, width);
}

/** The same strap in the side view, from `startX` on the face to the back of the head. */
export function drawSideStrap(startX: number, y: number, color: Paint, width: number): Shape[] {
  return drawCord(`M${startX} ${y} Q-20 ${y - 3} -50 ${Math.min(y + 2, 128)}`, color, width);
}

import { COLORS } from '@/constants/outfits/palette';
import {
  drawFill,
  drawLine,
  drawOnLayer,
  drawPair,
  drawSolid,
  drawTrim,
  traceEllipse,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { Drawing, Gender, Shape } from '@/constants/outfits/types';

export const FRONT_FACE_PATH =
  'M-44 108 C-44 82 -24 72 0 72 C24 72 44 82 44 108 C47 140 29 155 0 155 C-29 155 -47 140 -44 108Z';
export const SIDE_FACE_PATH =
  'M-40 110 C-40 84 -22 72 0 72 C26 72 44 86 44 112 Q43 124 45 129 Q49 133 45.5 136 C44 148 34 155 18 155 C-10 156 -40 146 -40 110Z';

function drawEyeball(path: string): Shape {
  return {
    path,
    fill: COLORS.white,
    details: [
      drawFill(traceEllipse(-0.8, 0.5, 7.6, 11), COLORS.outline),
      drawFill(traceEllipse(-0.8, 3.2, 6.2, 7.2), 'iris'),
      drawFill(traceEllipse(-0.8, 7.5, 4.2, 2.6), COLORS.white, 0.45),
      drawFill(traceEllipse(-0.8, -0.4, 3.4, 4.8), COLORS.outline),
    ],
  };
}

/** The eye on the viewer's right, centered on the origin. */
const EYES: Record<Gender, Shape[]> = {
  female: [
    drawEyeball('M-9 0 C-9 -14 10 -14 10 0 C10 15 -9 15 -9 0Z'),
    drawFill(
      'M-10 -3 C-8 -14 6 -15 11 -8 L15 -9.5 L12.5 -4.5 L15 -3 L10.5 0 C8 -11 -6 -11 -10 -3Z',
      COLORS.outline,
    ),
    drawLine('M-6 -18 Q1 -21 8 -18', 'hairShade', 1.8),
  ],
  male: [
    drawEyeball('M-9 -5 Q0 -10 10 -7 C12 15 -10 15 -9 -5Z'),
    drawLine('M-9 -5 Q0 -10 11.5 -7', COLORS.outline, 3),
    drawLine('M-8 -13 Q0 -17 10 -16', 'hairShade', 2.8),
  ],
};

// Separate from the eye so that mirroring leaves both glints on the lit side.
const EYE_GLINT = [
  drawFill(traceEllipse(-3, -3, 2.7), COLORS.white),
  drawFill(traceEllipse(3, 4, 1.2), COLORS.white),
];

const MOUTHS: Record<Gender, Shape> = {
  female: drawTrim(
    'M-4.5 141.5 Q0 143 4.5 141.5 Q4 147.5 0 147.5 Q-4 147.5 -4.5 141.500Z',
    COLORS.blush,
  ),
  male: drawLine('M-5 143 Q1 147.5 6 142', COLORS.outline, 1.8),
};

function drawSkin(path: string, details?: Shape[]): Shape {
  return { ...drawSolid(path, COLORS.skin, details), isShaded: false };
}

const EARS = drawPair([
  drawSkin(traceEllipse(45, 128, 6.5, 8), [
    drawLine('M46 124 Q50 127 47 132', COLORS.skinShade, 2),
  ]),
]);

function drawHead(gender: Gender): Drawing {
  const blushOpacity = gender === 'female' ? 0.55 : 0.3;
  return drawOnLayer('head', {
    front: [
      ...EARS,
      drawSkin(
        FRONT_FACE_PATH,
        drawPair([drawFill(traceEllipse(29, 140, 7.5, 4.2), COLORS.blush, blushOpacity)]),
      ),
      ...drawPair(transformShapes('translate(19.5 127)', EYES[gender])),
      ...transformShapes('translate(19 127)', EYE_GLINT),
      ...transformShapes('translate(-18.5 127)', EYE_GLINT),
      drawLine('M-0.5 136.5 h1', COLORS.skinShade, 2.2),
      MOUTHS[gender],
    ],
    side: [
      drawSkin(SIDE_FACE_PATH, [
        drawFill(traceEllipse(20, 141, 7.5, 4.2), COLORS.blush, blushOpacity),
      ]),
      ...transformShapes('translate(29 127) scale(-0.78 1)', [...EYES[gender], ...EYE_GLINT]),
      drawLine('M35 143 Q38 145.5 42 144', COLORS.outline, 1.8),
      drawSkin('M0 122 C-12 114 -16 136 -1 137', [
        drawLine('M-4 125 Q-9 127 -5 132', COLORS.skinShade, 2),
      ]),
    ],
    back: [drawSkin(traceEllipse(0, 116, 40, 37))],
  });
}

export const HEADS: Record<Gender, Drawing> = {
  female: drawHead('female'),
  male: drawHead('male'),
};

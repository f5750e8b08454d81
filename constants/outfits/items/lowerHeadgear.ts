/** Items of the lower slot. */
import { COLORS } from '@/constants/outfits/palette';
import {
  drawBand,
  drawCord,
  drawCrease,
  drawFill,
  drawGem,
  drawHighlight,
  drawLine,
  drawOnLayer,
  drawPair,
  drawSolid,
  drawTrim,
  mirrorShapes,
  traceEllipse,
  traceScallops,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { CostumeArt, CostumeArtTable, Paint, Shape } from '@/constants/outfits/types';
import { drawBow, drawRearStrap, drawSideStrap } from '@/constants/outfits/items/motifs';

/** An item held in the mouth. `shapes` start at the origin and must reach past the hair to show from behind. */
function drawMouthItem(shapes: Shape[]): CostumeArt {
  return {
    drawing: {
      front: { lowerFace: transformShapes('translate(4 145)', shapes) },
      side: { lowerFace: transformShapes('translate(38 144) scale(0.85 1)', shapes) },
      back: { behind: mirrorShapes(transformShapes('translate(22 145)', shapes)) },
    },
  };
}

const PIPE = [
  ...drawCord('M0 0 C14 -1 18 12 34 11', COLORS.charcoal, 2.4),
  drawSolid('M30 -4 H48 Q50 17 38 17 Q27 17 30 -4Z', COLORS.leather, [
    drawBand(-6, 7, COLORS.gold),
    drawHighlight('M34 5 V10', 2),
  ]),
  drawTrim(traceScallops(47, -14, 3, 2.6, 5), COLORS.white),
  drawTrim(traceScallops(55, -28, 5.5, 4.5, 6), COLORS.white),
];

const LEAF = [
  ...drawCord('M0 0 Q14 3 28 -1', COLORS.green, 1.2),
  drawSolid('M25 0 C28 -16 46 -18 60 -12 C54 4 38 10 25 0Z', COLORS.lime, [
    drawLine('M26 0 Q42 -4 54 -10 M37 -3 L39 -10 M42 -5 L47 -1', COLORS.green),
  ]),
];

const MASK_PATH = 'M-27 138 Q-12 136 0 132 Q12 136 27 138 Q26 157 0 160 Q-26 157 -27 138Z';
const SIDE_MASK_PATH = 'M20 139 Q36 137 46 130 Q54 138 47 150 Q38 161 21 157Z';

function drawFaceMask(
  color: Paint,
  frontDetails: Shape[],
  sideDetails: Shape[],
  knot: Shape[],
): CostumeArt {
  return {
    drawing: drawOnLayer('lowerFace', {
      front: [
        ...drawPair(drawCord('M26 140 L44 130 M21 151 L42 138', color, 1)),
        drawSolid(MASK_PATH, color, frontDetails),
      ],
      side: [
        ...drawCord('M21 141 Q-14 134 -49 130 M22 153 Q-14 144 -48 133', color, 1),
        drawSolid(SIDE_MASK_PATH, color, sideDetails),
      ],
      back: [...drawCord('M-49 130 Q0 142 49 130 M-46 139 Q0 134 46 139', color, 1), ...knot],
    }),
  };
}

const BELL = [
  drawSolid(traceEllipse(0, 0, 10), COLORS.gold, [
    drawBand(-3, 3, COLORS.goldDark),
    drawLine('M0 5 V10'),
    drawFill(traceEllipse(0, 4.5, 2), COLORS.outline),
    drawHighlight('M-5 -6 L-2 -7', 2),
  ]),
];

const MUSTACHE = drawSolid('M0 138 C8 132 16 142 27 138 C24 150 8 151 0 143Z', COLORS.white);

export const LOWER_HEADGEAR: CostumeArtTable = {
  // Pipe
  2268: drawMouthItem(PIPE),
  // Romantic Leaf
  2270: drawMouthItem(LEAF),
  // Flu Mask
  2218: drawFaceMask(
    COLORS.white,
    [drawLine('M-18 143 Q0 141 18 143 M-15 150 Q0 152 15 150', COLORS.sky, 2)],
    [drawLine('M26 144 L46 140 M26 151 L43 149', COLORS.sky, 2)],
    drawBow(0, 136, COLORS.white),
  ),
  // Gangster Mask
  2265: drawFaceMask(
    COLORS.charcoal,
    [drawLine('M-8 140 L8 153 M8 140 L-8 153', COLORS.red, 3.6)],
    [drawLine('M34 141 L45 151 M46 139 L34 153', COLORS.red, 3.6)],
    drawBow(0, 136, COLORS.charcoal),
  ),
  // Clown Nose
  2262: {
    drawing: drawOnLayer('lowerFace', {
      front: [
        drawLine('M-45 134 Q0 143 45 134', COLORS.wine, 1),
        ...drawGem(0, 136, 8, COLORS.red),
      ],
      side: [
        ...drawSideStrap(2, 134, COLORS.red, 0.6),
        drawLine('M2 134 Q24 142 46 135', COLORS.wine, 1),
        ...drawGem(50, 133, 8, COLORS.red),
      ],
      back: [...drawRearStrap(132, COLORS.red, 0.6), ...drawGem(0, 138, 4.5, COLORS.red)],
    }),
  },
  // Grampa Beard
  2241: {
    drawing: {
      front: {
        lowerFace: [
          drawSolid(
            'M-43 132 Q-34 144 -18 142 H18 Q34 144 43 132 Q50 148 39 156 Q40 170 25 172 Q22 185 10 184 L0 192 L-10 184 Q-22 185 -25 172 Q-40 170 -39 156 Q-50 148 -43 132Z',
            COLORS.white,
            [
              drawCrease(
                'M-25 172 Q-27 164 -24 158 M25 172 Q27 164 24 158 M-10 184 Q-12 172 -9 164 M10 184 Q12 172 9 164',
              ),
            ],
          ),
          drawTrim(traceEllipse(0, 148, 4.5, 4), COLORS.blush),
          ...drawPair([MUSTACHE]),
        ],
      },
      side: {
        lowerFace: [
          ...drawSideStrap(6, 132, COLORS.white, 1),
          drawSolid(
            'M4 130 Q14 146 32 142 H46 Q56 156 49 166 Q52 178 42 190 Q28 186 26 176 Q12 174 12 162 Q-2 154 4 130Z',
            COLORS.white,
            [drawCrease('M26 176 Q24 166 26 158 M40 178 Q42 166 39 156')],
          ),
          ...transformShapes('translate(50 0) scale(-1 1)', [MUSTACHE]),
        ],
      },
      back: {
        behind: [drawSolid(traceScallops(0, 150, 48, 22, 14), COLORS.white)],
        lowerFace: [...drawRearStrap(130, COLORS.white, 1), ...drawBow(0, 136, COLORS.white)],
      },
    },
  },
  // Pussy Cat Bell
  5051: {
    drawing: drawOnLayer('lowerFace', {
      front: [
        ...drawCord('M-17 156 Q0 165 17 156', COLORS.red, 4),
        ...transformShapes('translate(0 170)', BELL),
      ],
      side: [
        ...drawCord('M-13 156 Q2 162 16 159', COLORS.red, 4),
        ...transformShapes('translate(21 169)', BELL),
      ],
      back: [
        ...drawCord('M-17 156 Q0 162 17 156', COLORS.red, 4),
        ...drawBow(0, 159, COLORS.red),
        ...drawGem(0, 159, 3.6, COLORS.gold),
      ],
    }),
  },
};

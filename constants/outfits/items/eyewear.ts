/** Items of the middle slot. */
import { COLORS } from '@/constants/outfits/palette';
import {
  drawCord,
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
  traceStar,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { CostumeArtTable, Paint, Shape } from '@/constants/outfits/types';
import {
  drawBow,
  drawRearStrap,
  drawSideStrap,
  FEATHERED_WING,
} from '@/constants/outfits/items/motifs';

function drawClearLens(x: number, radiusX: number, rimColor: Paint): Shape[] {
  const path = traceEllipse(x, 127, radiusX, 13.5);
  return [drawFill(path, COLORS.sky, 0.25), ...drawCord(path, rimColor, 1.6)];
}

function drawDarkLens(path: string, glintX: number): Shape {
  return drawSolid(path, COLORS.charcoal, [
    drawHighlight(`M${glintX} 132 l9 -12 M${glintX + 7} 133 l5 -7`, 2.2),
  ]);
}

/** The temples of a pair of glasses, hooked over the ears, as the back view shows them. */
function drawRearTemples(color: Paint, width: number): Shape[] {
  return drawPair(drawCord('M54 119 Q44 118 41 130', color, width));
}

const MONOCLE_CHAIN = [
  ...drawCord('M33 134 C36 162 58 160 53 130', COLORS.gold, 0.8),
  ...drawGem(53, 129, 3.4, COLORS.teal),
];

const ELVEN_EAR = [
  drawSolid('M0 -7 Q16 -13 35 -20 Q28 4 2 9 Q-3 1 0 -7Z', COLORS.skin, [
    drawFill('M4 -2 Q15 -7 26 -12 Q18 1 5 4Z', COLORS.skinShade),
  ]),
];

const SMALL_WING = transformShapes('rotate(14) scale(0.78)', FEATHERED_WING);

const MASQUERADE_FEATHERS = [
  drawTrim('M40 116 Q52 100 72 104 Q62 120 40 116Z', COLORS.teal),
  drawTrim('M40 116 Q42 96 64 90 Q60 110 40 116Z', COLORS.pinkDark),
];

export const EYEWEAR: CostumeArtTable = {
  // Sunglasses
  2201: {
    drawing: drawOnLayer('upperFace', {
      front: [
        ...drawCord('M-49 120 L-34 119 M-6 121 Q0 118 6 121 M34 119 L49 120', COLORS.charcoal, 2),
        drawDarkLens('M5 116 H37 Q38 139 21 139 Q5 139 5 116Z', 12),
        drawDarkLens('M-5 116 H-37 Q-38 139 -21 139 Q-5 139 -5 116Z', -29),
      ],
      side: [
        ...drawCord('M22 119 H-2 Q-9 120 -11 127', COLORS.charcoal, 2.6),
        drawDarkLens('M19 116 H47 Q48 139 34 139 Q20 139 19 116Z', 26),
      ],
      back: [
        ...drawPair([drawSolid('M48 116 H57 Q58 134 50 137Z', COLORS.charcoal)]),
        ...drawRearTemples(COLORS.charcoal, 3),
      ],
    }),
  },
  // Glasses
  2203: {
    drawing: drawOnLayer('upperFace', {
      front: [
        ...drawCord('M-49 121 L-35 124 M-5 125 Q0 121 5 125 M35 124 L49 121', COLORS.red, 1.6),
        ...drawPair(drawClearLens(20, 14.5, COLORS.red)),
      ],
      side: [
        ...drawCord('M21 123 L-2 120 Q-9 120 -11 127', COLORS.red, 1.6),
        ...drawClearLens(33, 11.5, COLORS.red),
      ],
      back: [
        ...drawPair(drawCord('M52 118 C59 118 59 136 51 137', COLORS.red, 1.6)),
        ...drawRearTemples(COLORS.red, 1.8),
      ],
    }),
  },
  // Elven Ears
  2286: {
    drawing: drawOnLayer('upperFace', {
      front: drawPair(transformShapes('translate(43 128)', ELVEN_EAR)),
      side: transformShapes('translate(0 128) scale(-1 1)', ELVEN_EAR),
      back: drawPair([
        drawSolid('M46 121 Q60 115 78 108 Q71 132 47 137 Q43 129 46 121Z', COLORS.skin),
      ]),
    }),
  },
  // Angel Wing Ears
  5074: {
    drawing: drawOnLayer('upperFace', {
      front: drawPair([
        ...transformShapes('translate(45 128)', SMALL_WING),
        ...drawGem(46, 130, 3.6, COLORS.gold),
      ]),
      side: [
        ...transformShapes('translate(-2 128) scale(-1 1)', SMALL_WING),
        ...drawGem(-3, 130, 3.6, COLORS.gold),
      ],
      back: drawPair(transformShapes('translate(45 128)', SMALL_WING)),
    }),
  },
  // Eye Patch
  2212: {
    drawing: drawOnLayer('upperFace', {
      front: [
        drawLine('M-50 131 L-30 124 M-12 118 L44 96', COLORS.outline, 3),
        drawSolid('M-33 119 Q-20 111 -7 116 Q-4 139 -19 140 Q-34 139 -33 119Z', COLORS.charcoal, [
          drawFill(traceStar(-20, 126, 6, 4), COLORS.cream),
        ]),
      ],
      side: [
        drawLine('M48 102 L38 117 M22 122 Q-16 116 -51 120', COLORS.outline, 3),
        drawSolid('M18 118 Q30 111 41 116 Q43 139 30 140 Q17 139 18 118Z', COLORS.charcoal, [
          drawFill(traceStar(29, 126, 6, 4), COLORS.cream),
        ]),
      ],
      back: [
        drawLine('M51 130 Q0 122 -48 98', COLORS.outline, 3),
        ...drawBow(2, 118, COLORS.charcoal),
      ],
    }),
  },
  // Monocle
  2239: {
    drawing: drawOnLayer('upperFace', {
      front: [
        ...MONOCLE_CHAIN,
        ...drawClearLens(20, 14, COLORS.gold),
        drawHighlight('M24 135 L29 129', 2),
      ],
      side: [
        ...drawCord('M26 138 C20 162 -4 160 -4 136', COLORS.gold, 0.8),
        ...drawGem(-4, 135, 3.4, COLORS.teal),
        ...drawClearLens(32, 11.5, COLORS.gold),
      ],
      back: mirrorShapes([
        ...drawCord('M51 116 C59 116 59 136 51 138', COLORS.gold, 1.6),
        ...drawCord('M53 137 C58 162 38 162 42 134', COLORS.gold, 0.8),
        ...drawGem(42, 132, 3.4, COLORS.teal),
      ]),
    }),
  },
  // Masquerade
  2291: {
    drawing: drawOnLayer('upperFace', {
      front: [
        ...MASQUERADE_FEATHERS,
        // The eye holes wind against the outline, which leaves them unfilled.
        drawTrim(
          `M0 117 Q18 106 34 112 Q42 112 49 106 Q48 141 22 142 Q8 142 0 133 Q-8 142 -22 142 Q-48 141 -49 106 Q-42 112 -34 112 Q-18 106 0 117Z ${traceEllipse(20, 127, 11, 9.5)} ${traceEllipse(-20, 127, 11, 9.5)}`,
          COLORS.purple,
        ),
        ...drawPair([
          drawLine(traceEllipse(20, 127, 12, 10.5), COLORS.gold),
          drawFill(traceStar(40, 120, 4, 4), COLORS.gold),
        ]),
        ...drawGem(0, 122, 3.4, COLORS.gold),
      ],
      side: [
        ...drawSideStrap(10, 121, COLORS.purple, 2),
        ...transformShapes('translate(48 0) scale(-1 1)', MASQUERADE_FEATHERS),
        drawTrim(
          `M4 106 Q12 113 20 112 Q36 107 46 116 L47 133 Q40 142 28 142 Q6 140 4 106Z ${traceEllipse(29, 127, 9, 9.5)}`,
          COLORS.purple,
        ),
        drawLine(traceEllipse(29, 127, 10, 10.5), COLORS.gold),
        drawFill(traceStar(12, 120, 4, 4), COLORS.gold),
      ],
      back: [
        ...transformShapes('translate(-8 2) scale(-1 1)', MASQUERADE_FEATHERS),
        ...drawRearStrap(119, COLORS.purple, 2),
        ...drawBow(0, 125, COLORS.purple),
      ],
    }),
  },
};

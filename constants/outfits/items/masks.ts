/** Headgear that occupies more than one slot. */
import { COLORS } from '@/constants/outfits/palette';
import {
  drawBand,
  drawCord,
  drawFill,
  drawGem,
  drawHighlight,
  drawLine,
  drawOnLayer,
  drawPair,
  drawSolid,
  drawTrim,
  traceBox,
  traceEllipse,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { CostumeArtTable, Shape } from '@/constants/outfits/types';
import { drawHat } from '@/constants/outfits/items/hats';
import { drawBow, drawRearStrap, drawSideStrap } from '@/constants/outfits/items/motifs';

function drawGoggleLens(x: number, radiusX: number): Shape[] {
  return [
    { ...drawFill(traceEllipse(x, 126, radiusX, 13), COLORS.sky), opacity: 0.6 },
    drawHighlight(`M${x - 6} 124 L${x} 118`),
    ...drawCord(traceEllipse(x, 126, radiusX, 13.5), COLORS.gold, 3.2),
  ];
}

const CAP_DOME = 'M-55 120 C-60 80 -36 59 0 59 C36 59 60 80 55 120';
const CAP_SEAMS = drawLine('M-16 60 Q-26 78 -24 104 M16 60 Q26 78 24 104', COLORS.leatherDark);

const MUNAK_HAT = [
  drawSolid('M-42 76 C-40 42 40 42 42 76Z', COLORS.red, [
    drawLine('M0 50 L-22 72 M0 50 V72 M0 50 L22 72', COLORS.wine),
  ]),
  ...drawGem(0, 46, 6, COLORS.gold),
  drawSolid('M-60 68 Q0 78 60 68 L52 101 Q0 107 -52 101Z', COLORS.navy, [
    drawBand(66, 12, COLORS.gold, 5),
  ]),
];
const MUNAK_TASSEL = [
  ...drawCord('M0 0 V30', COLORS.red, 1.6),
  ...drawGem(0, 20, 4, COLORS.teal),
  drawTrim('M-3 30 H3 L6 48 H-6Z', COLORS.red),
];
const TALISMAN = [
  drawSolid('M-11 84 H11 L12 146 H-12Z', COLORS.gold, [
    drawLine(
      'M-6 93 H6 M-4 98 H4 M0 90 V104 M0 106 l5 6 l-5 6 l-5 -6Z M-5 124 q10 0 5 4 q-8 4 0 5 q8 2 -1 7',
      COLORS.red,
      2,
    ),
  ]),
];

const SMILE_CHEEK = drawFill(traceEllipse(0, 0, 6.5, 4.5), COLORS.blush);

const WELDING_RIVETS = [104, 148].map((y) => drawTrim(traceEllipse(27, y, 1.8), COLORS.steel));

export const MASKS: CostumeArtTable = {
  // Goggles
  2224: drawHat({
    front: [
      drawSolid(
        `${CAP_DOME} Q57 142 47 146 Q39 140 40 106 Q0 94 -40 106 Q-39 140 -47 146 Q-57 142 -55 120Z`,
        COLORS.leather,
        [
          CAP_SEAMS,
          drawLine('M-40 140 V106 Q0 94 40 106 V140', COLORS.cream, 11),
          drawHighlight('M-42 86 Q-37 75 -27 70'),
        ],
      ),
      ...drawCord('M-54 123 L-35 126 M-5 124 H5 M35 126 L54 123', COLORS.leatherDark, 5),
      ...drawPair(drawGoggleLens(20, 15)),
    ],
    side: [
      drawSolid(
        'M-55 120 C-60 80 -36 59 0 59 C32 59 55 78 54 106 Q30 100 13 108 Q14 144 0 149 Q-12 146 -16 138 Q-50 148 -55 120Z',
        COLORS.leather,
        [
          drawLine('M40 76 Q-14 62 -50 104', COLORS.leatherDark),
          drawLine('M56 106 Q30 100 13 108 Q14 144 0 149', COLORS.cream, 11),
        ],
      ),
      ...drawCord('M24 125 Q-20 120 -54 124', COLORS.leatherDark, 5),
      ...drawGoggleLens(34, 12),
    ],
    back: [
      drawSolid(`${CAP_DOME} Q57 142 47 146 Q0 138 -47 146 Q-57 142 -55 120Z`, COLORS.leather, [
        drawLine('M-16 60 Q-28 96 -20 142 M16 60 Q28 96 20 142', COLORS.leatherDark),
        drawLine('M-50 146 Q0 138 50 146', COLORS.cream, 11),
      ]),
      ...drawCord('M-54 118 Q0 128 54 118', COLORS.leatherDark, 5),
      drawTrim(traceBox(-6, 117, 12, 12), COLORS.gold),
    ],
  }),
  // Munak Hat
  2264: drawHat({
    front: [
      ...drawPair(transformShapes('translate(56 84)', MUNAK_TASSEL)),
      ...MUNAK_HAT,
      ...TALISMAN,
    ],
    side: [
      ...MUNAK_HAT,
      ...transformShapes('translate(-6 100)', MUNAK_TASSEL),
      ...transformShapes('translate(53 0) rotate(-4 0 84) scale(0.7 1)', TALISMAN),
    ],
    back: [
      ...drawPair(transformShapes('translate(56 84)', MUNAK_TASSEL)),
      ...MUNAK_HAT,
      ...drawBow(0, 92, COLORS.gold),
    ],
  }),
  // Mr. Smile
  2278: {
    drawing: drawOnLayer('upperFace', {
      front: [
        drawSolid(traceEllipse(0, 127, 41, 32), COLORS.gold, [
          ...drawPair([
            drawLine('M10 122 Q18 109 26 122', COLORS.outline, 3),
            ...transformShapes('translate(28 132)', [SMILE_CHEEK]),
          ]),
          drawTrim('M-18 133 Q0 138 18 133 Q14 151 0 151 Q-14 151 -18 133Z', COLORS.wine, [
            drawFill(traceEllipse(0, 151, 10, 7), COLORS.blush),
          ]),
        ]),
      ],
      side: [
        ...drawSideStrap(20, 120, COLORS.red, 2),
        drawSolid('M32 96 C62 100 62 154 30 159 C10 146 10 108 32 96Z', COLORS.gold, [
          drawLine('M29 122 Q35 110 42 122', COLORS.outline, 3),
          ...transformShapes('translate(26 133)', [SMILE_CHEEK]),
          drawTrim('M36 134 Q46 138 58 134 L52 151 Q38 150 36 134Z', COLORS.wine),
        ]),
      ],
      back: [...drawRearStrap(120, COLORS.red, 2), ...drawBow(0, 126, COLORS.red)],
    }),
  },
  // Welding Mask
  2292: {
    drawing: drawOnLayer('upperFace', {
      front: [
        ...drawPair([drawSolid(traceBox(38, 112, 15, 16, 5), COLORS.charcoal)]),
        drawSolid(
          'M-41 104 Q-40 94 0 93 Q40 94 41 104 V138 Q36 162 0 163 Q-36 162 -41 138Z',
          COLORS.steelDark,
          [
            drawTrim(traceBox(-30, 111, 60, 24, 5), COLORS.steel),
            drawTrim(traceBox(-25, 116, 50, 14, 3), COLORS.forest, [
              drawHighlight('M-16 130 L-7 116 M-7 130 L2 116'),
            ]),
            drawLine('M-9 144 V153 M0 144 V155 M9 144 V153', COLORS.outline, 2),
            ...drawPair(WELDING_RIVETS),
          ],
        ),
      ],
      side: [
        ...drawSideStrap(10, 118, COLORS.charcoal, 5),
        drawSolid(
          'M12 98 Q44 88 54 102 Q59 128 53 148 Q44 165 24 162 Q8 146 12 98Z',
          COLORS.steelDark,
          [
            drawTrim(traceBox(32, 111, 40, 24, 5), COLORS.steel),
            drawTrim(traceBox(37, 116, 30, 14, 3), COLORS.forest, [
              drawHighlight('M41 130 L50 116'),
            ]),
            ...WELDING_RIVETS,
          ],
        ),
        ...drawGem(12, 119, 6.5, COLORS.charcoal),
      ],
      back: [
        ...drawRearStrap(118, COLORS.charcoal, 5),
        ...drawPair([drawSolid(traceBox(46, 111, 10, 16, 4), COLORS.steelDark)]),
        ...drawGem(0, 124, 7, COLORS.steel),
      ],
    }),
  },
};

/** Top headgear that leaves the hair visible. */
import { COLORS } from '@/constants/outfits/palette';
import {
  drawCord,
  drawCrease,
  drawFill,
  drawHighlight,
  drawLine,
  drawOnLayer,
  drawPair,
  drawSolid,
  drawTrim,
  mirrorShapes,
  traceBox,
  traceEllipse,
  traceStar,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { CostumeArt, CostumeArtTable, Paint, Shape } from '@/constants/outfits/types';
import { FEATHERED_WING } from '@/constants/outfits/items/motifs';

function drawHeadband(color: Paint): Shape[] {
  return drawCord('M-50 104 C-48 80 -30 67 0 67 C30 67 48 80 50 104', color, 4.5);
}

function drawSideHeadband(color: Paint): Shape[] {
  return drawCord('M2 64 Q-4 88 -4 113', color, 4.5);
}

function drawUprightEar(lining: Shape[]): Shape {
  return drawSolid('M12 69 C2 44 8 10 26 6 C44 10 40 46 29 74Z', COLORS.white, lining);
}

function drawFoldedEar(lining: Shape[]): Shape[] {
  return [
    drawSolid('M12 69 C4 48 8 24 24 18 C42 22 39 50 29 74Z', COLORS.white, lining),
    drawSolid('M18 21 C32 8 56 22 60 42 C44 46 30 36 27 26', COLORS.white),
  ];
}

const BUNNY_LINING = [drawFill('M18 66 C12 46 16 24 25 20 C33 26 31 48 24 68Z', COLORS.pink)];

const CAT_EAR_PATH = 'M15 68 Q30 48 50 43 Q57 66 46 89 Q35 72 15 68Z';
const CAT_EAR = drawSolid(CAT_EAR_PATH, COLORS.white, [
  drawFill('M26 68 Q35 56 46 52 Q49 66 44 79Z', COLORS.pink),
  drawFill('M25 69 L36 66 L34 71 L42 71 L39 75 L44 81 L30 78Z', COLORS.white),
]);
const SIDE_CAT_EAR = drawSolid('M-18 76 Q-12 50 4 38 Q18 54 17 76 Q0 70 -18 76Z', COLORS.white, [
  drawFill('M0 70 Q1 56 5 48 Q12 58 12 72Z', COLORS.pink),
]);

const BAT_WING = [
  drawSolid(
    'M0 0 C2 -18 14 -32 26 -38 C36 -32 45 -20 47 -7 Q38 -14 33 -3 Q25 -10 20 3 Q12 -3 6 8Z',
    COLORS.plum,
    [drawLine('M26 -36 Q32 -20 33 -3 M26 -36 Q20 -18 20 3', COLORS.lilac)],
  ),
  drawTrim('M22 -36 L27 -45 L30 -35Z', COLORS.cream),
];

function drawWingedBand(wing: Shape[], bandColor: Paint): CostumeArt {
  const facing = [
    ...drawHeadband(bandColor),
    ...drawPair(transformShapes('translate(40 86)', wing)),
  ];
  return {
    drawing: {
      front: { hat: facing },
      side: {
        hat: [
          ...drawSideHeadband(bandColor),
          ...transformShapes('translate(0 90) scale(-1.15 1.15)', wing),
        ],
      },
      back: { hat: facing },
    },
  };
}

const RAM_HORNS = [
  ...drawHeadband(COLORS.leatherDark),
  ...drawPair([
    drawSolid(
      'M20 74 C22 46 56 36 75 54 C92 72 88 104 68 113 C60 116 52 114 47 108 C59 108 68 98 66 84 C64 70 50 70 43 89 Q28 86 20 74Z',
      COLORS.straw,
      [
        drawLine(
          'M27 56 Q42 62 48 80 M46 44 Q56 56 55 74 M70 50 Q70 66 62 76 M86 74 Q78 84 66 85 M82 100 Q72 102 64 97',
          COLORS.leather,
        ),
        drawHighlight('M34 56 Q44 48 56 50', 2.4),
      ],
    ),
  ]),
];

const RIBBON_LOOPS = drawPair([
  drawSolid('M4 60 C18 36 52 22 63 38 C71 54 66 78 54 86 C36 86 16 76 4 68Z', COLORS.red, [
    drawFill('M6 63 Q26 52 40 58 Q28 70 6 66Z', COLORS.wine),
    drawHighlight('M32 44 Q44 36 54 39'),
  ]),
]);
const RIBBON_KNOT = drawSolid(traceBox(-9, 52, 18, 21, 7), COLORS.red);

const HALO = [
  { ...drawLine(traceEllipse(0, 36, 33, 9), COLORS.gold, 15), opacity: 0.28 },
  drawLine(traceEllipse(0, 36, 33, 9), COLORS.goldDark, 8),
  drawLine(traceEllipse(0, 36, 33, 9), COLORS.gold, 5),
  drawHighlight('M-24 42 Q-12 45.5 2 45', 2),
  drawFill(traceStar(48, 28, 7, 4), COLORS.goldDark),
  drawFill(traceStar(-48, 52, 5, 4), COLORS.goldDark),
];

export const HEADBANDS: CostumeArtTable = {
  // Bunny Band
  2214: {
    drawing: {
      front: {
        hat: [
          ...mirrorShapes([drawUprightEar(BUNNY_LINING)]),
          ...drawFoldedEar(BUNNY_LINING),
          ...drawHeadband(COLORS.pinkDark),
        ],
      },
      side: {
        behind: transformShapes('translate(-10 0)', drawFoldedEar([])),
        hat: [
          ...drawSideHeadband(COLORS.pinkDark),
          ...transformShapes('translate(-21 2) rotate(-22 20 70)', [drawUprightEar(BUNNY_LINING)]),
        ],
      },
      back: {
        hat: [
          drawUprightEar([]),
          ...mirrorShapes(drawFoldedEar([])),
          ...drawHeadband(COLORS.pinkDark),
        ],
      },
    },
  },
  // Kitty Band
  2213: {
    drawing: {
      front: { hat: [...drawHeadband(COLORS.charcoal), ...drawPair([CAT_EAR])] },
      side: {
        behind: transformShapes('translate(16 2)', [SIDE_CAT_EAR]),
        hat: [...drawSideHeadband(COLORS.charcoal), SIDE_CAT_EAR],
      },
      back: {
        hat: [
          ...drawHeadband(COLORS.charcoal),
          ...drawPair([drawSolid(CAT_EAR_PATH, COLORS.white, [drawCrease('M36 68 L44 55')])]),
        ],
      },
    },
  },
  // Angel Wing
  2254: drawWingedBand(FEATHERED_WING, COLORS.gold),
  // Evil Wing
  2255: drawWingedBand(BAT_WING, COLORS.wine),
  // Majestic Goat
  2256: {
    drawing: drawOnLayer('hat', {
      front: RAM_HORNS,
      side: [
        drawSolid(
          'M26 70 C16 40 -30 36 -46 62 C-60 88 -42 118 -16 114 C-4 112 4 104 6 94 C-6 104 -24 100 -26 86 C-26 70 -4 68 6 86 Q22 84 26 70Z',
          COLORS.straw,
          [
            drawLine(
              'M10 52 Q0 62 -2 77 M-14 44 Q-18 58 -13 73 M-42 56 Q-36 72 -23 78 M-52 88 Q-38 94 -26 88 M-32 112 Q-22 108 -18 98',
              COLORS.leather,
            ),
            drawHighlight('M-34 58 Q-24 49 -10 50', 2.4),
          ],
        ),
      ],
      back: RAM_HORNS,
    }),
  },
  // Big Ribbon
  2244: {
    hiddenLayers: ['hairTop'],
    drawing: {
      front: { behind: [...RIBBON_LOOPS, RIBBON_KNOT] },
      side: {
        behind: [
          drawSolid('M-42 80 Q-66 92 -74 116 L-63 113 L-59 124 Q-54 100 -38 88Z', COLORS.wine),
        ],
        hat: transformShapes('translate(-38 76) rotate(-48) scale(0.66 0.9) translate(0 -64)', [
          ...RIBBON_LOOPS,
          RIBBON_KNOT,
        ]),
      },
      back: {
        hat: transformShapes('translate(0 8)', [
          ...drawPair([drawSolid('M2 66 Q24 84 32 112 L21 107 L15 118 Q10 90 -2 72Z', COLORS.red)]),
          ...RIBBON_LOOPS,
          RIBBON_KNOT,
        ]),
      },
    },
  },
  // Halo
  2282: {
    drawing: drawOnLayer('hat', {
      front: HALO,
      side: transformShapes('rotate(-10 0 114)', HALO),
      back: mirrorShapes(HALO),
    }),
  },
};

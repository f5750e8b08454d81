/** Headgear that covers the top of the head and so hides the `hairTop` layer. */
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
  traceBox,
  traceEllipse,
  traceScallops,
  traceStar,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { ArtView, CostumeArt, CostumeArtTable, Shape } from '@/constants/outfits/types';

export function drawHat(views: Record<ArtView, Shape[]>): CostumeArt {
  return { drawing: drawOnLayer('hat', views), hiddenLayers: ['hairTop'] };
}

const WIZARD_HAT = [
  drawSolid('M-78 94 Q-60 78 0 77 Q60 78 78 94 Q56 105 0 104 Q-56 105 -78 94Z', COLORS.indigo),
  drawSolid(
    'M-42 86 C-34 60 -22 30 -4 14 C10 2 36 6 48 28 C36 22 26 22 22 30 C26 48 36 66 42 86 Q0 100 -42 86Z',
    COLORS.indigo,
    [
      drawBand(80, 24, COLORS.gold, 14),
      drawFill(traceStar(-7, 54, 8), COLORS.gold),
      drawFill(traceStar(13, 64, 4, 4), COLORS.cream),
      drawFill(traceStar(5, 33, 4, 4), COLORS.cream),
      drawCrease('M22 30 Q18 24 12 23'),
    ],
  ),
  drawTrim(traceStar(49, 33, 7), COLORS.gold),
];

const MAGICIAN_HAT = [
  drawSolid('M-62 80 Q-50 76 0 76 Q50 76 62 80 Q62 98 0 99 Q-62 98 -62 80Z', COLORS.charcoal),
  drawSolid('M-40 28 Q0 18 40 28 Q34 54 36 82 Q0 94 -36 82 Q-34 54 -40 28Z', COLORS.charcoal, [
    drawBand(73, 24, COLORS.red, 16),
    drawTrim(traceEllipse(0, 27, 41, 7), COLORS.slate),
    drawHighlight('M-27 42 Q-24 52 -24 62'),
  ]),
];
const PLAYING_CARD = transformShapes('rotate(14)', [
  drawTrim(traceBox(-7, -11, 14, 21), COLORS.white),
  drawFill('M0 -6 L4 -0.5 L0 5 L-4 -0.500Z', COLORS.red),
]);

const WESTERN_CROWN_DETAILS = [
  drawBand(77, 20, COLORS.leatherDark, 12),
  drawCrease('M-16 54 Q-19 62 -17 69 M16 54 Q19 62 17 69'),
];
const WESTERN_HAT = [
  drawSolid(
    'M-80 68 C-68 80 -48 78 0 78 C48 78 68 80 80 68 C84 96 44 104 0 104 C-44 104 -84 96 -80 68Z',
    COLORS.tan,
    [drawLine('M-73 82 C-64 95 -36 99 0 99 C36 99 64 95 73 82', COLORS.leather)],
  ),
  drawSolid(
    'M-39 84 C-39 58 -32 38 -18 38 Q-8 39 0 45 Q8 39 18 38 C32 38 39 58 39 84 Q0 98 -39 84Z',
    COLORS.tan,
    WESTERN_CROWN_DETAILS,
  ),
];

const SANTA_HAT = [
  drawSolid(
    'M-47 92 C-44 52 -16 30 14 34 C42 36 62 56 69 84 L59 86 Q54 72 43 66 L48 92Z',
    COLORS.red,
    [drawCrease('M43 66 Q38 56 28 52'), drawHighlight('M-32 68 Q-24 52 -10 46')],
  ),
  drawSolid(traceScallops(0, 91, 53, 10, 18), COLORS.white),
  drawSolid(traceScallops(68, 90, 9, 9, 8), COLORS.white),
];

const SAKKAT = [
  drawSolid('M-84 97 L-4 46 Q0 43 4 46 L84 97 Q0 116 -84 97Z', COLORS.straw, [
    drawLine('M0 44 L-58 104 M0 44 L-30 108 M0 44 V110 M0 44 L30 108 M0 44 L58 104', COLORS.tan),
    drawLine('M-34 64 Q0 74 34 64 M-58 79 Q0 94 58 79', COLORS.tan),
    drawLine('M-84 95 Q0 113 84 95', COLORS.leather, 4),
  ]),
  drawTrim('M-10 50 L0 39 L10 50 Q0 54 -10 50Z', COLORS.leather),
];

function drawChefHat(pleats: string): Shape[] {
  return [
    drawSolid('M-40 72 C-68 64 -60 28 -32 32 C-26 8 26 8 32 32 C60 28 68 64 40 72Z', COLORS.white, [
      drawCrease(pleats),
    ]),
    drawSolid('M-42 67 Q0 60 42 67 L48 95 Q0 86 -48 95Z', COLORS.white, [
      drawBand(82, 4, COLORS.blue, -8),
    ]),
  ];
}

const EGG_SHELL = [
  drawSolid(
    'M-53 98 C-54 62 -30 42 0 42 C30 42 54 62 53 98 L42 88 L32 101 L20 88 L8 100 L-4 87 L-17 100 L-29 88 L-41 101 L-47 91Z',
    COLORS.cream,
    [
      drawLine('M20 88 L24 77 L17 71 L21 63'),
      drawLine('M-34 68 Q-26 55 -12 52', COLORS.white, 4),
      ...[traceEllipse(-20, 74, 3), traceEllipse(34, 72, 2.2), traceEllipse(4, 60, 2)].map((path) =>
        drawFill(path, COLORS.straw),
      ),
    ],
  ),
];

const SKULL_EMBLEM = [
  drawLine('M-15 62 L15 80 M15 62 L-15 80', COLORS.white, 3.4),
  drawTrim('M-9 68 C-12 54 12 54 9 68 L5 71 V76 H-5 V71Z', COLORS.white),
  ...drawPair([drawFill(traceEllipse(3.8, 65.5, 2.3), COLORS.outline)]),
];
const CORSAIR_EDGE = 'M-76 80 C-52 78 -44 36 0 36 C44 36 52 78 76 80';
const CORSAIR = drawSolid(
  `${CORSAIR_EDGE} Q70 102 46 100 Q0 88 -46 100 Q-70 102 -76 80Z`,
  COLORS.charcoal,
  [drawLine(CORSAIR_EDGE, COLORS.gold, 11)],
);
const PLUME = [
  drawSolid(
    'M26 60 C26 34 48 20 70 26 Q66 32 60 34 L66 38 Q60 46 52 46 L56 51 Q44 62 26 60Z',
    COLORS.red,
    [drawCrease('M30 58 Q40 36 62 28')],
  ),
];

const HELMET_DOME = drawSolid(
  'M-54 102 C-55 68 -32 54 0 54 C32 54 55 68 54 102 Q0 92 -54 102Z',
  COLORS.steelDark,
  [
    drawTrim('M-6 50 H6 V96 H-6Z', COLORS.steel),
    drawBand(86, 20, COLORS.leather, -7),
    ...[-42, -22, 0, 22, 42].map((x) =>
      drawTrim(traceEllipse(x, 91.5 + (x * x) / 460, 2), COLORS.gold),
    ),
    drawHighlight('M-38 76 Q-30 65 -17 62'),
  ],
);
const HELMET_SPIKE = drawTrim('M-6 56 L0 40 L6 56Z', COLORS.steel);
const HELMET_HORNS = drawPair([
  drawSolid('M40 70 C58 70 66 58 64 36 C84 54 80 88 48 90Z', COLORS.cream, [
    drawCrease('M54 68 Q60 76 60 88 M63 60 Q70 64 74 72'),
  ]),
]);

const CROWN_BODY = [
  drawSolid('M-30 62 C-34 32 34 32 30 62Z', COLORS.wine),
  drawSolid('M-33 76 L-41 40 L-20 56 L0 32 L20 56 L41 40 L33 76Z', COLORS.gold, [
    drawHighlight('M-33 53 L-30 65', 2.4),
  ]),
  ...drawGem(-41, 38, 4, COLORS.cream),
  ...drawGem(41, 38, 4, COLORS.cream),
  ...drawGem(0, 29, 4.5, COLORS.cream),
  drawSolid('M-35 71 Q0 77 35 71 Q41 77 36 83 Q0 90 -36 83 Q-41 77 -35 71Z', COLORS.white, [
    drawLine('M-26 77 v3 M-9 79 v3 M9 79 v3 M26 77 v3', COLORS.outline, 2),
  ]),
];

function drawSlimeHat(face: Shape[]): Shape[] {
  return [
    drawSolid(traceEllipse(0, 86, 60, 12), COLORS.straw),
    drawSolid(
      'M-42 76 C-48 50 -22 36 -4 33 Q0 27 5 33 C24 36 48 50 42 76 C38 94 -38 94 -42 76Z',
      COLORS.pink,
      [drawHighlight('M-31 56 Q-25 46 -14 43', 4.5), ...face],
    ),
  ];
}
const SLIME_EYE = [
  ...drawGem(15, 64, 3.6, COLORS.outline),
  drawFill(traceEllipse(26, 72, 6, 3.4), COLORS.pinkDark),
];

const APPLE = [
  drawLine('M0 38 Q0 30 4 26', COLORS.leatherDark, 3),
  drawTrim('M3 31 Q10 19 22 25 Q15 36 3 31Z', COLORS.lime),
  drawSolid(
    'M0 38 C12 29 24 38 21 52 C18 66 8 70 0 67 C-8 70 -18 66 -21 52 C-24 38 -12 29 0 38Z',
    COLORS.red,
    [drawHighlight('M-14 50 Q-15 43 -9 41')],
  ),
];
const APPLE_WITH_ARROW = [
  ...drawCord('M-40 56 L38 46', COLORS.tan, 1.8),
  drawTrim('M35 40 L50 44.5 L37 53Z', COLORS.steel),
  drawTrim('M-30 55 L-37 48 L-48 49.5 L-42 56.5 L-46 64 L-35 62.500Z', COLORS.white),
  ...APPLE,
];

export const HATS: CostumeArtTable = {
  // Wizard Hat
  2252: drawHat({
    front: [...WIZARD_HAT, ...drawGem(0, 86, 5.5, COLORS.red)],
    side: [...mirrorShapes(WIZARD_HAT), ...drawGem(36, 81, 4.5, COLORS.red)],
    back: mirrorShapes(WIZARD_HAT),
  }),
  // Crown
  2235: drawHat({
    front: [
      ...CROWN_BODY,
      ...drawGem(0, 59, 6.5, COLORS.red),
      ...drawPair(drawGem(23, 65, 3.4, COLORS.blue)),
    ],
    side: [...CROWN_BODY, ...drawGem(0, 62, 4, COLORS.blue), ...drawGem(30, 61, 4.5, COLORS.red)],
    back: [
      ...CROWN_BODY,
      ...drawGem(0, 62, 4, COLORS.teal),
      ...drawPair(drawGem(23, 65, 3.4, COLORS.blue)),
    ],
  }),
  // Magician Hat
  5045: drawHat({
    front: [...MAGICIAN_HAT, ...transformShapes('translate(22 68)', PLAYING_CARD)],
    side: [...MAGICIAN_HAT, ...transformShapes('translate(-4 70)', PLAYING_CARD)],
    back: [...transformShapes('translate(-37 64) scale(-1 1)', PLAYING_CARD), ...MAGICIAN_HAT],
  }),
  // Western Grace
  2248: drawHat({
    front: [...WESTERN_HAT, drawTrim(traceStar(0, 81, 9), COLORS.gold)],
    side: [
      drawSolid('M-43 90 C-42 62 -36 44 -24 42 Q0 48 22 38 C36 42 42 64 43 90Z', COLORS.tan, [
        drawBand(72, 20, COLORS.leatherDark),
        drawCrease('M-18 54 Q2 60 22 50'),
      ]),
      drawSolid(
        'M-76 98 C-50 90 -36 80 0 80 C36 80 52 90 78 98 Q40 105 0 102 Q-40 105 -76 98Z',
        COLORS.tan,
        [drawLine('M-58 97 C-40 91 -30 85 0 85 C30 85 42 91 60 97', COLORS.leather)],
      ),
    ],
    back: WESTERN_HAT,
  }),
  // Santa Hat
  2236: drawHat({ front: SANTA_HAT, side: mirrorShapes(SANTA_HAT), back: mirrorShapes(SANTA_HAT) }),
  // Poring Hat
  5035: drawHat({
    front: drawSlimeHat([...drawPair(SLIME_EYE), drawLine('M-6 71 Q-3 76 0 72 Q3 76 6 71')]),
    side: drawSlimeHat([
      ...drawGem(26, 64, 3.6, COLORS.outline),
      drawFill(traceEllipse(15, 72, 6, 3.4), COLORS.pinkDark),
      drawLine('M35 71 Q38 75 42 72'),
    ]),
    back: drawSlimeHat([]),
  }),
  // Sakkat
  2280: drawHat({ front: SAKKAT, side: transformShapes('rotate(-5 0 100)', SAKKAT), back: SAKKAT }),
  // Corsair
  5019: drawHat({
    front: [...PLUME, CORSAIR, ...SKULL_EMBLEM],
    side: [
      ...transformShapes('translate(16 6) scale(-1 1)', PLUME),
      drawSolid('M-52 98 C-52 66 -30 56 0 56 C26 56 46 66 50 98Z', COLORS.charcoal),
      drawSolid(
        'M-62 66 Q-34 86 -2 82 Q28 74 44 38 Q62 66 55 100 Q0 94 -55 102 Q-64 86 -62 66Z',
        COLORS.charcoal,
        [
          drawLine('M-62 66 Q-34 86 -2 82 Q28 74 44 38', COLORS.gold, 11),
          ...transformShapes('translate(43 10) scale(0.6 1)', SKULL_EMBLEM),
        ],
      ),
    ],
    back: [CORSAIR, ...mirrorShapes(PLUME), ...drawGem(-27, 60, 5, COLORS.gold)],
  }),
  // Orc Helm
  2299: drawHat({
    front: [...HELMET_HORNS, HELMET_SPIKE, HELMET_DOME],
    side: [
      HELMET_SPIKE,
      HELMET_DOME,
      drawTrim(traceEllipse(-2, 78, 13, 11), COLORS.steel),
      drawSolid('M-11 79 C-14 58 2 38 28 32 C14 46 8 60 7 79 Q-2 88 -11 79Z', COLORS.cream, [
        drawCrease('M-10 68 Q0 73 9 68 M-4 54 Q3 59 12 56'),
      ]),
    ],
    back: [...HELMET_HORNS, HELMET_SPIKE, HELMET_DOME],
  }),
  // Chef Hat
  5026: drawHat({
    front: drawChefHat('M-32 32 Q-30 48 -24 62 M32 32 Q30 48 24 62 M0 38 V60'),
    side: transformShapes(
      'rotate(-6 0 110)',
      drawChefHat('M-32 32 Q-28 48 -20 62 M32 32 Q26 46 14 60'),
    ),
    back: drawChefHat('M-32 32 Q-30 48 -24 62 M32 32 Q30 48 24 62 M-9 42 L-7 60 M9 42 L7 60'),
  }),
  // Egg Shell
  5015: drawHat({
    front: EGG_SHELL,
    side: transformShapes('rotate(-8 0 114)', EGG_SHELL),
    back: mirrorShapes(EGG_SHELL),
  }),
  // Apple of Archer
  2285: drawHat({
    front: APPLE_WITH_ARROW,
    side: transformShapes('rotate(-8 0 114)', APPLE_WITH_ARROW),
    back: mirrorShapes(APPLE_WITH_ARROW),
  }),
};

import { COLORS } from '@/constants/outfits/palette';
import {
  drawBand,
  drawCord,
  drawCrease,
  drawFill,
  drawGem,
  drawHighlight,
  drawLine,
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

interface CapePattern {
  color: Paint;
  liningColor: Paint;
  /** Path data from the right corner (54, 234) to the left corner (-54, 234). */
  hem: string;
  /** Path data from the front corner (-11, 239) to the rear corner (-60, 229). */
  sideHem: string;
  details: Shape[];
  sideDetails: Shape[];
  clasp: Shape[];
}

function drawCape({
  color,
  liningColor,
  hem,
  sideHem,
  details,
  sideDetails,
  clasp,
}: CapePattern): CostumeArt {
  const path = `M-18 151 H18 C46 152 50 196 54 234 ${hem} C-50 196 -46 152 -18 151Z`;
  const folds = drawPair([drawCrease('M20 176 Q29 204 31 236 M8 208 L9 238')]);
  return {
    thumbnailView: 'back',
    drawing: {
      front: {
        cape: [drawSolid(path, liningColor, folds)],
        collar: [
          ...drawPair([drawSolid('M0 161 L10 150 Q34 149 41 171 Q16 179 0 161Z', color)]),
          ...transformShapes('translate(0 163)', clasp),
        ],
      },
      side: {
        cape: [
          drawSolid(`M-4 152 Q-10 196 -11 239 ${sideHem} C-46 206 -36 168 -17 151Z`, color, [
            drawCrease('M-19 176 Q-26 206 -32 236'),
            ...sideDetails,
          ]),
        ],
        collar: [
          drawSolid('M-16 151 H12 L17 161 Q4 177 -24 171 Q-23 158 -16 151Z', color),
          ...transformShapes('translate(16 163)', clasp),
        ],
      },
      back: { cape: [drawSolid(path, color, [...folds, ...details])] },
    },
  };
}

const SMOOTH_HEM = 'Q42 242 28 239 Q14 245 0 241 Q-14 245 -28 239 Q-42 242 -54 234';
const SMOOTH_SIDE_HEM = 'Q-24 243 -35 237 Q-50 238 -60 229';

function drawPatch(x: number, y: number, color: Paint): Shape[] {
  return transformShapes(`translate(${x} ${y}) rotate(12)`, [
    drawTrim(traceBox(-7, -7, 14, 14, 1), color),
    drawLine('M-9 -2 h4 M-9 3 h4 M5 -2 h4 M5 3 h4 M0 -9 v4 M0 5 v4', COLORS.outline, 1),
  ]);
}

const SCARF_WRAP = drawSolid(
  'M-23 149 H23 Q30 158 24 165 Q0 175 -24 165 Q-30 158 -23 149Z',
  COLORS.red,
  [
    drawLine('M-16 152 V172 M0 152 V174 M16 152 V172', COLORS.cream, 4),
    drawCrease('M-24 158 Q0 168 24 158'),
  ],
);
const SCARF_TAIL = [
  drawLine('M-5 44 v6 M0 44 v7 M5 44 v6', COLORS.wine, 2.6),
  drawSolid('M-6 0 H6 L8 45 H-8Z', COLORS.red, [
    drawLine('M-9 14 H9 M-9 25 H9 M-9 36 H9', COLORS.cream, 4),
  ]),
];

// Alternating faces of the cloth make the sash read as twisted.
const CELESTIAL_SASH = [
  drawSolid('M44 196 C66 196 62 216 88 216 L79 224 L84 236 C52 238 56 208 44 196Z', COLORS.pink, [
    drawLine('M88 216 L79 224 L84 236', COLORS.gold, 10),
    drawHighlight('M58 208 Q62 222 72 226', 2),
  ]),
  drawSolid('M78 146 C84 172 68 194 44 196 C46 174 72 168 78 146Z', COLORS.lilac, [
    drawHighlight('M73 168 Q68 180 57 186', 2),
  ]),
  drawSolid(
    'M0 152 C28 152 34 122 58 122 C70 122 78 132 78 146 C58 130 48 170 0 168Z',
    COLORS.pink,
    [drawHighlight('M14 159 C36 154 44 130 62 130', 2)],
  ),
  drawFill(traceStar(84, 192, 6, 4), COLORS.pinkDark),
  drawFill(traceStar(82, 120, 4, 4), COLORS.pinkDark),
];

const EAGLE_WING = [
  drawSolid(
    'M6 168 C22 150 52 150 66 132 Q78 118 92 116 Q96 134 86 146 L93 147 Q90 162 77 168 L84 172 Q76 184 63 184 L67 191 Q56 198 45 193 L45 201 Q20 200 6 182Z',
    COLORS.cream,
    [
      drawLine('M86 146 L68 154 M77 168 L58 167 M63 184 L46 177 M45 193 L32 182', COLORS.leather),
      drawTrim(
        'M0 160 L60 120 L94 110 Q88 134 72 142 Q72 156 58 158 Q54 172 40 170 Q34 184 22 180 Q14 190 0 186Z',
        COLORS.leather,
      ),
      drawCrease('M30 164 q6 2 9 -3 M48 156 q6 1 8 -5'),
    ],
  ),
];

export const GARMENTS: CostumeArtTable = {
  // Manteau
  2505: drawCape({
    color: COLORS.red,
    liningColor: COLORS.wine,
    hem: SMOOTH_HEM,
    sideHem: SMOOTH_SIDE_HEM,
    details: [drawBand(234, 20, COLORS.cream, 8)],
    sideDetails: [drawTrim('M-64 219 Q-40 233 -4 232 V250 H-64Z', COLORS.cream)],
    clasp: drawGem(0, 0, 4.5, COLORS.gold),
  }),
  // Ancient Cape
  2507: drawCape({
    color: COLORS.plum,
    liningColor: COLORS.navy,
    hem: 'Q38 228 28 242 Q14 232 0 246 Q-14 232 -28 242 Q-38 228 -54 234',
    sideHem: 'Q-22 230 -36 240 Q-44 226 -60 229',
    details: [
      drawLine(
        'M54 228 Q38 222 28 235 Q14 226 0 238 Q-14 226 -28 235 Q-38 222 -54 228',
        COLORS.gold,
        2.6,
      ),
      drawLine(traceEllipse(0, 203, 14), COLORS.gold, 2),
      drawFill(traceStar(0, 203, 12, 4), COLORS.gold),
    ],
    sideDetails: [
      drawLine('M-10 232 Q-22 224 -34 233 Q-42 220 -58 223', COLORS.gold, 2.6),
      drawFill(traceStar(-30, 204, 9, 4), COLORS.gold),
    ],
    clasp: [drawTrim(traceStar(0, 1, 9, 4), COLORS.gold), ...drawGem(0, 1, 3, COLORS.teal)],
  }),
  // Ragamuffin Manteau
  2508: drawCape({
    color: COLORS.tan,
    liningColor: COLORS.leatherDark,
    hem: 'L44 226 L39 240 L29 224 L20 238 L12 230 L3 242 L-7 225 L-16 239 L-26 229 L-35 240 L-42 223 L-54 234',
    sideHem: 'L-20 226 L-28 239 L-35 224 L-46 234 L-47 220 L-60 229',
    details: [
      ...drawPatch(-22, 208, COLORS.green),
      ...drawPatch(20, 198, COLORS.wine),
      drawLine('M0 204 L8 218 M0 210 l5 -3 M3 215 l5 -3'),
    ],
    sideDetails: drawPatch(-28, 206, COLORS.green),
    clasp: [
      ...drawCord('M0 0 L-5 11 M0 0 L6 10', COLORS.straw, 1.6),
      drawTrim(traceEllipse(0, 0, 3.4), COLORS.straw),
    ],
  }),
  // Muffler
  2503: {
    drawing: {
      front: {
        collar: [...transformShapes('translate(12 164) rotate(-8)', SCARF_TAIL), SCARF_WRAP],
      },
      side: {
        collar: [
          ...transformShapes('translate(-15 160) rotate(48)', SCARF_TAIL),
          ...transformShapes('scale(0.85 1)', [SCARF_WRAP]),
        ],
      },
      back: {
        collar: [
          ...transformShapes('translate(-12 164) rotate(14)', SCARF_TAIL),
          ...transformShapes('translate(4 163) rotate(-10)', SCARF_TAIL),
          SCARF_WRAP,
        ],
      },
    },
  },
  // Heavenly Maiden Robe
  2513: {
    thumbnailView: 'back',
    drawing: {
      front: { cape: drawPair(CELESTIAL_SASH) },
      side: { cape: transformShapes('translate(-6 2) scale(-1 1)', CELESTIAL_SASH) },
      back: { cape: [...drawPair(CELESTIAL_SASH), ...drawGem(0, 160, 6, COLORS.gold)] },
    },
  },
  // Eagle Wing
  2515: {
    thumbnailView: 'back',
    drawing: {
      front: { cape: drawPair(EAGLE_WING) },
      side: { cape: transformShapes('translate(-8 2) scale(0.92 1)', mirrorShapes(EAGLE_WING)) },
      back: { cape: [...drawPair(EAGLE_WING), ...drawGem(0, 175, 8, COLORS.gold)] },
    },
  },
};

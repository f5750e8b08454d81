import { FRONT_FACE_PATH, SIDE_FACE_PATH } from '@/constants/outfits/head';
import { COLORS } from '@/constants/outfits/palette';
import {
  OUTLINE_WIDTH,
  drawFill,
  drawLine,
  drawPair,
  drawSolid,
  drawTrim,
  mirrorShapes,
  traceBox,
  traceEllipse,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { Drawing, Shape } from '@/constants/outfits/types';

// Every style shares this skull outline, which is what lets one hat fit them all.
// Anything that rises above it belongs on the `hairTop` layer, which hats hide.
const SKULL = 'M-51 122 C-56 84 -34 63 0 63 C34 63 56 84 51 122';
const SIDE_SKULL = 'M-51 122 C-56 84 -34 63 0 63 C30 63 53 80 51 108';

const SHINE = drawFill(
  'M-40 90 Q-30 76 -12 75 L-10 79 L-6 74.5 Q14 73 28 80 L27 85 L22 82 L18 86 L13 81 Q2 79 -6 81 L-10 86 L-14 82 Q-24 83 -29 90 L-32 87 L-37 94Z',
  'hairLight',
);

function drawLock(path: string, strands: string): Shape {
  return drawSolid(path, 'hair', [drawLine(strands, 'hairShade', 1.7)]);
}

function drawScalp(path: string, strands: string): Shape {
  return drawSolid(path, 'hair', [SHINE, drawLine(strands, 'hairShade', 1.7)]);
}

/** The hair over the face, with the shadow that it casts on the skin. */
function drawFringe(facePath: string, path: string, strands: string): Shape[] {
  const castShadow = transformShapes('translate(0 4)', [drawFill(path, COLORS.blush, 0.3)]);
  return [{ path: facePath, details: castShadow }, drawScalp(path, strands)];
}

function drawFront(edge: string, strands: string): Shape[] {
  return drawFringe(FRONT_FACE_PATH, `${SKULL} ${edge}Z`, strands);
}

function drawSide(edge: string, strands: string): Shape[] {
  return drawFringe(SIDE_FACE_PATH, `${SIDE_SKULL} ${edge}Z`, strands);
}

function drawTie(x: number, y: number, angle: number): Shape[] {
  return transformShapes(`translate(${x} ${y}) rotate(${angle})`, [
    drawTrim(traceBox(-8, -3.5, 16, 7, 3.5), COLORS.red),
  ]);
}

const JAGGED_FRONT = drawFront(
  'L47 133 Q42 124 41 112 L37 117 Q31 108 28 98 Q25 109 16 114 Q14 106 10 98 Q6 112 -3 119 Q-8 108 -8 98 Q-14 109 -24 114 Q-25 106 -24 99 Q-31 110 -38 117 L-40 111 Q-42 124 -47 133',
  'M28 98 Q26 92 23 88 M10 98 L8 89 M-8 98 L-7 89 M-24 99 L-21 91',
);
const PARTED_FRONT = drawFront(
  'Q55 148 41 168 Q42 140 38 117 Q14 112 3 91 Q3 101 6 109 Q-3 104 -5 92 Q-15 112 -38 117 Q-42 140 -41 168 Q-55 148 -51 122',
  'M0 66 L-1 74 M18 90 Q26 104 38 108 M-19 91 Q-26 104 -38 108 M45 118 Q48 136 45 150 M-45 118 Q-48 136 -45 150',
);
const BLUNT_FRONT = drawFront(
  'Q55 146 37 156 Q43 136 39 112 L24 111 L21 100 L17 111 Q0 113 -13 111 L-17 101 L-20 111 L-39 112 Q-43 136 -37 156 Q-55 146 -51 122',
  'M21 100 L19 91 M-17 101 L-15 91 M2 110 V94 M39 112 Q39 100 35 93 M-39 112 Q-39 102 -36 97',
);
const SWEPT_FRONT = drawFront(
  'Q49 136 42 145 Q43 126 39 113 Q26 106 20 92 Q13 108 -4 115 Q1 108 2 102 Q-12 114 -29 115 Q-24 111 -22 107 Q-31 114 -39 116 Q-43 128 -42 145 Q-49 136 -51 122',
  'M20 92 L20 87 M2 102 Q7 96 9 89 M-22 107 Q-14 100 -11 92',
);

const SIDE_BANGS = 'Q50 113 46 117 Q42 109 40 101 Q37 110 29 114 Q26 108 25 101 Q22 112 15 117';
const SIDE_STRANDS = 'M40 101 L36 91 M25 101 L22 91';
const SHORT_SIDE = drawSide(
  `${SIDE_BANGS} Q13 130 7 138 Q2 130 1 120 Q-13 112 -14 130 Q-14 142 -19 152 L-25 145 L-33 151 L-36 142 L-47 144 Q-46 134 -51 122`,
  `${SIDE_STRANDS} M-25 145 Q-30 128 -26 108 M-36 142 Q-42 126 -40 110 M1 120 Q0 106 3 96`,
);
const GATHERED_SIDE = drawSide(
  `${SIDE_BANGS} Q15 136 8 148 Q2 134 1 120 Q-13 112 -14 130 Q-14 143 -20 150 Q-46 147 -51 122`,
  `${SIDE_STRANDS} M2 104 Q-20 98 -42 106 M-18 120 Q-30 114 -44 114 M-22 140 Q-34 134 -44 122`,
);

const SHORT_BACK = drawScalp(
  `${SKULL} Q46 132 46 142 L36 139 L32 151 L22 146 L14 155 L6 148 L-2 157 L-9 148 L-19 154 L-24 145 L-34 150 L-37 139 L-46 142 Q-46 132 -51 122Z`,
  'M22 146 Q28 126 24 104 M6 148 Q8 130 6 114 M-9 148 Q-13 124 -9 100 M-24 145 Q-31 128 -29 110 M36 139 Q41 124 39 110',
);

function drawGatheredBack(strands: string): Shape {
  return drawScalp(`${SKULL} Q46 146 20 151 Q0 155 -20 151 Q-46 146 -51 122Z`, strands);
}

/** Hair that grows out of the scalp. `root` closes `edge` without an outline, so the two merge. */
function drawTufts(edge: string, root: string, strands: string): Shape[] {
  return [
    drawFill(`${edge} ${root}Z`, 'hair'),
    drawLine(strands, 'hairShade', 1.7),
    drawLine(edge, COLORS.outline, OUTLINE_WIDTH),
  ];
}

const COWLICK = drawTufts(
  'M-7 63.5 C-9 53 2 46 16 50 C7 52 4 57 7 63.5',
  'V67 H-7',
  'M0 67 Q-2 60 2 55',
);

const SPIKES = drawTufts(
  'M-51.5 116 Q-58 112 -63 103 L-53 98 Q-61 90 -63 77 L-47 78 Q-50 66 -46 53 Q-36 56 -29 62 Q-25 48 -13 41 Q-9 50 -4 55 Q6 43 21 41 Q20 51 23 59 Q35 52 49 54 Q44 64 44 73 Q54 73 64 79 Q59 88 53 93 Q60 97 64 105 Q58 112 51.5 116',
  'L46 112 C46 84 30 69 0 69 C-30 69 -46 84 -46 112',
  'M-29 62 L-25 72 M-4 55 L-4 68 M23 59 L19 70 M44 73 L37 81 M-47 78 L-40 83 M53 93 L45 97 M-53 98 L-46 100',
);
const SIDE_SPIKES = drawTufts(
  'M-51 123 Q-60 123 -67 117 L-56 108 Q-66 103 -71 93 L-54 88 Q-62 79 -63 66 L-43 69 Q-46 57 -41 46 Q-30 50 -22 58 Q-19 46 -9 40 Q-2 48 2 56 Q11 47 24 46 Q23 56 26 63 Q38 59 50 63 Q44 70 44 78 Q52 82 57 91 L50.5 98',
  'L45 96 C40 78 24 69 0 69 C-30 69 -46 84 -46 120',
  'M-43 69 L-33 77 M-22 58 L-15 70 M2 56 L4 68 M26 63 L24 72 M-54 88 L-44 92 M-56 108 L-46 109',
);

const PIGTAIL = [
  drawLock(
    'M48 112 C66 100 80 120 78 146 C77 166 68 176 72 192 C58 188 54 178 54 170 L50 176 C44 156 56 138 48 124Z',
    'M60 118 Q70 134 64 160 M56 140 Q57 154 54 170',
  ),
  ...drawTie(52, 117, 80),
];

const BUN = [
  drawLock(traceEllipse(0, 52, 19, 14), 'M-10 60 Q-12 46 0 42 M-1 62 Q-2 50 10 46'),
  drawTrim(traceBox(-14, 60, 28, 7, 3.5), COLORS.red),
];

/** A braid that hangs from the origin. */
const BRAID = [
  drawLock('M0 42 Q-11 52 -5 63 L0 59 L4 65 Q12 52 0 42Z', 'M0 50 V59'),
  ...[36, 24, 12, 0].map((y) =>
    drawLock(
      `M-9 ${y - 5} Q0 ${y - 9} 9 ${y - 5} Q13 ${y + 6} 0 ${y + 11} Q-13 ${y + 6} -9 ${y - 5}Z`,
      `M6 ${y - 3} Q3 ${y + 4} -4 ${y + 8}`,
    ),
  ),
  drawTrim(traceBox(-6, 44, 12, 5, 2.5), COLORS.red),
];

/** Saves store an index into this list, so entries are only ever appended. */
export const HAIR_STYLES = [
  {
    name: 'tousled',
    drawing: {
      front: { hairTop: COWLICK, hair: JAGGED_FRONT },
      side: { hairTop: COWLICK, hair: SHORT_SIDE },
      back: { hairTop: mirrorShapes(COWLICK), hair: [SHORT_BACK] },
    },
  },
  {
    name: 'spiky',
    drawing: {
      front: { hairTop: SPIKES, hair: JAGGED_FRONT },
      side: { hairTop: SIDE_SPIKES, hair: SHORT_SIDE },
      back: { hairTop: mirrorShapes(SPIKES), hair: [SHORT_BACK] },
    },
  },
  {
    name: 'long',
    drawing: {
      front: {
        rearHair: [
          drawSolid(
            'M-50 112 C-54 140 -50 162 -58 182 Q-49 182 -45 175 Q-42 188 -28 192 H28 Q42 188 45 175 Q49 182 58 182 C50 162 54 140 50 112Z',
            'hairShade',
          ),
        ],
        hair: PARTED_FRONT,
      },
      side: {
        hair: drawSide(
          `${SIDE_BANGS} Q17 146 8 167 Q0 150 0 134 Q-6 146 -12 154 Q-12 176 -20 192 Q-26 188 -28 181 Q-31 192 -40 196 Q-44 188 -43 178 Q-49 184 -57 184 C-48 164 -50 146 -51 122`,
          `${SIDE_STRANDS} M0 134 Q-1 112 3 96 M-28 181 Q-22 150 -22 108 M-43 178 Q-37 150 -39 116`,
        ),
      },
      back: {
        hair: [
          drawScalp(
            `${SKULL} C50 144 44 160 50 178 Q40 178 35 168 Q35 182 26 190 Q19 186 16 178 Q12 192 0 197 Q-12 192 -16 178 Q-19 186 -26 190 Q-35 182 -35 168 Q-40 178 -50 178 C-44 160 -50 144 -51 122Z`,
            'M35 168 Q34 150 38 120 M16 178 Q24 140 18 100 M0 176 Q2 150 0 122 M-16 178 Q-24 140 -18 100 M-35 168 Q-34 150 -38 120',
          ),
        ],
      },
    },
  },
  {
    name: 'bob',
    drawing: {
      front: {
        rearHair: [
          drawSolid('M-50 112 C-60 142 -52 161 -30 161 H30 C52 161 60 142 50 112Z', 'hairShade'),
        ],
        hair: BLUNT_FRONT,
      },
      side: {
        hair: drawSide(
          'L49 112 L36 112 L34 103 L31 112 L15 113 Q12 138 19 154 Q-8 163 -34 159 Q-57 152 -51 122',
          'M34 103 L31 92 M15 113 L13 96 M0 156 Q-7 130 -4 102 M-20 158 Q-28 130 -24 104 M-38 154 Q-44 134 -41 114',
        ),
      },
      back: {
        hair: [
          drawScalp(
            `${SKULL} Q58 154 32 159 Q0 163 -32 159 Q-58 154 -51 122Z`,
            'M32 156 Q42 134 36 106 M12 159 Q17 130 13 98 M-10 159 Q-15 134 -12 108 M-31 156 Q-41 132 -34 102',
          ),
        ],
      },
    },
  },
  {
    name: 'twinTails',
    drawing: {
      front: { rearHair: drawPair(PIGTAIL), hair: BLUNT_FRONT },
      side: {
        hair: [...GATHERED_SIDE, ...transformShapes('translate(24 0) scale(-1 1)', PIGTAIL)],
      },
      back: {
        hair: [
          drawGatheredBack(
            'M0 88 V152 M8 100 Q28 102 44 114 M8 138 Q28 134 44 122 M-8 100 Q-28 102 -44 114 M-8 138 Q-28 134 -44 122',
          ),
          ...drawPair(PIGTAIL),
        ],
      },
    },
  },
  {
    name: 'ponytail',
    drawing: {
      front: {
        rearHair: [
          drawSolid(
            'M20 120 C52 116 62 146 56 166 Q54 178 60 188 C40 188 24 168 20 150Z',
            'hairShade',
          ),
        ],
        hair: SWEPT_FRONT,
      },
      side: {
        rearHair: [
          drawLock(
            'M-48 108 C-72 96 -86 122 -80 148 Q-76 170 -84 186 C-68 184 -62 174 -61 166 L-56 172 C-48 152 -62 134 -48 122Z',
            'M-62 114 Q-74 130 -68 160',
          ),
        ],
        hair: [...GATHERED_SIDE, ...drawTie(-53, 114, 92)],
      },
      back: {
        hair: [
          drawGatheredBack(
            'M-42 104 Q-24 104 -8 112 M42 104 Q24 104 8 112 M-36 138 Q-24 124 -10 118 M36 138 Q24 124 10 118 M0 90 V106',
          ),
        ],
        rearHair: [
          drawLock(
            'M-6 112 C-24 126 -18 156 -12 170 L-8 164 Q-8 184 -18 194 C10 192 20 166 18 142 Q17 120 6 112Z',
            'M-4 122 Q-10 142 -8 164 M5 124 Q11 152 2 178',
          ),
          ...drawTie(0, 113, 0),
        ],
      },
    },
  },
  {
    name: 'bun',
    drawing: {
      front: { hairTop: BUN, hair: SWEPT_FRONT },
      side: { hairTop: transformShapes('rotate(-32 0 114)', BUN), hair: GATHERED_SIDE },
      back: {
        hairTop: BUN,
        hair: [
          drawGatheredBack(
            'M0 148 V94 M20 146 Q24 116 14 92 M-20 146 Q-24 116 -14 92 M38 134 Q42 112 30 94 M-38 134 Q-42 114 -33 98',
          ),
        ],
      },
    },
  },
  {
    name: 'braids',
    drawing: {
      front: {
        hair: [
          ...drawPair(transformShapes('translate(46 142) rotate(-8)', BRAID)),
          ...JAGGED_FRONT,
        ],
      },
      side: { hair: [...transformShapes('translate(-28 148) rotate(8)', BRAID), ...GATHERED_SIDE] },
      back: {
        hair: [
          ...drawPair(transformShapes('translate(42 144) rotate(-10)', BRAID)),
          drawGatheredBack(
            'M0 88 V152 M8 98 Q32 108 40 132 M8 122 Q24 126 32 140 M-8 98 Q-32 108 -40 132 M-8 122 Q-24 126 -32 140',
          ),
        ],
      },
    },
  },
] as const satisfies readonly { name: string; drawing: Drawing }[];

/** Items of the costume slot. Each replaces the job's outfit. */
import {
  BELT_BUCKLE,
  type ClothingPattern,
  drawBelt,
  drawButtons,
  drawClothing,
  drawPauldron,
} from '@/constants/outfits/clothing';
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
  traceBox,
  traceEllipse,
  traceScallops,
  traceStar,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { CostumeArt, CostumeArtTable } from '@/constants/outfits/types';
import { drawBow } from '@/constants/outfits/items/motifs';

function drawArmor(pattern: ClothingPattern): CostumeArt {
  return { drawing: drawClothing(pattern), hiddenLayers: ['body'] };
}

const GOWN_RUFFLES = [
  drawTrim(
    'M-54 222 q9 14 18 4 q9 12 18 2 q9 11 18 1 q9 10 18 -1 q9 10 18 -2 q9 10 18 -4 V254 H-54Z',
    COLORS.mist,
  ),
  drawLine('M-36 204 q9 13 18 3 q9 11 18 1 q9 10 18 -1 q9 10 18 -3', COLORS.pink, 2),
  drawBelt(COLORS.pink),
];
const ROSE = [
  drawTrim(traceScallops(0, 0, 4, 4, 6), COLORS.pinkDark),
  drawLine('M-1.5 1 a1.8 1.8 0 1 1 2 1', COLORS.wine, 1),
];

const PLATE_SKIRT = [drawBand(198, 7, COLORS.steelDark, 16), drawBelt(COLORS.leatherDark)];

const FUR_COLLAR = drawSolid(traceScallops(0, 159, 24, 8, 12), COLORS.cream);
const FUR_HEM = drawSolid(traceScallops(0, 229, 31, 5, 14), COLORS.cream);
const FUR_TUFTS = drawCrease('M-14 202 l2 4 l2 -4 M11 210 l2 4 l2 -4 M-18 215 l2 4 l2 -4');

const NINJA_BLADE = [
  ...drawCord('M0 -14 V26', COLORS.wine, 4),
  ...drawCord('M0 -16 V-27', COLORS.cream, 3),
  drawTrim(traceBox(-6, -17, 12, 3.5, 1.5), COLORS.gold),
];

export const BODY_ARMOR: CostumeArtTable = {
  // Formal Suit
  2320: drawArmor({
    silhouettes: { female: 'jacket', male: 'jacket' },
    color: COLORS.charcoal,
    sleeve: { style: 'fitted', color: COLORS.charcoal, cuffColor: COLORS.white },
    legColors: { female: COLORS.charcoal, male: COLORS.charcoal },
    boot: { color: COLORS.leatherDark, cuffColor: COLORS.charcoal },
    details: {
      front: [
        drawTrim('M-11 150 H11 L0 186Z', COLORS.white),
        drawTrim('M-3 158 H3 L2 163 L4 175 L0 182 L-4 175 L-2 163Z', COLORS.red),
        ...drawPair([drawTrim('M10 152 L16 162 L12 166 L13 170 L0 187Z', COLORS.slate)]),
        drawLine('M0 186 V198 L-6 208 M0 198 L6 208'),
        ...drawButtons(0, [191], COLORS.gold),
      ],
      side: [
        drawTrim('M9 150 H22 V184Z', COLORS.white),
        drawLine('M15 160 L17 176', COLORS.red, 3.5),
        drawLine('M6 194 H14', COLORS.slate, 2),
      ],
      back: [
        drawBand(146, 13, COLORS.white),
        drawLine('M0 160 V208'),
        ...drawPair(drawButtons(7, [190], COLORS.gold)),
      ],
    },
  }),
  // Wedding Dress
  2338: drawArmor({
    silhouettes: { female: 'gown', male: 'gown' },
    color: COLORS.white,
    sleeve: { style: 'puffed', color: COLORS.white, cuffColor: COLORS.pink },
    gloveColor: COLORS.white,
    legColors: { female: COLORS.white, male: COLORS.white },
    boot: { color: COLORS.white, cuffColor: COLORS.white },
    details: {
      front: [
        drawTrim('M-16 148 H16 V165 Q7 163 0 170 Q-7 163 -16 165Z', COLORS.skin),
        ...drawGem(0, 161, 2.4, COLORS.sky),
        ...GOWN_RUFFLES,
        ...transformShapes('translate(8 189)', ROSE),
      ],
      side: [drawBand(146, 19, COLORS.skin), ...GOWN_RUFFLES],
      back: [
        drawBand(146, 23, COLORS.skin, 30),
        drawLine('M-4 172 L4 177 L-4 182 M4 172 L-4 177 L4 182', COLORS.pinkDark, 1.2),
        ...GOWN_RUFFLES,
      ],
    },
    accessories: { side: drawBow(-17, 189, COLORS.pink), back: drawBow(0, 190, COLORS.pink) },
  }),
  // Full Plate
  2316: drawArmor({
    silhouettes: { female: 'skirt', male: 'tunic' },
    color: COLORS.steel,
    hemColor: COLORS.gold,
    sleeve: { style: 'fitted', color: COLORS.steelDark, cuffColor: COLORS.steel },
    gloveColor: COLORS.steel,
    legColors: { female: COLORS.steelDark, male: COLORS.steelDark },
    boot: { color: COLORS.steel, cuffColor: COLORS.gold },
    shoulder: [
      ...transformShapes('translate(0 8)', drawPauldron(COLORS.steel, COLORS.steelDark)),
      ...transformShapes('scale(1.15)', drawPauldron(COLORS.steel, COLORS.gold)),
    ],
    details: {
      front: [
        drawLine('M0 158 V184 M-20 176 Q-8 176 0 183 Q8 176 20 176', COLORS.steelDark),
        drawHighlight('M-9 163 V171'),
        ...drawGem(0, 169, 4.5, COLORS.blue),
        ...PLATE_SKIRT,
        drawTrim('M-7 192 H7 V212 L0 218 L-7 212Z', COLORS.blue),
        BELT_BUCKLE,
      ],
      side: [drawHighlight('M12 165 V176'), ...PLATE_SKIRT],
      back: [drawLine('M0 156 V184 M-20 170 Q0 178 20 170', COLORS.steelDark), ...PLATE_SKIRT],
    },
  }),
  // Lord's Clothes
  2318: drawArmor({
    silhouettes: { female: 'dress', male: 'tunic' },
    color: COLORS.wine,
    hemColor: COLORS.gold,
    sleeve: { style: 'fitted', color: COLORS.wine, cuffColor: COLORS.gold },
    gloveColor: COLORS.white,
    legColors: { female: COLORS.white, male: COLORS.white },
    boot: { color: COLORS.charcoal, cuffColor: COLORS.gold },
    shoulder: [
      drawTrim('M-9 2 H10 V10 H-9Z', COLORS.gold, [
        drawLine('M-5 3 v8 M0 3 v8 M5 3 v8', COLORS.goldDark),
      ]),
      drawTrim(traceEllipse(0.5, 0, 10, 5), COLORS.gold),
    ],
    details: {
      front: [
        drawTrim('M-3 190 H3 L12 240 H-12Z', COLORS.cream),
        drawLine('M-8 174 H8 M-8 180 H8', COLORS.gold, 2),
        ...drawCord('M-17 158 L18 187', COLORS.blue, 5),
        drawBelt(COLORS.gold),
        drawTrim(traceScallops(0, 161, 5, 7, 7), COLORS.white),
        ...drawGem(0, 158, 2.6, COLORS.teal),
        drawTrim(traceStar(9, 179, 6), COLORS.gold),
      ],
      side: [...drawCord('M4 154 Q14 168 16 186', COLORS.blue, 5), drawBelt(COLORS.gold)],
      back: [
        ...drawCord('M17 158 L-18 187', COLORS.blue, 5),
        drawLine('M0 192 V240', COLORS.gold, 2),
        drawBelt(COLORS.gold),
      ],
    },
  }),
  // Mink Coat
  2311: drawArmor({
    silhouettes: { female: 'robe', male: 'robe' },
    color: COLORS.leather,
    sleeve: { style: 'wide', color: COLORS.leather, cuffColor: COLORS.cream },
    legColors: { female: COLORS.charcoal, male: COLORS.charcoal },
    boot: { color: COLORS.charcoal, cuffColor: COLORS.charcoal },
    details: {
      front: [
        FUR_TUFTS,
        drawTrim(traceScallops(0, 196, 4.5, 40, 16), COLORS.cream),
        ...drawButtons(0, [178, 192, 206], COLORS.leatherDark),
      ],
      side: [FUR_TUFTS, drawTrim(traceScallops(20, 196, 5, 40, 16), COLORS.cream)],
      back: [
        FUR_TUFTS,
        drawTrim(traceBox(-13, 186, 26, 7, 3), COLORS.leatherDark),
        ...drawPair(drawButtons(8, [189.5], COLORS.gold)),
      ],
    },
    accessories: {
      front: [FUR_HEM, FUR_COLLAR],
      side: transformShapes('scale(0.85 1)', [FUR_HEM, FUR_COLLAR]),
      back: [FUR_HEM, FUR_COLLAR],
    },
  }),
  // Ninja Suit
  2337: drawArmor({
    silhouettes: { female: 'skirt', male: 'tunic' },
    color: COLORS.navy,
    sleeve: { style: 'fitted', color: COLORS.navy, cuffColor: COLORS.steelDark },
    gloveColor: COLORS.charcoal,
    legColors: { female: COLORS.charcoal, male: COLORS.navy },
    boot: { color: COLORS.charcoal, cuffColor: COLORS.mist },
    details: {
      front: [
        drawFill('M-12 150 H12 L0 172Z', COLORS.steelDark),
        ...drawCord('M-12 153 L1 172', COLORS.mist, 2.6),
        ...drawCord('M12 153 L-8 186', COLORS.mist, 2.6),
        drawLine('M-6 194 L-9 216'),
        drawBand(184, 10, COLORS.red, 4),
        drawTrim(traceStar(8, 190, 8, 4), COLORS.steel),
        drawFill(traceEllipse(8, 190, 1.5), COLORS.outline),
      ],
      side: [...drawCord('M8 153 L16 176', COLORS.mist, 2.6), drawBand(184, 10, COLORS.red, 4)],
      back: [drawBand(184, 10, COLORS.red, 4)],
    },
    accessories: {
      side: transformShapes('translate(-20 186) rotate(-16)', NINJA_BLADE),
      back: [
        ...drawBow(0, 190, COLORS.red),
        ...transformShapes('translate(0 176) rotate(58)', NINJA_BLADE),
      ],
    },
  }),
};

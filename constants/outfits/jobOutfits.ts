import {
  BELT_BUCKLE,
  drawBelt,
  drawButtons,
  drawClothing,
  drawPauldron,
} from '@/constants/outfits/clothing';
import { COLORS } from '@/constants/outfits/palette';
import {
  drawBand,
  drawCord,
  drawFill,
  drawGem,
  drawHighlight,
  drawLine,
  drawPair,
  drawSolid,
  drawTrim,
  traceBox,
  traceEllipse,
  traceStar,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { Clothing, OutfitJob } from '@/constants/outfits/types';

const SWORD = [
  drawSolid('M-3.5 0 H3.5 V32 L0 38 L-3.5 32Z', COLORS.navy, [drawBand(29, 12, COLORS.gold)]),
  ...drawCord('M0 -3 V-11', COLORS.leather, 2.6),
  drawTrim(traceBox(-8, -3, 16, 4.5), COLORS.gold),
  ...drawGem(0, -13, 3, COLORS.gold),
];

const SWORDSMAN = drawClothing({
  silhouettes: { female: 'skirt', male: 'tunic' },
  color: COLORS.blue,
  hemColor: COLORS.cream,
  sleeve: { style: 'fitted', color: COLORS.cream, cuffColor: COLORS.leather },
  gloveColor: COLORS.leather,
  legColors: { female: COLORS.skin, male: COLORS.slate },
  boot: { color: COLORS.leather, cuffColor: COLORS.steel },
  shoulder: drawPauldron(COLORS.steel, COLORS.steelDark),
  details: {
    front: [
      drawTrim('M-22 150 H22 V174 Q10 176 0 183 Q-10 176 -22 174Z', COLORS.steel),
      drawTrim('M0 162 L5 169 L0 177 L-5 169Z', COLORS.red),
      drawHighlight('M-11 162 V170', 2.4),
      drawBelt(COLORS.leatherDark),
      BELT_BUCKLE,
    ],
    side: [drawBand(146, 32, COLORS.steel), drawBelt(COLORS.leatherDark)],
    back: [
      drawBand(146, 31, COLORS.steel, 8),
      drawLine('M0 156 V177', COLORS.steelDark),
      drawBelt(COLORS.leatherDark),
    ],
  },
  accessories: {
    front: transformShapes('translate(18 198) rotate(-28)', SWORD),
    side: transformShapes('translate(6 194) rotate(62)', SWORD),
    back: transformShapes('translate(-19 198) rotate(28)', SWORD),
  },
});

const MAGE = drawClothing({
  silhouettes: { female: 'dress', male: 'robe' },
  color: COLORS.indigo,
  hemColor: COLORS.gold,
  sleeve: { style: 'wide', color: COLORS.indigo, cuffColor: COLORS.gold },
  legColors: { female: COLORS.navy, male: COLORS.navy },
  boot: { color: COLORS.leatherDark, cuffColor: COLORS.leather },
  details: {
    front: [
      drawTrim('M-5 188 H5 L14 240 H-14Z', COLORS.cream),
      drawFill(traceStar(0, 218, 5.5, 4), COLORS.goldDark),
      drawBelt(COLORS.gold),
      drawTrim('M-22 150 H22 V163 L0 177 L-22 163Z', COLORS.navy),
      drawTrim('M-10 150 H10 L0 168Z', COLORS.cream),
      ...drawGem(0, 172, 4.5, COLORS.teal),
    ],
    side: [
      drawTrim('M14 190 L17 240 H40 V190Z', COLORS.cream),
      drawBelt(COLORS.gold),
      drawBand(146, 24, COLORS.navy),
    ],
    back: [
      drawBelt(COLORS.gold),
      drawTrim('M-20 150 H20 Q18 172 0 181 Q-18 172 -20 150Z', COLORS.navy),
      drawFill(traceStar(0, 211, 8, 4), COLORS.gold),
    ],
  },
});

const QUIVER = [
  ...[-4, 4].flatMap((x) => [
    drawLine(`M${x} -14 V-24`),
    drawTrim(`M${x} -19 l-3.5 -4 v-8 l3.5 3 l3.5 -3 v8Z`, COLORS.red),
  ]),
  drawSolid('M-8 -15 H8 L7 17 Q0 23 -7 17Z', COLORS.leather, [
    drawBand(-17, 7, COLORS.tan),
    drawBand(8, 4, COLORS.tan),
  ]),
];

const ARCHER = drawClothing({
  silhouettes: { female: 'skirt', male: 'tunic' },
  color: COLORS.green,
  hemColor: COLORS.lime,
  sleeve: { style: 'puffed', color: COLORS.cream, cuffColor: COLORS.forest },
  gloveColor: COLORS.leatherDark,
  legColors: { female: COLORS.skin, male: COLORS.straw },
  boot: { color: COLORS.leather, cuffColor: COLORS.forest },
  details: {
    front: [
      drawTrim('M-10 150 H10 L0 170Z', COLORS.cream),
      ...drawCord('M-17 157 L18 187', COLORS.leather, 4),
      ...drawButtons(3, [174], COLORS.gold),
      drawBelt(COLORS.leatherDark),
      BELT_BUCKLE,
    ],
    side: [...drawCord('M4 154 Q14 168 16 186', COLORS.leather, 4), drawBelt(COLORS.leatherDark)],
    back: [...drawCord('M17 157 L-18 187', COLORS.leather, 4), drawBelt(COLORS.leatherDark)],
  },
  accessories: {
    side: transformShapes('translate(-22 186) rotate(-22)', QUIVER),
    back: transformShapes('translate(0 183) rotate(38)', QUIVER),
  },
});

const CROSS = drawTrim('M-2 0 h4 v4 h4 v4 h-4 v8 h-4 v-8 h-4 v-4 h4Z', COLORS.gold);

const ACOLYTE = drawClothing({
  silhouettes: { female: 'dress', male: 'robe' },
  color: COLORS.cream,
  hemColor: COLORS.wine,
  sleeve: { style: 'wide', color: COLORS.cream, cuffColor: COLORS.wine },
  legColors: { female: COLORS.white, male: COLORS.leatherDark },
  boot: { color: COLORS.leather, cuffColor: COLORS.tan },
  shoulder: drawPauldron(COLORS.white, COLORS.gold),
  details: {
    front: [
      drawBelt(COLORS.tan),
      ...drawPair([
        drawTrim('M7 150 H14 L16 212 L11.5 217 L7 212Z', COLORS.wine),
        drawLine('M9.5 207 h4', COLORS.gold, 2),
      ]),
      drawLine('M-6 155 L0 166 L6 155', COLORS.goldDark),
      ...transformShapes('translate(0 165)', [CROSS]),
    ],
    side: [drawBelt(COLORS.tan), drawTrim('M6 150 H13 L19 212 L15 217 L11 212Z', COLORS.wine)],
    back: [
      drawBelt(COLORS.tan),
      drawBand(146, 33, COLORS.wine, 40),
      ...transformShapes('translate(0 160)', [CROSS]),
    ],
  },
});

const COIN_PURSE = [
  drawSolid('M-4 0 L-6 -5 H6 L4 0 C15 8 11 18 0 18 C-11 18 -15 8 -4 0Z', COLORS.tan),
  drawLine('M-4.5 0 H4.5', COLORS.wine, 2.4),
  drawTrim(traceEllipse(0, 10, 3.6), COLORS.gold),
];

const MERCHANT = drawClothing({
  silhouettes: { female: 'dress', male: 'tunic' },
  color: COLORS.orange,
  hemColor: COLORS.leather,
  sleeve: { style: 'puffed', color: COLORS.white, cuffColor: COLORS.orange },
  legColors: { female: COLORS.white, male: COLORS.forest },
  boot: { color: COLORS.leatherDark, cuffColor: COLORS.cream },
  details: {
    front: [
      drawTrim('M-8 150 H8 V188 H-8Z', COLORS.white),
      ...drawButtons(0, [173, 180], COLORS.gold),
      drawTrim('M0 162 L-8 158 V167Z M0 162 L8 158 V167Z', COLORS.teal),
      drawTrim('M-13 190 H13 L16 205 Q0 215 -16 205Z', COLORS.cream),
      drawTrim('M-6 197 H6 V202 Q0 208 -6 202Z', COLORS.straw),
      drawBelt(COLORS.leather),
    ],
    side: [
      drawTrim('M11 150 H24 V188 H11Z', COLORS.white),
      drawTrim('M10 190 H34 V208 H14Z', COLORS.cream),
      drawBelt(COLORS.leather),
    ],
    back: [drawBelt(COLORS.leather)],
  },
  accessories: {
    front: transformShapes('translate(-20 195)', COIN_PURSE),
    side: [
      drawSolid(traceBox(-33, 163, 19, 31, 6), COLORS.leather, [drawBand(160, 16, COLORS.tan)]),
    ],
    back: [
      drawSolid(traceBox(-17, 163, 34, 32, 7), COLORS.leather, [drawBand(160, 19, COLORS.tan, 30)]),
      drawTrim(traceBox(-3.5, 175, 7, 9), COLORS.gold),
      ...transformShapes('translate(21 197)', COIN_PURSE),
    ],
  },
});

const DAGGER = [
  drawTrim('M-3.5 0 H3.5 Q5 12 -1 20 Q-4 10 -3.5 0Z', COLORS.steel),
  ...drawCord('M0 -2 V-8', COLORS.wine, 2.6),
  drawTrim(traceBox(-6, -2, 12, 3.5, 1.5), COLORS.gold),
];

const THIEF = drawClothing({
  silhouettes: { female: 'skirt', male: 'jacket' },
  color: COLORS.plum,
  sleeve: { style: 'fitted', color: COLORS.purple, cuffColor: COLORS.cream },
  gloveColor: COLORS.charcoal,
  legColors: { female: COLORS.charcoal, male: COLORS.charcoal },
  boot: { color: COLORS.plum, cuffColor: COLORS.cream },
  details: {
    front: [
      drawTrim('M-10 150 H10 V188 H-10Z', COLORS.cream),
      drawLine('M-9 166 L9 171 M-9 176 L9 171 M-9 176 L9 182', COLORS.tan),
      ...drawPair([drawTrim('M7 150 L22 152 V180 L11 182 L9 168 L14 165Z', COLORS.purple)]),
      drawBelt(COLORS.red),
      drawTrim('M9 191 L18 207 L11 206 L8 209 L5 191Z', COLORS.red),
      drawTrim(traceEllipse(7, 190, 4), COLORS.red),
    ],
    side: [
      drawBand(146, 34, COLORS.purple),
      drawTrim('M12 150 H24 V188 H12Z', COLORS.cream),
      drawBelt(COLORS.red),
    ],
    back: [
      drawBand(146, 34, COLORS.purple),
      drawLine('M-7 163 L7 175 M7 163 L-7 175', COLORS.lilac, 2.4),
      drawBelt(COLORS.red),
    ],
  },
  accessories: {
    front: transformShapes('translate(-16 197) rotate(20)', DAGGER),
    side: transformShapes('translate(-13 194) rotate(55)', DAGGER),
    back: transformShapes('translate(7 191) rotate(72)', DAGGER),
  },
});

export const JOB_OUTFITS: Record<OutfitJob, Clothing> = {
  Swordsman: SWORDSMAN,
  Mage: MAGE,
  Archer: ARCHER,
  Acolyte: ACOLYTE,
  Merchant: MERCHANT,
  Thief: THIEF,
};

/** The body, assembled from shared silhouettes. Job outfits and body armor describe only what differs. */
import { COLORS } from '@/constants/outfits/palette';
import {
  drawBand,
  drawCrease,
  drawFill,
  drawHighlight,
  drawOnLayer,
  drawPair,
  drawSolid,
  drawTrim,
  traceBox,
  traceEllipse,
  transformShapes,
} from '@/constants/outfits/shapes';
import type { ArtView, Clothing, Drawing, Gender, Paint, Shape } from '@/constants/outfits/types';

/** Half-widths at the waist and the hem, and the hem's y. */
const SILHOUETTES = {
  jacket: { waist: 20, hem: 22, hemY: 202 },
  tunic: { waist: 20, hem: 26, hemY: 209 },
  skirt: { waist: 17, hem: 33, hemY: 210 },
  robe: { waist: 20, hem: 30, hemY: 230 },
  dress: { waist: 17, hem: 37, hemY: 227 },
  gown: { waist: 16, hem: 50, hemY: 241 },
} as const;

type Silhouette = keyof typeof SILHOUETTES;

/** Sleeve outlines with the shoulder joint at the origin, and the y at which each cuff starts. */
const SLEEVES = {
  puffed: { path: 'M-8 13 C-14 -10 14 -10 8 13Z', cuffY: 9 },
  fitted: { path: 'M-7 2 C-7 -7 7 -7 7 2 L7.5 30 H-7.500Z', cuffY: 24 },
  wide: { path: 'M-7 2 C-7 -7 7 -7 7 2 Q8 18 13 31 Q0 35 -12 31 Q-8 18 -7 2Z', cuffY: 26 },
} as const;

export interface ClothingPattern {
  silhouettes: Record<Gender, Silhouette>;
  color: Paint;
  hemColor?: Paint;
  sleeve: { style: keyof typeof SLEEVES; color: Paint; cuffColor: Paint };
  gloveColor?: Paint;
  legColors: Record<Gender, Paint>;
  boot: { color: Paint; cuffColor: Paint };
  /** Clipped to the torso. */
  details: Record<ArtView, Shape[]>;
  /** Painted over the torso without clipping. */
  accessories?: Partial<Record<ArtView, Shape[]>>;
  /** Painted over each arm, with the shoulder joint at the origin. */
  shoulder?: Shape[];
}

export const GROUND_SHADOW = drawFill(traceEllipse(0, 246, 52, 9), COLORS.outline, 0.16);

const SIDE_DEPTH_RATIO = 0.82;

function drawTorso(pattern: ClothingPattern, gender: Gender, view: ArtView): Shape {
  const silhouette = SILHOUETTES[pattern.silhouettes[gender]];
  const ratio = view === 'side' ? SIDE_DEPTH_RATIO : 1;
  const [shoulder, waist, hem] = [20 * ratio, silhouette.waist * ratio, silhouette.hem * ratio];
  const { hemY } = silhouette;
  const hip = (waist + hem) / 2 + (hem - waist) / 4;
  const hipY = 186 + (hemY - 186) * 0.35;
  const path =
    `M-9 150 Q${-shoulder} 153 ${-shoulder} 164 L${-waist} 186 Q${-hip} ${hipY} ${-hem} ${hemY} Q0 ${hemY + 10} ${hem} ${hemY} ` +
    `Q${hip} ${hipY} ${waist} 186 L${shoulder} 164 Q${shoulder} 153 9 150Z`;
  const pleats = drawPair([drawCrease(`M${waist * 0.6} 196 L${hem * 0.62} ${hemY + 2}`)]);
  const hemBand = pattern.hemColor
    ? [drawBand(hemY - 1.5, 16, pattern.hemColor, 560 / hem ** 1.2)]
    : [];
  return drawSolid(path, pattern.color, [...pleats, ...hemBand, ...pattern.details[view]]);
}

function drawArm({ sleeve, gloveColor, shoulder = [] }: ClothingPattern): Shape[] {
  const { path, cuffY } = SLEEVES[sleeve.style];
  const forearm = drawSolid(
    'M-5.5 2 H5.5 V29 C10 42 -10 42 -5.5 29Z',
    COLORS.skin,
    gloveColor && [drawBand(23, 24, gloveColor)],
  );
  return [
    forearm,
    drawSolid(path, sleeve.color, [drawBand(cuffY, 14, sleeve.cuffColor)]),
    ...shoulder,
  ];
}

function drawLeg({ legColors, boot }: ClothingPattern, gender: Gender, view: ArtView): Shape[] {
  const foot =
    view === 'side'
      ? 'M-7 227 H7 V235 Q16 236 16 243 Q16 247 12 247 H-4 Q-7.5 247 -7.5 243Z'
      : 'M-7 227 H7 V236 Q11 239 10.5 243.5 Q10 247 6 247 H-4 Q-7.5 247 -7.5 243Z';
  return [
    drawSolid('M-8.5 196 H8.5 L6.5 230 H-6.500Z', legColors[gender]),
    drawSolid(foot, boot.color, view === 'back' ? undefined : [drawHighlight('M0 239.5 h4', 2)]),
    drawTrim(traceBox(-8.5, 224, 17, 6, 2.5), boot.cuffColor),
  ];
}

function drawBody(pattern: ClothingPattern, gender: Gender): Drawing {
  const arm = drawArm(pattern);
  const drawFacing = (view: 'front' | 'back'): Shape[] => [
    ...drawPair(transformShapes('translate(10 0)', drawLeg(pattern, gender, view))),
    drawTorso(pattern, gender, view),
    ...drawPair(transformShapes('translate(21 162) rotate(-24)', arm)),
    ...(pattern.accessories?.[view] ?? []),
  ];
  const sideLeg = drawLeg(pattern, gender, 'side');
  return drawOnLayer('body', {
    front: drawFacing('front'),
    side: [
      ...transformShapes('translate(5 -1)', sideLeg),
      ...transformShapes('translate(-4 0)', sideLeg),
      drawTorso(pattern, gender, 'side'),
      ...(pattern.accessories?.side ?? []),
      ...transformShapes('translate(-2 163) rotate(4)', arm),
    ],
    back: drawFacing('back'),
  });
}

export function drawClothing(pattern: ClothingPattern): Clothing {
  return { female: drawBody(pattern, 'female'), male: drawBody(pattern, 'male') };
}

export function drawBelt(color: Paint): Shape {
  return drawBand(186, 7, color, 4);
}

export const BELT_BUCKLE = drawTrim(traceBox(-5, 184.5, 10, 10), COLORS.gold, [
  drawTrim(traceBox(-1.5, 188, 3, 3, 0.5), COLORS.goldDark),
]);

export function drawButtons(x: number, yValues: number[], color: Paint): Shape[] {
  return yValues.map((y) => drawTrim(traceEllipse(x, y, 2), color));
}

export function drawPauldron(color: Paint, rimColor: Paint): Shape[] {
  return [
    drawSolid('M-10 10 C-14 -12 15 -12 12 10 Q1 14 -10 10Z', color, [
      drawBand(8, 8, rimColor, 30),
      drawHighlight('M-4 1 Q0 -3 5 -1', 2),
    ]),
  ];
}

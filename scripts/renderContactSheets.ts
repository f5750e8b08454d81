/** Renders the outfit art to PNG contact sheets. Run it with `npm run outfits:sheets`. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { FIGURE_VIEW_BOX } from '@/constants/outfits/canvas';
import { COSTUME_ART } from '@/constants/outfits/costumeArt';
import { HAIR_STYLES } from '@/constants/outfits/hairStyles';
import { BODY_ARMOR } from '@/constants/outfits/items/bodyArmor';
import { EYEWEAR } from '@/constants/outfits/items/eyewear';
import { GARMENTS } from '@/constants/outfits/items/garments';
import { HATS } from '@/constants/outfits/items/hats';
import { HEADBANDS } from '@/constants/outfits/items/headbands';
import { LOWER_HEADGEAR } from '@/constants/outfits/items/lowerHeadgear';
import { MASKS } from '@/constants/outfits/items/masks';
import { HAIR_COLORS } from '@/constants/outfits/palette';
import {
  ART_VIEWS,
  GENDERS,
  OUTFIT_JOBS,
  type ArtView,
  type Gender,
} from '@/constants/outfits/types';
import { type Appearance, EMPTY_SLOTS, getHairColor } from '@/lib/outfits/appearance';
import { composeFigure } from '@/lib/outfits/composition';
import { buildSvgNodes, formatViewBox, type SvgNode } from '@/lib/outfits/svgNodes';
import { findChromium } from '@/scripts/findChromium';

const OUTPUT_DIRECTORY = '.local/contact-sheets';
const CELL_WIDTH = 165;
const COLUMN_COUNT = 12;

const ITEM_TABLES = {
  hats: HATS,
  headbands: HEADBANDS,
  masks: MASKS,
  eyewear: EYEWEAR,
  lower: LOWER_HEADGEAR,
  garments: GARMENTS,
  armor: BODY_ARMOR,
};

interface Cell {
  label: string;
  appearance: Appearance;
  view: ArtView;
}

/** Cycles through jobs, hair styles and colors, so that one sheet covers many combinations. */
function buildAppearance(gender: Gender, index: number): Appearance {
  const variant = index + GENDERS.indexOf(gender) * 3;
  return {
    gender,
    job: OUTFIT_JOBS[variant % OUTFIT_JOBS.length] ?? OUTFIT_JOBS[0],
    hair: (variant + 2) % HAIR_STYLES.length,
    hairColor: variant % HAIR_COLORS.length,
    slots: EMPTY_SLOTS,
  };
}

function listCells(label: string, index: number, overrides: Partial<Appearance>): Cell[] {
  return GENDERS.flatMap((gender) =>
    ART_VIEWS.map((view) => ({
      label,
      view,
      appearance: { ...buildAppearance(gender, index), ...overrides },
    })),
  );
}

/** Every item that hides the `hairTop` layer, on every hair style. */
function listHatFitCells(view: ArtView): Cell[] {
  const hatIds = Object.keys(COSTUME_ART)
    .map(Number)
    .filter((itemId) => COSTUME_ART[itemId]?.hiddenLayers?.includes('hairTop'));
  return hatIds.flatMap((top, index) =>
    HAIR_STYLES.map((_, hair) => ({
      label: String(top),
      view,
      appearance: { ...buildAppearance('female', index), hair, slots: { ...EMPTY_SLOTS, top } },
    })),
  );
}

function listSheets(): Record<string, Cell[]> {
  // Composition reads ids, not slots, so any slot can carry the item.
  const itemSheets = Object.entries(ITEM_TABLES).map(([name, table]) => [
    name,
    Object.keys(table).flatMap((itemId, index) =>
      listCells(itemId, index, { slots: { ...EMPTY_SLOTS, top: Number(itemId) } }),
    ),
  ]);
  return {
    jobs: OUTFIT_JOBS.flatMap((job, index) => listCells(job, index, { job, hair: 0 })),
    hair: HAIR_STYLES.flatMap(({ name }, hair) => listCells(name, hair, { hair })),
    ...Object.fromEntries(itemSheets),
    ...Object.fromEntries(ART_VIEWS.map((view) => [`hat-fit-${view}`, listHatFitCells(view)])),
  };
}

function formatNode({ tag, attributes, children = [] }: SvgNode): string {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
  return `<${tag} ${pairs.join(' ')}>${children.map(formatNode).join('')}</${tag}>`;
}

function formatCell({ label, appearance, view }: Cell, index: number): string {
  const nodes = buildSvgNodes(
    composeFigure(appearance, view),
    getHairColor(appearance.hairColor),
    `cell${index}`,
  );
  return `<div><svg viewBox="${formatViewBox(FIGURE_VIEW_BOX)}">${nodes.map(formatNode).join('')}</svg>${label} ${appearance.gender} ${view}</div>`;
}

async function renderContactSheets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: CELL_WIDTH * COLUMN_COUNT, height: 100 },
  });
  const style = `margin:0;display:grid;grid-template-columns:repeat(${COLUMN_COUNT},1fr);background:#c5f8ce;font:11px sans-serif;text-align:center`;
  for (const [name, cells] of Object.entries(listSheets())) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await page.setContent(`<body style="${style}">${cells.map(formatCell).join('')}</body>`);
    await page.screenshot({ path: outputPath, fullPage: true });
    console.log(outputPath);
  }
  await browser.close();
}

void renderContactSheets();

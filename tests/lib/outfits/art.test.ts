import { LAYER_ORDER } from '@/constants/outfits/canvas';
import { COSTUME_ART } from '@/constants/outfits/costumeArt';
import { HAIR_STYLES } from '@/constants/outfits/hairStyles';
import { HEADS } from '@/constants/outfits/head';
import { JOB_OUTFITS } from '@/constants/outfits/jobOutfits';
import { HAIR_COLORS } from '@/constants/outfits/palette';
import { ART_VIEWS, GENDERS, OUTFIT_SLOTS, type Drawing } from '@/constants/outfits/types';
import { selectDrawing } from '@/lib/outfits/composition';
import { buildSvgNodes, type SvgNode } from '@/lib/outfits/svgNodes';
import { BUNDLED_COSTUMES, COSTUME_ITEMS } from '@/tests/support/costumes';

const ARGUMENT_COUNTS: Record<string, number> = { m: 2, l: 2, h: 1, v: 1, c: 6, q: 4, a: 7, z: 0 };

const ALL_DRAWINGS: Drawing[] = [
  ...HAIR_STYLES.map(({ drawing }) => drawing),
  ...GENDERS.flatMap((gender) => [
    HEADS[gender],
    ...Object.values(JOB_OUTFITS).map((clothing) => clothing[gender]),
    ...Object.values(COSTUME_ART).map((art) => selectDrawing(art, gender)),
  ]),
];

function flattenNodes(nodes: SvgNode[]): SvgNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children ?? [])]);
}

function listAllNodes(): SvgNode[] {
  const shapes = ALL_DRAWINGS.flatMap((drawing) =>
    ART_VIEWS.flatMap((view) => Object.values(drawing[view]).flat()),
  );
  return flattenNodes(buildSvgNodes(shapes, HAIR_COLORS[0], 'test'));
}

function isValidPath(pathData: string): boolean {
  return (
    pathData.startsWith('M') &&
    pathData.split(/(?=[a-z])/i).every((command) => {
      const values = command.slice(1).split(' ').filter(Boolean).map(Number);
      return (
        values.every(Number.isFinite) &&
        values.length === ARGUMENT_COUNTS[command.charAt(0).toLowerCase()]
      );
    })
  );
}

it('has art for exactly the items of the costume asset', () => {
  const drawnIds = Object.keys(COSTUME_ART).map(Number);

  expect(new Set(drawnIds)).toEqual(new Set(BUNDLED_COSTUMES.map(({ id }) => id)));
});

it.each(COSTUME_ITEMS)('draws $name in every view on both genders', ({ id }) => {
  const shapeCounts = GENDERS.flatMap((gender) =>
    ART_VIEWS.map(
      (view) => Object.values(selectDrawing(COSTUME_ART[id]!, gender)[view]).flat().length,
    ),
  );

  expect(shapeCounts).not.toContain(0);
});

it.each(ART_VIEWS)('gives each item its own %s drawing', (view) => {
  const drawings = Object.values(COSTUME_ART).map((art) =>
    JSON.stringify(selectDrawing(art, 'male')[view]),
  );

  expect(new Set(drawings).size).toBe(drawings.length);
});

it.each(OUTFIT_SLOTS)('offers at least six items for the %s slot', (slot) => {
  expect(COSTUME_ITEMS.filter(({ slots }) => slots.includes(slot)).length).toBeGreaterThanOrEqual(
    6,
  );
});

it('paints the same layers in every view', () => {
  const layers = new Set(LAYER_ORDER.front);

  expect([new Set(LAYER_ORDER.side), new Set(LAYER_ORDER.back)]).toEqual([layers, layers]);
});

// The native path parsers throw on data that a browser would draw in part.
it('holds only well-formed path data', () => {
  const paths = listAllNodes()
    .filter(({ tag }) => tag === 'path')
    .map(({ attributes }) => String(attributes.d));

  expect(paths.filter((pathData) => !isValidPath(pathData))).toEqual([]);
});

it('gives each clip path its own id', () => {
  const ids = listAllNodes().flatMap(({ attributes }) => attributes.id ?? []);

  expect(new Set(ids).size).toBe(ids.length);
});

import { COSTUME_ART } from '@/constants/outfits/costumeArt';
import { HAIR_STYLES } from '@/constants/outfits/hairStyles';
import { JOB_OUTFITS } from '@/constants/outfits/jobOutfits';
import type { ArtView } from '@/constants/outfits/types';
import { DEFAULT_APPEARANCE, EMPTY_SLOTS, readAppearance } from '@/lib/outfits/appearance';
import { composeFigure, selectDrawing } from '@/lib/outfits/composition';
import { equipItem } from '@/lib/outfits/equipment';
import { getCostumeItem } from '@/tests/support/costumes';

const SPIKY_HAIR_INDEX = 1;
const SPIKES = HAIR_STYLES[SPIKY_HAIR_INDEX].drawing.front.hairTop[0];

function composeWith(itemName: string, view: ArtView) {
  const slots = equipItem(EMPTY_SLOTS, getCostumeItem(itemName));
  return composeFigure({ ...DEFAULT_APPEARANCE, hair: SPIKY_HAIR_INDEX, slots }, view);
}

const getDrawing = (itemName: string) =>
  selectDrawing(COSTUME_ART[getCostumeItem(itemName).id]!, 'female');
const getBodyShape = (view: ArtView) => JOB_OUTFITS.Mage.female[view].body![0]!;

function listCapeAndBody(view: ArtView) {
  const cape = getDrawing('Manteau')[view].cape![0];
  return composeWith('Manteau', view).flatMap((shape) => {
    if (shape === cape) return 'cape';
    return shape === getBodyShape(view) ? 'body' : [];
  });
}

it('paints a cape behind the body from the front', () => {
  expect(listCapeAndBody('front')).toEqual(['cape', 'body']);
});

it('paints a cape over the body from the back', () => {
  expect(listCapeAndBody('back')).toEqual(['body', 'cape']);
});

it('hides tall hair under a hat', () => {
  expect(composeWith('Wizard Hat', 'front')).not.toContain(SPIKES);
});

it('keeps tall hair under a headband', () => {
  expect(composeWith('Kitty Band', 'front')).toContain(SPIKES);
});

it("replaces the job's outfit with body armor", () => {
  const shapes = composeWith('Full Plate', 'front');

  expect(shapes).toContain(getDrawing('Full Plate').front.body![0]);
  expect(shapes).not.toContain(getBodyShape('front'));
});

it('paints an item that fills three slots once', () => {
  const hat = getDrawing('Munak Hat').front.hat![0];

  expect(composeWith('Munak Hat', 'front').filter((shape) => shape === hat)).toHaveLength(1);
});

it('draws a save with an unknown job, hair style and item as the defaults', () => {
  const appearance = readAppearance({
    job: 'Gunslinger',
    gender: 'female',
    hair: 200,
    hairColor: 200,
    slots: { top: 999_999 },
  });

  expect(composeFigure(appearance, 'front')).toEqual(
    composeFigure({ ...DEFAULT_APPEARANCE, hair: 0 }, 'front'),
  );
});

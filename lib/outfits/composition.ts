import { LAYER_ORDER } from '@/constants/outfits/canvas';
import { COSTUME_ART } from '@/constants/outfits/costumeArt';
import { HEADS } from '@/constants/outfits/head';
import { JOB_OUTFITS } from '@/constants/outfits/jobOutfits';
import { MANNEQUIN } from '@/constants/outfits/mannequin';
import type { ArtView, CostumeArt, Drawing, Gender, Shape } from '@/constants/outfits/types';

import { getHairStyle, type Appearance } from '@/lib/outfits/appearance';
import { listEquippedItemIds } from '@/lib/outfits/equipment';

export function selectDrawing({ drawing }: CostumeArt, gender: Gender): Drawing {
  return 'front' in drawing ? drawing : drawing[gender];
}

function stackLayers(
  baseDrawings: Drawing[],
  itemIds: number[],
  gender: Gender,
  view: ArtView,
): Shape[] {
  // A save from a newer app version can hold an item that has no art here.
  const items = itemIds.flatMap((itemId) => COSTUME_ART[itemId] ?? []);
  const hiddenLayers = new Set(items.flatMap((item) => item.hiddenLayers ?? []));
  const itemDrawings = items.map((item) => selectDrawing(item, gender));
  return LAYER_ORDER[view].flatMap((layer) => {
    const drawings = hiddenLayers.has(layer) ? itemDrawings : [...baseDrawings, ...itemDrawings];
    return drawings.flatMap((drawing) => drawing[view][layer] ?? []);
  });
}

/** The shapes of the dressed character, in paint order. */
export function composeFigure({ job, gender, hair, slots }: Appearance, view: ArtView): Shape[] {
  const baseDrawings = [JOB_OUTFITS[job][gender], HEADS[gender], getHairStyle(hair).drawing];
  return stackLayers(baseDrawings, listEquippedItemIds(slots), gender, view);
}

/** The shapes of one item on a plain mannequin, in the item's thumbnail view. */
export function composeItemThumbnail(
  itemId: number,
  gender: Gender,
  part: keyof typeof MANNEQUIN,
): Shape[] {
  return stackLayers(
    [MANNEQUIN[part]],
    [itemId],
    gender,
    COSTUME_ART[itemId]?.thumbnailView ?? 'front',
  );
}

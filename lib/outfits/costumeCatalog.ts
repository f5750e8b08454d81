import { OUTFIT_SLOTS, type OutfitSlot } from '@/constants/outfits/types';
import { COSTUME_ART } from '@/constants/outfits/costumeArt';
import type { ItemSummary } from '@/lib/catalog/types';
import type { CostumeItem } from '@/lib/outfits/equipment';

const EQUIP_LOCATIONS: Record<OutfitSlot, string> = {
  top: 'Head_Top',
  mid: 'Head_Mid',
  low: 'Head_Low',
  garment: 'Garment',
  costume: 'Armor',
};

/** The catalog's costumes with their slots. An imported catalog can add costumes without art. */
export function listCostumeItems(costumes: ItemSummary[]): CostumeItem[] {
  return costumes
    .filter(({ id }) => id in COSTUME_ART)
    .map(({ id, name, equipLocations }) => ({
      id,
      name,
      slots: OUTFIT_SLOTS.filter((slot) => equipLocations.includes(EQUIP_LOCATIONS[slot])),
    }));
}

import { BODY_ARMOR } from '@/constants/outfits/items/bodyArmor';
import { EYEWEAR } from '@/constants/outfits/items/eyewear';
import { GARMENTS } from '@/constants/outfits/items/garments';
import { HATS } from '@/constants/outfits/items/hats';
import { HEADBANDS } from '@/constants/outfits/items/headbands';
import { LOWER_HEADGEAR } from '@/constants/outfits/items/lowerHeadgear';
import { MASKS } from '@/constants/outfits/items/masks';
import type { CostumeArtTable } from '@/constants/outfits/types';

/** The drawing of every costume item. Names and slots come from the catalog. */
export const COSTUME_ART: CostumeArtTable = {
  ...HATS,
  ...HEADBANDS,
  ...MASKS,
  ...EYEWEAR,
  ...LOWER_HEADGEAR,
  ...GARMENTS,
  ...BODY_ARMOR,
};

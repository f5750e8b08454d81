import { t } from '@/lib/i18n';

import { readAppearance, type SavedAppearance } from '@/lib/outfits/appearance';
import { listEquippedItemIds } from '@/lib/outfits/equipment';

/** "Mage · Female · 3 items" */
export function getOutfitSubtitle(outfit: SavedAppearance): string {
  const { job, gender, slots } = readAppearance(outfit);
  const itemCount = t('outfits.itemCount', { count: listEquippedItemIds(slots).length });
  return [t(`outfits.jobs.${job}`), t(`outfits.genders.${gender}`), itemCount].join(' · ');
}

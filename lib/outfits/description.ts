import { t } from '@/lib/i18n';

import { readAppearance, type SavedAppearance } from '@/lib/outfits/appearance';
import { listEquippedItemIds } from '@/lib/outfits/equipment';

/** "Mage · 3 items" */
export function getOutfitSubtitle(outfit: SavedAppearance): string {
  const { job, slots } = readAppearance(outfit);
  const itemCount = t('outfits.itemCount', { count: listEquippedItemIds(slots).length });
  return [t(`outfits.jobs.${job}`), itemCount].join(' · ');
}

import { OUTFIT_SLOTS, type OutfitSlot } from '@/constants/outfits/types';

import type { EquippedSlots } from '@/lib/outfits/appearance';

export interface CostumeItem {
  id: number;
  name: string;
  slots: readonly OutfitSlot[];
}

/** The distinct equipped item ids, in slot order. */
export function listEquippedItemIds(slots: EquippedSlots): number[] {
  return [...new Set(OUTFIT_SLOTS.map((slot) => slots[slot]).filter((itemId) => itemId !== null))];
}

/** The ids of the equipped items that equipping `item` removes. */
export function listClashingItemIds(slots: EquippedSlots, item: CostumeItem): number[] {
  return listEquippedItemIds(slots).filter(
    (itemId) => itemId !== item.id && item.slots.some((slot) => slots[slot] === itemId),
  );
}

export function unequipItem(slots: EquippedSlots, itemId: number): EquippedSlots {
  const nextSlots = { ...slots };
  for (const slot of OUTFIT_SLOTS) {
    if (slots[slot] === itemId) nextSlots[slot] = null;
  }
  return nextSlots;
}

/** Equips `item` in all of its slots, and removes each clashing item from all of that item's slots. */
export function equipItem(slots: EquippedSlots, item: CostumeItem): EquippedSlots {
  const nextSlots = { ...listClashingItemIds(slots, item).reduce(unequipItem, slots) };
  for (const slot of item.slots) nextSlots[slot] = item.id;
  return nextSlots;
}

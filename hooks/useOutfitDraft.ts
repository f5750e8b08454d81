import { useEffect, useRef, useState } from 'react';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveActions } from '@/hooks/useSaves';
import { playTapHaptic } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import {
  DEFAULT_APPEARANCE,
  EMPTY_SLOTS,
  isSameAppearance,
  readAppearance,
  type Appearance,
  type EquippedSlots,
} from '@/lib/outfits/appearance';
import {
  equipItem,
  listClashingItemIds,
  listEquippedItemIds,
  unequipItem,
  type CostumeItem,
} from '@/lib/outfits/equipment';
import type { Outfit } from '@/lib/saves/saveKinds';
import { hideToast, showToast, useToastStore, type Toast } from '@/stores/toast';

interface OutfitDraft {
  /** The name of the open save, if there is one. */
  name: string | undefined;
  appearance: Appearance;
  equippedItems: CostumeItem[];
  setAppearance(appearance: Appearance): void;
  toggleItem(item: CostumeItem): void;
  removeAllItems(): void;
  /** Replaces the open save if `name` is its name, and otherwise creates another save. */
  saveOutfit(name: string): Promise<void>;
}

/** The outfit being edited. Leaving the screen with unsaved changes asks first. */
export function useOutfitDraft(items: CostumeItem[], initialSave: Outfit | null): OutfitDraft {
  const { putSave } = useSaveActions('outfit');
  const [save, setSave] = useState(initialSave);
  const savedAppearance = save ? readAppearance(save) : DEFAULT_APPEARANCE;
  const [appearance, setAppearance] = useState(savedAppearance);
  useDiscardGuard(!isSameAppearance(appearance, savedAppearance));

  // Undo can do nothing once the editor has closed.
  const undoToast = useRef<Toast>(null);
  useEffect(
    () => () => {
      if (useToastStore.getState().toast === undoToast.current) hideToast();
    },
    [],
  );

  const { slots } = appearance;
  const findItems = (itemIds: number[]) =>
    itemIds.flatMap((itemId) => items.find(({ id }) => id === itemId) ?? []);
  const equippedItems = findItems(listEquippedItemIds(slots));

  function setSlots(nextSlots: EquippedSlots): void {
    playTapHaptic();
    setAppearance((current) => ({ ...current, slots: nextSlots }));
  }

  function showUndoToast(message: string): void {
    const action = { label: t('common.undo'), onPress: () => setSlots(slots) };
    undoToast.current = { message, action };
    showToast(undoToast.current);
  }

  function toggleItem(item: CostumeItem): void {
    if (equippedItems.includes(item)) return setSlots(unequipItem(slots, item.id));
    const clashingItems = findItems(listClashingItemIds(slots, item));
    setSlots(equipItem(slots, item));
    // A swap within the same slots is visible in the grid; a change to another slot is not.
    if (clashingItems.some((other) => other.slots.join() !== item.slots.join())) {
      const removedNames = clashingItems.map(({ name }) => name).join(', ');
      showUndoToast(t('outfits.removedClashing', { name: item.name, removedNames }));
    }
  }

  function removeAllItems(): void {
    setSlots(EMPTY_SLOTS);
    showUndoToast(t('outfits.removedAll'));
  }

  async function saveOutfit(name: string): Promise<void> {
    setSave(await putSave({ name, ...appearance }, name === save?.name ? save.id : undefined));
    showToast({ message: t('outfits.saved', { name }), tone: 'success' });
  }

  return {
    name: save?.name,
    appearance,
    equippedItems,
    setAppearance,
    toggleItem,
    removeAllItems,
    saveOutfit,
  };
}

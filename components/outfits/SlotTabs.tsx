import { View } from 'react-native';

import { CostumeThumbnail } from '@/components/outfits/CostumeThumbnail';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { OUTFIT_SLOTS, type Gender, type OutfitSlot } from '@/constants/outfits/types';
import { t } from '@/lib/i18n';
import type { CostumeItem } from '@/lib/outfits/equipment';

const SLOT_ICONS: Record<OutfitSlot, string> = {
  top: 'pointy-hat',
  mid: 'spectacles',
  low: 'smoking-pipe',
  garment: 'cape',
  costume: 'clothes',
};

interface SlotTabsProps {
  selectedSlot: OutfitSlot;
  equippedItems: CostumeItem[];
  gender: Gender;
  onSelect: (slot: OutfitSlot) => void;
}

/** A tile per slot. A filled slot shows its item in place of the slot's icon. */
export function SlotTabs({ selectedSlot, equippedItems, gender, onSelect }: SlotTabsProps) {
  return (
    <View role="tablist" className="flex-row gap-1.5 bg-background py-2">
      {OUTFIT_SLOTS.map((slot) => {
        const item = equippedItems.find(({ slots }) => slots.includes(slot));
        const label = t(`outfits.slots.${slot}`);
        return (
          <CategoryTile
            key={slot}
            isFlexible
            icon={SLOT_ICONS[slot]}
            image={item && <CostumeThumbnail item={item} gender={gender} size={26} />}
            label={label}
            accessibilityLabel={item ? `${label}: ${item.name}` : label}
            isSelected={slot === selectedSlot}
            onPress={() => onSelect(slot)}
          />
        );
      })}
    </View>
  );
}

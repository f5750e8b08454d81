import { CategoryTile } from '@/components/ui/CategoryTile';
import { ChipRow } from '@/components/ui/Chip';
import type { ItemCategory } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';

const TILES = [
  { category: undefined, icon: 'knapsack' },
  { category: 'weapon', icon: 'broadsword' },
  { category: 'armor', icon: 'breastplate' },
  { category: 'card', icon: 'card-random' },
  { category: 'costume', icon: 'pointy-hat' },
  { category: 'usable', icon: 'round-potion' },
  { category: 'other', icon: 'ore' },
] as const;

interface CategoryTilesProps {
  /** Undefined selects "All". */
  value: ItemCategory | undefined;
  onChange: (category: ItemCategory | undefined) => void;
}

export function CategoryTiles({ value, onChange }: CategoryTilesProps) {
  return (
    <ChipRow selectedIndex={TILES.findIndex(({ category }) => category === value)}>
      {TILES.map(({ category, icon }) => (
        <CategoryTile
          key={icon}
          icon={icon}
          label={t(`market.categories.${category ?? 'all'}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}

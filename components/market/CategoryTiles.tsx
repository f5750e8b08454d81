import { CategoryTile } from '@/components/ui/CategoryTile';
import { ChipRow } from '@/components/ui/Chip';
import { t } from '@/lib/i18n';
import type { ItemCategory } from '@/lib/market/searchFilters';

const TILES: { category?: ItemCategory; icon: string }[] = [
  { icon: 'shop' },
  { category: 'weapon', icon: 'broadsword' },
  { category: 'armor', icon: 'breastplate' },
  { category: 'card', icon: 'card-random' },
  { category: 'costume', icon: 'pointy-hat' },
  { category: 'usable', icon: 'round-potion' },
  { category: 'other', icon: 'crystal-cluster' },
];

interface CategoryTilesProps {
  value: ItemCategory | undefined;
  onChange: (category: ItemCategory | undefined) => void;
}

export function CategoryTiles({ value, onChange }: CategoryTilesProps) {
  return (
    <ChipRow>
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

import { memo, type ReactNode } from 'react';

import { CatalogRow } from '@/components/catalog/CatalogRow';
import { ItemTile } from '@/components/ui/ItemTile';
import { formatItemKind } from '@/lib/catalog/labels';
import type { ItemSummary } from '@/lib/catalog/types';
import { formatItemName } from '@/lib/market/listingText';

interface ItemRowProps {
  item: ItemSummary;
  trailing?: ReactNode;
  onSelect: (item: ItemSummary) => void;
}

export const ItemRow = memo(function ItemRow({ item, trailing, onSelect }: ItemRowProps) {
  return (
    <CatalogRow
      tile={<ItemTile icon={item.icon} category={item.category} />}
      title={formatItemName(item.name, item.slots)}
      subtitle={formatItemKind(item)}
      trailing={trailing}
      onPress={() => onSelect(item)}
    />
  );
});

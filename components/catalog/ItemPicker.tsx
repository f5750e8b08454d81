import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { CatalogContent } from '@/components/catalog/CatalogContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemTile } from '@/components/ui/ItemTile';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useItemIndex } from '@/hooks/useCatalog';
import { formatItemKind } from '@/lib/catalog/labels';
import { searchItems } from '@/lib/catalog/search';
import type { ItemSummary } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatItemName } from '@/lib/market/listingText';

interface ItemPickerProps {
  /** Limits the items on offer. */
  isEligible?: (item: ItemSummary) => boolean;
  /** `query` is the search text that found the item. */
  onSelect: (item: ItemSummary, query: string) => void;
}

/** A search of the bundled items, as the content of a `Sheet` with `hasList`. */
export function ItemPicker({ isEligible, onSelect }: ItemPickerProps) {
  const [query, setQuery] = useState('');
  const itemsQuery = useItemIndex();
  const results = useMemo(() => {
    const matches = searchItems(itemsQuery.data ?? [], query);
    return isEligible ? matches.filter(isEligible) : matches;
  }, [itemsQuery.data, query, isEligible]);

  return (
    <>
      <SearchField placeholder={t('catalog.search.items')} value={query} onChangeText={setQuery} />
      <CatalogContent query={itemsQuery}>
        {() => (
          <FlatList
            data={results}
            keyExtractor={(item) => String(item.id)}
            renderItem={({ item }) => (
              <ListRow
                leading={<ItemTile icon={item.icon} category={item.category} size={40} />}
                title={formatItemName(item.name, item.slots)}
                subtitle={formatItemKind(item)}
                onPress={() => onSelect(item, query)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title={t('catalog.search.noItems')}
                message={t('catalog.search.noResultsHint')}
              />
            }
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
          />
        )}
      </CatalogContent>
    </>
  );
}

interface ItemPickerSheetProps extends ItemPickerProps {
  title: string;
  onClose: () => void;
}

/** A sheet that closes when an item is chosen. */
export function ItemPickerSheet({ title, onClose, onSelect, isEligible }: ItemPickerSheetProps) {
  return (
    <Sheet hasList title={title} onClose={onClose}>
      <ItemPicker
        isEligible={isEligible}
        onSelect={(item, query) => {
          onClose();
          onSelect(item, query);
        }}
      />
    </Sheet>
  );
}

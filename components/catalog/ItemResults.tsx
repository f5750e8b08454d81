import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { ItemRow } from '@/components/catalog/ItemRow';
import { ResultList } from '@/components/catalog/ResultList';
import { CategoryTiles } from '@/components/catalog/CategoryTiles';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { listItemKinds, searchItems, type ItemFilters } from '@/lib/catalog/search';
import type { ItemSummary } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatNumber } from '@/lib/numberFormat';

interface ItemResultsProps {
  items: ItemSummary[];
  query: string;
  filters: ItemFilters;
  onChangeFilters: (filters: ItemFilters) => void;
  onClearQuery: () => void;
}

export function ItemResults(props: ItemResultsProps) {
  const { items, query, filters, onChangeFilters, onClearQuery } = props;
  const { category } = filters;
  const navigation = useNavigation();
  const results = useMemo(() => searchItems(items, query, filters), [items, query, filters]);
  const kinds = useMemo(() => (category ? listItemKinds(items, category) : []), [items, category]);
  const openItem = useCallback(
    (item: ItemSummary) => navigation.navigate('Item', { itemId: item.id }),
    [navigation],
  );

  const filterControls = (
    <>
      <CategoryTiles value={category} onChange={(value) => onChangeFilters({ category: value })} />
      {kinds.length > 1 && (
        <ChipRow key={category}>
          {kinds.map((kind) => (
            <Chip
              key={kind}
              label={t(`catalog.kinds.${kind}`)}
              isSelected={kind === filters.kind}
              onPress={() =>
                onChangeFilters({ category, kind: kind === filters.kind ? undefined : kind })
              }
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <ResultList
      rows={results}
      renderRow={(item) => <ItemRow item={item} onSelect={openItem} />}
      filterControls={filterControls}
      countLabel={t('catalog.search.itemCount', {
        count: results.length,
        total: formatNumber(results.length),
      })}
      emptyTitle={t('catalog.search.noItems')}
      onClearFilters={category && (() => onChangeFilters({}))}
      onClearQuery={onClearQuery}
    />
  );
}

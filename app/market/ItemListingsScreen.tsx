import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { FilterBar } from '@/components/market/FilterBar';
import { ListingResults } from '@/components/market/ListingResults';
import { SearchSummary } from '@/components/market/SearchSummary';
import { Screen } from '@/components/navigation/Screen';
import { WatchButton } from '@/components/prices/WatchButton';
import { Button } from '@/components/ui/Button';
import { useItemPrices } from '@/hooks/useItemPrices';
import { useOpenAlertEditor } from '@/hooks/useOpenAlertEditor';
import { t } from '@/lib/i18n';
import { formatItemName } from '@/lib/market/listingText';
import {
  listActiveFilters,
  type ListingSort,
  type SearchFilters,
} from '@/lib/market/searchFilters';

/** The listings of one exact item. */
export function ItemListingsScreen({ route, navigation }: ScreenProps<'ItemListings'>) {
  const { server, itemId, refine } = route.params;
  const openAlertEditor = useOpenAlertEditor();
  const [filters, setFilters] = useState<SearchFilters>({ minRefine: refine, maxRefine: refine });
  const [sort, setSort] = useState<ListingSort>('price');
  const item = useItemPrices(server, [itemId]).data?.[itemId];
  const { maxPrice, minRefine } = filters;
  const onCreateAlert =
    item &&
    (() =>
      openAlertEditor({
        type: 'listing',
        server,
        keyword: item.name,
        itemId,
        maxPrice,
        minRefine,
      }));

  return (
    <Screen
      title={item ? formatItemName(item.name, item.slots) : t('market.itemListings')}
      actions={item && <WatchButton server={server} itemId={itemId} name={item.name} />}
      header={
        <FilterBar
          filters={filters}
          sort={sort}
          onFiltersChange={setFilters}
          onSortChange={setSort}
        />
      }
      footer={
        <Button
          variant="outline"
          label={t('market.history.title')}
          onPress={() => navigation.navigate('PriceHistory', { server, itemId, refine })}
          className="flex-1"
        />
      }
    >
      <ListingResults
        parameters={{ server, itemId, sort, ...filters }}
        onCreateAlert={onCreateAlert}
        onClearFilters={listActiveFilters(filters).length > 0 ? () => setFilters({}) : undefined}
        renderHeader={(page) => page && <SearchSummary page={page} onCreateAlert={onCreateAlert} />}
      />
    </Screen>
  );
}

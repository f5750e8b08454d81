import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { CategoryTiles } from '@/components/catalog/CategoryTiles';
import { FilterBar, RemovableChip } from '@/components/market/FilterBar';
import { ListingResults } from '@/components/market/ListingResults';
import { MarketOverview } from '@/components/market/MarketOverview';
import { MarketStatusLine } from '@/components/market/MarketStatusLine';
import { SearchSummary } from '@/components/market/SearchSummary';
import { SuggestionChips } from '@/components/market/SuggestionChips';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Banner } from '@/components/ui/Banner';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useOpenAlertEditor } from '@/hooks/useOpenAlertEditor';
import type { Schemas } from '@/lib/api/client';
import { interceptBackButton } from '@/lib/backButton';
import type { ItemCategory } from '@/lib/catalog/types';
import { t } from '@/lib/i18n';
import { formatItemName } from '@/lib/market/listingText';
import {
  getSearchTextError,
  listActiveFilters,
  replaceSearchName,
  type ListingSort,
  type SearchFilters,
} from '@/lib/market/searchFilters';
import { useSelectedServer } from '@/stores/preferences';
import { addRecentSearch } from '@/stores/recentSearches';

interface Search {
  text: string;
  filters: SearchFilters;
  category?: ItemCategory;
  item?: Schemas['ListedItem'];
  /** Undefined until the user chooses an order. */
  sort?: ListingSort;
}

const NO_SEARCH: Search = { text: '', filters: {} };

export function MarketScreen() {
  const server = useSelectedServer();
  const queryClient = useQueryClient();
  const openAlertEditor = useOpenAlertEditor();
  const [search, setSearch] = useState(NO_SEARCH);
  const [isTyping, setIsTyping] = useState(false);
  const { text, filters, category, item, sort } = search;
  const q = useDebouncedValue(text.trim());
  const textError = getSearchTextError(q);
  const hasFilters = category !== undefined || listActiveFilters(filters).length > 0;
  const isSearching = q !== '' || hasFilters || sort !== undefined;

  const updateSearch = (changes: Partial<Search>) =>
    setSearch((current) => ({ ...current, ...changes }));

  function changeText(newText: string): void {
    setIsTyping(true);
    updateSearch({ text: newText, item: undefined, ...(newText === '' && { sort: undefined }) });
  }

  function submitText(newText: string): void {
    Keyboard.dismiss();
    setIsTyping(false);
    addRecentSearch(newText);
    updateSearch({ text: newText, item: undefined });
  }

  const submitName = (name: string) => submitText(replaceSearchName(text, name));

  function createAlert(): void {
    const { maxPrice, minRefine } = filters;
    openAlertEditor({
      type: 'listing',
      server,
      keyword: q,
      itemId: item?.itemId,
      maxPrice,
      minRefine,
    });
  }

  // Android's back button leaves a search before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (isSearching) return interceptBackButton(() => setSearch(NO_SEARCH));
    }, [isSearching]),
  );

  const header = (
    <>
      <SearchField
        placeholder={t('market.searchPlaceholder')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
        onBlur={() => addRecentSearch(text)}
      />
      {isSearching ? (
        <View className="-my-1">
          {isTyping && <SuggestionChips server={server} text={text} onSelect={submitName} />}
          <FilterBar
            filters={filters}
            sort={sort ?? 'price'}
            onFiltersChange={(newFilters) => updateSearch({ filters: newFilters })}
            onSortChange={(newSort) => updateSearch({ sort: newSort })}
          >
            {item && (
              <RemovableChip
                label={t('market.filters.itemChip', {
                  name: formatItemName(item.name, item.slots),
                })}
                onRemove={() => updateSearch({ item: undefined })}
              />
            )}
            {category && q !== '' && (
              <RemovableChip
                label={t(`market.categories.${category}`)}
                onRemove={() => updateSearch({ category: undefined })}
              />
            )}
          </FilterBar>
        </View>
      ) : (
        <MarketStatusLine server={server} />
      )}
      {q === '' && (
        <CategoryTiles
          value={category}
          onChange={(newCategory) =>
            newCategory ? updateSearch({ category: newCategory }) : setSearch(NO_SEARCH)
          }
        />
      )}
    </>
  );

  function renderBody() {
    if (textError) {
      return (
        <View className="px-gutter">
          <Banner tone="error" message={textError} />
        </View>
      );
    }
    if (!isSearching) {
      return (
        <ListingResults
          key={`${server}:overview`}
          parameters={{ server, sort: 'newest' }}
          onRefresh={() =>
            queryClient.refetchQueries({ queryKey: ['market', server], type: 'active' })
          }
          renderHeader={() => (
            <MarketOverview
              server={server}
              onSearch={submitText}
              onSeeAll={() => updateSearch({ sort: 'newest' })}
            />
          )}
        />
      );
    }
    const onCreateAlert = q === '' ? undefined : createAlert;
    return (
      <ListingResults
        key={`${server}:search`}
        parameters={{
          server,
          q,
          category,
          itemId: item?.itemId,
          sort: sort ?? 'price',
          ...filters,
        }}
        onSearch={submitName}
        onCreateAlert={onCreateAlert}
        onClearFilters={
          hasFilters ? () => updateSearch({ filters: {}, category: undefined }) : undefined
        }
        renderHeader={(page) =>
          page && (
            <SearchSummary
              page={page}
              onCreateAlert={onCreateAlert}
              onSelectItem={(newItem) => updateSearch({ item: newItem })}
            />
          )
        }
      />
    );
  }

  return (
    <TabScreen title={t('common.tabs.market')} header={header}>
      {renderBody()}
    </TabScreen>
  );
}

import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { ClassicDataNote } from '@/components/catalog/ClassicDataNote';
import { AdBanner } from '@/components/ui/AdBanner';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';

const AD_ROW_INDEX = 7;

interface ResultListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  filterControls: ReactNode;
  countLabel: string;
  emptyTitle: string;
  /** Given while a filter is set. */
  onClearFilters?: () => void;
  onClearQuery: () => void;
}

/** The virtualized results of a database search, under their filters. */
export function ResultList<Row extends { id: number }>(props: ResultListProps<Row>) {
  const { rows, renderRow, filterControls, countLabel, onClearFilters, onClearQuery } = props;
  const listRef = useRef<FlatList<Row>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  const emptyState = onClearFilters
    ? {
        message: t('catalog.search.filteredHint'),
        action: { label: t('catalog.search.clearFilters'), onPress: onClearFilters },
      }
    : {
        message: t('catalog.search.noResultsHint'),
        action: { label: t('catalog.search.showAll'), onPress: onClearQuery },
      };

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => String(row.id)}
      renderItem={({ item, index }) => (
        <View className="gap-2 pb-2">
          {renderRow(item)}
          {index === AD_ROW_INDEX && <AdBanner placement="list" />}
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-1 pb-1">
          {filterControls}
          <View
            aria-live="polite"
            className="min-h-9 flex-row items-center justify-between gap-2 pl-0.5"
          >
            <Text variant="subheading">{countLabel}</Text>
            <Badge tone="selected" icon="time-outline" label={t('catalog.classic.badge')} />
          </View>
        </View>
      }
      ListEmptyComponent={<EmptyState icon="search" title={props.emptyTitle} {...emptyState} />}
      ListFooterComponent={rows.length > 0 ? <ClassicDataNote /> : null}
      // Few rows off screen keep each keystroke cheap.
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-gutter pb-3"
    />
  );
}

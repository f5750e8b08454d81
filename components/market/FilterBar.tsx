import { useState, type ReactNode } from 'react';

import { FilterSheet } from '@/components/market/FilterSheet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { OptionChip } from '@/components/ui/OptionChip';
import { t } from '@/lib/i18n';
import {
  listActiveFilters,
  type ListingSort,
  type SearchFilters,
} from '@/lib/market/searchFilters';

const SORTS: ListingSort[] = ['price', 'newest'];

export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Chip
      isSelected
      label={label}
      trailingIcon="close"
      accessibilityLabel={t('market.filters.remove', { label })}
      onPress={onRemove}
    />
  );
}

interface FilterBarProps {
  filters: SearchFilters;
  sort: ListingSort;
  onFiltersChange: (filters: SearchFilters) => void;
  onSortChange: (sort: ListingSort) => void;
  /** More `RemovableChip`s. */
  children?: ReactNode;
}

export function FilterBar({
  filters,
  sort,
  onFiltersChange,
  onSortChange,
  children,
}: FilterBarProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeFilters = listActiveFilters(filters);
  const count = activeFilters.length;

  return (
    <>
      <ChipRow>
        <Chip
          icon="options-outline"
          label={
            count > 0 ? t('market.filters.titleWithCount', { count }) : t('market.filters.title')
          }
          isSelected={count > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <OptionChip
          icon="swap-vertical"
          title={t('market.sort.title')}
          options={SORTS.map((value) => ({ value, label: t(`market.sort.${value}`) }))}
          value={sort}
          onChange={onSortChange}
        />
        {children}
        {activeFilters.map(({ label, remainingFilters }) => (
          <RemovableChip
            key={label}
            label={label}
            onRemove={() => onFiltersChange(remainingFilters)}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          onApply={onFiltersChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

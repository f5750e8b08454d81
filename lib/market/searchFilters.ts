import type { Schemas } from '@/lib/api/client';
import { t } from '@/lib/i18n';
import { splitRefine } from '@/lib/market/refine';
import { formatPrice } from '@/lib/numberFormat';
import { countCharacters } from '@/lib/text';

export const MAX_REFINE = 20;
const MAX_SEARCH_LENGTH = 100;
const SLOT_COUNT_PATTERN = /\[[0-4]\]/;

export type ListingSort = Schemas['ListingSort'];

export interface SearchFilters {
  card?: string;
  enchant?: string;
  minRefine?: number;
  maxRefine?: number;
  minPrice?: number;
  maxPrice?: number;
}

export interface ActiveFilter {
  label: string;
  /** The filters that remain when this one is removed. */
  remainingFilters: SearchFilters;
}

export function listActiveFilters(filters: SearchFilters): ActiveFilter[] {
  const { card, enchant, minRefine = 0, maxRefine = MAX_REFINE, minPrice, maxPrice } = filters;
  const activeFilters: ActiveFilter[] = [];

  function addFilter(label: string, removal: SearchFilters): void {
    activeFilters.push({ label, remainingFilters: { ...filters, ...removal } });
  }

  if (card) addFilter(t('market.filters.cardChip', { name: card }), { card: undefined });
  if (enchant)
    addFilter(t('market.filters.enchantChip', { name: enchant }), { enchant: undefined });
  if (minRefine > 0 || maxRefine < MAX_REFINE) {
    const labelName = minRefine === maxRefine ? 'exactRefineChip' : 'refineChip';
    const label = t(`market.filters.${labelName}`, { min: minRefine, max: maxRefine });
    addFilter(label, { minRefine: undefined, maxRefine: undefined });
  }
  if (minPrice) {
    const label = t('market.filters.minPriceChip', { price: formatPrice(minPrice) });
    addFilter(label, { minPrice: undefined });
  }
  if (maxPrice) {
    const label = t('market.filters.maxPriceChip', { price: formatPrice(maxPrice) });
    addFilter(label, { maxPrice: undefined });
  }
  return activeFilters;
}

export function getSearchTextError(text: string): string | undefined {
  if (countCharacters(text) <= MAX_SEARCH_LENGTH) return undefined;
  return t('market.queryTooLong', { count: MAX_SEARCH_LENGTH });
}

/** Replaces the name in search text such as "+7 kat [4]", and keeps its refine and slot count. */
export function replaceSearchName(text: string, name: string): string {
  const { refine, name: typedName } = splitRefine(text);
  const refineText = refine !== undefined && refine <= MAX_REFINE && `+${refine}`;
  const slotsText = SLOT_COUNT_PATTERN.exec(typedName)?.[0];
  return [refineText, name, slotsText].filter(Boolean).join(' ');
}

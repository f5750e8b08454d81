/** The Alert Editor's form state, and its conversion to and from a rule's conditions. */

import { isItemAlertType, type AlertConditions, type AlertType } from '@/lib/alerts/types';
import type { GameServer } from '@/lib/gameServer';
import { splitRefine } from '@/lib/market/refine';
import { formatNumber } from '@/lib/numberFormat';
import { parsePrice, type PriceError } from '@/lib/priceParser';
import { countCharacters } from '@/lib/text';

export const KEYWORD_LENGTH = { min: 2, max: 40 };

/** It keeps the conditions that `type` lacks, so switching back restores them. */
export interface RuleDraft {
  type: AlertType;
  keyword: string;
  server: GameServer;
  /** The item that `keyword` names, when it came from a suggestion or a listing. */
  itemId: number | null;
  isExactItem: boolean;
  maxPriceText: string;
  /** For both, 0 means any. */
  minRefine: number;
  minDiscountPercent: number;
}

/** An item's name may be longer than a keyword. Its start still matches it. */
function truncateKeyword(keyword: string): string {
  return [...keyword].slice(0, KEYWORD_LENGTH.max).join('');
}

export function createDraft(values: Partial<AlertConditions>, server: GameServer): RuleDraft {
  return {
    type: values.type ?? 'listing',
    keyword: truncateKeyword(values.keyword ?? ''),
    server: values.server ?? server,
    itemId: values.itemId ?? null,
    isExactItem: Boolean(values.itemId),
    maxPriceText: values.maxPrice ? formatNumber(values.maxPrice) : '',
    minRefine: values.minRefine ?? 0,
    minDiscountPercent: values.minDiscountPercent ?? 0,
  };
}

/** Returns the changes for a chosen suggestion. A typed refine such as "+7" stays. */
export function selectItem(
  draft: RuleDraft,
  item: { itemId: number; name: string },
): Partial<RuleDraft> {
  const { refine } = splitRefine(draft.keyword);
  const keyword = truncateKeyword(refine === undefined ? item.name : `+${refine} ${item.name}`);
  return { keyword, itemId: item.itemId, isExactItem: true };
}

export function hasValidKeyword(draft: RuleDraft): boolean {
  const length = countCharacters(draft.keyword);
  return length >= KEYWORD_LENGTH.min && length <= KEYWORD_LENGTH.max;
}

export function getPriceError(draft: RuleDraft): PriceError | undefined {
  return draft.type === 'listing' ? parsePrice(draft.maxPriceText).error : undefined;
}

/** Returns null while a field is invalid. An unset condition is null, which clears it. */
export function parseDraft(draft: RuleDraft): AlertConditions | null {
  if (!hasValidKeyword(draft) || getPriceError(draft)) return null;
  const { type, server } = draft;
  const isListing = type === 'listing';
  return {
    type,
    server,
    keyword: draft.keyword.trim(),
    itemId: isItemAlertType(type) && draft.isExactItem ? draft.itemId : null,
    maxPrice: (isListing && parsePrice(draft.maxPriceText).price) || null,
    minRefine: (isListing && draft.minRefine) || null,
    minDiscountPercent: (isListing && draft.minDiscountPercent) || null,
  };
}

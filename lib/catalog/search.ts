/** Searches the bundled catalog. Each search is one pass over keys normalized at export. */

import { getItemKind, ITEM_KINDS, type ItemKind } from '@/lib/catalog/itemKinds';
import type { ItemCategory, ItemSummary, Monster } from '@/lib/catalog/types';
import { splitRefine } from '@/lib/market/refine';
import { normalizeText } from '@/lib/text';

export interface ItemFilters {
  category?: ItemCategory;
  kind?: ItemKind;
}

export interface MonsterFilters {
  element?: Monster['element'];
  race?: Monster['race'];
  size?: Monster['size'];
  isMvpOnly?: boolean;
}

const EXACT_RANK = 0;
const PREFIX_RANK = 1;
const SUBSTRING_RANK = 2;
const RANK_COUNT = 3;
const NO_MATCH = Infinity;

const SLOTS_PATTERN = /\[(\d)\]?$/;

function rankKey(searchKey: string, keyword: string): number {
  const index = searchKey.indexOf(keyword);
  if (index < 0) return NO_MATCH;
  if (index > 0) return SUBSTRING_RANK;
  return searchKey.length === keyword.length ? EXACT_RANK : PREFIX_RANK;
}

/** Drops the rows that do not match and orders the rest by rank, keeping their order within one. */
function orderByRank<Row>(rows: readonly Row[], getRank: (row: Row) => number): Row[] {
  const rowsByRank: Row[][] = [];
  for (const row of rows) {
    const rank = getRank(row);
    if (rank !== NO_MATCH) (rowsByRank[rank] ??= []).push(row);
  }
  // `concat` copies in bulk, where `flat` visits each row.
  return rowsByRank.reduce((ordered, rankRows) => ordered.concat(rankRows), []);
}

function isInCategory(item: ItemSummary, category: ItemCategory): boolean {
  // A hat that the outfit simulator draws is a costume, and still armor.
  return item.category === category || (category === 'armor' && item.type === 'Armor');
}

/** `query` is a name or an id. It may be pasted from a listing, as in "+7 Katana [4]". */
export function searchItems(
  items: readonly ItemSummary[],
  query: string,
  { category, kind }: ItemFilters = {},
): ItemSummary[] {
  const text = normalizeText(splitRefine(query).name);
  if (!text && !category && !kind) return [...items];
  const slotsMatch = SLOTS_PATTERN.exec(text);
  const slots = slotsMatch ? Number(slotsMatch[1]) : undefined;
  const keyword = text.replace(SLOTS_PATTERN, '').replace(/\[$/, '');
  const id = Number(keyword);

  return orderByRank(items, (item) => {
    const rank = item.id === id ? EXACT_RANK : rankKey(item.searchKey, keyword);
    if (rank === NO_MATCH) return NO_MATCH;
    if (slots !== undefined && item.slots !== slots) return NO_MATCH;
    if (category && !isInCategory(item, category)) return NO_MATCH;
    return kind && getItemKind(item) !== kind ? NO_MATCH : rank;
  });
}

/** Returns the kinds that occur in `category`, in display order. */
export function listItemKinds(items: readonly ItemSummary[], category: ItemCategory): ItemKind[] {
  const kinds = new Set(items.filter((item) => isInCategory(item, category)).map(getItemKind));
  return ITEM_KINDS.filter((kind) => kinds.has(kind));
}

/** `query` is a name, an alias or an id. Monsters that spawn outrank their event copies. */
export function searchMonsters(
  monsters: readonly Monster[],
  query: string,
  { element, race, size, isMvpOnly }: MonsterFilters = {},
): Monster[] {
  const keyword = normalizeText(query);
  const id = Number(keyword);

  return orderByRank(monsters, (monster) => {
    if (element && monster.element !== element) return NO_MATCH;
    if (race && monster.race !== race) return NO_MATCH;
    if (size && monster.size !== size) return NO_MATCH;
    if (isMvpOnly && !monster.isMvp) return NO_MATCH;
    if (monster.id === id) return EXACT_RANK;
    const aliasRank = monster.alias ? rankKey(monster.aliasSearchKey, keyword) : NO_MATCH;
    const rank = Math.min(rankKey(monster.searchKey, keyword), aliasRank);
    return monster.maps.length > 0 ? rank : rank + RANK_COUNT;
  });
}

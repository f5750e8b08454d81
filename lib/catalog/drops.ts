import type { Drop, ItemSummary, Monster } from '@/lib/catalog/types';

export type DropSource = Drop & { monster: Monster };
export type MonsterDrop = Drop & { item: ItemSummary };

function indexById<Row extends { id: number }>(rows: readonly Row[]): Map<number, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns one row per drop of the item, in the order of `drops`. A monster can appear twice. */
export function listDropSources(
  itemId: number,
  drops: readonly Drop[],
  monsters: readonly Monster[],
): DropSource[] {
  const monstersById = indexById(monsters);
  return drops.flatMap((drop) => {
    const monster = drop.itemId === itemId && monstersById.get(drop.monsterId);
    return monster ? [{ ...drop, monster }] : [];
  });
}

/** Returns one row per drop of the monster, in the order of `drops`. An item can appear twice. */
export function listMonsterDrops(
  monsterId: number,
  drops: readonly Drop[],
  items: readonly ItemSummary[],
): MonsterDrop[] {
  const itemsById = indexById(items);
  return drops.flatMap((drop) => {
    const item = drop.monsterId === monsterId && itemsById.get(drop.itemId);
    return item ? [{ ...drop, item }] : [];
  });
}

/** The parts of the bundled catalog. An import only registers a part; it is read on demand. */

import costumes from '@/assets/data/costumes.json.gz';
import drops from '@/assets/data/drops.json.gz';
import shard0 from '@/assets/data/item-details-0.json.gz';
import shard1 from '@/assets/data/item-details-1.json.gz';
import shard2 from '@/assets/data/item-details-2.json.gz';
import shard3 from '@/assets/data/item-details-3.json.gz';
import shard4 from '@/assets/data/item-details-4.json.gz';
import shard5 from '@/assets/data/item-details-5.json.gz';
import shard6 from '@/assets/data/item-details-6.json.gz';
import shard7 from '@/assets/data/item-details-7.json.gz';
import items from '@/assets/data/items.json.gz';
import monsters from '@/assets/data/monsters.json.gz';
import skillTrees from '@/assets/data/skill-trees.json.gz';
import type { CatalogItem, Drop, ItemSummary, Monster, SkillTree } from '@/lib/catalog/types';
import type { AssetModule } from '@/lib/services/assetReader';

const ITEM_SHARDS = [shard0, shard1, shard2, shard3, shard4, shard5, shard6, shard7];

export interface CatalogAsset<Row> {
  assetModule: AssetModule;
  /** Never set: it carries the type of the asset's rows. */
  rowType?: Row;
}

/** Sorted by name. */
export const ITEMS_ASSET: CatalogAsset<ItemSummary> = { assetModule: items };
/** The items that the outfit simulator draws, sorted by name. */
export const COSTUMES_ASSET: CatalogAsset<ItemSummary> = { assetModule: costumes };
/** Monsters that spawn come first, then by level. */
export const MONSTERS_ASSET: CatalogAsset<Monster> = { assetModule: monsters };
/** The best rate comes first. */
export const DROPS_ASSET: CatalogAsset<Drop> = { assetModule: drops };
export const SKILL_TREES_ASSET: CatalogAsset<SkillTree> = { assetModule: skillTrees };

export function getItemDetailsAsset(itemId: number): CatalogAsset<CatalogItem> {
  return { assetModule: ITEM_SHARDS[itemId % ITEM_SHARDS.length] ?? shard0 };
}

/** Queries of the bundled catalog. They need no network, and each asset is decoded once. */

import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import {
  COSTUMES_ASSET,
  DROPS_ASSET,
  getItemDetailsAsset,
  ITEMS_ASSET,
  MONSTERS_ASSET,
  SKILL_TREES_ASSET,
  type CatalogAsset,
} from '@/lib/catalog/assets';
import { decodeCatalogAsset } from '@/lib/catalog/decoding';
import {
  listDropSources,
  listMonsterDrops,
  type DropSource,
  type MonsterDrop,
} from '@/lib/catalog/drops';
import type { CatalogItem, ItemSummary, Monster, SkillTree } from '@/lib/catalog/types';
import type { AssetReader } from '@/lib/services/assetReader';

const BUNDLED_QUERY_OPTIONS = {
  // Unlike `Infinity`, "static" also withstands the invalidation of all queries.
  staleTime: 'static',
  structuralSharing: false,
  meta: { persist: false },
} as const;

function getAssetOptions<Row>(
  assetReader: AssetReader,
  { assetModule }: CatalogAsset<Row>,
): UseQueryOptions<Row[]> {
  return {
    queryKey: ['catalog', 'asset', assetModule],
    queryFn: async () => decodeCatalogAsset<Row>(await assetReader.readBytes(assetModule)),
    ...BUNDLED_QUERY_OPTIONS,
  };
}

function useAsset<Row>(asset: CatalogAsset<Row>): UseQueryResult<Row[]> {
  return useQuery(getAssetOptions(useServices().assetReader, asset));
}

type AssetLoader = <Row>(asset: CatalogAsset<Row>) => Promise<Row[]>;

/** A query whose data `derive` computes from assets. */
function useDerivedQuery<Data>(
  key: [name: string, id: number],
  derive: (loadAsset: AssetLoader) => Promise<Data>,
): UseQueryResult<Data> {
  const { assetReader } = useServices();
  return useQuery({
    queryKey: ['catalog', ...key],
    queryFn: ({ client }) =>
      derive((asset) => client.ensureQueryData(getAssetOptions(assetReader, asset))),
    ...BUNDLED_QUERY_OPTIONS,
  });
}

/** Every item, for `searchItems`. */
export function useItemIndex(): UseQueryResult<ItemSummary[]> {
  return useAsset(ITEMS_ASSET);
}

export function useMonsterIndex(): UseQueryResult<Monster[]> {
  return useAsset(MONSTERS_ASSET);
}

export function useCostumeItems(): UseQueryResult<ItemSummary[]> {
  return useAsset(COSTUMES_ASSET);
}

export function useSkillTrees(): UseQueryResult<SkillTree[]> {
  return useAsset(SKILL_TREES_ASSET);
}

/** The data is null for an item that the catalog lacks. */
export function useCatalogItem(itemId: number): UseQueryResult<CatalogItem | null> {
  return useDerivedQuery(['item', itemId], async (loadAsset) => {
    const items = await loadAsset(getItemDetailsAsset(itemId));
    return items.find((item) => item.id === itemId) ?? null;
  });
}

export function useDropSources(itemId: number): UseQueryResult<DropSource[]> {
  return useDerivedQuery(['dropSources', itemId], async (loadAsset) =>
    listDropSources(itemId, await loadAsset(DROPS_ASSET), await loadAsset(MONSTERS_ASSET)),
  );
}

/** The data is null for a monster that the catalog lacks. */
export function useMonster(
  monsterId: number,
): UseQueryResult<(Monster & { drops: MonsterDrop[] }) | null> {
  return useDerivedQuery(['monster', monsterId], async (loadAsset) => {
    const monster = (await loadAsset(MONSTERS_ASSET)).find(({ id }) => id === monsterId);
    if (!monster) return null;
    const [drops, items] = await Promise.all([loadAsset(DROPS_ASSET), loadAsset(ITEMS_ASSET)]);
    return { ...monster, drops: listMonsterDrops(monsterId, drops, items) };
  });
}

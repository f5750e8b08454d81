import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeCatalogAsset } from '@/lib/catalog/decoding';
import type { ItemSummary } from '@/lib/catalog/types';
import { listCostumeItems } from '@/lib/outfits/costumeCatalog';
import type { CostumeItem } from '@/lib/outfits/equipment';

export const BUNDLED_COSTUMES = decodeCatalogAsset<ItemSummary>(
  readFileSync(path.join(__dirname, '../../assets/data/costumes.json.gz')),
);

export const COSTUME_ITEMS = listCostumeItems(BUNDLED_COSTUMES);

export function getCostumeItem(name: string): CostumeItem {
  const item = COSTUME_ITEMS.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`The costume asset has no item named ${name}`);
  return item;
}

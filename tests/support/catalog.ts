import { readFileSync } from 'node:fs';

import type { CatalogAsset } from '@/lib/catalog/assets';
import { decodeCatalogAsset } from '@/lib/catalog/decoding';

/** Reads a committed asset, which Jest imports as its path. */
export function readCatalogAsset<Row>({ assetModule }: CatalogAsset<Row>): Row[] {
  return decodeCatalogAsset(readFileSync(assetModule));
}

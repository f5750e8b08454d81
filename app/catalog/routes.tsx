import type { ScreenPaths } from '@/app/navigation/stack';
import type { GameServer } from '@/lib/gameServer';

export type CatalogParamList = {
  Item: { itemId: number; name?: string; server?: GameServer };
  Monster: { monsterId: number };
};

export const catalogScreens = <></>;

export const CATALOG_PATHS: ScreenPaths = {};

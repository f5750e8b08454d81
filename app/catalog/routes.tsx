import { ItemScreen } from '@/app/catalog/ItemScreen';
import { MonsterScreen } from '@/app/catalog/MonsterScreen';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import type { GameServer } from '@/lib/gameServer';

export type CatalogParamList = {
  Item: { itemId: number; name?: string; server?: GameServer };
  Monster: { monsterId: number };
};

export const catalogScreens = (
  <>
    <Stack.Screen name="Item" component={ItemScreen} />
    <Stack.Screen name="Monster" component={MonsterScreen} />
  </>
);

export const CATALOG_PATHS: ScreenPaths = {
  Item: { path: 'items/:itemId', parse: { itemId: Number } },
  Monster: { path: 'monsters/:monsterId', parse: { monsterId: Number } },
};

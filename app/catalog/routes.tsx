import { ItemScreen } from '@/app/catalog/ItemScreen';
import { MonsterScreen } from '@/app/catalog/MonsterScreen';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { parseGameServer, type GameServer } from '@/lib/gameServer';
import { ITEM_ID_SEGMENT } from '@/lib/linkParameters';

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
  Item: { path: `items/${ITEM_ID_SEGMENT}`, parse: { itemId: Number, server: parseGameServer } },
  Monster: { path: 'monsters/:monsterId', parse: { monsterId: Number } },
};

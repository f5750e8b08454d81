import { ItemListingsScreen } from '@/app/market/ItemListingsScreen';
import { ListingScreen } from '@/app/market/ListingScreen';
import { PriceHistoryScreen } from '@/app/market/PriceHistoryScreen';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import type { GameServer } from '@/lib/gameServer';
import { ITEM_ID_SEGMENT, parseRefineParameter } from '@/lib/linkParameters';

export type MarketParamList = {
  Listing: { server: GameServer; listingId: string };
  ItemListings: { server: GameServer; itemId: number; refine?: number };
  PriceHistory: { server: GameServer; itemId: number; refine?: number; hasCards?: boolean };
};

export const marketScreens = (
  <>
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="ItemListings" component={ItemListingsScreen} />
    <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
  </>
);

export const MARKET_PATHS: ScreenPaths = {
  Listing: 'market/:server(RO|RoZ)/listings/:listingId',
  ItemListings: {
    path: `market/:server(RO|RoZ)/items/${ITEM_ID_SEGMENT}`,
    parse: { itemId: Number, refine: parseRefineParameter },
  },
  PriceHistory: {
    path: `market/:server(RO|RoZ)/items/${ITEM_ID_SEGMENT}/history`,
    parse: { itemId: Number, refine: parseRefineParameter, hasCards: (value) => value === 'true' },
  },
};

import type { ScreenPaths } from '@/app/navigation/stack';
import type { GameServer } from '@/lib/gameServer';

export type MarketParamList = {
  Listing: { server: GameServer; listingId: string };
  ItemListings: { server: GameServer; itemId: number };
  PriceHistory: { server: GameServer; itemId: number; refine?: number; hasCards?: boolean };
  Deals: undefined;
};

export const marketScreens = <></>;

export const MARKET_PATHS: ScreenPaths = {};

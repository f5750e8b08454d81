import type { ScreenPaths } from '@/app/navigation/stack';
import type { GameServer } from '@/lib/gameServer';

export type PricesParamList = {
  PriceCheck: { itemId?: number } | undefined;
  Stall: { server: GameServer; listingId: string };
  Megaphones: undefined;
};

export const pricesScreens = <></>;

export const PRICES_PATHS: ScreenPaths = {};

import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { DealsScreen } from '@/app/prices/DealsScreen';
import { MegaphonesScreen } from '@/app/prices/MegaphonesScreen';
import { PriceCheckScreen } from '@/app/prices/PriceCheckScreen';
import { StallScreen } from '@/app/prices/StallScreen';
import type { GameServer } from '@/lib/gameServer';

export type PricesParamList = {
  Deals: undefined;
  PriceCheck: undefined;
  Stall: { server: GameServer; listingId: string };
  Megaphones: undefined;
};

export const pricesScreens = (
  <>
    <Stack.Screen name="Deals" component={DealsScreen} />
    <Stack.Screen name="PriceCheck" component={PriceCheckScreen} />
    <Stack.Screen name="Stall" component={StallScreen} />
    <Stack.Screen name="Megaphones" component={MegaphonesScreen} />
  </>
);

export const PRICES_PATHS: ScreenPaths = {
  Deals: 'deals',
  PriceCheck: 'price-check',
  Stall: 'market/:server(RO|RoZ)/listings/:listingId/stall',
  Megaphones: 'megaphones',
};

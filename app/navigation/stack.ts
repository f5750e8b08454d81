import type { NavigatorScreenParams, PathConfigMap } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountParamList } from '@/app/account/routes';
import type { AlertsParamList } from '@/app/alerts/routes';
import type { CatalogParamList } from '@/app/catalog/routes';
import type { CommunityParamList } from '@/app/community/routes';
import type { MarketParamList } from '@/app/market/routes';
import type { ModerationParamList } from '@/app/moderation/routes';
import type { HomeTabParamList } from '@/app/navigation/HomeTabs';
import type { OutfitsParamList } from '@/app/outfits/routes';
import type { PlannerParamList } from '@/app/planner/routes';
import type { PricesParamList } from '@/app/prices/routes';
import type { RecruitmentParamList } from '@/app/recruitment/routes';

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
} & AccountParamList &
  AlertsParamList &
  CatalogParamList &
  CommunityParamList &
  MarketParamList &
  ModerationParamList &
  OutfitsParamList &
  PlannerParamList &
  PricesParamList &
  RecruitmentParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** Deep link paths by screen. */
export type ScreenPaths = PathConfigMap<RootStackParamList>;

export const Stack = createNativeStackNavigator<RootStackParamList>();

// Types `useNavigation()` in the layers that cannot import from `app/`.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

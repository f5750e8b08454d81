import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { ACCOUNT_PATHS } from '@/app/account/routes';
import { ALERTS_PATHS } from '@/app/alerts/routes';
import { CATALOG_PATHS } from '@/app/catalog/routes';
import { COMMUNITY_PATHS } from '@/app/community/routes';
import { MARKET_PATHS } from '@/app/market/routes';
import { MODERATION_PATHS } from '@/app/moderation/routes';
import { OUTFITS_PATHS } from '@/app/outfits/routes';
import { PLANNER_PATHS } from '@/app/planner/routes';
import { PRICES_PATHS } from '@/app/prices/routes';
import { RECRUITMENT_PATHS } from '@/app/recruitment/routes';
import type { RootStackParamList } from '@/app/navigation/stack';
import { removeRepeatedParameters } from '@/lib/linkParameters';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['stallwatch://'],
  getStateFromPath: (path, config) => getStateFromPath(removeRepeatedParameters(path), config),
  config: {
    // A linked screen opens over Home, so Back always has somewhere to go.
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Market: '',
          Alerts: 'alerts',
          Database: 'database',
          Community: 'community',
          Tools: 'tools',
        },
      },
      ...ACCOUNT_PATHS,
      ...ALERTS_PATHS,
      ...CATALOG_PATHS,
      ...COMMUNITY_PATHS,
      ...MARKET_PATHS,
      ...MODERATION_PATHS,
      ...OUTFITS_PATHS,
      ...PLANNER_PATHS,
      ...PRICES_PATHS,
      ...RECRUITMENT_PATHS,
    },
  },
};

import type { ScreenPaths } from '@/app/navigation/stack';
import type { GameServer } from '@/lib/gameServer';

export type AlertsParamList = {
  AlertEditor:
    | {
        ruleId?: string;
        type?: 'listing' | 'outfit' | 'party' | 'megaphone';
        keyword?: string;
        server?: GameServer;
        itemId?: number;
        maxPrice?: number;
        minRefine?: number;
      }
    | undefined;
};

export const alertsScreens = <></>;

export const ALERTS_PATHS: ScreenPaths = {};

import { AlertEditorScreen } from '@/app/alerts/AlertEditorScreen';
import { AlertEventScreen } from '@/app/alerts/AlertEventScreen';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';
import { ALERT_TYPES, type AlertConditions } from '@/lib/alerts/types';
import { parseGameServer } from '@/lib/gameServer';
import {
  parseItemIdParameter,
  parsePercentParameter,
  parsePriceParameter,
  parseRefineParameter,
  UUID_PATTERN,
} from '@/lib/linkParameters';

export type AlertsParamList = {
  /** Edits the rule `ruleId`, or starts a new one from the given conditions. */
  AlertEditor: ({ ruleId?: string } & Partial<AlertConditions>) | undefined;
  AlertEvent: { eventId: string };
};

export const alertsScreens = (
  <>
    <Stack.Screen
      name="AlertEditor"
      component={AlertEditorScreen}
      getId={({ params }) => params?.ruleId}
    />
    <Stack.Screen name="AlertEvent" component={AlertEventScreen} />
  </>
);

export const ALERTS_PATHS: ScreenPaths = {
  AlertEditor: {
    path: 'alerts/editor',
    parse: {
      type: (text) => ALERT_TYPES.find((type) => type === text),
      server: parseGameServer,
      itemId: parseItemIdParameter,
      maxPrice: parsePriceParameter,
      minRefine: parseRefineParameter,
      minDiscountPercent: parsePercentParameter,
    },
  },
  AlertEvent: `alerts/events/:eventId${UUID_PATTERN}`,
};

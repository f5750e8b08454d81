import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';

import { DatabaseScreen } from '@/app/catalog/DatabaseScreen';
import { AlertsScreen } from '@/app/alerts/AlertsScreen';
import { CommunityScreen } from '@/app/community/CommunityScreen';
import { MarketScreen } from '@/app/market/MarketScreen';
import { ToolsScreen } from '@/app/planner/ToolsScreen';
import { TabBar } from '@/components/navigation/TabBar';
import { useLocale } from '@/hooks/useLocale';

export type HomeTabParamList = {
  Market: undefined;
  Alerts: { view?: 'rules' | 'inbox' } | undefined;
  Database: undefined;
  Community: undefined;
  Tools: undefined;
};

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs() {
  const locale = useLocale();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar key={locale} {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Fragment key={locale}>{children}</Fragment>}
    >
      <Tab.Screen name="Market" component={MarketScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Database" component={DatabaseScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
    </Tab.Navigator>
  );
}

import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { ACCOUNT_PATHS, accountScreens } from '@/app/account/routes';
import { ALERTS_PATHS, alertsScreens } from '@/app/alerts/routes';
import { CATALOG_PATHS, catalogScreens } from '@/app/catalog/routes';
import { COMMUNITY_PATHS, communityScreens } from '@/app/community/routes';
import { MARKET_PATHS, marketScreens } from '@/app/market/routes';
import { MODERATION_PATHS, moderationScreens } from '@/app/moderation/routes';
import { OUTFITS_PATHS, outfitsScreens } from '@/app/outfits/routes';
import { PLANNER_PATHS, plannerScreens } from '@/app/planner/routes';
import { PRICES_PATHS, pricesScreens } from '@/app/prices/routes';
import { RECRUITMENT_PATHS, recruitmentScreens } from '@/app/recruitment/routes';
import { AccountBoundary } from '@/app/navigation/AccountBoundary';
import { HomeTabs } from '@/app/navigation/HomeTabs';
import { Stack, type RootStackParamList } from '@/app/navigation/stack';
import { FONT_FAMILIES, THEME_COLORS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme, type ColorScheme } from '@/hooks/useTheme';
import { sessionEndEmitter } from '@/stores/session';

const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['stallwatch://'],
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

const navigationRef = createNavigationContainerRef<RootStackParamList>();

function createNavigationTheme(scheme: ColorScheme): Theme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, surface, text, border, positive } = THEME_COLORS[scheme];
  const font = { fontFamily: FONT_FAMILIES.label, fontWeight: 'normal' } as const;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: surface, text, border, primary: positive },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

interface RootNavigatorProps {
  /** Opens Home even if a deep link launched the app. */
  ignoresLaunchLink: boolean;
  /** They mount once navigation is ready, so their effects can navigate. */
  children: ReactNode;
}

export function RootNavigator({ ignoresLaunchLink, children }: RootNavigatorProps) {
  const { scheme } = useTheme();
  const locale = useLocale();
  const [isReady, setIsReady] = useState(false);

  useEffect(
    () =>
      sessionEndEmitter.subscribe(({ reason }) => {
        if (reason === 'expired' && navigationRef.isReady()) navigationRef.navigate('SignIn');
      }),
    [],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      initialState={ignoresLaunchLink ? { routes: [{ name: 'Home' }] } : undefined}
      theme={NAVIGATION_THEMES[scheme]}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        // From iOS 26 any rightward drag goes back, also one on the chart or the outfit preview.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        // `t` is not reactive, so a change of language mounts each screen's content again.
        screenLayout={({ children: screen }) => (
          <AccountBoundary key={locale}>{screen}</AccountBoundary>
        )}
      >
        {/* Home mounts each tab again itself, which keeps the selected one. */}
        <Stack.Screen name="Home" component={HomeTabs} layout={({ children: tabs }) => tabs} />
        {accountScreens}
        {alertsScreens}
        {catalogScreens}
        {communityScreens}
        {marketScreens}
        {moderationScreens}
        {outfitsScreens}
        {plannerScreens}
        {pricesScreens}
        {recruitmentScreens}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}

import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { accountScreens } from '@/app/account/routes';
import { alertsScreens } from '@/app/alerts/routes';
import { catalogScreens } from '@/app/catalog/routes';
import { communityScreens } from '@/app/community/routes';
import { marketScreens } from '@/app/market/routes';
import { moderationScreens } from '@/app/moderation/routes';
import { outfitsScreens } from '@/app/outfits/routes';
import { plannerScreens } from '@/app/planner/routes';
import { pricesScreens } from '@/app/prices/routes';
import { recruitmentScreens } from '@/app/recruitment/routes';
import { AccountBoundary } from '@/app/navigation/AccountBoundary';
import { HomeTabs } from '@/app/navigation/HomeTabs';
import { LINKING } from '@/app/navigation/linking';
import { Stack, type RootStackParamList } from '@/app/navigation/stack';
import { FONT_FAMILIES, THEME_COLORS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme, type ColorScheme } from '@/hooks/useTheme';
import { sessionEndEmitter } from '@/stores/session';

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

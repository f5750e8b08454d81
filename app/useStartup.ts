import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular';
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { TokenStore } from '@/lib/services/tokenStore';
import { usePreferences } from '@/stores/preferences';
import { restoreSession } from '@/stores/session';

const FONTS = {
  OpenSans_400Regular,
  OpenSans_600SemiBold,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Loads what the first screen needs behind the splash screen. Returns true when it is done. */
export function useStartup(tokenStore: TokenStore): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A failed step leaves its default: system fonts, a guest session or default preferences.
    void Promise.allSettled([
      loadAsync(FONTS),
      restoreSession(tokenStore),
      usePreferences.persist.rehydrate(),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [tokenStore]);

  return isReady;
}

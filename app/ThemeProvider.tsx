import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { THEME_COLORS } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { usePreferences } from '@/stores/preferences';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferences((preferences) => preferences.theme);
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}

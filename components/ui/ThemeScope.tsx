import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getColorVariable, THEME_COLORS, type ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([name, value]) => [getColorVariable(name), value]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = {
  light: createVariables(THEME_COLORS.light),
  dark: createVariables(THEME_COLORS.dark),
};

/** Defines the variables behind the color classes. The app and each `Modal` need one. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      {children}
    </View>
  );
}

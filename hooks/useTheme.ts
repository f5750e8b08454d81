import { createContext, useContext } from 'react';

import { THEME_COLORS, type ThemeColors } from '@/constants/theme';

export type ColorScheme = keyof typeof THEME_COLORS;

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The current colors, for props that take no class: icons, SVG and gradients. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: THEME_COLORS[scheme] };
}

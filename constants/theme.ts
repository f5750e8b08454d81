/** Design tokens. Each color is also a Tailwind color: `bg-surface`, `border-border`. */

const LIGHT_COLORS = {
  background: '#F3F4F8',
  surface: '#FFFFFF',
  /** A control or placeholder that lies on `surface`. */
  surfaceMuted: '#F3F4F8',
  text: '#11181C',
  textMuted: '#5F6975',
  /** Text on a `text`-colored fill. */
  textInverse: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#8B949E',
  /** A fill under `onAccent`; never text on `surface`. */
  accent: '#26FF91',
  onAccent: '#000000',
  selected: '#CCFFE5',
  headerGradientStart: '#C5F8CE',
  panelGradientStart: '#D0FFD4',
  panelGradientEnd: '#ADF5D1',
  /** The disc behind an illustration on a panel. */
  spotlight: '#FFFFFF80',
  positive: '#067A46',
  negative: '#C92A2A',
  negativeSurface: '#FFECEC',
  warning: '#FFD166',
  warningSurface: '#FFF4D6',
  /** The dark fill of the tab bar, toasts and tooltips. */
  tabBar: '#000000',
  /** Sets a toast apart from the cards under it, where a shadow does not show. */
  toastBorder: '#2A2F33',
  onTabBar: '#FFFFFF',
  onTabBarMuted: '#C9CDD1',
  chartSecondary: '#6557F5',
  filledSlot: '#E64980',
  scrim: '#00000080',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0E1011',
  surface: '#1B1E20',
  surfaceMuted: '#2A2F33',
  text: '#ECEDEE',
  textMuted: '#9BA1A6',
  textInverse: '#11181C',
  border: '#2C3135',
  borderStrong: '#70787F',
  selected: '#103524',
  headerGradientStart: '#0F3A27',
  panelGradientStart: '#14432D',
  panelGradientEnd: '#0F2F21',
  spotlight: '#ADF5D159',
  positive: '#26FF91',
  negative: '#FF7B72',
  negativeSurface: '#3B1917',
  warningSurface: '#3A3012',
  tabBar: '#2A2F33',
  toastBorder: '#70787F',
  chartSecondary: '#A79FFF',
  scrim: '#000000B3',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Tile colors by item category, the same in both themes. */
export const TILE_COLORS = {
  weapon: { fill: '#E3ECFF', glyph: '#2F54C4' },
  armor: { fill: '#E9EDF2', glyph: '#475569' },
  card: { fill: '#FFE6EF', glyph: '#C2255C' },
  costume: { fill: '#F0E8FF', glyph: '#6D3FD1' },
  usable: { fill: '#FFF0D9', glyph: '#A94D08' },
  other: { fill: '#E0F7F4', glyph: '#0A756B' },
};

export type TileTone = keyof typeof TILE_COLORS;

/** From the lowest price to the highest. */
export const PRICE_SCALE_COLORS = ['#26FF91', '#FFE08A', '#FF9A8B'] as const;

export const FONT_FAMILIES = {
  body: 'OpenSans_400Regular',
  bodyStrong: 'OpenSans_600SemiBold',
  label: 'Poppins_500Medium',
  heading: 'Poppins_600SemiBold',
  display: 'Poppins_700Bold',
};

export const SHADOWS = {
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)' },
  bottomBar: { boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.08)' },
};

export function getColorVariable(name: string): string {
  return `--color-${name}`;
}

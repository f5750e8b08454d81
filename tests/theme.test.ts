import { THEME_COLORS, TILE_COLORS } from '@/constants/theme';

const MIN_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'surfaceMuted',
    'selected',
    'warningSurface',
    'negativeSurface',
    'panelGradientStart',
    'panelGradientEnd',
    'headerGradientStart',
  ],
  textMuted: ['background', 'surface', 'surfaceMuted', 'selected', 'headerGradientStart'],
  positive: ['background', 'surface', 'selected', 'headerGradientStart'],
  negative: ['background', 'surface', 'negativeSurface'],
  textInverse: ['text', 'negative'],
  onAccent: ['accent'],
  onTabBarMuted: ['tabBar'],
};

// WCAG 2's relative luminance and contrast ratio.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: string[]) {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each(Object.entries(THEME_COLORS))('keeps text readable in the %s theme', (_name, colors) => {
  const weakPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
    backgrounds
      .filter((background) => getContrast(colors[textColor], colors[background]) < MIN_CONTRAST)
      .map((background) => `${textColor} on ${background}`),
  );

  expect(weakPairs).toEqual([]);
});

it.each(Object.entries(TILE_COLORS))('keeps text readable on the %s tile', (_name, tile) => {
  expect(getContrast(tile.fill, tile.glyph)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

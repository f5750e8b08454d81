const path = require('node:path');
const { FONT_FAMILIES, THEME_COLORS, getColorVariable } = require('./constants/theme');

const colorNames = Object.keys(THEME_COLORS.light);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute globs, because `dev/` reuses this file from another working directory.
  content: ['app', 'components', 'dev'].map((name) => path.join(__dirname, name, '**/*.tsx')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(${getColorVariable(name)})`])),
    },
    fontFamily: FONT_FAMILIES,
    extend: {
      borderRadius: { control: '12px', card: '16px', panel: '24px' },
      spacing: { gutter: '12px', touch: '44px', button: '52px' },
    },
  },
};

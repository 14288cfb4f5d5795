const { colors } = require('./src/theme/colors');
const { fontFamilies, typeScale } = require('./src/theme/typeScale');

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, { size, lineHeight, letterSpacing }]) => [
    name,
    [`${size}px`, { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` }],
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{src,dev}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fontFamilies,
    fontSize,
    // Each weight is its own font family, so `font-bold` selects the family.
    fontWeight: {},
    extend: {
      borderRadius: {
        plate: '6px',
        thumbnail: '12px',
        field: '16px',
        tile: '20px',
        card: '24px',
        sheet: '28px',
      },
    },
  },
};

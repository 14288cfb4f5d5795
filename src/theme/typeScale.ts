export const fontFamilies = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  amount: { size: 40, lineHeight: 48, letterSpacing: -1.2 },
  display: { size: 32, lineHeight: 40, letterSpacing: -0.9 },
  title: { size: 24, lineHeight: 28, letterSpacing: -0.5 },
  heading: { size: 20, lineHeight: 24, letterSpacing: -0.3 },
  body: { size: 16, lineHeight: 24, letterSpacing: -0.1 },
  label: { size: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { size: 12, lineHeight: 16, letterSpacing: 0 },
  overline: { size: 12, lineHeight: 16, letterSpacing: 1.2 },
} as const;

/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 1.5;

/** The app's palette adapted to a white page, for emails and PDFs. */
export const BRAND_COLORS = {
  navy: '#0B1120',
  paper: '#FFFFFF',
  surface: '#F1F5F9',
  border: '#DBE2EC',
  outline: '#94A3B8',
  text: '#0F172A',
  textMuted: '#526075',
  accent: '#0369A1',
  accentSurface: '#E0F2FE',
  success: '#047857',
  warning: '#B45309',
  danger: '#B91C1C',
  dangerSurface: '#FEF2F2',
  gradientStart: '#0EA5E9',
  gradientEnd: '#2563EB',
};
export type BrandColor = keyof typeof BRAND_COLORS;

/** A white key on a rounded square that is filled with the brand gradient. */
export const LOGO = {
  size: 64,
  cornerRadius: 18,
  strokeWidth: 4.3,
  keyPath:
    'M27.8 20.5a5.6 5.6 0 0 0 -11.2 0a5.6 5.6 0 0 0 11.2 0h14.6a5.6 5.6 0 0 1 0 11.2H26a5.6 5.6 0 0 0 0 11.2h22.4v6M41.1 42.9v4.3',
};

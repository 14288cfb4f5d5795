export const colors = {
  background: '#0B1120',
  card: '#111827',
  sheet: '#0F172A',
  field: '#172033',
  raised: '#1E293B',
  selected: '#16334A',
  border: '#263246',
  borderStrong: '#334155',
  divider: '#1E293B',
  heroBorder: '#1D4A73',
  scrim: '#020617',

  text: '#FFFFFF',
  textSecondary: '#CBD5E1',
  textMuted: '#94A3B8',
  /** For lines and icons only: its contrast is too low for text. */
  outline: '#64748B',

  accent: '#38BDF8',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
  violet: '#C4B5FD',
  periwinkle: '#93B4FD',
  pink: '#F0ABFC',
  lime: '#BEF264',

  chartCost: '#3B6FE0',
  hatch: '#7C8BA1',

  brand: '#0EA5E9',
  primary: '#027BBD',
  primaryDark: '#2563EB',

  /** Light surfaces (plates, the signature pad) and what is drawn on them. */
  paper: '#F8FAFC',
  ink: '#0F172A',
  inkMuted: '#475569',
  inkAccent: '#1D4ED8',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  button: [colors.primary, colors.primaryDark],
  hero: ['#0F3050', '#14224F'],
  /** For the logo and progress only: white text on it fails the contrast minimum. */
  brand: [colors.brand, colors.primaryDark],
} as const;

export function withOpacity(color: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return colors[color] + alpha.toString(16).padStart(2, '0');
}

/** The translucent fill and border of pills, tiles and notices. */
export function getTintStyle(color: ColorName) {
  return { backgroundColor: withOpacity(color, 0.12), borderColor: withOpacity(color, 0.28) };
}

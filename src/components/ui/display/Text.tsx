import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, type ColorName } from '@/src/theme/colors';
import { MAX_FONT_SCALE } from '@/src/theme/typeScale';

const VARIANT_CLASSES = {
  amount: 'font-extrabold text-amount',
  display: 'font-extrabold text-display',
  title: 'font-extrabold text-title',
  heading: 'font-extrabold text-heading',
  body: 'font-medium text-body',
  bodyStrong: 'font-bold text-body',
  label: 'font-medium text-label',
  labelStrong: 'font-semibold text-label',
  plate: 'font-extrabold text-label',
  caption: 'font-medium text-caption',
  captionStrong: 'font-bold text-caption',
  overline: 'font-bold text-overline uppercase',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  /** Gives every digit the same width, so that a running timer does not shift. */
  isTabular?: boolean;
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  isTabular = false,
  ...props
}: TextProps) {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: colors[color], ...(isTabular && { fontVariant: ['tabular-nums'] }) }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}

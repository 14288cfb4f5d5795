import { View } from 'react-native';
import { getTintStyle, type ColorName } from '@/src/theme/colors';
import { Text } from './Text';

const SIZES = {
  small: { className: 'h-10 w-10', variant: 'labelStrong' },
  medium: { className: 'h-12 w-12', variant: 'bodyStrong' },
  large: { className: 'h-14 w-14', variant: 'bodyStrong' },
} as const;

interface AvatarProps {
  name: string;
  color?: ColorName;
  size?: keyof typeof SIZES;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, color = 'accent', size = 'small' }: AvatarProps) {
  const { className, variant } = SIZES[size];
  return (
    <View
      className={`items-center justify-center rounded-full border ${className}`}
      style={getTintStyle(color)}
      aria-hidden
    >
      <Text variant={variant} color={color} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colors, type ColorName } from '../../../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'textMuted' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});

import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, getTintStyle, type ColorName } from '@/src/theme/colors';
import { Text } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'textMuted' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconTextProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

export function IconText({ icon, iconColor, text }: IconTextProps) {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} color={iconColor} />
      <Text variant="label" color="textSecondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

const SIZES = {
  small: { className: 'h-10 w-10 rounded-thumbnail', iconSize: 20 },
  medium: { className: 'h-14 w-14 rounded-field', iconSize: 28 },
  large: { className: 'h-[72px] w-[72px] rounded-tile', iconSize: 36 },
};

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, color = 'accent', size = 'small' }: IconTileProps) {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${className}`} style={getTintStyle(color)}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}

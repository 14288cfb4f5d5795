import { View } from 'react-native';
import { getTintStyle, type ColorName } from '../../../theme/colors';
import { Icon, type IconName } from './Icon';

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

import { View } from 'react-native';
import { getTintStyle, type ColorName } from '@/src/theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Pill({ label, color, icon }: PillProps) {
  return (
    <View
      className="min-h-7 max-w-full flex-row items-center gap-1 rounded-full border px-2.5 py-1"
      style={getTintStyle(color)}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

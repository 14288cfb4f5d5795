import { Pressable, View } from 'react-native';
import { getTintStyle, type ColorName } from '../../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StatTileProps {
  label: string;
  /** `undefined` while the count is unknown. */
  value: number | string | undefined;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
}

export function StatTile({ label, value, icon, color, onPress }: StatTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value ?? 'unknown'}`}
      className="min-w-[30%] grow gap-0.5 rounded-tile border p-3 active:opacity-70"
      style={getTintStyle(color)}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="title" color={color}>
          {value?.toLocaleString() ?? '–'}
        </Text>
        <Icon name={icon} size={18} color={color} />
      </View>
      <Text variant="labelStrong" color="textSecondary">
        {label}
      </Text>
    </Pressable>
  );
}

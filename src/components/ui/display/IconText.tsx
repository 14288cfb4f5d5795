import { View } from 'react-native';
import type { ColorName } from '../../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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

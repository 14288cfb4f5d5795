import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { IconTile, Text, type IconName } from '../ui';

interface StepIntroProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

export function StepIntro({ icon, color, title, message }: StepIntroProps) {
  return (
    <View className="items-center gap-2 px-2 py-3">
      <IconTile icon={icon} color={color} size="large" />
      <Text variant="title" role="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text variant="label" color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTintStyle, type ColorName } from '@/src/theme/colors';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

interface NoticeProps {
  color: ColorName;
  icon: IconName;
  title: string;
  message?: string;
  /** The actions that resolve the notice. */
  children?: ReactNode;
}

export function Notice({ color, icon, title, message, children }: NoticeProps) {
  return (
    <View className="gap-3 rounded-tile border p-4" style={getTintStyle(color)}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={color} />
        <View className="flex-1 gap-1">
          <Text variant="labelStrong" color={color}>
            {title}
          </Text>
          {message ? (
            <Text variant="label" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

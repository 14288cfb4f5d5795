import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/src/components/ui';
import { getTintStyle, type ColorName } from '@/src/theme/colors';

interface AlertCardProps {
  color: ColorName;
  icon: IconName;
  title: string;
  message?: string;
  /** The control that resolves the alert. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Shorter than a `Notice`, because it stays above a mission's step. */
export function AlertCard({ color, icon, title, message, trailing, children }: AlertCardProps) {
  return (
    <View
      className="flex-row items-center gap-3 rounded-tile border px-4 py-3"
      style={getTintStyle(color)}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Icon name={icon} size={16} color={color} />
          <Text variant="labelStrong" color={color} className="shrink">
            {title}
          </Text>
        </View>
        {message ? (
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

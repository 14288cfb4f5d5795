import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CarOutline } from '../display/CarOutline';
import { IconTile, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, the state shows the car. */
  icon?: IconName;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-4 rounded-card border border-dashed border-borderStrong bg-card px-5 py-7">
      {icon ? (
        <IconTile icon={icon} size="large" />
      ) : (
        <View className="-my-6 w-44">
          <CarOutline view="side" />
        </View>
      )}
      <View className="gap-1 self-stretch">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text variant="label" color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

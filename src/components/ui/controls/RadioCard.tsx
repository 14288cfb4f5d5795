import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '@/src/theme/colors';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface RadioCardProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  leading,
  isSelected,
  onPress,
}: RadioCardProps) {
  const stateClass = isSelected ? 'border-accent bg-selected' : 'border-border bg-card';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 rounded-tile border px-4 py-3 active:opacity-70 ${stateClass}`}
    >
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="label" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isSelected ? 'accent' : 'outline'}
      />
    </Pressable>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/src/components/ui';

interface IdentityCardProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  onPress: () => void;
}

/** Heads a screen with the person or company that it is about, and opens their details. */
export function IdentityCard({ title, subtitle, leading, onPress }: IdentityCardProps) {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-4">
        {leading}
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="label" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward" />
      </View>
    </Card>
  );
}

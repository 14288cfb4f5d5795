import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/src/theme/colors';
import { Text } from '../display/Text';

export interface SectionLabelProps {
  title: string;
  count?: number;
  color?: ColorName;
}

export function SectionLabel({ title, count, color = 'textMuted' }: SectionLabelProps) {
  return (
    <Text variant="overline" color={color} role="heading" className="px-1 pt-1">
      {count === undefined ? title : `${title} · ${count.toLocaleString()}`}
    </Text>
  );
}

export function Section({ children, ...labelProps }: PropsWithChildren<SectionLabelProps>) {
  return (
    <View className="gap-2">
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SectionLabel, type SectionLabelProps } from './SectionLabel';

export function Section({ children, ...labelProps }: PropsWithChildren<SectionLabelProps>) {
  return (
    <View className="gap-2">
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../feedback/OfflineBanner';

/** The top of a `Screen`. On its own, it keeps a header mounted while its `ScreenBody` changes. */
export function ScreenFrame({ header, children }: PropsWithChildren<{ header?: ReactNode }>) {
  'use memo';
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {header}
      <OfflineBanner />
      {children}
    </View>
  );
}

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useBottomInset } from './Screen';

const VARIANT_CLASSES = { raised: 'border-t border-border bg-sheet', plain: 'bg-background' };

type ActionBarProps = PropsWithChildren<{ variant?: keyof typeof VARIANT_CLASSES }>;

/** Holds a screen's main action, as its `footer`. */
export function ActionBar({ variant = 'raised', children }: ActionBarProps) {
  const bottomInset = useBottomInset();
  return (
    <View className={VARIANT_CLASSES[variant]} style={{ paddingBottom: bottomInset }}>
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  );
}

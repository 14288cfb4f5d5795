import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { withOpacity, type ColorName } from '../../../theme/colors';

interface CardProps {
  /** Colours the border, to single the card out. */
  accentColor?: ColorName;
  /** Makes the card one button, so it must then contain no other control. */
  onPress?: () => void;
  children: ReactNode;
}

const CARD_CLASS = 'gap-3 rounded-card border border-border bg-card p-4';

export function Card({ accentColor, onPress, children }: CardProps) {
  const style = accentColor && { borderColor: withOpacity(accentColor, 0.55) };
  if (!onPress) {
    return (
      <View className={CARD_CLASS} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${CARD_CLASS} active:opacity-70`}
      style={style}
    >
      {children}
    </Pressable>
  );
}

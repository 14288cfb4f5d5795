import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { withOpacity, type ColorName } from '@/src/theme/colors';

interface CardProps {
  /** The border colour of a highlighted card. */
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

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-card border border-border bg-card px-4">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

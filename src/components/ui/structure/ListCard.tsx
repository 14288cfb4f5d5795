import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';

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

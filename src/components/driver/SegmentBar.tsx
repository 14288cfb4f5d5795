import { View } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';

function Segment({ color }: { color: ColorName }) {
  'use memo';
  return <View className="h-1 flex-1 rounded-full" style={{ backgroundColor: colors[color] }} />;
}

/** Decorative: the text above it states the same progress. */
export function SegmentBar({ segmentColors }: { segmentColors: readonly ColorName[] }) {
  'use memo';
  return (
    <View aria-hidden className="flex-row gap-1">
      {segmentColors.map((color, index) => (
        <Segment key={index} color={color} />
      ))}
    </View>
  );
}

import { View } from 'react-native';
import { colors, gradients, type ColorName } from '@/src/theme/colors';
import { GradientFill } from './GradientFill';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-borderStrong"
    >
      <View className="h-full overflow-hidden rounded-full" style={{ width: `${percent}%` }}>
        <GradientFill colors={gradients.brand} />
      </View>
    </View>
  );
}

function Segment({ color }: { color: ColorName }) {
  return <View className="h-1 flex-1 rounded-full" style={{ backgroundColor: colors[color] }} />;
}

/** Decorative: the text above it states the same progress. */
export function SegmentBar({ segmentColors }: { segmentColors: readonly ColorName[] }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {segmentColors.map((color, index) => (
        <Segment key={index} color={color} />
      ))}
    </View>
  );
}

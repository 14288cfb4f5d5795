import { View } from 'react-native';
import { gradients } from '../../../theme/colors';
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

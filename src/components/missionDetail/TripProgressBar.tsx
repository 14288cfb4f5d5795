import { View } from 'react-native';
import type { TripProgress } from '../../../domain';
import { formatKilometers } from '../../formatting/formatKilometers';
import { ProgressBar, Text } from '../ui';

export function TripProgressBar({ progress }: { progress: TripProgress }) {
  const remainingKm = progress.remainingMeters / 1000;
  return (
    <View className="gap-2">
      <ProgressBar label="Trip progress" fraction={progress.completedFraction} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="textMuted">
          {formatKilometers(progress.drivenMeters / 1000)} driven
        </Text>
        <Text variant="label" color="textMuted">
          {remainingKm < 1 ? 'Almost there' : `About ${formatKilometers(remainingKm)} to go`}
        </Text>
      </View>
    </View>
  );
}

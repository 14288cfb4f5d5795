import { View } from 'react-native';
import type { VehicleDetails } from '@/domain';
import { Text } from './Text';

export function PlateBadge({
  vehicle,
}: {
  vehicle: Pick<VehicleDetails, 'plate' | 'plateCountry'>;
}) {
  return (
    <View className="min-h-6 max-w-full flex-row overflow-hidden rounded-plate bg-paper">
      {vehicle.plateCountry !== null && (
        <View className="min-w-[18px] items-center justify-center bg-inkAccent px-1" aria-hidden>
          <Text variant="captionStrong">{vehicle.plateCountry}</Text>
        </View>
      )}
      <Text variant="plate" color="ink" className="shrink self-center px-2">
        {vehicle.plate}
      </Text>
    </View>
  );
}

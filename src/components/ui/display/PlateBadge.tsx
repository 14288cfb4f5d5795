import { View } from 'react-native';
import { getPlateLabel, type VehicleDetails } from '@/domain';
import { Text } from './Text';

interface PlateBadgeProps {
  vehicle: Pick<VehicleDetails, 'plate' | 'plateCountry' | 'vin'>;
  /** `small` is for compact rows. */
  size?: 'regular' | 'small';
}

export function PlateBadge({ vehicle, size = 'regular' }: PlateBadgeProps) {
  const isSmall = size === 'small';
  return (
    <View
      className={`max-w-full flex-row overflow-hidden bg-paper ${isSmall ? 'min-h-[18px] rounded' : 'min-h-6 rounded-plate'}`}
    >
      {vehicle.plateCountry !== null && (
        <View
          className={`items-center justify-center bg-inkAccent px-1 ${isSmall ? '' : 'min-w-[18px]'}`}
          aria-hidden
        >
          <Text variant="captionStrong">{vehicle.plateCountry}</Text>
        </View>
      )}
      <Text
        variant={isSmall ? 'captionStrong' : 'plate'}
        color="ink"
        className={`shrink self-center ${isSmall ? 'px-1.5' : 'px-2'}`}
      >
        {getPlateLabel(vehicle)}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getVehicleName, type VehicleDetails } from '@/domain';
import { IconTile, PlateBadge, Text } from '@/src/components/ui';

interface VehicleSummaryProps {
  vehicle: VehicleDetails;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function VehicleSummary({ vehicle, leading, trailing }: VehicleSummaryProps) {
  const isElectric = vehicle.energyType === 'electric';
  return (
    <View className="flex-row items-center gap-3">
      {leading ?? (
        <IconTile
          size="medium"
          icon={isElectric ? 'flash' : 'car-sport'}
          color={isElectric ? 'success' : 'accent'}
        />
      )}
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {getVehicleName(vehicle)}
        </Text>
        <View className="flex-row">
          <PlateBadge vehicle={vehicle} />
        </View>
      </View>
      {trailing}
    </View>
  );
}

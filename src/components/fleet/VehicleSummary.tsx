import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getVehicleName, type Vehicle, type VehicleDetails } from '@/domain';
import { Card, Icon, IconTile, PlateBadge, Text } from '@/src/components/ui';

interface VehicleSummaryProps {
  vehicle: VehicleDetails;
  /** Shown beside the plate. */
  caption?: string;
  trailing?: ReactNode;
}

export function VehicleSummary({ vehicle, caption, trailing }: VehicleSummaryProps) {
  const isElectric = vehicle.energyType === 'electric';
  return (
    <View className="flex-row items-center gap-3">
      <IconTile
        size="medium"
        icon={isElectric ? 'flash' : 'car-sport'}
        color={isElectric ? 'success' : 'accent'}
      />
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {getVehicleName(vehicle)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <PlateBadge vehicle={vehicle} />
          {caption ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
      {trailing}
    </View>
  );
}

interface VehicleCardProps {
  vehicle: Vehicle;
  caption?: string;
  onPress: () => void;
}

export function VehicleCard({ vehicle, caption, onPress }: VehicleCardProps) {
  return (
    <Card onPress={onPress}>
      <VehicleSummary
        vehicle={vehicle}
        caption={caption}
        trailing={<Icon name="chevron-forward" />}
      />
    </Card>
  );
}

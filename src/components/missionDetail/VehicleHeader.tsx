import { View } from 'react-native';
import type { VehicleDetails } from '../../../domain';
import { PlateBadge } from '../mission/PlateBadge';
import { NavHeader } from '../ui';

interface VehicleHeaderProps {
  title: string;
  subtitle: string;
  vehicle: VehicleDetails;
}

export function VehicleHeader({ title, subtitle, vehicle }: VehicleHeaderProps) {
  return (
    <NavHeader
      title={title}
      subtitle={subtitle}
      trailing={
        <View className="max-w-[45%]">
          <PlateBadge vehicle={vehicle} />
        </View>
      }
    />
  );
}

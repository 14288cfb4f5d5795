import type { Vehicle } from '../../../domain';
import { Card, Icon } from '../ui';
import { VehicleSummary } from './VehicleSummary';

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

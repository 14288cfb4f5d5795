import { getVehicleName, type Mission } from '../../../domain';
import { RouteSummary } from '../mission/RouteSummary';
import { Card, Text } from '../ui';

export function VehicleRouteCard({ mission }: { mission: Mission }) {
  return (
    <Card>
      <Text variant="bodyStrong">{getVehicleName(mission.vehicle)}</Text>
      <RouteSummary mission={mission} />
    </Card>
  );
}

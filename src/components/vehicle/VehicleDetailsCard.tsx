import { ENERGY_TYPE_LABELS, type Vehicle } from '../../../domain';
import { formatDate } from '../../formatting/dates';
import { useFleets } from '../../hooks/useFleets';
import { useActiveRole } from '../../hooks/useSession';
import { Card, DetailRow, Divider } from '../ui';
import { VehicleAdminActions } from './VehicleAdminActions';
import { VehicleSummary } from './VehicleSummary';

export function VehicleDetailsCard({ vehicle }: { vehicle: Vehicle }) {
  const isAdmin = useActiveRole().membership.role === 'admin';
  const fleet = useFleets(vehicle.organizationId).data?.find(({ id }) => id === vehicle.fleetId);
  const { energyType, archivedAt } = vehicle;

  return (
    <Card>
      <VehicleSummary vehicle={vehicle} />
      <Divider />
      <DetailRow label="Fleet" value={fleet?.name} />
      <DetailRow label="Energy" value={energyType && ENERGY_TYPE_LABELS[energyType]} />
      <DetailRow label="Colour" value={vehicle.color} />
      <DetailRow label="VIN" value={vehicle.vin} />
      {archivedAt !== null && <DetailRow label="Archived" value={formatDate(archivedAt)} />}
      {isAdmin && <VehicleAdminActions vehicle={vehicle} />}
    </Card>
  );
}

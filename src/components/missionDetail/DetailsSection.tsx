import { ENERGY_TYPE_LABELS, getVehicleName, type Mission } from '../../../domain';
import { Card, DetailRow, Section } from '../ui';

export function DetailsSection({ mission }: { mission: Mission }) {
  const { vehicle } = mission;
  return (
    <Section title="Details">
      <Card>
        <DetailRow label="Reference" value={mission.reference} />
        <DetailRow label="Client" value={mission.clientOrgName} />
        <DetailRow label="Client reference" value={mission.clientReference} />
        <DetailRow label="Requested by" value={mission.statusHistory[0]?.actorName} />
        <DetailRow label="Vehicle" value={getVehicleName(vehicle)} />
        <DetailRow label="Colour" value={vehicle.color} />
        <DetailRow
          label="Energy"
          value={vehicle.energyType && ENERGY_TYPE_LABELS[vehicle.energyType]}
        />
        <DetailRow label="VIN" value={vehicle.vin} />
      </Card>
    </Section>
  );
}

import type { InspectionDetails, VehicleDetails } from '../../../domain';
import { formatDateTime } from '../../formatting/dates';
import { formatKilometers } from '../../formatting/formatKilometers';
import { Card, DetailRow, Divider, Text } from '../ui';
import { getEquipmentReadings, getGaugeReadings } from './inspectionReadings';

interface ReadingsCardProps {
  inspection: InspectionDetails;
  vehicle: VehicleDetails;
}

export function ReadingsCard({ inspection, vehicle }: ReadingsCardProps) {
  const { enteredOdometerKm, odometerKm, completedAt, inspectorName, notes } = inspection;
  const readings = [...getGaugeReadings(inspection, vehicle), ...getEquipmentReadings(inspection)];
  return (
    <Card>
      {readings.map((reading) => (
        <DetailRow key={reading.label} {...reading} />
      ))}
      <DetailRow label="Inspected by" value={inspectorName} />
      {completedAt !== null && <DetailRow label="Finished" value={formatDateTime(completedAt)} />}
      {enteredOdometerKm !== null && enteredOdometerKm !== odometerKm && (
        <Text variant="label" color="warning">
          Dispatch corrected the odometer. The driver entered {formatKilometers(enteredOdometerKm)}.
        </Text>
      )}
      {notes !== '' && (
        <>
          <Divider />
          <Text variant="label" color="textSecondary" selectable>
            {notes}
          </Text>
        </>
      )}
    </Card>
  );
}

import { View } from 'react-native';
import {
  getEnergyLevelLabel,
  INSPECTION_KIND_LABELS,
  type InspectionDetails,
  type VehicleCondition,
  type VehicleDetails,
} from '../../../domain';
import { formatShortDateTime } from '../../formatting/dates';
import { usePhotoViewer } from '../photoViewer/usePhotoViewer';
import { EmptyState, Notice, Text } from '../ui';
import { getPhotoPairs } from './anglePhotos';
import { DifferenceTile } from './DifferenceTile';
import { describeEquipmentChanges } from './inspectionReadings';
import { NewDamageSummary } from './NewDamageSummary';
import { PhotoPairRow } from './PhotoPairRow';

function ColumnHeader({ inspection: { kind, completedAt } }: { inspection: InspectionDetails }) {
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-2 px-1">
      <Text variant="overline" color="textMuted">
        {INSPECTION_KIND_LABELS[kind]}
      </Text>
      {completedAt !== null && (
        <Text variant="caption" color="textMuted">
          {formatShortDateTime(completedAt)}
        </Text>
      )}
    </View>
  );
}

interface ComparisonViewProps {
  condition: VehicleCondition;
  vehicle: VehicleDetails;
}

export function ComparisonView({ condition, vehicle }: ComparisonViewProps) {
  const openPhotos = usePhotoViewer();
  const { departure, arrival, damages } = condition;
  if (!departure || !arrival?.isLocked) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title="Nothing to compare yet"
        message="Once the vehicle is delivered, both inspections appear here side by side."
      />
    );
  }

  const equipmentChanges = describeEquipmentChanges(departure, arrival);
  const pairs = getPhotoPairs(condition);
  // In this order, one swipe in the viewer goes from an angle's departure photo to its arrival photo.
  const photos = pairs.flatMap((pair) => [pair.departure ?? [], pair.arrival ?? []].flat());
  return (
    <View className="gap-2">
      <NewDamageSummary damages={damages} />
      <View className="flex-row gap-2">
        <DifferenceTile
          label="Odometer"
          departureValue={departure.odometerKm}
          arrivalValue={arrival.odometerKm}
          unit=" km"
          isCorrected={[departure, arrival].some(
            ({ odometerKm, enteredOdometerKm }) => odometerKm !== enteredOdometerKm,
          )}
        />
        <DifferenceTile
          label={getEnergyLevelLabel(vehicle)}
          departureValue={departure.fuelPercent}
          arrivalValue={arrival.fuelPercent}
          unit="%"
        />
      </View>
      {equipmentChanges.length > 0 && (
        <Notice
          color="warning"
          icon="key"
          title="Equipment changed"
          message={equipmentChanges.join('\n')}
        />
      )}
      <View className="flex-row gap-2 pt-2">
        <ColumnHeader inspection={departure} />
        <ColumnHeader inspection={arrival} />
      </View>
      {pairs.map((pair) => (
        <PhotoPairRow
          key={pair.angle}
          pair={pair}
          onPressPhoto={(photo) => openPhotos(photos, photo)}
        />
      ))}
    </View>
  );
}

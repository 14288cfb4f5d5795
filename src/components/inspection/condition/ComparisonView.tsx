import { View } from 'react-native';
import {
  getEnergyLevelLabel,
  INSPECTION_KIND_LABELS,
  type InspectionDetails,
  type VehicleCondition,
  type VehicleDetails,
} from '@/domain';
import { EmptyState, Notice, Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import { getPhotoPairs } from './anglePhotos';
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

interface DifferenceTileProps {
  label: string;
  departureValue: number | null;
  arrivalValue: number | null;
  /** Follows the number directly, so it includes any space. */
  unit: string;
  isCorrected?: boolean;
}

/** Hermes on iOS lacks `signDisplay`. */
function formatSigned(value: number): string {
  const magnitude = Math.abs(value).toLocaleString();
  if (value === 0) return magnitude;
  return value > 0 ? `+${magnitude}` : `−${magnitude}`;
}

function DifferenceTile({
  label,
  departureValue,
  arrivalValue,
  unit,
  isCorrected = false,
}: DifferenceTileProps) {
  if (departureValue === null || arrivalValue === null) return null;
  return (
    <View accessible className="flex-1 gap-1 rounded-card border border-border bg-card px-4 py-3">
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="heading">{formatSigned(arrivalValue - departureValue) + unit}</Text>
      <Text variant="label" color="textMuted">
        {`${departureValue.toLocaleString()} to ${arrivalValue.toLocaleString()}${unit}`}
      </Text>
      {isCorrected && (
        <Text variant="caption" color="warning">
          Corrected by dispatch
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

import { View } from 'react-native';
import {
  DAMAGE_ZONE_LABELS,
  describeDamage,
  PHOTO_ANGLE_LABELS,
  type InspectionDetails,
  type InspectionKind,
  type NumberedDamage,
  type Photo,
  type VehicleCondition,
  type VehicleDetails,
} from '@/domain';
import {
  Card,
  DetailRow,
  Divider,
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  Section,
  Text,
} from '@/src/components/ui';
import { formatDateTime } from '@/src/formatting/dates';
import { formatKilometers } from '@/src/formatting/formatKilometers';
import { CarDiagram, toDiagramMarker } from '../damage/CarDiagram';
import { DamageMarker } from '../damage/DamageMarker';
import { PhotoTile } from '../photos/PhotoTile';
import { Thumbnail } from '../photos/Thumbnail';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import { getAnglePhotos } from './anglePhotos';
import { getEquipmentReadings, getGaugeReadings } from './inspectionReadings';

const STOP_NAMES = { departure: 'pickup', arrival: 'drop-off' };

function PhotoGrid({ photos }: { photos: Photo[] }) {
  const openPhotos = usePhotoViewer();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo) => (
        <View key={photo.id} className="w-1/2 p-1">
          <PhotoTile
            photo={photo}
            label={PHOTO_ANGLE_LABELS[photo.angle]}
            onPress={() => openPhotos(photos, photo)}
          />
        </View>
      ))}
    </View>
  );
}

interface ReadingsCardProps {
  inspection: InspectionDetails;
  vehicle: VehicleDetails;
}

function ReadingsCard({ inspection, vehicle }: ReadingsCardProps) {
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

function DamageRow({ damage }: { damage: NumberedDamage }) {
  const openPhotos = usePhotoViewer();
  const [closeUp] = damage.photos;
  const zoneLabel = DAMAGE_ZONE_LABELS[damage.zone];
  return (
    <ListRow
      title={damage.isNew ? `${describeDamage(damage)} · New` : describeDamage(damage)}
      subtitle={damage.note ? `${zoneLabel}. ${damage.note}` : zoneLabel}
      leading={<DamageMarker {...toDiagramMarker(damage)} />}
      trailing={closeUp && <Thumbnail photo={closeUp} className="h-12 w-16" />}
      onPress={() => openPhotos(damage.photos)}
    />
  );
}

/** The diagram with a marker for each damage, and a row that opens its close-ups. */
function DamageCard({ damages }: { damages: readonly NumberedDamage[] }) {
  return (
    <ListCard>
      <View className="w-3/4 self-center py-3">
        <CarDiagram orientation="sideways" markers={damages.map(toDiagramMarker)} />
      </View>
      {damages.map((damage) => (
        <DamageRow key={damage.number} damage={damage} />
      ))}
    </ListCard>
  );
}

interface InspectionViewProps {
  kind: InspectionKind;
  condition: VehicleCondition;
  vehicle: VehicleDetails;
}

export function InspectionView({ kind, condition, vehicle }: InspectionViewProps) {
  const inspection = condition[kind];
  if (!inspection) {
    return (
      <EmptyState
        title={`No ${kind} inspection yet`}
        message={`Photos and readings appear here when the driver inspects the vehicle at the ${STOP_NAMES[kind]}.`}
      />
    );
  }

  const photos = getAnglePhotos(inspection);
  const damages = condition.damages.filter((damage) => kind === 'arrival' || !damage.isNew);
  return (
    <>
      {!inspection.isLocked && (
        <Notice
          color="warning"
          icon="time"
          title="Not finished"
          message="These photos and readings can still change."
        />
      )}
      <ReadingsCard inspection={inspection} vehicle={vehicle} />
      {damages.length > 0 && (
        <Section title="Damage" count={damages.length}>
          <DamageCard damages={damages} />
        </Section>
      )}
      {damages.length === 0 && inspection.isLocked && (
        <Notice color="success" icon="shield-checkmark" title="No damage recorded" />
      )}
      {photos.length > 0 && (
        <Section title="Photos" count={photos.length}>
          <PhotoGrid photos={photos} />
        </Section>
      )}
    </>
  );
}

import { View } from 'react-native';
import {
  DAMAGE_ZONE_LABELS,
  describeDamage,
  formatDistance,
  getConditionStatement,
  getInspectionStop,
  isInspectionConfirmed,
  PHOTO_ANGLE_LABELS,
  type ConditionStatement,
  type InspectionDetails,
  type InspectionKind,
  type Mission,
  type MissionRecords,
  type NumberedDamage,
  type Photo,
  type Stop,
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
import { toDiagramMarker } from '../damage/CarDiagram';
import { DamageMarker } from '../damage/DamageMarker';
import { PhotoTile } from '../photos/PhotoTile';
import { Thumbnail } from '../photos/Thumbnail';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import { getAnglePhotos } from './anglePhotos';
import { ConditionHeadline } from './ConditionHeadline';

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
  statement: ConditionStatement;
  stop: Stop;
}

function ReadingsCard({ inspection, statement, stop }: ReadingsCardProps) {
  const { kind, enteredOdometerKm, odometerKm, completedAt, inspectorName, notes } = inspection;
  return (
    <Card>
      {statement.readings.map((reading) => (
        <DetailRow key={reading.item} label={reading.label} value={reading[`${kind}Text`]} />
      ))}
      <DetailRow label="Inspected by" value={inspectorName} />
      {completedAt !== null && (
        <DetailRow label="Finished" value={formatDateTime(completedAt, stop)} />
      )}
      {enteredOdometerKm !== null && enteredOdometerKm !== odometerKm && (
        <Text variant="label" color="warning">
          Dispatch corrected the odometer. The driver entered{' '}
          {formatDistance(enteredOdometerKm, statement.odometerUnit)}.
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

const UNLOCKED_NOTICES = {
  unfinished: { title: 'Not finished', message: 'These photos and readings can still change.' },
  refused: {
    title: 'Not accepted',
    message: 'The driver confirmed this inspection, but the transfer hasn’t accepted it.',
  },
};

interface InspectionViewProps {
  kind: InspectionKind;
  mission: Mission;
  records: MissionRecords;
}

export function InspectionView({ kind, mission, records }: InspectionViewProps) {
  const openPhotos = usePhotoViewer();
  const statement = getConditionStatement(mission, records, kind);
  const inspection = statement[kind];
  if (!inspection) {
    return (
      <EmptyState
        title={`No ${kind} inspection yet`}
        message={`Photos and readings appear here when the driver inspects the vehicle at the ${STOP_NAMES[kind]}.`}
      />
    );
  }

  const photos = getAnglePhotos(inspection);
  const { damages } = statement;
  const stop = getInspectionStop(mission, kind);
  return (
    <>
      {!inspection.isLocked && (
        <Notice
          color="warning"
          icon="time"
          {...UNLOCKED_NOTICES[isInspectionConfirmed(inspection) ? 'refused' : 'unfinished']}
        />
      )}
      {isInspectionConfirmed(inspection) && (
        <ConditionHeadline
          statement={statement}
          vehicle={mission.vehicle}
          onOpenPhotos={openPhotos}
        />
      )}
      <ReadingsCard inspection={inspection} statement={statement} stop={stop} />
      {damages.length > 0 && (
        <Section title="Damage" count={damages.length}>
          <ListCard>
            {damages.map((damage) => (
              <DamageRow key={damage.number} damage={damage} />
            ))}
          </ListCard>
        </Section>
      )}
      {photos.length > 0 && (
        <Section title="Photos" count={photos.length}>
          <PhotoGrid photos={photos} />
        </Section>
      )}
    </>
  );
}

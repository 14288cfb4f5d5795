import type { InspectionKind, VehicleCondition, VehicleDetails } from '../../../domain';
import { DamageCard } from '../inspection/DamageCard';
import { EmptyState, Notice, Section } from '../ui';
import { getAnglePhotos } from './anglePhotos';
import { PhotoGrid } from './PhotoGrid';
import { ReadingsCard } from './ReadingsCard';

const STOP_NAMES = { departure: 'pickup', arrival: 'drop-off' };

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

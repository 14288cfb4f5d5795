import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  focusOnDriver,
  getConditionStatement,
  getMissionDriverName,
  getVehicleCondition,
  listOtherInspections,
  type InspectionKind,
} from '@/domain';
import { ConditionReview } from '@/src/components/inspection/condition/ConditionReview';
import { usePhotoViewer } from '@/src/components/inspection/photos/usePhotoViewer';
import { Button, EmptyState, Section } from '@/src/components/ui';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { useActiveRole } from '@/src/hooks/useSession';
import { InspectionPreviewCard } from './InspectionPreviewCard';

/** The inspections of one replaced driver that the mission did not accept. */
function OtherDriverSection({ mission, records, driverId }: MissionDetail & { driverId: string }) {
  const navigation = useNavigation();
  const condition = getVehicleCondition(focusOnDriver(mission, records, driverId), records);
  const inspections = [condition.departure, condition.arrival]
    .filter((inspection) => inspection !== null)
    .filter(({ isLocked }) => !isLocked);
  return (
    <Section title={`Recorded by ${getMissionDriverName(mission, driverId)}`}>
      {inspections.map((inspection) => (
        <InspectionPreviewCard
          key={inspection.id}
          inspection={inspection}
          odometerUnit={condition.odometerUnit}
          onPress={() =>
            navigation.navigate('Inspections', {
              missionId: mission.id,
              initialTab: inspection.kind,
              driverId,
            })
          }
        />
      ))}
    </Section>
  );
}

export function InspectionsTab({ mission, records }: MissionDetail) {
  const navigation = useNavigation();
  const openPhotos = usePhotoViewer();
  const { appRole } = useActiveRole();
  const statement = getConditionStatement(mission, records, 'arrival');
  const inspections = [statement.departure, statement.arrival].filter((item) => item !== null);
  const otherInspections = appRole === 'client' ? [] : listOtherInspections(mission, records);
  const otherDriverIds = [...new Set(otherInspections.map(({ ownerId }) => ownerId))];

  function openInspections(initialTab: InspectionKind | 'compare') {
    navigation.navigate('Inspections', { missionId: mission.id, initialTab });
  }

  if (inspections.length + otherInspections.length === 0) {
    return (
      <EmptyState
        icon="camera-outline"
        title="No inspections"
        message="The driver photographs the vehicle at the pickup, and again at the drop-off."
      />
    );
  }
  return (
    <View className="gap-2">
      {statement.arrival?.isLocked && (
        <>
          <ConditionReview mission={mission} statement={statement} onOpenPhotos={openPhotos} />
          <Button
            label="Compare side by side"
            icon="git-compare-outline"
            variant="secondary"
            size="small"
            onPress={() => openInspections('compare')}
          />
        </>
      )}
      {inspections.map((inspection) => (
        <InspectionPreviewCard
          key={inspection.kind}
          inspection={inspection}
          odometerUnit={statement.odometerUnit}
          onPress={() => openInspections(inspection.kind)}
        />
      ))}
      {otherDriverIds.map((driverId) => (
        <OtherDriverSection
          key={driverId}
          mission={mission}
          records={records}
          driverId={driverId}
        />
      ))}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getVehicleCondition, type InspectionKind } from '@/domain';
import { NewDamageSummary } from '@/src/components/inspection/condition/NewDamageSummary';
import { Button, EmptyState } from '@/src/components/ui';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { InspectionPreviewCard } from './InspectionPreviewCard';

export function InspectionsTab({ mission, records }: MissionDetail) {
  const navigation = useNavigation();
  const { departure, arrival, damages } = getVehicleCondition(mission, records);
  const inspections = [departure, arrival].filter((inspection) => inspection !== null);

  function openInspections(initialTab: InspectionKind | 'compare') {
    navigation.navigate('Inspections', { missionId: mission.id, initialTab });
  }

  if (inspections.length === 0) {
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
      {arrival?.isLocked && (
        <>
          <NewDamageSummary damages={damages} />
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
          vehicle={mission.vehicle}
          onPress={() => openInspections(inspection.kind)}
        />
      ))}
    </View>
  );
}

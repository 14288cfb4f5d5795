import { useState } from 'react';
import { View } from 'react-native';
import { MAX_NOTE_LENGTH, type InspectionKind, type Mission, type MissionRecords } from '@/domain';
import { CameraDeniedNotice } from '@/src/components/inspection/camera/cameraPermission';
import { DamageSection } from '@/src/components/inspection/checklist/DamageSection';
import { EnergyLevelField } from '@/src/components/inspection/checklist/EnergyLevelField';
import { EquipmentFields } from '@/src/components/inspection/checklist/EquipmentFields';
import { getChecklist } from '@/src/components/inspection/checklist/getChecklist';
import { InspectionActionBar } from '@/src/components/inspection/checklist/InspectionActionBar';
import { OdometerField } from '@/src/components/inspection/checklist/OdometerField';
import { PhotoChecklist } from '@/src/components/inspection/checklist/PhotoChecklist';
import { useDamageList } from '@/src/components/inspection/checklist/useDamageList';
import { InlineLabelField, ScreenBody, useDriverAction } from '@/src/components/ui';
import { usePositionWatch } from '@/src/hooks/driver/usePositionWatch';
import { updateInspection } from '@/src/sync/actions';
import type { InspectionReadings } from '@/src/sync/actions/inspectionActions';

interface InspectionStepProps {
  mission: Mission;
  records: MissionRecords;
  kind: InspectionKind;
}

export function InspectionStep({ mission, records, kind }: InspectionStepProps) {
  const runAction = useDriverAction();
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  // Starts the GPS before the camera opens, so that the first photo has a position.
  usePositionWatch();

  const checklist = getChecklist(mission, records, kind);
  const damageList = useDamageList(checklist);
  const { inspection } = checklist;

  function saveReadings(readings: Partial<InspectionReadings>) {
    runAction(updateInspection(mission.id, kind, readings));
  }

  return (
    <ScreenBody
      footer={
        <InspectionActionBar
          checklist={checklist}
          shouldShowErrors={shouldShowErrors}
          onReview={() => setShouldShowErrors(true)}
        />
      }
    >
      <CameraDeniedNotice />
      <View className="gap-2">
        <PhotoChecklist
          checklist={checklist}
          damageList={damageList}
          shouldShowErrors={shouldShowErrors}
        />
        <OdometerField
          checklist={checklist}
          shouldShowErrors={shouldShowErrors}
          onChange={saveReadings}
        />
        <EnergyLevelField
          vehicle={mission.vehicle}
          percent={inspection?.fuelPercent ?? null}
          shouldShowErrors={shouldShowErrors}
          onChange={saveReadings}
        />
        <DamageSection damageList={damageList} />
        <EquipmentFields checklist={checklist} />
        <InlineLabelField
          label="Notes"
          placeholder="Anything else about its condition"
          icon="create-outline"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={inspection?.notes ?? ''}
          onChangeText={(notes) => saveReadings({ notes })}
        />
      </View>
    </ScreenBody>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import type { InspectionKind, Mission, MissionRecords } from '@/domain';
import { CameraDeniedNotice } from '@/src/components/inspection/camera/cameraPermission';
import { DamageSection } from '@/src/components/inspection/checklist/DamageSection';
import { EnergyLevelField } from '@/src/components/inspection/checklist/EnergyLevelField';
import { getChecklist } from '@/src/components/inspection/checklist/getChecklist';
import { InspectionActionBar } from '@/src/components/inspection/checklist/InspectionActionBar';
import { OdometerField } from '@/src/components/inspection/checklist/OdometerField';
import { OptionalFields } from '@/src/components/inspection/checklist/OptionalFields';
import { PhotoChecklist } from '@/src/components/inspection/checklist/PhotoChecklist';
import { ScreenBody, useDriverAction } from '@/src/components/ui';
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
        <PhotoChecklist checklist={checklist} shouldShowErrors={shouldShowErrors} />
        <OdometerField
          checklist={checklist}
          shouldShowErrors={shouldShowErrors}
          onChange={(odometerKm) => saveReadings({ odometerKm })}
        />
        <EnergyLevelField
          vehicle={mission.vehicle}
          percent={inspection?.fuelPercent ?? null}
          shouldShowErrors={shouldShowErrors}
          onChange={saveReadings}
        />
        <DamageSection checklist={checklist} />
      </View>
      <OptionalFields checklist={checklist} onChange={saveReadings} />
    </ScreenBody>
  );
}

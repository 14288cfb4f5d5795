import { useState } from 'react';
import { View } from 'react-native';
import type { InspectionKind, Mission, MissionRecords } from '../../../domain';
import { usePositionWatch } from '../../hooks/driver/usePositionWatch';
import { updateInspection } from '../../sync/actions';
import type { InspectionReadings } from '../../sync/actions/inspectionActions';
import { CameraDeniedNotice } from '../camera/CameraDeniedNotice';
import { DamageSection } from '../checklist/DamageSection';
import { EnergyLevelField } from '../checklist/EnergyLevelField';
import { getChecklist } from '../checklist/getChecklist';
import { InspectionActionBar } from '../checklist/InspectionActionBar';
import { OdometerField } from '../checklist/OdometerField';
import { OptionalFields } from '../checklist/OptionalFields';
import { PhotoChecklist } from '../checklist/PhotoChecklist';
import { useDriverAction } from '../driver/useDriverAction';
import { ScreenBody } from '../ui';
import { ActiveStepOnly } from './ActiveStepOnly';

interface InspectionStepProps {
  mission: Mission;
  records: MissionRecords;
  kind: InspectionKind;
}

/** Starts the GPS before the camera opens, so that the first photo has a position. */
function PositionWatch() {
  usePositionWatch();
  return null;
}

export function InspectionStep({ mission, records, kind }: InspectionStepProps) {
  'use memo';
  const runAction = useDriverAction();
  const [shouldShowErrors, setShouldShowErrors] = useState(false);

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
        <PhotoChecklist
          mission={mission}
          kind={kind}
          photos={checklist.photos}
          damages={checklist.damages}
          shouldShowErrors={shouldShowErrors}
        />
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
      <ActiveStepOnly>
        <PositionWatch />
        <OptionalFields
          vehicle={mission.vehicle}
          keyCount={inspection?.keyCount}
          hasPapers={inspection?.hasPapers}
          hasChargingCable={inspection?.hasChargingCable}
          notes={inspection?.notes}
          onChange={saveReadings}
        />
      </ActiveStepOnly>
    </ScreenBody>
  );
}

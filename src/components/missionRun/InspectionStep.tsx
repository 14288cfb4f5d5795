import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { InspectionKind, Mission, MissionRecords } from '../../../domain';
import { usePositionWatch } from '../../hooks/driver/usePositionWatch';
import { useServices } from '../../hooks/useServices';
import { updateInspection } from '../../sync/actions';
import type { InspectionReadings } from '../../sync/actions/inspectionActions';
import { CameraDeniedNotice } from '../camera/CameraDeniedNotice';
import { DamageSection } from '../checklist/DamageSection';
import { describeBlocker } from '../checklist/describeBlocker';
import { EnergyLevelField } from '../checklist/EnergyLevelField';
import { getChecklist } from '../checklist/getChecklist';
import { InspectionSummarySheet } from '../checklist/InspectionSummarySheet';
import { OdometerField } from '../checklist/OdometerField';
import { OptionalFields } from '../checklist/OptionalFields';
import { PhotoChecklist } from '../checklist/PhotoChecklist';
import { useDriverAction } from '../driver/useDriverAction';
import { ActionBar, Button, DeferredMount, FieldError, ScreenBody } from '../ui';

interface InspectionStepProps {
  mission: Mission;
  records: MissionRecords;
  kind: InspectionKind;
}

export function InspectionStep({ mission, records, kind }: InspectionStepProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const runAction = useDriverAction();
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  // Starting here gives the first photo a position.
  usePositionWatch();

  const checklist = getChecklist(mission, records, kind);
  const blocker = describeBlocker(checklist);
  const { inspection } = checklist;

  const saveReadings = useCallback(
    (readings: Partial<InspectionReadings>) =>
      runAction(updateInspection(mission.id, kind, readings)),
    [kind, mission.id, runAction],
  );

  function startPhotos() {
    navigation.navigate('InspectionCamera', { missionId: mission.id, kind, firstAngle: 'front' });
  }

  function reviewInspection() {
    Keyboard.dismiss();
    setShouldShowErrors(true);
    if (blocker) haptics.playFeedback('error');
    else setIsSummaryOpen(true);
  }

  return (
    <ScreenBody
      footer={
        <ActionBar>
          {shouldShowErrors && (
            <View className="items-center">
              <FieldError message={blocker} />
            </View>
          )}
          {inspection ? (
            <Button label="Complete inspection" onPress={reviewInspection} />
          ) : (
            <Button label="Take photos" icon="camera" onPress={startPhotos} />
          )}
        </ActionBar>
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
      <DeferredMount>
        <OptionalFields
          vehicle={mission.vehicle}
          keyCount={inspection?.keyCount}
          hasPapers={inspection?.hasPapers}
          hasChargingCable={inspection?.hasChargingCable}
          notes={inspection?.notes}
          onChange={saveReadings}
        />
      </DeferredMount>
      {isSummaryOpen && (
        <InspectionSummarySheet checklist={checklist} onClose={() => setIsSummaryOpen(false)} />
      )}
    </ScreenBody>
  );
}

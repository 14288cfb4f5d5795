import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { getEnergyLevelLabel, PHOTO_ANGLE_LABELS } from '@/domain';
import { ActionBar, Button, FieldError } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { Checklist } from './getChecklist';
import { InspectionSummarySheet } from './InspectionSummarySheet';

/** Describes the first unmet requirement, or returns `undefined` if the inspection is complete. */
function describeBlocker(checklist: Checklist): string | undefined {
  const { mission, missingItems, odometerCheck } = checklist;
  const missingAngles = missingItems.filter((item) => item !== 'odometer' && item !== 'fuel');
  const [firstAngle] = missingAngles;

  if (missingAngles.length > 1) return `Take ${missingAngles.length} more photos to continue.`;
  if (firstAngle) {
    return `Take the ${PHOTO_ANGLE_LABELS[firstAngle].toLowerCase()} photo to continue.`;
  }
  if (missingItems.includes('odometer')) return 'Enter the odometer to continue.';
  if (odometerCheck === 'below_departure') return 'Check the odometer to continue.';
  if (missingItems.includes('fuel')) {
    return `Set the ${getEnergyLevelLabel(mission.vehicle).toLowerCase()} level to continue.`;
  }
  return undefined;
}

interface InspectionActionBarProps {
  checklist: Checklist;
  shouldShowErrors: boolean;
  /** Called on each attempt to complete the inspection, whether or not anything is missing. */
  onReview: () => void;
}

export function InspectionActionBar({
  checklist,
  shouldShowErrors,
  onReview,
}: InspectionActionBarProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const { mission, kind, inspection } = checklist;
  const blocker = describeBlocker(checklist);

  function startPhotos() {
    navigation.navigate('InspectionCamera', { missionId: mission.id, kind, firstAngle: 'front' });
  }

  function reviewInspection() {
    Keyboard.dismiss();
    onReview();
    if (blocker) haptics.playFeedback('error');
    else setIsSummaryOpen(true);
  }

  return (
    <>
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
      {isSummaryOpen && (
        <InspectionSummarySheet checklist={checklist} onClose={() => setIsSummaryOpen(false)} />
      )}
    </>
  );
}

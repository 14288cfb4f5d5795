import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { ActionBar, Button, FieldError } from '../ui';
import { describeBlocker } from './describeBlocker';
import type { Checklist } from './getChecklist';
import { InspectionSummarySheet } from './InspectionSummarySheet';

interface InspectionActionBarProps {
  checklist: Checklist;
  shouldShowErrors: boolean;
  /** Called on each attempt to complete the inspection, whether or not anything is missing. */
  onReview: () => void;
}

/** Owns the summary sheet, so that opening and closing it does not re-render the checklist. */
export function InspectionActionBar({
  checklist,
  shouldShowErrors,
  onReview,
}: InspectionActionBarProps) {
  'use memo';
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const { mission, kind, inspection } = checklist;
  // `inspection` changes with each keystroke, so the memoized button depends on this instead.
  const isStarted = inspection !== null;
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
        {isStarted ? (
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

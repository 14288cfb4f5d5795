import { useNavigation } from '@react-navigation/native';
import { getFullAddress, getRouteName, getVehicleName, STEPS, type Mission } from '@/domain';
import { ContactRow } from '@/src/components/mission/ContactRow';
import { BottomSheet, IconTile, ListCard, ListRow, useDriverAction } from '@/src/components/ui';
import { useMissionDrafts } from '@/src/hooks/driver/useDraft';
import { useQueueCounts } from '@/src/hooks/driver/useQueueCounts';
import { setMissionStep } from '@/src/sync/actions';
import { MissionNotes } from '../directions/MissionNotes';
import { DispatchContact } from '../DispatchContact';
import { describeUnsentWork } from '../uploads/UploadsBanner';

interface MissionSheetProps {
  mission: Mission;
  step: number;
  onClose: () => void;
}

/** What the driver can need on any step. */
export function MissionSheet({ mission, step, onClose }: MissionSheetProps) {
  const navigation = useNavigation();
  const runAction = useDriverAction();
  const queueCounts = useQueueCounts();
  const { id: missionId, pickup, drop, reference, clientReference } = mission;
  const hasExpenseDraft = useMissionDrafts(missionId, 'expense').length > 0;
  const hasProblemDraft = useMissionDrafts(missionId, 'problem').length > 0;
  const isInspecting = step === STEPS.departureInspection || step === STEPS.arrivalInspection;

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <BottomSheet
      title={getRouteName(mission)}
      subtitle={[reference, clientReference, getVehicleName(mission.vehicle)]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          title="Expenses"
          subtitle={hasExpenseDraft ? 'Draft, not saved yet' : undefined}
          subtitleColor="warning"
          leading={<IconTile icon="receipt-outline" />}
          onPress={() => closeAndRun(() => navigation.navigate('Expenses', { missionId }))}
        />
        <ListRow
          title="Report a problem"
          subtitle={hasProblemDraft ? 'Draft, not sent yet' : undefined}
          subtitleColor="warning"
          leading={<IconTile icon="warning-outline" color="warning" />}
          onPress={() => closeAndRun(() => navigation.navigate('ReportProblem', { missionId }))}
        />
        {queueCounts.itemCount > 0 && (
          <ListRow
            title={describeUnsentWork(queueCounts)}
            leading={<IconTile icon="cloud-upload-outline" />}
            onPress={() => closeAndRun(() => navigation.navigate('Uploads'))}
          />
        )}
        {isInspecting && (
          <ListRow
            title="Back to navigation"
            leading={<IconTile icon="navigate-outline" />}
            onPress={() => closeAndRun(() => runAction(setMissionStep(missionId, step - 1)))}
          />
        )}
      </ListCard>
      <ListCard>
        {mission.notes !== '' && <MissionNotes notes={mission.notes} />}
        <ContactRow
          name={pickup.contactName}
          description={`Pickup · ${getFullAddress(pickup)}`}
          phone={pickup.contactPhone}
        />
        <ContactRow
          name={drop.contactName}
          description={`Drop-off · ${getFullAddress(drop)}`}
          phone={drop.contactPhone}
        />
        <DispatchContact mission={mission} />
      </ListCard>
    </BottomSheet>
  );
}

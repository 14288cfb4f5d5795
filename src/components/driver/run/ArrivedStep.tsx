import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { findArrival, getInspectionId, isSamePlace, STEPS, type MissionEventOf } from '@/domain';
import { ActionBar, Button, Divider, ScreenBody, useDriverAction } from '@/src/components/ui';
import { setMissionStep } from '@/src/sync/actions';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { DestinationMap } from '../directions/DestinationMap';
import { HandoffButtons } from '../directions/HandoffButtons';
import { MissionNotes } from '../directions/MissionNotes';
import { StopContact, StopHeading } from '../directions/StopDetails';
import { hasMissionAlerts } from './MissionAlerts';
import { WaitingTimer } from './WaitingTimer';

type Arrival = MissionEventOf<'arrived'>;

/** Returns the arrival at the stop of `step`, unless the stop or the assignment has changed since. */
export function findStepArrival(
  { mission, records }: DriverMission,
  step: number,
): Arrival | undefined {
  if (step !== STEPS.pickupNavigation && step !== STEPS.dropNavigation) return undefined;
  const stopKind = step === STEPS.pickupNavigation ? 'pickup' : 'drop';
  const arrival = findArrival(records.events, stopKind, mission.driverId);
  if (!arrival) return undefined;

  const isReassigned = mission.statusHistory.some(
    ({ action, recordedAt }) =>
      (action === 'assign' || action === 'reassign') && recordedAt > arrival.recordedAt,
  );
  const isMoved = records.events
    .flatMap((event) =>
      event.type === 'request_edited' && event.recordedAt > arrival.recordedAt ? event.changes : [],
    )
    .some(
      (change) => change.field === stopKind && !isSamePlace(change.previousValue, change.newValue),
    );
  return isReassigned || isMoved ? undefined : arrival;
}

interface ArrivedStepProps {
  driverMission: DriverMission;
  arrival: Arrival;
}

/** The second half of a navigation step: the driver is at the stop, and may have to wait. */
export function ArrivedStep({ driverMission, arrival }: ArrivedStepProps) {
  const { mission, price, records } = driverMission;
  const navigation = useNavigation();
  const runAction = useDriverAction();
  const { stopKind, actorId } = arrival;
  const inspectionKind = stopKind === 'pickup' ? 'departure' : 'arrival';
  const inspectionId = getInspectionId(mission.id, inspectionKind, actorId);
  const photoTimes = records.photos
    .filter((photo) => photo.inspectionId === inspectionId)
    .map((photo) => photo.takenAt);
  // An alert takes the map's space, so that the timer stays in the viewport.
  const hasMap = !hasMissionAlerts(driverMission);

  return (
    <ScreenBody
      footer={
        <ActionBar>
          <Button
            label={photoTimes.length > 0 ? 'Continue inspection' : 'Start inspection'}
            icon="camera"
            onPress={() =>
              runAction(setMissionStep(mission.id, STEPS[`${inspectionKind}Inspection`]))
            }
          />
        </ActionBar>
      }
    >
      <View className="overflow-hidden rounded-card border border-border bg-card">
        {hasMap && (
          <View className="h-32 overflow-hidden bg-field">
            <DestinationMap kind={stopKind} place={mission[stopKind]} hasArrived />
          </View>
        )}
        <View className="px-4">
          <View className="py-3">
            <StopHeading mission={mission} kind={stopKind} />
          </View>
          <Divider />
          <StopContact mission={mission} kind={stopKind} />
          {mission.notes !== '' && (
            <>
              <Divider />
              <MissionNotes notes={mission.notes} />
            </>
          )}
        </View>
      </View>
      <WaitingTimer
        mission={mission}
        price={price}
        arrival={arrival}
        endedAt={photoTimes.length > 0 ? Math.min(...photoTimes) : null}
      />
      <View>
        <Button
          label="Report a problem"
          icon="flag-outline"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('ReportProblem', { missionId: mission.id })}
        />
        <HandoffButtons place={mission[stopKind]} />
      </View>
    </ScreenBody>
  );
}

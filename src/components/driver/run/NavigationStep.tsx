import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { STEPS, type StopKind, type TrackingStatus } from '@/domain';
import {
  ActionBar,
  Button,
  IconButton,
  ListCard,
  Notice,
  ScreenBody,
  useDriverAction,
} from '@/src/components/ui';
import { useIsShortWindow } from '@/src/hooks/driver/useIsShortWindow';
import { usePositionWatch } from '@/src/hooks/driver/usePositionWatch';
import { useAppSelector } from '@/src/hooks/useStore';
import { reportArrival, setMissionStep } from '@/src/sync/actions';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { selectMissionIdToTrack } from '@/src/tracking/selectMissionIdToTrack';
import { DestinationMap } from '../directions/DestinationMap';
import { HandoffButtons } from '../directions/HandoffButtons';
import { LocationNotice } from '../directions/LocationNotice';
import { MissionNotes } from '../directions/MissionNotes';
import { StopContact, StopHeading } from '../directions/StopDetails';
import { hasMissionAlerts } from './MissionAlerts';

const DESTINATIONS = {
  pickup: { step: STEPS.pickupNavigation, arrivalLabel: 'I’m at the pickup' },
  drop: { step: STEPS.dropNavigation, arrivalLabel: 'I’m at the drop-off' },
};

/** Android cannot finish `starting` in the background, so a hand-off to another app waits for it. */
function useTrackingStatus(missionId: string): TrackingStatus | 'starting' {
  return useAppSelector((state) => {
    if (selectMissionIdToTrack(state) !== missionId) return 'off';
    const { target } = state.tracking;
    return target?.missionId === missionId ? target.trackingStatus : 'starting';
  });
}

interface NavigationStepProps {
  driverMission: DriverMission;
  kind: StopKind;
}

export function NavigationStep({ driverMission, kind }: NavigationStepProps) {
  const { mission } = driverMission;
  const navigation = useNavigation();
  const runAction = useDriverAction();
  const trackingStatus = useTrackingStatus(mission.id);
  const { step, arrivalLabel } = DESTINATIONS[kind];
  // For the map, and for the position that the arrival records.
  usePositionWatch();
  const isShortWindow = useIsShortWindow();
  // A short window cannot hold an alert, the map and the address.
  const hasMap = !(isShortWindow && hasMissionAlerts(driverMission));

  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <ActionBar>
          <HandoffButtons
            place={mission[kind]}
            isDisabled={trackingStatus === 'starting'}
            onHandoff={() => runAction(setMissionStep(mission.id, step))}
          />
          <Button label={arrivalLabel} onPress={() => runAction(reportArrival(mission.id, kind))} />
        </ActionBar>
      }
    >
      {hasMap && (
        <View className="-mb-7 min-h-44 flex-1 overflow-hidden">
          <DestinationMap kind={kind} place={mission[kind]} />
          <View className="absolute bottom-10 right-4">
            <IconButton
              icon="receipt-outline"
              label="Open expenses"
              onPress={() => navigation.navigate('Expenses', { missionId: mission.id })}
            />
          </View>
        </View>
      )}
      <View
        className={`shrink overflow-hidden rounded-t-sheet border border-b-0 border-border bg-sheet ${hasMap ? '' : 'grow'}`}
      >
        <ScrollView contentContainerClassName="gap-3 p-4">
          <StopHeading mission={mission} kind={kind} />
          {mission.status === 'in_transit' && trackingStatus === 'off' && (
            <Notice
              color="warning"
              icon="location"
              title="This mission isn’t being tracked"
              message="Only one mission is tracked at a time, and you started another one later."
            />
          )}
          <LocationNotice isBackgroundNeeded={kind === 'drop'} />
          <ListCard>
            <StopContact mission={mission} kind={kind} />
            {mission.notes !== '' && <MissionNotes notes={mission.notes} />}
          </ListCard>
        </ScrollView>
      </View>
    </ScreenBody>
  );
}

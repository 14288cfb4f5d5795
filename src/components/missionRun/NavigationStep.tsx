import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { STEPS, type Mission, type StopKind } from '../../../domain';
import { useTrackingStatus } from '../../hooks/driver/useTrackingStatus';
import { setMissionStep } from '../../sync/actions';
import { DestinationMap } from '../directions/DestinationMap';
import { HandoffButtons } from '../directions/HandoffButtons';
import { LocationNotice } from '../directions/LocationNotice';
import { StopDetails } from '../directions/StopDetails';
import { useDriverAction } from '../driver/useDriverAction';
import { ActionBar, Button, IconButton, Notice, ScreenBody } from '../ui';
import { ActiveStepOnly } from './ActiveStepOnly';

const DESTINATIONS = {
  pickup: { step: STEPS.pickupNavigation, arrivalLabel: 'I’m at the pickup' },
  drop: { step: STEPS.dropNavigation, arrivalLabel: 'I’m at the drop-off' },
};

export function NavigationStep({ mission, kind }: { mission: Mission; kind: StopKind }) {
  'use memo';
  const navigation = useNavigation();
  const runAction = useDriverAction();
  const trackingStatus = useTrackingStatus(mission.id);
  const { step, arrivalLabel } = DESTINATIONS[kind];
  // Disabling the hidden drop step's buttons early saves a re-render when the transfer starts.
  const isBeforeStart = kind === 'drop' && mission.status !== 'in_transit';
  const isHandoffDisabled = isBeforeStart || trackingStatus === 'starting';

  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <ActionBar>
          <HandoffButtons
            place={mission[kind]}
            isDisabled={isHandoffDisabled}
            onHandoff={() => runAction(setMissionStep(mission.id, step))}
          />
          <Button
            label={arrivalLabel}
            onPress={() => runAction(setMissionStep(mission.id, step + 1))}
          />
        </ActionBar>
      }
    >
      <View className="-mb-7 min-h-44 flex-1 overflow-hidden">
        <ActiveStepOnly>
          <DestinationMap kind={kind} place={mission[kind]} />
        </ActiveStepOnly>
        <View className="absolute bottom-10 right-4">
          <IconButton
            icon="receipt-outline"
            label="Open expenses"
            onPress={() => navigation.navigate('Expenses', { missionId: mission.id })}
          />
        </View>
      </View>
      <View className="shrink overflow-hidden rounded-t-sheet border border-b-0 border-border bg-sheet">
        <ScrollView contentContainerClassName="gap-3 p-4">
          {mission.status === 'in_transit' && trackingStatus === 'off' && (
            <Notice
              color="warning"
              icon="location"
              title="This mission isn’t being tracked"
              message="Only one mission is tracked at a time, and you started another one later."
            />
          )}
          <LocationNotice isBackgroundNeeded={kind === 'drop'} />
          <StopDetails mission={mission} kind={kind} />
        </ScrollView>
      </View>
    </ScreenBody>
  );
}

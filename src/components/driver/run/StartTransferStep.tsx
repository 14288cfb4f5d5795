import { View } from 'react-native';
import { getRouteName, type Mission, type MissionRecords } from '@/domain';
import { RouteMap } from '@/src/components/mission/map/RouteMap';
import {
  ActionBar,
  Button,
  ScreenBody,
  Text,
  useAction,
  useDriverAction,
  useOverlays,
} from '@/src/components/ui';
import { useMissionDrafts } from '@/src/hooks/driver/useDraft';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';
import { useAppSelector } from '@/src/hooks/useStore';
import { transitionMission } from '@/src/sync/actions';
import { selectTrackedMission } from '@/src/tracking/selectMissionIdToTrack';
import { LocationNotice } from '../directions/LocationNotice';
import { StopHeading } from '../directions/StopDetails';
import { PickupSignatureCard } from '../handover/PickupSignatureCard';
import { UploadsBanner } from '../uploads/UploadsBanner';
import { useLocationPermission } from '../useLocationPermission';

/** Asks for the location permissions, then starts the transfer whatever the answers. */
function useStartTransfer(missionId: string) {
  const { confirm } = useOverlays();
  const runAction = useDriverAction();
  const { permission, requestBackgroundPermission, requestForegroundPermission } =
    useLocationPermission();
  const { notifications } = useServices();
  const missionInTransit = useAppSelector(selectTrackedMission);
  const hasSignatureDraft = useMissionDrafts(missionId, 'signature/releaser').length > 0;

  async function confirmSignatureDraft(): Promise<boolean> {
    if (!hasSignatureDraft) return true;
    return confirm({
      title: 'The pickup signature isn’t finished',
      message: 'What they entered, with any remarks, is left out unless they sign first.',
      confirmLabel: 'Start without it',
      cancelLabel: 'Not yet',
    });
  }

  async function confirmTrackingSwitch(): Promise<boolean> {
    if (!missionInTransit) return true;
    return confirm({
      title: `${missionInTransit.reference} is still in transit`,
      message: `Only one mission is tracked at a time. Starting this one pauses tracking for ${getRouteName(missionInTransit)}.`,
      confirmLabel: 'Start anyway',
    });
  }

  async function requestMissingPermissions() {
    const { foreground, background } =
      permission && permission.foreground !== 'undetermined'
        ? permission
        : await requestForegroundPermission();
    if (foreground !== 'granted') return;
    if (background === 'undetermined') await requestBackgroundPermission();
    // Android 13 hides the tracking notification without this permission.
    await notifications.requestPermission();
  }

  return useAction(async () => {
    if (!(await confirmSignatureDraft()) || !(await confirmTrackingSwitch())) return;
    await requestMissingPermissions();
    runAction(transitionMission(missionId, 'start'));
  });
}

export function StartTransferStep({
  mission,
  records,
}: {
  mission: Mission;
  records: MissionRecords;
}) {
  const { permission } = useLocationPermission();
  const startTransfer = useStartTransfer(mission.id);
  const now = useNow();

  return (
    <ScreenBody
      footer={
        <ActionBar>
          <Button label="Start transfer" icon="navigate" onPress={startTransfer.run} />
        </ActionBar>
      }
    >
      <View className="gap-1">
        <Text variant="title" role="heading">
          Ready to drive
        </Text>
        <Text
          variant="label"
          color="textSecondary"
        >{`${mission.clientOrgName} and dispatch see your position until you finish the arrival inspection.`}</Text>
      </View>
      <PickupSignatureCard mission={mission} records={records} />
      {/* Starting asks for a permission that is still undetermined, so only a denial is a warning. */}
      <LocationNotice isBackgroundNeeded={permission?.background === 'denied'} />
      <View className="grow overflow-hidden rounded-card border border-border bg-card">
        <View className="px-4 py-3">
          <StopHeading mission={mission} kind="drop" />
        </View>
        <View className="min-h-32 grow overflow-hidden bg-field">
          <RouteMap mission={mission} tracks={[]} now={now} />
        </View>
      </View>
      <UploadsBanner />
    </ScreenBody>
  );
}

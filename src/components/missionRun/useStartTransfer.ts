import { getRouteName } from '../../../domain';
import { useLocationPermission } from '../../hooks/driver/useLocationPermission';
import { useAppSelector } from '../../hooks/useStore';
import { transitionMission } from '../../sync/actions';
import { selectTrackedMission } from '../../tracking/selectMissionIdToTrack';
import { useDriverAction } from '../driver/useDriverAction';
import { useAction, useOverlays } from '../ui';

/** Asks for the location permissions, then starts the transfer whatever the answers. */
export function useStartTransfer(missionId: string) {
  const { confirm } = useOverlays();
  const runAction = useDriverAction();
  const { permission, requestPermission } = useLocationPermission();
  const missionInTransit = useAppSelector(selectTrackedMission);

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
        : await requestPermission('foreground');
    if (foreground !== 'granted' || background !== 'undetermined') return;

    const shouldPrompt = await confirm({
      title: 'Keep tracking behind other apps?',
      message:
        'Allow location all the time, so the client can follow the vehicle while you use Google Maps or Waze. Tracking stops at delivery.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (shouldPrompt) await requestPermission('background');
  }

  return useAction(async () => {
    if (!(await confirmTrackingSwitch())) return;
    await requestMissingPermissions();
    runAction(transitionMission(missionId, 'start'));
  });
}

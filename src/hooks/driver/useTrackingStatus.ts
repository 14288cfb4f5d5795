import type { TrackingStatus } from '../../../domain';
import { selectMissionIdToTrack } from '../../tracking/selectMissionIdToTrack';
import { useAppSelector } from '../useStore';

/** Android cannot finish `starting` in the background, so a hand-off to another app waits for it. */
export function useTrackingStatus(missionId: string): TrackingStatus | 'starting' {
  return useAppSelector((state) => {
    if (selectMissionIdToTrack(state) !== missionId) return 'off';
    const { target } = state.tracking;
    return target?.missionId === missionId ? target.trackingStatus : 'starting';
  });
}

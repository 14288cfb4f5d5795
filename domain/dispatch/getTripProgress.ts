import type { Mission } from '../missions/mission';
import type { MissionProgress, Position } from '../tracking/trackPoint';
import { estimateRoadKm } from './roadEstimate';

export interface TripProgress {
  position: Position;
  drivenMeters: number;
  /** An estimate: there is no routing service. */
  remainingMeters: number;
  completedFraction: number;
}

/** Combines the tracks of all of the mission's drivers. Returns `null` until one has a position. */
export function getTripProgress(
  mission: Pick<Mission, 'drop'>,
  tracks: readonly MissionProgress[],
): TripProgress | null {
  const position = tracks
    .flatMap((track) => track.lastPoint ?? [])
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .at(-1);
  if (!position) return null;

  const drivenMeters = tracks.reduce((total, track) => total + track.distanceMeters, 0);
  const remainingMeters = estimateRoadKm(position, mission.drop) * 1000;
  const completedFraction =
    remainingMeters === 0 ? 1 : drivenMeters / (drivenMeters + remainingMeters);
  return { position, drivenMeters, remainingMeters, completedFraction };
}

import { getStatusTime, type Mission } from '../missions/mission';
import {
  getPositionTime,
  isPositionStale,
  type MissionProgress,
  type Position,
} from '../tracking/trackPoint';
import { estimateRoadKm } from './roadEstimate';

export interface TripProgress {
  position: Position;
  /** When `position` was recorded, by the server's clock. */
  positionTime: number;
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
  const latest = tracks
    .map((track) => ({ position: track.lastPoint, positionTime: getPositionTime(track) ?? 0 }))
    .sort((first, second) => first.positionTime - second.positionTime)
    .at(-1);
  if (!latest?.position) return null;

  const { position, positionTime } = latest;
  const drivenMeters = tracks.reduce((total, track) => total + track.distanceMeters, 0);
  const remainingMeters = estimateRoadKm(position, mission.drop) * 1000;
  const completedFraction =
    remainingMeters === 0 ? 1 : drivenMeters / (drivenMeters + remainingMeters);
  return { position, positionTime, drivenMeters, remainingMeters, completedFraction };
}

export function isTrackingUnavailable(
  mission: Mission,
  tracks: readonly MissionProgress[],
): boolean {
  return tracks.some(
    ({ ownerId, trackingStatus }) =>
      ownerId === mission.driverId && trackingStatus === 'unavailable',
  );
}

/**
 * Returns the time since which a mission in transit has had no live position, or `null` while it
 * has one. `tracks` are the mission's own, and `now` is the server's time.
 */
export function getStaleTime(
  mission: Mission,
  tracks: readonly MissionProgress[],
  now: number,
): number | null {
  // Every started mission has a progress document, so none means that it has not loaded yet.
  if (mission.status !== 'in_transit' || tracks.length === 0) return null;
  const lastTime =
    getTripProgress(mission, tracks)?.positionTime ??
    getStatusTime(mission, 'in_transit') ??
    mission.updatedAt;
  return isPositionStale(lastTime, now) || isTrackingUnavailable(mission, tracks) ? lastTime : null;
}

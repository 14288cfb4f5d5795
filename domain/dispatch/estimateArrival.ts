import { MINUTE_MS } from '../common';
import { isStatusContradicted } from '../missions/custody';
import { getStatusTime, type Mission } from '../missions/mission';
import { hasStatus } from '../missions/missionStatus';
import { getOpenProblems } from '../missions/problem';
import type { MissionProgress } from '../tracking/trackPoint';
import { getStaleTime, getTripProgress } from './getTripProgress';
import { estimateDrivingMs } from './roadEstimate';

/** Added to the actual and the typical duration, so that a trip's first minutes weigh little. */
const PACE_SMOOTHING_MS = 30 * MINUTE_MS;
const MIN_PACE_RATIO = 0.8;
/** Limits the effect of a long stop, which delays the arrival but does not lower the later speed. */
const MAX_PACE_RATIO = 1.3;

const RISK_MARGIN_MS = 10 * MINUTE_MS;

export interface ArrivalEstimate {
  arrivalAt: number;
  /** True if `arrivalAt` is after the deadline, or less than `RISK_MARGIN_MS` before it. */
  isAtRisk: boolean;
  isStale: boolean;
}

/** True from a breakdown or an accident after pickup, until a dispatcher marks it as handled. */
export function isVehicleImmobile(mission: Mission): boolean {
  const problems = hasStatus(mission, ['picked_up', 'in_transit']) ? getOpenProblems(mission) : [];
  return problems.some(({ problemType }) => ['breakdown', 'accident'].includes(problemType));
}

/** Returns how much longer than typical the trip has taken so far. */
function getPaceRatio(drivenMeters: number, elapsedMs: number): number {
  const ratio =
    (elapsedMs + PACE_SMOOTHING_MS) / (estimateDrivingMs(drivenMeters / 1000) + PACE_SMOOTHING_MS);
  return Math.min(Math.max(ratio, MIN_PACE_RATIO), MAX_PACE_RATIO);
}

/**
 * Assumes that the vehicle has kept moving since its last position. Returns `null` unless the
 * mission is in transit with a position, and once the estimate from a stale position has passed.
 */
export function estimateArrival(
  mission: Mission,
  tracks: readonly MissionProgress[],
  now: number,
): ArrivalEstimate | null {
  const progress = getTripProgress(mission, tracks);
  if (mission.status !== 'in_transit' || !progress) return null;
  if (isStatusContradicted(mission) || isVehicleImmobile(mission)) return null;

  const { recordedAt } = progress.position;
  const elapsedMs = recordedAt - (getStatusTime(mission, 'in_transit') ?? recordedAt);
  const paceRatio = getPaceRatio(progress.drivenMeters, elapsedMs);
  const projectedAt =
    progress.positionTime + estimateDrivingMs(progress.remainingMeters / 1000) * paceRatio;
  const isStale = getStaleTime(mission, tracks, now) !== null;
  if (isStale && projectedAt < now) return null;

  const arrivalAt = Math.round(Math.max(projectedAt, now));
  return { arrivalAt, isAtRisk: arrivalAt > mission.deadline - RISK_MARGIN_MS, isStale };
}

import { MINUTE_MS } from '../common';
import { getStatusTime, type Mission } from '../missions/mission';
import type { TrackPoint } from './trackPoint';

/** Tracking records a point every 30 s, so a point further away than this marks a gap. */
const MAX_POINT_OFFSET_MS = MINUTE_MS;

/** The recorded points on each side of the time in question. */
export interface AdjacentPoints {
  previousPoint: TrackPoint | undefined;
  nextPoint: TrackPoint | undefined;
}

export type Whereabouts =
  | { kind: 'never_collected' }
  | { kind: 'before_pickup'; pickedUpAt: number }
  | { kind: 'after_handover'; handedOverAt: number }
  | { kind: 'tracked'; driverName: string | null; point: TrackPoint }
  | ({ kind: 'untracked'; driverName: string | null } & AdjacentPoints);

/** Every driver who records a track has made at least one transition, or is the current driver. */
function findDriverName(mission: Mission, driverId: string): string | null {
  if (driverId === mission.driverId) return mission.driverName;
  return mission.statusHistory.find(({ actorId }) => actorId === driverId)?.actorName ?? null;
}

function findNearPoint({ previousPoint, nextPoint }: AdjacentPoints, time: number) {
  const getOffsetMs = (point: TrackPoint) => Math.abs(point.recordedAt - time);
  return [previousPoint, nextPoint]
    .flatMap((point) => (point && getOffsetMs(point) <= MAX_POINT_OFFSET_MS ? point : []))
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second))[0];
}

/**
 * Returns where the vehicle of an ended `mission` was at `time`, and who had it. A recorded point
 * outranks the history, because a driver who was replaced while offline may have kept driving.
 */
export function getWhereabouts(
  mission: Mission,
  points: AdjacentPoints,
  time: number,
): Whereabouts {
  const point = findNearPoint(points, time);
  if (point) return { kind: 'tracked', driverName: findDriverName(mission, point.ownerId), point };

  const { previousPoint, nextPoint } = points;
  if (previousPoint && previousPoint.ownerId === nextPoint?.ownerId) {
    const driverName = findDriverName(mission, previousPoint.ownerId);
    return { kind: 'untracked', driverName, ...points };
  }

  const pickedUpAt = getStatusTime(mission, 'picked_up');
  if (pickedUpAt === null) return { kind: 'never_collected' };
  if (time < pickedUpAt) return { kind: 'before_pickup', pickedUpAt };
  const handedOverAt = getStatusTime(mission, 'delivered') ?? mission.endedAt;
  if (handedOverAt !== null && time > handedOverAt) return { kind: 'after_handover', handedOverAt };

  const lastChange = mission.statusHistory.findLast(({ occurredAt }) => occurredAt <= time);
  return { kind: 'untracked', driverName: lastChange?.driverName ?? null, ...points };
}

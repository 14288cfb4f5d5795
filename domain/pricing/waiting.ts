import { MINUTE_MS } from '../common';
import { getInspectionId } from '../inspections/inspection';
import type { Photo } from '../inspections/photo';
import type { Mission } from '../missions/mission';
import { findArrival } from '../missions/missionEvent';
import type { MissionRecords } from '../missions/missionRecords';
import type { StopKind } from '../places/place';
import type { WaitingRate } from './rateCard';

const INSPECTION_KINDS = { pickup: 'departure', drop: 'arrival' } as const;

/** A drop-off has no earliest time, so waiting there starts on arrival. */
export function getWaitingStart(
  mission: Pick<Mission, 'earliestPickup'>,
  stopKind: StopKind,
  arrivedAt: number,
): number {
  return stopKind === 'pickup' ? Math.max(arrivedAt, mission.earliestPickup) : arrivedAt;
}

/** Counts the whole minutes of `durationMs` beyond the grace period. */
export function getPaidWaitingMinutes(durationMs: number, rate: WaitingRate): number {
  return Math.max(0, Math.floor(durationMs / MINUTE_MS) - rate.graceMinutes);
}

export function getWaitingCents(paidMinutes: number, rate: WaitingRate): number {
  return Math.round((paidMinutes * rate.waitingPerHourCents) / 60);
}

export interface WaitingPeriod {
  driverId: string;
  durationMs: number;
}

/** Returns the time of the first photo of the driver's inspection at the stop, if there is one. */
function getWaitingEnd(
  mission: Mission,
  photos: readonly Photo[],
  stopKind: StopKind,
  driverId: string,
): number | null {
  const inspectionId = getInspectionId(mission.id, INSPECTION_KINDS[stopKind], driverId);
  const photoTimes = photos
    .filter((photo) => photo.inspectionId === inspectionId)
    .map((photo) => photo.takenAt);
  if (photoTimes.length > 0) return Math.min(...photoTimes);

  // On a wasted trip, the driver waited until dispatch ended it, which may be recorded days later.
  const isWastedTrip = mission.closure?.outcome === 'wasted_trip' && driverId === mission.driverId;
  return isWastedTrip ? Math.min(mission.endedAt ?? Infinity, mission.deadline) : null;
}

/** Returns one period for each stop at which a driver reported an arrival, if it has ended. */
export function listWaitingPeriods(
  mission: Mission,
  { events, photos }: Pick<MissionRecords, 'events' | 'photos'>,
): WaitingPeriod[] {
  return mission.driverIds.flatMap((driverId) =>
    (['pickup', 'drop'] as const).flatMap((stopKind) => {
      const arrival = findArrival(events, stopKind, driverId);
      const endTime = getWaitingEnd(mission, photos, stopKind, driverId);
      if (!arrival || endTime === null) return [];
      return {
        driverId,
        durationMs: endTime - getWaitingStart(mission, stopKind, arrival.occurredAt),
      };
    }),
  );
}

/** Each period has its own grace period. */
export function getWaitingTotal(periods: readonly WaitingPeriod[], rate: WaitingRate) {
  const waitingMinutes = periods.reduce(
    (total, { durationMs }) => total + getPaidWaitingMinutes(durationMs, rate),
    0,
  );
  return { waitingMinutes, amountCents: getWaitingCents(waitingMinutes, rate) };
}

/** The id of a mission's waiting amount, in `clientCharges` and in `missionPrices`. */
export function getWaitingId(missionId: string): string {
  return `${missionId}_waiting`;
}

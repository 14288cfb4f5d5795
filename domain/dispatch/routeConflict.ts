import { HOUR_MS } from '../common';
import type { Mission } from '../missions/mission';
import type { DriverDay, Unavailability } from './driverDay';
import { estimateRoadKm } from './roadEstimate';
import { estimateEmptyTravelMs, scheduleTrips, type ScheduledTrip } from './schedule';

/** Travel and handovers, without waiting. A single trip may be longer. */
export const MAX_WORK_MS = 12 * HOUR_MS;

export type RouteConflict =
  | { type: Unavailability | 'declined' | 'too_late' | 'too_long' }
  /** `trip` is work that the driver already has. */
  | { type: 'clash'; trip: ScheduledTrip };

function hasDeclined(driverId: string, mission: Mission): boolean {
  return mission.statusHistory.some(
    ({ action, actorId }) => action === 'decline' && actorId === driverId,
  );
}

/** Checks what rules a driver out for `mission`, whatever the order of their day. */
export function findDriverConflict(driverDay: DriverDay, mission: Mission): RouteConflict | null {
  if (driverDay.unavailability) return { type: driverDay.unavailability };
  return hasDeclined(driverDay.driverId, mission) ? { type: 'declined' } : null;
}

/** A mission that the driver already has may be late, but no later than it already is. */
function findTripConflict(driverDay: DriverDay, { mission, startAt, endAt }: ScheduledTrip) {
  const { plannedTrips, day, nextAbsence } = driverDay;
  const trip = plannedTrips.find((plannedTrip) => plannedTrip.mission === mission);
  if (trip) {
    if (endAt <= trip.endAt) return null;
    const isOnTime = endAt <= Math.min(mission.deadline, nextAbsence?.startAt ?? Infinity);
    return isOnTime ? null : ({ type: 'clash', trip } as const);
  }
  if (endAt > mission.deadline || startAt >= day.endAt) return { type: 'too_late' } as const;
  if (nextAbsence && endAt > nextAbsence.startAt) return { type: nextAbsence.reason };
  return findDriverConflict(driverDay, mission);
}

/**
 * Returns why the driver cannot do `missions` in this order, or `null`. `missions` holds the
 * driver's own `plannedTrips` and the new work.
 */
export function findRouteConflict(
  driverDay: DriverDay,
  missions: readonly Mission[],
  estimateKm = estimateRoadKm,
): RouteConflict | null {
  const { origin, fixedTrips, plannedTrips, nextTrip, day } = driverDay;
  const trips = scheduleTrips(origin, missions, estimateKm);
  const lastTrip = trips.at(-1);
  if (!lastTrip || trips.length === plannedTrips.length) return null;

  for (const trip of trips) {
    const conflict = findTripConflict(driverDay, trip);
    if (conflict) return conflict;
  }
  if (nextTrip) {
    const emptyKm = estimateKm(lastTrip.mission.drop, nextTrip.mission.pickup);
    const arrivalAt = lastTrip.endAt + estimateEmptyTravelMs(emptyKm);
    if (arrivalAt > nextTrip.startAt) return { type: 'clash', trip: nextTrip };
  }
  const dayTrips = [...fixedTrips, ...trips];
  const workMs = dayTrips.reduce(
    (total, { departAt, endAt }) => total + endAt - Math.max(departAt, day.startAt),
    0,
  );
  return dayTrips.length > 1 && workMs > MAX_WORK_MS ? { type: 'too_long' } : null;
}

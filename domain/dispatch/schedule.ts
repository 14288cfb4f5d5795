import { HOUR_MS, MINUTE_MS } from '../common';
import type { Mission } from '../missions/mission';
import type { Coordinates } from '../places/coordinates';
import { estimateDrivingMs, estimateRoadKm } from './roadEstimate';

/** The two inspections and the signatures. */
export const HANDOVER_MS = 30 * MINUTE_MS;

/** Without a car, a driver travels by train or gets a lift, which is slower than driving. */
const EMPTY_TRAVEL_TIME_RATIO = 1.25;

/** Assumed for a driver without a home town, so that an unknown distance is not the shortest. */
const UNKNOWN_DISTANCE_KM = 50;

/** Weighs one hour of lateness against empty distance, when ordering one driver's missions. */
const KM_PER_LATE_HOUR = 100_000;

export type EstimateKm = typeof estimateRoadKm;

/** Where and when a driver is free to leave for a pickup. */
export interface Origin {
  position: Coordinates | null;
  freeAt: number;
}

export interface ScheduledTrip {
  mission: Mission;
  /** The distance to the pickup without a car. It starts at `departAt`. */
  emptyKm: number;
  departAt: number;
  startAt: number;
  endAt: number;
}

/** Returns `estimateRoadKm`, memoized by the identity of its arguments. */
export function createDistanceCache(): EstimateKm {
  const distances = new Map<Coordinates, Map<Coordinates, number>>();
  return (from, to) => {
    let row = distances.get(from);
    if (!row) distances.set(from, (row = new Map<Coordinates, number>()));
    let distanceKm = row.get(to);
    if (distanceKm === undefined) row.set(to, (distanceKm = estimateRoadKm(from, to)));
    return distanceKm;
  };
}

export function estimateEmptyTravelMs(emptyKm: number): number {
  return estimateDrivingMs(emptyKm) * EMPTY_TRAVEL_TIME_RATIO;
}

export function estimateMissionMs({ pickup, drop }: Mission, estimateKm = estimateRoadKm): number {
  return estimateDrivingMs(estimateKm(pickup, drop)) + HANDOVER_MS;
}

export function estimateEmptyKm(
  from: Coordinates | null,
  { pickup }: Mission,
  estimateKm: EstimateKm,
) {
  return from ? estimateKm(from, pickup) : UNKNOWN_DISTANCE_KM;
}

/** Sums the distances to each pickup. The way home after the last drop-off is not counted. */
export function sumEmptyKm(
  origin: Origin,
  missions: readonly Mission[],
  estimateKm = estimateRoadKm,
): number {
  return missions.reduce(
    (total, mission, index) =>
      total + estimateEmptyKm(missions[index - 1]?.drop ?? origin.position, mission, estimateKm),
    0,
  );
}

/** Schedules `missions` in the given order, each as early as possible. */
export function scheduleTrips(
  origin: Origin,
  missions: readonly Mission[],
  estimateKm = estimateRoadKm,
): ScheduledTrip[] {
  let { position, freeAt } = origin;
  return missions.map((mission) => {
    const emptyKm = estimateEmptyKm(position, mission, estimateKm);
    const travelMs = estimateEmptyTravelMs(emptyKm);
    const startAt = Math.max(freeAt + travelMs, mission.earliestPickup);
    position = mission.drop;
    freeAt = startAt + estimateMissionMs(mission, estimateKm);
    return { mission, emptyKm, departAt: startAt - travelMs, startAt, endAt: freeAt };
  });
}

/** Returns `missions` with `mission` at each possible index. */
export function listInsertions(missions: readonly Mission[], mission: Mission): Mission[][] {
  return Array.from({ length: missions.length + 1 }, (_, index) => [
    ...missions.slice(0, index),
    mission,
    ...missions.slice(index),
  ]);
}

/** Returns the one of `orders` with the least lateness, and then the least empty distance. */
export function chooseOrder(origin: Origin, orders: Mission[][], estimateKm = estimateRoadKm) {
  const getTripCost = ({ mission, emptyKm, endAt }: ScheduledTrip) =>
    emptyKm + (Math.max(endAt - mission.deadline, 0) / HOUR_MS) * KM_PER_LATE_HOUR;
  const costs = orders.map((order) =>
    scheduleTrips(origin, order, estimateKm).reduce((total, trip) => total + getTripCost(trip), 0),
  );
  return orders[costs.indexOf(Math.min(...costs))] ?? [];
}

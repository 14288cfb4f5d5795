import { DAY_MS, HOUR_MS } from '../common';
import { getStatusTime, type Mission } from '../missions/mission';
import { hasStatus } from '../missions/missionStatus';
import type { Membership } from '../organizations/membership';
import type { Coordinates } from '../places/coordinates';
import {
  EMPTY_DRIVER_DETAILS,
  getAbsenceReason,
  type AbsenceReason,
  type DriverDetails,
  type DriverProfile,
} from './driverProfile';
import { isVehicleImmobile } from './estimateArrival';
import { estimateRoadKm } from './roadEstimate';
import {
  chooseOrder,
  createDistanceCache,
  estimateEmptyTravelMs,
  estimateMissionMs,
  HANDOVER_MS,
  listInsertions,
  scheduleTrips,
  type Origin,
  type ScheduledTrip,
} from './schedule';

/** A driver who cannot be home this long after midnight stays at the last drop-off. */
const OVERNIGHT_TRAVEL_MS = 6 * HOUR_MS;
/** How far ahead a driver with a broken-down car is unavailable. */
const STUCK_HORIZON_MS = DAY_MS;
/** How many following days a long trip is checked against. */
const LOOKAHEAD_DAY_COUNT = 7;
/** More missions than this cannot fit into one day in any order. */
const MAX_ORDERED_MISSION_COUNT = 16;

/** A calendar day in the dispatcher's time zone. `endAt` is the start of the next day. */
export interface PlanDay {
  date: string;
  startAt: number;
  endAt: number;
}

export type Unavailability = AbsenceReason | 'stuck';

export interface DriverDay {
  driver: Membership;
  driverId: string;
  details: DriverDetails;
  day: PlanDay;
  unavailability: Unavailability | null;
  /** The trips of this day that cannot move: ended, under way, or continued from an earlier day. */
  fixedTrips: ScheduledTrip[];
  /** The driver's position after `fixedTrips`. */
  origin: Origin & { isHome: boolean };
  /** The offered and accepted missions that start on this day, in their likeliest order. */
  plannedTrips: ScheduledTrip[];
  /** The first mission of a later day. */
  nextTrip: ScheduledTrip | undefined;
  nextAbsence: { startAt: number; reason: AbsenceReason } | undefined;
}

export interface DispatchState {
  drivers: readonly Membership[];
  profiles: readonly DriverProfile[];
  /** Every open mission, and those that ended on the day. */
  missions: readonly Mission[];
  now: number;
}

/** An overdue pickup belongs to the current day. */
export function getPickupTime(mission: Mission, now: number): number {
  return Math.max(mission.earliestPickup, now);
}

export function isInDay(timestamp: number, day: PlanDay): boolean {
  return timestamp >= day.startAt && timestamp < day.endAt;
}

function isUnstarted(mission: Mission): boolean {
  return hasStatus(mission, ['assigned', 'accepted']);
}

function toActualTrip(mission: Mission, now: number): ScheduledTrip {
  const startAt = getStatusTime(mission, 'picked_up') ?? Math.min(mission.earliestPickup, now);
  const estimatedEndAt = startAt + estimateMissionMs(mission);
  const endAt = hasStatus(mission, ['picked_up', 'in_transit'])
    ? Math.max(estimatedEndAt, now + HANDOVER_MS)
    : (getStatusTime(mission, 'delivered') ?? mission.endedAt ?? Math.min(estimatedEndAt, now));
  return { mission, emptyKm: 0, departAt: startAt, startAt, endAt };
}

/** A driver goes home overnight, unless it is too far. */
function getOrigin(
  home: Coordinates | null,
  trips: ScheduledTrip[],
  dayStartAt: number,
  now: number,
) {
  const earliestAt = Math.max(dayStartAt, now);
  const lastTrip = [...trips].sort((first, second) => first.endAt - second.endAt).at(-1);
  if (!lastTrip) return { position: home, freeAt: earliestAt, isHome: true };

  const { mission, endAt } = lastTrip;
  const position = mission.closure?.place ?? mission.drop;
  const homeAt = home ? endAt + estimateEmptyTravelMs(estimateRoadKm(position, home)) : Infinity;
  return endAt < dayStartAt && homeAt < dayStartAt + OVERNIGHT_TRAVEL_MS
    ? { position: home, freeAt: Math.max(homeAt, earliestAt), isHome: true }
    : { position, freeAt: Math.max(endAt, earliestAt), isHome: false };
}

/** No order is stored. A plan is offered in its order, so the order of assignment is a candidate. */
function orderMissions(origin: Origin, missions: Mission[]): Mission[] {
  if (missions.length > MAX_ORDERED_MISSION_COUNT) return missions;
  const getAssignedAt = (mission: Mission) => getStatusTime(mission, 'assigned') ?? 0;
  const assignmentOrder = [...missions].sort(
    (first, second) => getAssignedAt(first) - getAssignedAt(second),
  );
  const estimateKm = createDistanceCache();
  const insertionOrder = assignmentOrder.reduce<Mission[]>(
    (order, mission) => chooseOrder(origin, listInsertions(order, mission), estimateKm),
    [],
  );
  return chooseOrder(origin, [assignmentOrder, insertionOrder, missions], estimateKm);
}

function findNextAbsence(details: DriverDetails, day: PlanDay): DriverDay['nextAbsence'] {
  for (let offset = 0; offset < LOOKAHEAD_DAY_COUNT; offset++) {
    const date = new Date(Date.parse(day.date) + (offset + 1) * DAY_MS).toISOString().slice(0, 10);
    const reason = getAbsenceReason(details, date);
    if (reason) return { startAt: day.endAt + offset * DAY_MS, reason };
  }
  return undefined;
}

function buildSchedule(missions: Mission[], home: Coordinates | null, day: PlanDay, now: number) {
  const actualTrips = missions
    .filter((mission) => !isUnstarted(mission))
    .map((mission) => toActualTrip(mission, now));
  const unstarted = missions
    .filter(isUnstarted)
    .sort((first, second) => first.earliestPickup - second.earliestPickup);
  const earlier = unstarted.filter((mission) => getPickupTime(mission, now) < day.startAt);
  const current = unstarted.filter((mission) => isInDay(getPickupTime(mission, now), day));
  const next = unstarted.find((mission) => getPickupTime(mission, now) >= day.endAt);

  const earlierTrips = scheduleTrips(getOrigin(home, actualTrips, now - DAY_MS, now), earlier);
  const previousTrips = [...actualTrips, ...earlierTrips];
  const origin = getOrigin(home, previousTrips, day.startAt, now);
  const order = orderMissions(origin, current);
  return {
    fixedTrips: previousTrips.filter(
      ({ startAt, endAt }) => endAt > day.startAt && startAt < day.endAt,
    ),
    origin,
    plannedTrips: scheduleTrips(origin, order),
    nextTrip: next && scheduleTrips(origin, [...order, next]).at(-1),
  };
}

/** Returns what each driver does on `day`, and where and when they can take more work. */
export function buildDriverDays(state: DispatchState, day: PlanDay): DriverDay[] {
  const { drivers, profiles, missions, now } = state;
  return drivers.flatMap((driver) => {
    const driverId = driver.userId;
    if (driverId === null) return [];
    const details = profiles.find((each) => each.driverId === driverId) ?? EMPTY_DRIVER_DETAILS;
    const ownMissions = missions.filter(
      (mission) => mission.driverId === driverId && mission.status !== 'cancelled',
    );
    const isStuckOnDay =
      day.endAt > now &&
      day.startAt < now + STUCK_HORIZON_MS &&
      ownMissions.some(isVehicleImmobile);
    return {
      driver,
      driverId,
      details,
      day,
      unavailability: getAbsenceReason(details, day.date) ?? (isStuckOnDay ? 'stuck' : null),
      nextAbsence: findNextAbsence(details, day),
      ...buildSchedule(ownMissions, details.homeTown, day, now),
    };
  });
}

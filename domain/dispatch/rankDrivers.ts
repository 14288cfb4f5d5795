import type { Mission } from '../missions/mission';
import { hasStatus, STARTED_STATUSES } from '../missions/missionStatus';
import type { Coordinates } from '../places/coordinates';
import type { DriverDay } from './driverDay';
import { findDriverConflict, findRouteConflict, type RouteConflict } from './routeConflict';
import { chooseOrder, createDistanceCache, listInsertions, scheduleTrips } from './schedule';

/** One driver's work for a day: their `plannedTrips` and any new missions, in order. */
export interface Route {
  driverDay: DriverDay;
  missions: Mission[];
}

export interface DriverOption {
  /** The driver's route, including the mission to assign. */
  route: Route;
  /** The distance to the pickup from `start`. It is an assumption if `start` is `unknown`. */
  emptyKm: number;
  start: 'home' | 'drop_off' | 'unknown';
  freeAt: number;
  conflict: RouteConflict | null;
}

/** The least severe first. */
const CONFLICT_ORDER: (RouteConflict['type'] | undefined)[] = [
  undefined,
  'too_long',
  'too_late',
  'clash',
  'declined',
  'stuck',
  'day_off',
  'licence_expired',
];

/** Returns the route of the work that the driver already has. */
export function getCurrentRoute(driverDay: DriverDay): Route {
  return { driverDay, missions: driverDay.plannedTrips.map(({ mission }) => mission) };
}

/** Returns what is left of `mission` for a new driver: once started, it begins now, at the vehicle. */
export function getRemainingMission(
  mission: Mission,
  position: Coordinates | undefined,
  now: number,
): Mission {
  if (!hasStatus(mission, STARTED_STATUSES)) return mission;
  const { lat, lng } = mission.status === 'delivered' ? mission.drop : (position ?? mission.pickup);
  return { ...mission, pickup: { ...mission.pickup, lat, lng }, earliestPickup: now };
}

function getStartKind({ position, isHome }: DriverDay['origin']): DriverOption['start'] {
  if (!position) return 'unknown';
  return isHome ? 'home' : 'drop_off';
}

function getDriverOption({ driverDay, missions }: Route, mission: Mission): DriverOption {
  const { origin } = driverDay;
  const estimateKm = createDistanceCache();
  const orders = listInsertions(missions, mission);
  const validOrders = orders.filter((order) => !findRouteConflict(driverDay, order, estimateKm));
  const order = chooseOrder(origin, validOrders.length > 0 ? validOrders : orders, estimateKm);

  const trips = scheduleTrips(origin, order, estimateKm);
  const index = order.indexOf(mission);
  const previousTrip = trips[index - 1];
  return {
    route: { driverDay, missions: order },
    emptyKm: trips[index]?.emptyKm ?? 0,
    start: previousTrip ? 'drop_off' : getStartKind(origin),
    freeAt: previousTrip?.endAt ?? origin.freeAt,
    conflict: findDriverConflict(driverDay, mission) ?? findRouteConflict(driverDay, order),
  };
}

/**
 * Lists the drivers who can take over `mission`: those without a conflict first, then the nearest
 * first. An unknown distance ranks after every known one.
 */
export function rankDrivers(mission: Mission, routes: readonly Route[]): DriverOption[] {
  const getSeverity = ({ conflict }: DriverOption) => CONFLICT_ORDER.indexOf(conflict?.type);
  return routes
    .filter(({ driverDay }) => driverDay.driverId !== mission.driverId)
    .map((route) => getDriverOption(route, mission))
    .sort(
      (first, second) =>
        getSeverity(first) - getSeverity(second) ||
        Number(first.start === 'unknown') - Number(second.start === 'unknown') ||
        first.emptyKm - second.emptyKm,
    );
}

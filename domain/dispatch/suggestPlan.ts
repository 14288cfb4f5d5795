import type { Mission } from '../missions/mission';
import type { DriverDay } from './driverDay';
import { getCurrentRoute, type Route } from './rankDrivers';
import { findDriverConflict } from './routeConflict';
import { searchRoutes, type Solution } from './routeSearch';
import { createDistanceCache, estimateMissionMs, scheduleTrips } from './schedule';

export type UnplacedReason = 'window_too_short' | 'no_driver' | 'unreachable' | 'all_busy';

export interface Plan {
  /** One for each driver, in the order of the input. */
  routes: Route[];
  unplaced: { mission: Mission; reason: UnplacedReason }[];
}

function getUnplacedReason(mission: Mission, driverDays: readonly DriverDay[], now: number) {
  const earliestEndAt = Math.max(mission.earliestPickup, now) + estimateMissionMs(mission);
  if (earliestEndAt > mission.deadline) return 'window_too_short';

  const candidates = driverDays.filter((driverDay) => !findDriverConflict(driverDay, mission));
  if (candidates.length === 0) return 'no_driver';

  const isReachable = candidates.some(({ origin, day }) =>
    scheduleTrips({ ...origin, freeAt: Math.max(day.startAt, now) }, [mission]).every(
      ({ endAt }) => endAt <= mission.deadline,
    ),
  );
  return isReachable ? 'all_busy' : 'unreachable';
}

function chooseSolution(first: Solution, second: Solution): Solution {
  const difference =
    first.unplaced.length - second.unplaced.length || first.emptyKm - second.emptyKm;
  return difference <= 0 ? first : second;
}

/**
 * Places as many of `requests` as can be done in time, then minimizes the empty distance. It is a
 * deterministic heuristic: while a request is unplaced, it tries up to two more insertion orders.
 */
export function suggestPlan(
  requests: readonly Mission[],
  driverDays: readonly DriverDay[],
  now: number,
): Plan {
  const estimateKm = createDistanceCache();
  const getDurationMs = (mission: Mission) => estimateMissionMs(mission, estimateKm);
  const currentRoutes = driverDays.map(getCurrentRoute);

  function searchInOrder(getKey: (mission: Mission) => number): Solution {
    const sortedRequests = [...requests].sort(
      (first, second) => getKey(first) - getKey(second) || (first.id < second.id ? -1 : 1),
    );
    return searchRoutes(currentRoutes, sortedRequests, estimateKm);
  }

  let solution = searchInOrder((mission) => mission.earliestPickup);
  const getLatestStart = (mission: Mission) => mission.deadline - getDurationMs(mission);
  for (const getKey of [getLatestStart, getDurationMs]) {
    if (solution.unplaced.length > 0) solution = chooseSolution(solution, searchInOrder(getKey));
  }
  const { routes, unplaced } = solution;
  return {
    routes,
    unplaced: unplaced.map((mission) => ({
      mission,
      reason: getUnplacedReason(mission, driverDays, now),
    })),
  };
}

export function getPlannedRequests({ missions }: Route): Mission[] {
  return missions.filter((mission) => mission.status === 'requested');
}

export function removeFromRoutes(routes: readonly Route[], mission: Mission): Route[] {
  return routes.map((route) => ({
    ...route,
    missions: route.missions.filter(({ id }) => id !== mission.id),
  }));
}

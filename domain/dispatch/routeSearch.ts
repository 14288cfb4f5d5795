import type { Mission } from '../missions/mission';
import type { Coordinates } from '../places/coordinates';
import type { Route } from './rankDrivers';
import { findRouteConflict } from './routeConflict';
import { estimateEmptyKm, sumEmptyKm, type EstimateKm } from './schedule';

/** A smaller saving is rounding noise, on which the search would never end. */
const MIN_SAVING_KM = 0.01;
const MAX_ROUND_COUNT = 8;

export interface Solution {
  routes: Route[];
  unplaced: Mission[];
  emptyKm: number;
}

interface Insertion {
  route: Route;
  missions: Mission[];
  addedKm: number;
}

function isRequest(mission: Mission): boolean {
  return mission.status === 'requested';
}

function omitMission(missions: readonly Mission[], mission: Mission): Mission[] {
  return missions.filter((otherMission) => otherMission !== mission);
}

function getPositionBefore({ driverDay, missions }: Route, index: number): Coordinates | null {
  return index === 0 ? driverDay.origin.position : (missions[index - 1]?.drop ?? null);
}

/** Returns the first index from which the rest of the route holds only requests. */
function getTailStart({ missions }: Route): number {
  return missions.findLastIndex((mission) => !isRequest(mission)) + 1;
}

/**
 * Inserts `requests` in the given order where each adds the least empty distance, then improves the
 * result by local search. Only requests move: a driver's own missions keep their driver and order.
 */
export function searchRoutes(
  initialRoutes: readonly Route[],
  requests: readonly Mission[],
  estimateKm: EstimateKm,
): Solution {
  const routes = initialRoutes.map((route) => ({ ...route }));

  function getKm({ driverDay }: Route, missions: readonly Mission[]): number {
    return sumEmptyKm(driverDay.origin, missions, estimateKm);
  }

  function getLegKm(from: Coordinates | null, next: Mission | undefined): number {
    return next ? estimateEmptyKm(from, next, estimateKm) : 0;
  }

  function isValid({ driverDay }: Route, missions: readonly Mission[]): boolean {
    return findRouteConflict(driverDay, missions, estimateKm) === null;
  }

  function findInsertion(request: Mission, candidates: Route[], maxAddedKm = Infinity) {
    let best: Insertion | undefined;
    for (const route of candidates) {
      for (let index = 0; index <= route.missions.length; index++) {
        const position = getPositionBefore(route, index);
        const next = route.missions[index];
        const addedKm =
          getLegKm(position, request) + getLegKm(request.drop, next) - getLegKm(position, next);
        if (addedKm >= (best?.addedKm ?? maxAddedKm)) continue;
        const missions = [
          ...route.missions.slice(0, index),
          request,
          ...route.missions.slice(index),
        ];
        if (isValid(route, missions)) best = { route, missions, addedKm };
      }
    }
    return best;
  }

  function insertRequest(request: Mission, maxAddedKm?: number): boolean {
    const insertion = findInsertion(request, routes, maxAddedKm);
    if (insertion) insertion.route.missions = insertion.missions;
    return insertion !== undefined;
  }

  /** Moves `request` out of `route` if it adds less empty distance elsewhere. */
  function relocateRequest(route: Route, request: Mission): boolean {
    const { missions } = route;
    const remaining = omitMission(missions, request);
    if (!isValid(route, remaining)) return false;
    route.missions = remaining;
    const savedKm = getKm(route, missions) - getKm(route, remaining);
    if (insertRequest(request, savedKm - MIN_SAVING_KM)) return true;
    route.missions = missions;
    return false;
  }

  function exchangeTails(first: Route, second: Route): boolean {
    const secondStart = getTailStart(second);
    for (let firstIndex = getTailStart(first); firstIndex <= first.missions.length; firstIndex++) {
      const firstPosition = getPositionBefore(first, firstIndex);
      const firstNext = first.missions[firstIndex];
      for (let secondIndex = secondStart; secondIndex <= second.missions.length; secondIndex++) {
        const secondPosition = getPositionBefore(second, secondIndex);
        const secondNext = second.missions[secondIndex];
        const currentKm = getLegKm(firstPosition, firstNext) + getLegKm(secondPosition, secondNext);
        const exchangedKm =
          getLegKm(firstPosition, secondNext) + getLegKm(secondPosition, firstNext);
        if (currentKm - exchangedKm < MIN_SAVING_KM) continue;

        const firstMissions = [
          ...first.missions.slice(0, firstIndex),
          ...second.missions.slice(secondIndex),
        ];
        const secondMissions = [
          ...second.missions.slice(0, secondIndex),
          ...first.missions.slice(firstIndex),
        ];
        if (!isValid(first, firstMissions) || !isValid(second, secondMissions)) continue;
        first.missions = firstMissions;
        second.missions = secondMissions;
        return true;
      }
    }
    return false;
  }

  /** Two routes that have not changed since the previous round began have no exchange left. */
  function improveRoutes(previousRound: ReadonlySet<Mission[]>): boolean {
    const isUnchanged = ({ missions }: Route) => previousRound.has(missions);
    let hasImproved = false;
    routes.forEach((route, index) => {
      for (const request of route.missions.filter(isRequest)) {
        if (relocateRequest(route, request)) hasImproved = true;
      }
      for (const otherRoute of routes.slice(index + 1)) {
        if (isUnchanged(route) && isUnchanged(otherRoute)) continue;
        if (exchangeTails(route, otherRoute)) hasImproved = true;
      }
    });
    return hasImproved;
  }

  /** Placed requests that fitted no other route when last tried. It bounds `insertByEjection`. */
  const immovableRequests = new Set<Mission>();

  /** Makes room for `request` by moving one placed request to another driver. */
  function insertByEjection(request: Mission): boolean {
    for (const route of routes) {
      for (const ejected of route.missions.filter(isRequest)) {
        if (immovableRequests.has(ejected)) continue;
        const reducedRoute = { ...route, missions: omitMission(route.missions, ejected) };
        const insertion = findInsertion(request, [reducedRoute]);
        if (!insertion) continue;
        const otherRoutes = routes.filter((otherRoute) => otherRoute !== route);
        const relocation = findInsertion(ejected, otherRoutes);
        if (relocation) {
          route.missions = insertion.missions;
          relocation.route.missions = relocation.missions;
          return true;
        }
        immovableRequests.add(ejected);
      }
    }
    return false;
  }

  let unplaced = requests.filter((request) => !insertRequest(request));
  let previousRound = new Set<Mission[]>();
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const currentRound = new Set(routes.map(({ missions }) => missions));
    const hasImproved = improveRoutes(previousRound);
    previousRound = currentRound;
    const unplacedCount = unplaced.length;
    immovableRequests.clear();
    unplaced = unplaced.filter((request) => !insertRequest(request) && !insertByEjection(request));
    if (!hasImproved && unplaced.length === unplacedCount) break;
  }
  const emptyKm = routes.reduce((total, route) => total + getKm(route, route.missions), 0);
  return { routes, unplaced, emptyKm };
}

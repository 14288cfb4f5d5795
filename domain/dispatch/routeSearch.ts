import type { Mission } from '../missions/mission';
import type { Route } from './rankDrivers';
import { findRouteConflict } from './routeConflict';
import { listInsertions, sumEmptyKm, type EstimateKm } from './schedule';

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

  function isValid({ driverDay }: Route, missions: readonly Mission[]): boolean {
    return findRouteConflict(driverDay, missions, estimateKm) === null;
  }

  function findInsertion(request: Mission, candidates: Route[], maxAddedKm = Infinity) {
    let best: Insertion | undefined;
    for (const route of candidates) {
      const currentKm = getKm(route, route.missions);
      for (const missions of listInsertions(route.missions, request)) {
        const addedKm = getKm(route, missions) - currentKm;
        if (addedKm < (best?.addedKm ?? maxAddedKm) && isValid(route, missions)) {
          best = { route, missions, addedKm };
        }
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

  /** Returns each index from which the rest of `route` holds only requests. */
  function listTailIndexes({ missions }: Route): number[] {
    const firstIndex = missions.findLastIndex((mission) => !isRequest(mission)) + 1;
    return Array.from({ length: missions.length - firstIndex + 1 }, (_, n) => firstIndex + n);
  }

  function exchangeTails(first: Route, second: Route): boolean {
    if (!first.missions.some(isRequest) && !second.missions.some(isRequest)) return false;
    const maxKm = getKm(first, first.missions) + getKm(second, second.missions) - MIN_SAVING_KM;
    for (const firstIndex of listTailIndexes(first)) {
      for (const secondIndex of listTailIndexes(second)) {
        const firstMissions = first.missions
          .slice(0, firstIndex)
          .concat(second.missions.slice(secondIndex));
        const secondMissions = second.missions
          .slice(0, secondIndex)
          .concat(first.missions.slice(firstIndex));
        if (getKm(first, firstMissions) + getKm(second, secondMissions) >= maxKm) continue;
        if (!isValid(first, firstMissions) || !isValid(second, secondMissions)) continue;
        first.missions = firstMissions;
        second.missions = secondMissions;
        return true;
      }
    }
    return false;
  }

  function improveRoutes(): boolean {
    let hasImproved = false;
    routes.forEach((route, index) => {
      for (const request of route.missions.filter(isRequest)) {
        if (relocateRequest(route, request)) hasImproved = true;
      }
      for (const otherRoute of routes.slice(index + 1)) {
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
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const hasImproved = improveRoutes();
    const unplacedCount = unplaced.length;
    immovableRequests.clear();
    unplaced = unplaced.filter((request) => !insertRequest(request) && !insertByEjection(request));
    if (!hasImproved && unplaced.length === unplacedCount) break;
  }
  const emptyKm = routes.reduce((total, route) => total + getKm(route, route.missions), 0);
  return { routes, unplaced, emptyKm };
}

import fc from 'fast-check';
import {
  buildPlanDrivers,
  buildPlanMission,
  getPlanTime,
  PLAN_DAY,
  TOWNS,
} from '@/test/support/planBuilders';
import { HOUR_MS } from '../common';
import type { Mission, StatusChange } from '../missions';
import type { DriverDetails } from './driverProfile';
import { estimateDrivingMs, estimateRoadKm } from './roadEstimate';
import { HANDOVER_MS, scheduleTrips } from './schedule';
import { getPlannedRequests, suggestPlan, type Plan } from './suggestPlan';

const { lille, kortrijk, ghent, antwerp, liege, marseille } = TOWNS;
const NOW = getPlanTime(5);
const DAY_OFF = { absences: [{ firstDate: PLAN_DAY.date, lastDate: PLAN_DAY.date }] };

function planRequests(
  requests: Mission[],
  drivers: Record<string, Partial<DriverDetails>>,
  missions: Mission[] = [],
): Plan {
  return suggestPlan(requests, buildPlanDrivers(drivers, missions), NOW);
}

function getRequestsByDriver({ routes }: Plan) {
  return Object.fromEntries(
    routes.map((route) => [route.driverDay.driverId, getPlannedRequests(route)]),
  );
}

test('a return trip goes to the driver of the outward trip', () => {
  const outward = buildPlanMission([lille, liege], [8, 12]);
  const inward = buildPlanMission([liege, lille], [8, 20]);

  const plan = planRequests([inward, outward], {
    ana: { homeTown: lille },
    ben: { homeTown: antwerp },
  });

  expect(getRequestsByDriver(plan)).toEqual({ ana: [outward, inward], ben: [] });
});

test('placing every request outranks a shorter empty distance', () => {
  const flexible = buildPlanMission([lille, antwerp], [5, 8.5]);
  const urgent = buildPlanMission([lille, ghent], [5.1, 7]);

  const plan = planRequests([flexible, urgent], {
    ana: { homeTown: lille },
    ben: { homeTown: kortrijk },
  });

  expect(getRequestsByDriver(plan)).toEqual({ ana: [urgent], ben: [flexible] });
});

test('a driver who declined a request is not offered it again', () => {
  const statusHistory = [{ action: 'decline', actorId: 'ana' } as StatusChange];
  const request = buildPlanMission([lille, ghent], [9, 18], { statusHistory });

  const plan = planRequests([request], { ana: { homeTown: lille }, ben: { homeTown: liege } });

  expect(getRequestsByDriver(plan)).toEqual({ ana: [], ben: [request] });
});

test('a trip that would end on a day off is not planned', () => {
  const request = buildPlanMission([lille, marseille], [20, 40]);

  const plan = planRequests([request], { ana: { homeTown: lille, weekdaysOff: [3] } });

  expect(plan.unplaced).toHaveLength(1);
});

test('a trip that would delay the next day’s pickup is not planned', () => {
  const accepted = buildPlanMission([lille, ghent], [30, 34], {
    status: 'accepted',
    driverId: 'ana',
  });
  const request = buildPlanMission([lille, marseille], [12, 30]);

  const plan = planRequests([request], { ana: { homeTown: lille } }, [accepted]);

  expect(plan.unplaced).toHaveLength(1);
});

test('a driver’s day holds at most 12 hours of work', () => {
  const requests = [0, 1, 2, 3, 4].map((index) =>
    buildPlanMission(index % 2 ? [liege, lille] : [lille, liege], [5, 24], { id: `r${index}` }),
  );

  expect(planRequests(requests, { ana: { homeTown: lille } }).unplaced).toHaveLength(2);
});

test.each([
  ['window_too_short', buildPlanMission([lille, marseille], [9, 12]), {}],
  ['no_driver', buildPlanMission([lille, ghent], [9, 18]), DAY_OFF],
  ['no_driver', buildPlanMission([lille, ghent], [9, 18]), { licenceExpiryDate: '2027-01-11' }],
  ['unreachable', buildPlanMission([liege, antwerp], [5, 8]), {}],
  ['all_busy', buildPlanMission([lille, ghent], [12, 14]), {}],
])('an unplaced request states the reason %s', (reason, request, details) => {
  const accepted = buildPlanMission([lille, liege], [12, 15.5], {
    status: 'accepted',
    driverId: 'ana',
  });

  const plan = planRequests([request], { ana: { homeTown: lille, ...details } }, [accepted]);

  expect(plan.unplaced).toEqual([{ mission: request, reason }]);
});

describe('for any day', () => {
  const townArbitrary = fc.record({
    name: fc.constant('Town'),
    lat: fc.integer({ min: 4980, max: 5180 }).map((value) => value / 100),
    lng: fc.integer({ min: 230, max: 630 }).map((value) => value / 100),
  });
  const missionArbitrary = fc
    .tuple(
      townArbitrary,
      townArbitrary,
      fc.integer({ min: 0, max: 22 }),
      fc.integer({ min: 1, max: 14 }),
    )
    .map(([from, to, startHour, hourCount]) =>
      buildPlanMission([from, to], [startHour, startHour + hourCount]),
    );
  const driverArbitrary = fc.record({
    homeTown: fc.option(townArbitrary),
    absence: fc.constantFrom('none', 'none', 'none', 'weekday', 'date', 'licence'),
    missions: fc.array(missionArbitrary, { maxLength: 2 }),
  });
  const ABSENCES = {
    none: {},
    weekday: { weekdaysOff: [2] },
    date: DAY_OFF,
    licence: { licenceExpiryDate: '2027-01-11' },
  };

  const dayArbitrary = fc
    .tuple(
      fc.array(missionArbitrary, { maxLength: 25, size: 'max' }),
      fc.array(driverArbitrary, { maxLength: 8 }),
    )
    .map(([unnamedRequests, drivers]) => {
      const requests = unnamedRequests.map((request, index) => ({ ...request, id: `r${index}` }));
      const accepted = drivers.flatMap(({ missions }, index) =>
        missions.map((mission): Mission => ({
          ...mission,
          status: 'accepted',
          driverId: `d${index}`,
        })),
      );
      const details = drivers.map(
        ({ homeTown, absence }, index) =>
          [`d${index}`, { homeTown, ...ABSENCES[absence] }] as const,
      );
      const driverDays = buildPlanDrivers(Object.fromEntries(details), accepted);
      return {
        requests,
        drivers,
        accepted,
        driverDays,
        plan: suggestPlan(requests, driverDays, NOW),
      };
    });

  const checkProperty = (
    assertDay: (day: typeof dayArbitrary extends fc.Arbitrary<infer Day> ? Day : never) => void,
  ) => fc.assert(fc.property(dayArbitrary, assertDay), { seed: 18, numRuns: 60 });

  const listTrips = ({ routes }: Plan) =>
    routes.map(({ driverDay, missions }) => scheduleTrips(driverDay.origin, missions));

  test('every planned request is driven inside its window', () => {
    checkProperty(({ plan }) => {
      const trips = listTrips(plan)
        .flat()
        .filter(({ mission }) => mission.status === 'requested');
      for (const { mission, startAt, endAt } of trips) {
        const drivingMs = estimateDrivingMs(estimateRoadKm(mission.pickup, mission.drop));
        expect(startAt).toBeGreaterThanOrEqual(Math.max(mission.earliestPickup, NOW));
        expect((endAt - startAt) / HOUR_MS).toBeCloseTo((drivingMs + HANDOVER_MS) / HOUR_MS);
        expect(endAt).toBeLessThanOrEqual(mission.deadline);
      }
    });
  });

  test('a driver has time to travel between consecutive trips', () => {
    checkProperty(({ plan }) => {
      for (const trips of listTrips(plan)) {
        trips.slice(1).forEach(({ mission, startAt }, index) => {
          const previous = trips[index]!;
          const travelMs = estimateDrivingMs(estimateRoadKm(previous.mission.drop, mission.pickup));
          expect(startAt).toBeGreaterThanOrEqual(previous.endAt + travelMs);
        });
      }
    });
  });

  test('a driver on a day off or with an expired licence gets no request', () => {
    checkProperty(({ plan, drivers }) => {
      const absentRoutes = plan.routes.filter((_, index) => drivers[index]!.absence !== 'none');
      expect(absentRoutes.flatMap(getPlannedRequests)).toEqual([]);
    });
  });

  test('an accepted mission keeps its driver, and does not become late or later', () => {
    checkProperty(({ plan, driverDays, accepted }) => {
      const tripsByDriver = listTrips(plan);
      for (const mission of accepted) {
        const index = driverDays.findIndex(({ driverId }) => driverId === mission.driverId);
        const before = driverDays[index]!.plannedTrips.find((trip) => trip.mission === mission)!;
        const after = tripsByDriver[index]!.find((trip) => trip.mission === mission);
        expect(after?.endAt).toBeLessThanOrEqual(Math.max(mission.deadline, before.endAt));
      }
    });
  });

  test('every request is planned once, or listed as unplaced', () => {
    checkProperty(({ plan, requests }) => {
      const listed = [
        ...plan.routes.flatMap(getPlannedRequests),
        ...plan.unplaced.map(({ mission }) => mission),
      ];
      expect(listed.map(({ id }) => id).sort()).toEqual(requests.map(({ id }) => id).sort());
    });
  });

  test('the plan does not depend on the order of the requests', () => {
    checkProperty(({ plan, requests, driverDays }) => {
      const getIds = ({ routes }: Plan) =>
        routes.map(({ missions }) => missions.map(({ id }) => id));
      expect(getIds(suggestPlan([...requests].reverse(), driverDays, NOW))).toEqual(getIds(plan));
    });
  });
});

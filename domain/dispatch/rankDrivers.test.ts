import { buildProblemSummary } from '@/test/support/missionBuilders';
import {
  buildPlanDrivers,
  buildPlanMission,
  getPlanTime,
  TOWNS,
} from '@/test/support/planBuilders';
import type { Mission, StatusChange } from '../missions';
import type { DriverDetails } from './driverProfile';
import { getCurrentRoute, getRemainingMission, rankDrivers } from './rankDrivers';

const { lille, ghent, antwerp, liege, marseille } = TOWNS;
const REQUEST = buildPlanMission([antwerp, ghent], [14, 17]);
const DRIVERS = { ana: { homeTown: lille }, ben: { homeTown: ghent } };
const ANA_ACCEPTED = { status: 'accepted', driverId: 'ana' } as const;

function rankOptions(
  missions: Mission[],
  drivers: Record<string, Partial<DriverDetails>> = DRIVERS,
  request = REQUEST,
) {
  const routes = buildPlanDrivers(drivers, missions, getPlanTime(7)).map(getCurrentRoute);
  return rankDrivers(request, routes).map(({ route, start, conflict }) => ({
    driverId: route.driverDay.driverId,
    start,
    conflict: conflict?.type,
  }));
}

test('drivers without work rank by the distance from home', () => {
  expect(rankOptions([])).toMatchObject([{ driverId: 'ben', start: 'home' }, { driverId: 'ana' }]);
});

test('a driver without a home town ranks after one who lives far away', () => {
  const options = rankOptions([], { ana: {}, ben: { homeTown: lille } });

  expect(options).toMatchObject([{ driverId: 'ben' }, { driverId: 'ana', start: 'unknown' }]);
});

test('a driver ranks by the distance from their previous drop-off', () => {
  const [first] = rankOptions([buildPlanMission([lille, antwerp], [8, 12], ANA_ACCEPTED)]);

  expect(first).toEqual({ driverId: 'ana', start: 'drop_off' });
});

test('a driver who has completed a trip today starts from its drop-off', () => {
  const overrides = { status: 'completed', driverId: 'ana', endedAt: getPlanTime(6) } as const;

  const [first] = rankOptions([buildPlanMission([lille, antwerp], [3, 7], overrides)]);

  expect(first).toEqual({ driverId: 'ana', start: 'drop_off' });
});

test('a driver who delivered nearby yesterday starts from home', () => {
  const overrides = { status: 'delivered', driverId: 'ana' } as const;

  const options = rankOptions([buildPlanMission([lille, antwerp], [-12, -6], overrides)]);

  expect(options[1]).toEqual({ driverId: 'ana', start: 'home' });
});

test('a driver whose accepted mission overlaps ranks last', () => {
  const options = rankOptions([buildPlanMission([antwerp, liege], [14, 16.5], ANA_ACCEPTED)]);

  expect(options[1]).toMatchObject({ driverId: 'ana', conflict: expect.any(String) });
});

test('a mission that waits at delivered is no conflict', () => {
  const overrides = { status: 'delivered', driverId: 'ana' } as const;

  const [first] = rankOptions([buildPlanMission([lille, antwerp], [3, 17], overrides)]);

  expect(first).toEqual({ driverId: 'ana', start: 'drop_off' });
});

test('a driver on a long trip since yesterday cannot arrive in time', () => {
  const overrides = { status: 'in_transit', driverId: 'ana' } as const;

  const options = rankOptions([buildPlanMission([lille, marseille], [-1, 20], overrides)]);

  expect(options[1]).toMatchObject({ driverId: 'ana', conflict: 'too_late' });
});

test('a driver with a broken-down car is stuck, even after that mission’s deadline', () => {
  const problems = [buildProblemSummary({ problemType: 'breakdown' })];
  const overrides = { status: 'in_transit', driverId: 'ana', problems } as const;

  const options = rankOptions([buildPlanMission([lille, antwerp], [3, 6], overrides)]);

  expect(options[1]).toMatchObject({ driverId: 'ana', conflict: 'stuck' });
});

test.each([
  ['a weekly day off', { weekdaysOff: [2] }, 'day_off'],
  ['a holiday', { absences: [{ firstDate: '2027-01-04', lastDate: '2027-01-12' }] }, 'day_off'],
  ['a licence that expired yesterday', { licenceExpiryDate: '2027-01-11' }, 'licence_expired'],
  ['a licence that expires tonight', { licenceExpiryDate: '2027-01-12' }, undefined],
])('%s gives the expected conflict', (_description, details, expected) => {
  expect(rankOptions([], { ana: details })[0]?.conflict).toBe(expected);
});

test('a driver who declined the mission ranks below the others', () => {
  const statusHistory = [{ action: 'decline', actorId: 'ben' } as StatusChange];

  const options = rankOptions([], DRIVERS, { ...REQUEST, statusHistory });

  expect(options[1]).toMatchObject({ driverId: 'ben', conflict: 'declined' });
});

describe('a running mission', () => {
  const running = buildPlanMission([antwerp, lille], [37, 41], {
    status: 'in_transit',
    driverId: 'cleo',
  });

  test('can be taken over today, although its window opens tomorrow', () => {
    const [first] = rankOptions(
      [],
      DRIVERS,
      getRemainingMission(running, undefined, getPlanTime(7)),
    );

    expect(first).toEqual({ driverId: 'ben', start: 'home' });
  });

  test('ranks the drivers by their distance from the vehicle', () => {
    const [first] = rankOptions(
      [],
      DRIVERS,
      getRemainingMission(running, TOWNS.lille, getPlanTime(7)),
    );

    expect(first?.driverId).toBe('ana');
  });
});

test('the current driver is no candidate', () => {
  expect(rankOptions([], DRIVERS, { ...REQUEST, ...ANA_ACCEPTED })).toMatchObject([
    { driverId: 'ben' },
  ]);
});

test('missions with the same window are ordered by the least empty distance', () => {
  const inward = buildPlanMission([liege, lille], [7, 20], ANA_ACCEPTED);
  const outward = buildPlanMission([lille, liege], [7, 20], ANA_ACCEPTED);

  const [driverDay] = buildPlanDrivers(DRIVERS, [inward, outward]);

  expect(driverDay?.plannedTrips.map(({ mission }) => mission)).toEqual([outward, inward]);
});

import { buildMembership, buildMission } from '../../test/support/builders';
import { HOUR_MS } from '../common';
import type { Mission, StatusChange } from '../missions';
import { getFreeDrivers, rankDrivers } from './driverLoad';

const NOW = Date.UTC(2027, 0, 12, 8);
const DRIVERS = ['ana', 'ben'].map((userId) => buildMembership({ userId }));

function buildMissionAt(startHours: number, overrides: Partial<Mission> = {}): Mission {
  const earliestPickup = NOW + startHours * HOUR_MS;
  return buildMission({
    driverId: 'ana',
    earliestPickup,
    deadline: earliestPickup + 4 * HOUR_MS,
    ...overrides,
  });
}

function rankDriverIds(openMissions: Mission[], overrides: Partial<Mission> = {}) {
  const target = buildMissionAt(2, { status: 'requested', driverId: null, ...overrides });
  return rankDrivers(target, { drivers: DRIVERS, openMissions, now: NOW }).map(
    ({ driver }) => driver.userId,
  );
}

test('a driver with an overlap ranks below one with more missions on other days', () => {
  const laterMissions = [24, 48].map((hours) => buildMissionAt(hours, { driverId: 'ben' }));

  expect(rankDriverIds([buildMissionAt(3), ...laterMissions])).toEqual(['ben', 'ana']);
});

test('a mission that waits at delivered is no load', () => {
  expect(rankDriverIds([buildMissionAt(3, { status: 'delivered' })])).toEqual(['ana', 'ben']);
});

test('a driver who declined the mission ranks last', () => {
  const statusHistory = [{ action: 'decline', actorId: 'ana' } as StatusChange];

  expect(rankDriverIds([], { statusHistory })).toEqual(['ben', 'ana']);
});

test('the current driver is no candidate', () => {
  expect(rankDriverIds([], { status: 'accepted', driverId: 'ana' })).toEqual(['ben']);
});

test.each([
  ['started early', buildMissionAt(5, { status: 'in_transit' })],
  ['overdue', buildMissionAt(-10)],
])('a driver whose mission is %s is not free', (_description, mission) => {
  expect(getFreeDrivers(DRIVERS, [mission], NOW)).toMatchObject([{ userId: 'ben' }]);
});

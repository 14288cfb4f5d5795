import { DAY_MS, HOUR_MS } from '@/domain';
import { buildPlanMission, buildTownStop, TOWNS } from '@/test/support/planBuilders';
import { isSameTransfer } from './transferIdentity';

const TRIP = buildPlanMission([TOWNS.lille, TOWNS.antwerp], [8, 16], { clientReference: null });
const NEXT_DAY = { earliestPickup: TRIP.earliestPickup + DAY_MS };

test.each([
  ['a later time of the day', { earliestPickup: TRIP.earliestPickup + 3 * HOUR_MS }, true],
  ['another pin and spelling', { drop: { ...TRIP.drop, locality: 'Anvers', lat: 51.25 } }, true],
  ['another town', { drop: buildTownStop(TOWNS.ghent) }, false],
  ['the opposite direction', { pickup: TRIP.drop, drop: TRIP.pickup }, false],
  ['another day', NEXT_DAY, false],
])('a trip with %s gives the expected match', (_description, changes, expected) => {
  expect(isSameTransfer(TRIP, { ...TRIP, ...changes })).toBe(expected);
});

test('a trip that moved to another day is recognized by its order number', () => {
  const trip = { ...TRIP, clientReference: 'PO-7741' };

  expect(isSameTransfer(trip, { ...trip, ...NEXT_DAY })).toBe(true);
});

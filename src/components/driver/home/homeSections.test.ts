import { DAY_MS, HOUR_MS, type Mission } from '@/domain';
import type { DriverMissionSummary } from '@/src/sync/missions/driverMissionSelectors';
import { buildMission } from '@/test/support/builders';
import { findMissionToResume, getHomeSections } from './homeSections';

const NOON = new Date(2027, 0, 12, 12).getTime();

function buildSummary(currentStep: number, fields: Partial<Mission> = {}): DriverMissionSummary {
  const mission = buildMission({ earliestPickup: NOON, deadline: NOON + 2 * DAY_MS, ...fields });
  return {
    mission,
    currentStep,
    price: null,
    isPriceCurrent: true,
    interruption: null,
    custody: null,
    isSigned: false,
    lastEditedAt: 0,
  };
}

test.each([
  ['an assigned mission', 'New offers', buildSummary(0, { status: 'assigned' })],
  ['a pickup this evening', 'Today', buildSummary(0, { earliestPickup: NOON + 11 * HOUR_MS })],
  ['a pickup open since yesterday', 'Today', buildSummary(0, { earliestPickup: NOON - DAY_MS })],
  ['a pickup tomorrow', 'Upcoming', buildSummary(0, { earliestPickup: NOON + 13 * HOUR_MS })],
  ['a mission past its deadline', 'Overdue', buildSummary(0, { deadline: NOON - DAY_MS })],
  ['a started mission', 'In progress', buildSummary(2)],
  ['a signed mission', 'Ready to complete', buildSummary(7, { status: 'delivered', deadline: 0 })],
  [
    'a delivery signed remotely',
    'Ready to complete',
    { ...buildSummary(6, { status: 'delivered' }), isSigned: true },
  ],
])('%s is listed under "%s"', (_description, expectedTitle, summary) => {
  expect(getHomeSections([summary], NOON)).toEqual([
    { title: expectedTitle, summaries: [summary] },
  ]);
});

test('a mission that has not been started is not resumed', () => {
  expect(findMissionToResume([buildSummary(0)])).toBeUndefined();
});

test('an interrupted mission is not resumed', () => {
  expect(findMissionToResume([{ ...buildSummary(2), interruption: 'cancelled' }])).toBeUndefined();
});

test('the running mission is resumed before one that waits at delivered', () => {
  const running = buildSummary(2);

  expect(findMissionToResume([buildSummary(7, { status: 'delivered' }), running])).toBe(running);
});

test('the mission that was last edited is resumed before one that is further along', () => {
  const lastEdited = { ...buildSummary(2), lastEditedAt: NOON };
  const furthest = { ...buildSummary(5, { status: 'in_transit' }), lastEditedAt: NOON - 1 };

  expect(findMissionToResume([furthest, lastEdited])).toBe(lastEdited);
});

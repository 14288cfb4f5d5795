import { HOUR_MS } from '@/domain';
import { buildMission } from '@/test/support/builders';
import { buildStatusHistory } from '@/test/support/missionDetailBuilders';
import { getTripHeadline } from './getTripHeadline';

const NOW = Date.UTC(2027, 0, 12, 10);
const DEADLINE = NOW + HOUR_MS;
const NO_TRACKING = { estimate: null, isStale: false };
const inTransit = buildMission({ status: 'in_transit', deadline: DEADLINE });

test.each([
  { isAtRisk: false, isStale: false, expected: 'On time' },
  { isAtRisk: false, isStale: true, expected: 'Not live' },
  { isAtRisk: true, isStale: false, expected: 'At risk' },
])(
  'isAtRisk $isAtRisk with isStale $isStale reads $expected',
  ({ isAtRisk, isStale, expected }) => {
    const estimate = { arrivalAt: NOW, isAtRisk, isStale };

    const headline = getTripHeadline(inTransit, { estimate, isStale }, NOW);

    expect(headline.punctuality?.text).toBe(expected);
  },
);

test('without an estimate, the headline gives the deadline and no punctuality', () => {
  expect(getTripHeadline(inTransit, NO_TRACKING, NOW)).toEqual({
    label: 'Due by',
    timestamp: DEADLINE,
    stop: inTransit.drop,
  });
});

test('an open mission is overdue after its deadline', () => {
  expect(getTripHeadline(inTransit, NO_TRACKING, DEADLINE + 1).punctuality?.text).toBe('Overdue');
});

test('a delivery after the deadline says how late it was', () => {
  const statusHistory = buildStatusHistory('delivered', DEADLINE + 2 * HOUR_MS);
  const mission = buildMission({ status: 'delivered', deadline: DEADLINE, statusHistory });

  expect(getTripHeadline(mission, NO_TRACKING, NOW).punctuality?.text).toBe('2 h late');
});

import { buildMission, buildMissionProgress } from '../../test/support/builders';
import { buildCustodyReport, buildProblemSummary } from '../../test/support/missionBuilders';
import { buildStatusHistory } from '../../test/support/missionDetailBuilders';
import { HOUR_MS, MINUTE_MS } from '../common';
import type { Mission } from '../missions/mission';
import type { Coordinates } from '../places/coordinates';
import { estimateArrival } from './estimateArrival';

const START = Date.UTC(2027, 0, 12, 9);
const LILLE = { lat: 50.6329, lng: 3.0586 };
const GHENT = { lat: 51.02, lng: 3.73 };
const ANTWERP = { lat: 51.2194, lng: 4.4025 };

function buildTrip(overrides: Partial<Mission> = {}): Mission {
  return buildMission({
    status: 'in_transit',
    statusHistory: buildStatusHistory('in_transit', START),
    deadline: START + 4 * HOUR_MS,
    ...overrides,
  });
}

function buildTracks(coordinates: Coordinates, drivenKm: number, recordedAt: number) {
  const lastPoint = { ...coordinates, speedKmh: 0, recordedAt };
  return [buildMissionProgress({ lastPoint, distanceMeters: drivenKm * 1000 })];
}

/** Returns the minutes from a fresh position to the estimated arrival. */
function estimateMinutes(coordinates: Coordinates, drivenKm: number, elapsedMs: number): number {
  const now = START + elapsedMs;
  const estimate = estimateArrival(buildTrip(), buildTracks(coordinates, drivenKm, now), now);
  return Math.round((estimate!.arrivalAt - now) / MINUTE_MS);
}

test('a trip that has just started is estimated at a typical speed', () => {
  expect(estimateMinutes(LILLE, 0, 0)).toBe(102);
});

test('a lower average speed increases the remaining time', () => {
  expect(estimateMinutes(GHENT, 75, 80 * MINUTE_MS)).toBeGreaterThan(
    estimateMinutes(GHENT, 75, 50 * MINUTE_MS),
  );
});

test('the pace ratio is capped, so a 10-hour and a 2-hour delay give the same remaining time', () => {
  expect(estimateMinutes(GHENT, 75, 10 * HOUR_MS)).toBe(estimateMinutes(GHENT, 75, 2 * HOUR_MS));
});

test('a vehicle at the drop-off is estimated to arrive now, not in the past', () => {
  const recordedAt = START + 2 * HOUR_MS;
  const now = recordedAt + MINUTE_MS;

  const estimate = estimateArrival(buildTrip(), buildTracks(ANTWERP, 125, recordedAt), now);

  expect(estimate?.arrivalAt).toBe(now);
});

test('a stale position keeps the estimate that it gave when fresh', () => {
  const tracks = buildTracks(LILLE, 0, START);

  const staleEstimate = estimateArrival(buildTrip(), tracks, START + 20 * MINUTE_MS);

  expect(staleEstimate).toEqual({ ...estimateArrival(buildTrip(), tracks, START), isStale: true });
});

test('a stale position gives no estimate once its arrival time has passed', () => {
  const tracks = buildTracks(LILLE, 0, START);

  expect(estimateArrival(buildTrip(), tracks, START + 3 * HOUR_MS)).toBeNull();
});

test.each([
  { deadlineMinutes: 90, isAtRisk: true },
  { deadlineMinutes: 107, isAtRisk: true },
  { deadlineMinutes: 120, isAtRisk: false },
])(
  'a 102-minute trip that is due in $deadlineMinutes minutes has isAtRisk $isAtRisk',
  ({ deadlineMinutes, isAtRisk }) => {
    const mission = buildTrip({ deadline: START + deadlineMinutes * MINUTE_MS });

    const estimate = estimateArrival(mission, buildTracks(LILLE, 0, START), START);

    expect(estimate?.isAtRisk).toBe(isAtRisk);
  },
);

test('there is no estimate without a position', () => {
  const tracks = [buildMissionProgress({ lastPoint: null })];

  expect(estimateArrival(buildTrip(), tracks, START)).toBeNull();
});

test('there is no estimate after delivery', () => {
  const mission = buildTrip({ status: 'delivered' });

  expect(estimateArrival(mission, buildTracks(GHENT, 75, START), START)).toBeNull();
});

test('there is no estimate while a custody report is open', () => {
  const mission = buildTrip({ custodyReports: [buildCustodyReport()] });

  expect(estimateArrival(mission, buildTracks(GHENT, 75, START), START)).toBeNull();
});

test('there is no estimate during a breakdown', () => {
  const mission = buildTrip({ problems: [buildProblemSummary({ problemType: 'breakdown' })] });

  expect(estimateArrival(mission, buildTracks(GHENT, 75, START), START)).toBeNull();
});

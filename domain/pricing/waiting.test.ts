import { buildMission, buildPhoto } from '@/test/support/builders';
import { MINUTE_MS } from '../common';
import { getInspectionId } from '../inspections/inspection';
import type { MissionEvent } from '../missions/missionEvent';
import { getWaitingTotal, listWaitingPeriods } from './waiting';

const RATE = { waitingPerHourCents: 2400, graceMinutes: 15 };
const completedMission = buildMission({ status: 'completed' });

/** Minutes are relative to the earliest pickup. */
function listDurationMinutes(
  stopKind: 'pickup' | 'drop',
  arrivalMinute: number,
  photoMinutes: readonly number[],
  mission = completedMission,
): number[] {
  const toTime = (minute: number) => mission.earliestPickup + minute * MINUTE_MS;
  const arrival: MissionEvent = {
    id: 'arrival',
    missionId: mission.id,
    type: 'arrived',
    stopKind,
    position: null,
    actorId: 'driver-1',
    actorName: 'Tomas Verbeke',
    reason: '',
    occurredAt: toTime(arrivalMinute),
    recordedAt: toTime(arrivalMinute),
  };
  const kind = stopKind === 'pickup' ? 'departure' : 'arrival';
  const inspectionId = getInspectionId(mission.id, kind, 'driver-1');
  const photos = photoMinutes.map((minute) =>
    buildPhoto({ inspectionId, takenAt: toTime(minute) }),
  );
  const periods = listWaitingPeriods(mission, { events: [arrival], photos });
  return periods.map(({ durationMs }) => durationMs / MINUTE_MS);
}

test('an early arrival at the pickup waits from the earliest pickup time', () => {
  expect(listDurationMinutes('pickup', -30, [40])).toEqual([40]);
});

test('a late arrival at the pickup waits from the arrival', () => {
  expect(listDurationMinutes('pickup', 10, [40])).toEqual([30]);
});

test('waiting ends with the first photo of the inspection', () => {
  expect(listDurationMinutes('drop', 120, [150, 145, 160])).toEqual([25]);
});

test('an arrival without an inspection has no waiting period', () => {
  expect(listDurationMinutes('pickup', 0, [])).toEqual([]);
});

test.each([
  [50, 50],
  [2000, 240],
])(
  'a wasted trip ended at minute %i, with its deadline at 240, waited %i minutes',
  (endMinute, expectedMinutes) => {
    const { earliestPickup, pickup } = completedMission;
    const mission = buildMission({
      status: 'closed',
      earliestPickup,
      closure: { outcome: 'wasted_trip', place: pickup, reason: 'No keys' },
      deadline: earliestPickup + 240 * MINUTE_MS,
      endedAt: earliestPickup + endMinute * MINUTE_MS,
    });

    expect(listDurationMinutes('pickup', 0, [], mission)).toEqual([expectedMinutes]);
  },
);

test('each period is paid only for its whole minutes beyond the grace period', () => {
  const periods = [27.5, 10, 18].map((minutes) => ({
    driverId: 'driver-1',
    durationMs: minutes * MINUTE_MS,
  }));

  expect(getWaitingTotal(periods, RATE)).toEqual({ waitingMinutes: 15, amountCents: 600 });
});

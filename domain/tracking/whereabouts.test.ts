import { buildMission } from '@/test/support/builders';
import { MINUTE_MS } from '../common';
import type { StatusChange } from '../missions/mission';
import { getWhereabouts } from './whereabouts';

const getTime = (minutes: number) => Date.UTC(2027, 0, 12, 9) + minutes * MINUTE_MS;
const NO_POINTS = { previousPoint: undefined, nextPoint: undefined };

function buildChange(status: StatusChange['status'], minutes: number, driverName: string) {
  return {
    commandId: status,
    action: 'start' as const,
    status,
    actorId: driverName,
    actorName: driverName,
    driverName,
    reason: null,
    occurredAt: getTime(minutes),
    recordedAt: getTime(minutes),
  };
}

function buildPoint(minutes: number, ownerId = 'Tomas') {
  const position = { lat: 51.02, lng: 3.73, speedKmh: 120, recordedAt: getTime(minutes) };
  return { id: `point-${minutes}`, missionId: 'mission-1', ownerId, ...position };
}

/** Tomas picks the car up, and Sanne replaces him after an hour. */
const MISSION = buildMission({
  status: 'completed',
  statusHistory: [
    buildChange('picked_up', 0, 'Tomas'),
    buildChange('in_transit', 60, 'Sanne'),
    buildChange('delivered', 120, 'Sanne'),
  ],
});

test('a tracked time gives the nearest point and its driver', () => {
  const points = { previousPoint: buildPoint(29.2), nextPoint: buildPoint(30.2) };

  expect(getWhereabouts(MISSION, points, getTime(30))).toEqual({
    kind: 'tracked',
    driverName: 'Tomas',
    point: points.nextPoint,
  });
});

test('a replaced driver who kept driving offline is named', () => {
  const points = { ...NO_POINTS, previousPoint: buildPoint(90) };

  expect(getWhereabouts(MISSION, points, getTime(90))).toMatchObject({ driverName: 'Tomas' });
});

test('a gap in the track gives the points on both sides, and no position', () => {
  const points = { previousPoint: buildPoint(10), nextPoint: buildPoint(50) };

  expect(getWhereabouts(MISSION, points, getTime(30))).toEqual({
    kind: 'untracked',
    driverName: 'Tomas',
    ...points,
  });
});

test('without a track, the history names the driver', () => {
  expect(getWhereabouts(MISSION, NO_POINTS, getTime(90))).toMatchObject({ driverName: 'Sanne' });
});

test.each([
  [-30, 'before_pickup'],
  [150, 'after_handover'],
])('%i minutes after the pickup is %s', (minutes, kind) => {
  expect(getWhereabouts(MISSION, NO_POINTS, getTime(minutes)).kind).toBe(kind);
});

test('a transfer that was cancelled before its pickup names no driver', () => {
  const mission = buildMission({ status: 'cancelled', statusHistory: [] });

  expect(getWhereabouts(mission, NO_POINTS, getTime(0))).toEqual({ kind: 'never_collected' });
});

import { buildMission, buildMissionProgress } from '../../test/support/builders';
import { getTripProgress } from './getTripProgress';

const mission = buildMission();
const replacementTrack = buildMissionProgress({
  ownerId: 'driver-2',
  distanceMeters: 20_000,
  lastPoint: { lat: 51.1, lng: 4, speedKmh: 90, recordedAt: 2000 },
});
const formerTrack = buildMissionProgress({
  distanceMeters: 75_000,
  lastPoint: { lat: 51.02, lng: 3.73, speedKmh: 0, recordedAt: 1000 },
});

test('the driven distance includes every driver’s track', () => {
  expect(getTripProgress(mission, [replacementTrack, formerTrack])?.drivenMeters).toBe(95_000);
});

test('the position is the newest of any driver', () => {
  const progress = getTripProgress(mission, [replacementTrack, formerTrack]);

  expect(progress?.position).toEqual(replacementTrack.lastPoint);
});

test('a first position at the drop-off is a finished trip', () => {
  const lastPoint = { ...mission.drop, speedKmh: 0, recordedAt: 1000 };
  const tracks = [buildMissionProgress({ distanceMeters: 0, lastPoint })];

  expect(getTripProgress(mission, tracks)?.completedFraction).toBe(1);
});

import { createRandom } from '@/bench/support/createRandom';
import { buildFix, buildFixes } from '@/test/support/driver/buildFixes';
import { getDistanceMeters } from '../places/coordinates';
import { decodeRoute } from './route';
import { advanceTrack, trackSchema } from './track';

const EMPTY_TRACK = trackSchema.parse({});

test('a fix that is not recorded still becomes the last point', () => {
  const lastFix = buildFix({ meters: 20, seconds: 2 });

  const { track, recordedPositions } = advanceTrack(EMPTY_TRACK, [buildFix(), lastFix]);

  expect(recordedPositions).toHaveLength(1);
  expect(track.lastPoint?.recordedAt).toBe(lastFix.recordedAt);
});

test.each([
  ['at 0,0', buildFix({ seconds: 1 }, { lat: 0, lng: 0 })],
  ['5 km off for a second', buildFix({ meters: 5000, seconds: 1 })],
  ['older than the last point', buildFix({ meters: -150, seconds: -5 })],
])('a fix %s is ignored', (_description, badFix) => {
  const [first, last] = [buildFix(), buildFix({ meters: 125, seconds: 5 })];

  const result = advanceTrack(EMPTY_TRACK, [first, badFix, last]);

  expect(result).toEqual(advanceTrack(EMPTY_TRACK, [first, last]));
});

test('a distant fix after a long tunnel is accepted', () => {
  const fixes = [buildFix(), buildFix({ meters: 12_000, seconds: 600 })];

  expect(advanceTrack(EMPTY_TRACK, fixes).recordedPositions).toHaveLength(2);
});

test('a repeated batch of fixes is ignored', () => {
  const fixes = buildFixes(10);

  const result = advanceTrack(EMPTY_TRACK, [...fixes, ...fixes]);

  expect(result).toEqual(advanceTrack(EMPTY_TRACK, fixes));
});

test('tracking continues after a clock that was an hour ahead is corrected', () => {
  const fixes = buildFixes(10, 1);

  const { track } = advanceTrack(EMPTY_TRACK, [buildFix({ seconds: 3600 }), ...fixes]);

  expect(track.lastPoint?.recordedAt).toBe(fixes.at(-1)?.recordedAt);
});

describe('when the first fix was 50 km off', () => {
  const fixes = buildFixes(10, 1);
  const { track } = advanceTrack(EMPTY_TRACK, [buildFix({ meters: -50_000 }), ...fixes]);

  test('the last point recovers', () => {
    expect(track.lastPoint?.recordedAt).toBe(fixes.at(-1)?.recordedAt);
  });

  test('the jump adds no distance', () => {
    expect(track.distanceMeters).toBeLessThan(1500);
  });

  test('the route omits the wrong point', () => {
    expect(getDistanceMeters(decodeRoute(track.routePolyline)[0]!, buildFix())).toBeLessThan(1500);
  });
});

describe('after 2,000 points', () => {
  const fixes = buildFixes(2000);
  const { track } = advanceTrack(EMPTY_TRACK, fixes);
  const route = decodeRoute(track.routePolyline);

  test('the route has at most 500 points', () => {
    expect(route.length).toBeLessThanOrEqual(500);
  });

  test('the route keeps both ends', () => {
    expect(getDistanceMeters(route[0]!, fixes[0]!)).toBeLessThan(2);
    expect(getDistanceMeters(route.at(-1)!, fixes.at(-1)!)).toBeLessThan(2);
  });

  test('the distance sums every recorded leg, not the simplified route', () => {
    const legs = fixes.slice(1).map((fix, index) => getDistanceMeters(fixes[index]!, fix));

    expect(track.distanceMeters).toBeCloseTo(legs.reduce((sum, meters) => sum + meters));
  });
});

describe('with 15 m of receiver noise', () => {
  /** Builds a fix every 2 s of a car that heads north at `metersPerSecond`. */
  function buildNoisyFixes(durationSeconds: number, metersPerSecond: number, seed = 1) {
    const getRandomInteger = createRandom(seed);
    const getUniform = () => (getRandomInteger(1e6) + 0.5) / 1e6;
    const getNoiseMeters = () =>
      15 * Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
    return Array.from({ length: durationSeconds / 2 }, (_, index) =>
      buildFix(
        { meters: 2 * index * metersPerSecond + getNoiseMeters(), seconds: 2 * index },
        { lng: 3.0586 + getNoiseMeters() / 70_500, speedKmh: null, accuracyMeters: 15 },
      ),
    );
  }

  test.each([1, 2, 3, 4, 5])('eight parked hours add less than 500 m (seed %i)', (seed) => {
    const { track } = advanceTrack(EMPTY_TRACK, buildNoisyFixes(8 * 3600, 0, seed));

    expect(track.distanceMeters).toBeLessThan(500);
  });

  test('a parked car records a point every 30 s', () => {
    const { recordedPositions } = advanceTrack(EMPTY_TRACK, buildNoisyFixes(3600, 0));

    expect(recordedPositions).toHaveLength(120);
  });

  test('a traffic jam at 2 km/h keeps its distance', () => {
    const { track } = advanceTrack(EMPTY_TRACK, buildNoisyFixes(3600, 2 / 3.6));

    expect(track.distanceMeters / 2000).toBeCloseTo(1, 1);
  });
});

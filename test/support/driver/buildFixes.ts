import { SECOND_MS, type LocationFix } from '@/domain';

const START_TIME = Date.UTC(2027, 0, 12, 9);
const METERS_PER_DEGREE = 111_195;

/** Builds a fix `meters` north of Lille, `seconds` into a trip. */
export function buildFix(
  { meters = 0, seconds = 0 } = {},
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    lat: 50.6329 + meters / METERS_PER_DEGREE,
    lng: 3.0586,
    speedKmh: 90,
    accuracyMeters: 5,
    recordedAt: START_TIME + seconds * SECOND_MS,
    ...overrides,
  };
}

/** Builds `count` fixes of a winding drive. They are far enough apart that each is recorded. */
export function buildFixes(count: number, firstIndex = 0): LocationFix[] {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const lng = 3.0586 + 0.01 * Math.sin(index / 20);
    return buildFix({ meters: index * 125, seconds: index * 5 }, { lng });
  });
}

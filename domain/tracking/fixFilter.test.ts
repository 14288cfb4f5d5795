import { buildFix } from '../../test/support/driver/buildFixes';
import { SECOND_MS } from '../common';
import { getPhotoStamp, parseFix, shouldRecordTrackPoint } from './fixFilter';

describe('shouldRecordTrackPoint', () => {
  test('records the first position', () => {
    expect(shouldRecordTrackPoint(null, buildFix())).toBe(true);
  });

  test.each([
    { seconds: 30, meters: 0, expected: true },
    { seconds: 4, meters: 101, expected: true },
    { seconds: 29, meters: 99, expected: false },
  ])('is $expected after $seconds s and $meters m', ({ expected, ...offset }) => {
    expect(shouldRecordTrackPoint(buildFix(), buildFix(offset))).toBe(expected);
  });
});

describe('parseFix', () => {
  test.each([
    ['at 0,0', { lat: 0, lng: 0 }],
    ['with poor accuracy', { accuracyMeters: 800 }],
    ['without a latitude', { lat: NaN }],
  ])('rejects a fix %s', (_description, overrides) => {
    expect(parseFix(buildFix({}, overrides))).toBeNull();
  });

  test('rounds the fractional timestamp that iOS reports', () => {
    expect(parseFix(buildFix({}, { recordedAt: 1000.7 }))?.recordedAt).toBe(1001);
  });
});

describe('getPhotoStamp', () => {
  const position = buildFix();

  test('stamps a recent position', () => {
    expect(getPhotoStamp(position, position.recordedAt + 5 * SECOND_MS).lat).toBe(position.lat);
  });

  test('stamps only the time if the position is stale', () => {
    const takenAt = position.recordedAt + 61 * SECOND_MS;

    expect(getPhotoStamp(position, takenAt)).toEqual({ takenAt, lat: null, lng: null });
  });
});

import { formatDistance, fromKm, toKm } from './distance';

test('every whole number of miles survives storage in kilometres', () => {
  const readings = Array.from({ length: 300_000 }, (_, miles) => miles);

  expect(readings.filter((miles) => fromKm(toKm(miles, 'mi'), 'mi') !== miles)).toEqual([]);
});

test.each([
  ['km', '50,212 km'],
  ['mi', '31,200 mi'],
] as const)('50,212 km is formatted in %s', (unit, expectedText) => {
  expect(formatDistance(50_212, unit, 'en-GB')).toBe(expectedText);
});

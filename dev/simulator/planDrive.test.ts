import { planDrive } from './planDrive';

// 111 m apart.
const POINTS = [
  { lat: 45, lng: 13, recordedAt: 0 },
  { lat: 45.001, lng: 13, recordedAt: 10_000 },
];

test('a step has the duration and the speed that the file implies', () => {
  expect(planDrive(POINTS)[1]).toEqual({
    lat: 45.001,
    lng: 13,
    durationMs: 10_000,
    speedKmh: expect.closeTo(40, 0),
  });
});

test('points without times are driven at 54 km/h', () => {
  const points = POINTS.map((point) => ({ ...point, recordedAt: null }));

  expect(planDrive(points)[1]?.speedKmh).toBeCloseTo(54);
});

test('a start position shifts the whole track', () => {
  expect(planDrive(POINTS, { lat: 51, lng: 4 })).toMatchObject([
    { lat: 51, lng: 4 },
    { lat: expect.closeTo(51.001, 6), lng: 4 },
  ]);
});

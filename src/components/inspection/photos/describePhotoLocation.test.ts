import { buildMission, buildPhoto } from '@/test/support/builders';
import { describePhotoLocation } from './describePhotoLocation';

test.each([
  { lat: 51.2194, lng: 4.4025, expected: 'Antwerp · 51.2194, 4.4025' },
  { lat: 50.7229, lng: 3.0586, expected: '10 km from Lille · 50.7229, 3.0586' },
  { lat: null, lng: null, expected: 'Location not recorded' },
])('a photo at $lat, $lng is described as "$expected"', ({ lat, lng, expected }) => {
  expect(describePhotoLocation(buildPhoto({ lat, lng }), buildMission(), 'km')).toBe(expected);
});

test('the distance from a stop is in the given unit', () => {
  const photo = buildPhoto({ lat: 50.7229, lng: 3.0586 });

  expect(describePhotoLocation(photo, buildMission(), 'mi')).toMatch(/^6 mi from Lille/);
});

import { isCoordinateText, parseCoordinates } from './parseCoordinates';

test.each([
  ['48.8583701, 2.2944813', 48.8583701, 2.2944813],
  ['48,8583701, 2,2944813', 48.8583701, 2.2944813],
  ['48,8583701,2,2944813', 48.8583701, 2.2944813],
  ['48,85 2,29', 48.85, 2.29],
  ['48,85; 2,29', 48.85, 2.29],
  [' (48.85,2.29) ', 48.85, 2.29],
  ['48.85\t2.29', 48.85, 2.29],
  ['50, 3', 50, 3],
  ['51.5074, −0.1278', 51.5074, -0.1278],
  ['Lat: 48.85, Long: 2.29', 48.85, 2.29],
  ['lng=2.29 lat=48.85', 48.85, 2.29],
])('decimal degrees %j give %d, %d', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ isValid: true, value: { lat, lng } });
});

test.each([
  ['33.8568° S, 151.2153° E', -33.8568, 151.2153],
  ['24.56S 26.48E', -24.56, 26.48],
  ['n 40.71 w 74.01', 40.71, -74.01],
  ['151.2153° E, 33.8568° S', -33.8568, 151.2153],
])('hemisphere letters in %j give %d, %d', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ isValid: true, value: { lat, lng } });
});

test.each([
  ['48°51\'30.1"N 2°17\'40.1"E', 48.8583611, 2.2944722],
  ['51°28′40.1″N 0°00′05.3″W', 51.4778056, -0.0014722],
  ['N 48° 51.502 E 2° 17.669', 48.8583667, 2.2944833],
])('degrees and minutes %j give %d, %d', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ isValid: true, value: { lat, lng } });
});

test.each([
  ['', 'coordinates_invalid'],
  ['Lille', 'coordinates_invalid'],
  ['48.85 N, 2.29 S', 'coordinates_invalid'],
  ['48.85, 2.29, 3.5', 'coordinates_invalid'],
  ['48.8583701', 'coordinates_incomplete'],
  ['48,85', 'coordinates_incomplete'],
  ['151.2153, -33.8568', 'latitude_out_of_range'],
  ['48.85, 229.4', 'longitude_out_of_range'],
])('%j is rejected as %s', (text, code) => {
  expect(parseCoordinates(text)).toEqual({ isValid: false, code });
});

test('oversized text is rejected', () => {
  expect(parseCoordinates('1'.repeat(1_000_000)).isValid).toBe(false);
});

test.each(['48.85', '33° S', 'https://maps.app.goo.gl/abc'])(
  '%j is meant as coordinates',
  (text) => {
    expect(isCoordinateText(text)).toBe(true);
  },
);

test.each(['18', '59000 Lille', 'Hauptstr.5,50667 Köln', 'St.Veit/Glan'])(
  '%j is meant as an address',
  (text) => {
    expect(isCoordinateText(text)).toBe(false);
  },
);

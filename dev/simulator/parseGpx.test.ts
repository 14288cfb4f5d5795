import { parseGpx } from './parseGpx';

const POINT = '<trkpt lat="45.27" lon="13.71"><time>2027-01-09T10:00:00Z</time></trkpt>';

function buildGpx(...segments: string[]): string {
  const track = segments.map((points) => `<trkseg>${points}</trkseg>`).join('');
  return `<?xml version="1.0"?><gpx version="1.1"><trk>${track}</trk></gpx>`;
}

test('the points of every segment are read with their times', () => {
  const expectedPoint = { lat: 45.27, lng: 13.71, recordedAt: Date.UTC(2027, 0, 9, 10) };

  expect(parseGpx(buildGpx(POINT, '', POINT))).toEqual([expectedPoint, expectedPoint]);
});

test('a planned route is read without times', () => {
  const xml = '<gpx><rte><rtept lat="1" lon="2"/><rtept lat="3" lon="-4"/></rte></gpx>';

  expect(parseGpx(xml)).toEqual([
    { lat: 1, lng: 2, recordedAt: null },
    { lat: 3, lng: -4, recordedAt: null },
  ]);
});

test.each([
  ['an empty file', '', 'not XML'],
  ['a truncated file', buildGpx(POINT + POINT).slice(0, -20), 'not XML'],
  ['another XML format', '<kml><Document/></kml>', 'not valid GPX'],
  ['a latitude out of range', buildGpx(`${POINT}<trkpt lat="91" lon="0"/>`), 'trkpt[1].lat'],
  ['a single point', buildGpx(POINT), 'the file has 1'],
])('%s is refused with its cause', (_title, xml, expectedMessage) => {
  expect(() => parseGpx(xml)).toThrow(expectedMessage);
});

import { act, screen } from '@testing-library/react-native';
import { encodeRoute, MINUTE_MS, SECOND_MS, type Mission, type MissionProgress } from '@/domain';
import { formatTime } from '@/src/formatting/dates';
import type { MapLine } from '@/src/services/MapViewProps';
import { buildMission, buildMissionProgress } from '@/test/support/builders';
import { openRoute } from '@/test/support/openRoute';
import { MEMBERS, renderApp } from '@/test/support/renderApp';

const POSITION = { lat: 51.1, lng: 4, speedKmh: 90 };

async function openTrip(missionProgress: MissionProgress[], overrides: Partial<Mission> = {}) {
  const missions = [buildMission({ status: 'in_transit', ...overrides })];
  const app = await renderApp({
    signedInAs: MEMBERS.client,
    documents: { missions, missionProgress },
  });
  await openRoute('MissionDetail', { missionId: 'mission-1' });
  await screen.findByRole('radio', { name: 'Timeline' });
  return app;
}

afterEach(() => {
  jest.useRealTimers();
});

test('a tracked trip shows the distance driven', async () => {
  await openTrip([buildMissionProgress()]);

  expect(screen.getByText('79 km driven')).toBeOnTheScreen();
});

test('the arrival time is labelled as an estimate', async () => {
  await openTrip([buildMissionProgress()]);

  expect(screen.getByText('Estimated arrival')).toBeOnTheScreen();
});

test('the map draws each driver’s track solid and the remainder dotted', async () => {
  const routePolyline = encodeRoute([POSITION]);
  await openTrip(
    [
      buildMissionProgress({ routePolyline }),
      buildMissionProgress({ routePolyline, ownerId: 'driver-2' }),
    ],
    { driverIds: ['driver-2', 'driver-1'] },
  );

  const lines: MapLine[] = screen.getByTestId('map').props.lines;

  expect(lines.map((line) => line.pattern)).toEqual(['solid', 'solid', 'dotted']);
});

test('a position update changes the distance driven', async () => {
  const { services } = await openTrip([buildMissionProgress()]);

  const missionProgress = [buildMissionProgress({ distanceMeters: 99_000 })];
  act(() => services.database.storeDocuments({ missionProgress }));

  expect(await screen.findByText('99 km driven')).toBeOnTheScreen();
});

test('a position is reported as stale within 15 s of becoming 5 minutes old', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 12) });
  const recordedAt = Date.now() - 5 * MINUTE_MS + 5 * SECOND_MS;
  await openTrip([buildMissionProgress({ lastPoint: { ...POSITION, recordedAt } })]);
  expect(screen.queryByText(/^Position not updated/)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(15 * SECOND_MS));

  expect(
    screen.getByText(`Position not updated since ${formatTime(recordedAt)}`),
  ).toBeOnTheScreen();
});

test('a driver who denied location shows as "Live tracking unavailable"', async () => {
  await openTrip([buildMissionProgress({ trackingStatus: 'unavailable', lastPoint: null })]);

  expect(screen.getByText('Live tracking unavailable')).toBeOnTheScreen();
});

test('a replaced driver’s denied location is not reported', async () => {
  await openTrip([
    buildMissionProgress({ ownerId: 'driver-0', trackingStatus: 'unavailable', lastPoint: null }),
    buildMissionProgress(),
  ]);

  expect(screen.queryByText('Live tracking unavailable')).toBeNull();
});

test('the map has no vehicle marker after delivery', async () => {
  await openTrip([buildMissionProgress()], { status: 'delivered' });

  expect(screen.queryByLabelText('Current position')).toBeNull();
});

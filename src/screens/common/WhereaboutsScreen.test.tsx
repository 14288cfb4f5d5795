import { fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS } from '@/domain';
import { fromLocalTime } from '@/src/formatting/dates';
import { buildMission } from '@/test/support/builders';
import { openRoute } from '@/test/support/openRoute';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const MISSION = buildMission({ status: 'completed' });
const FINE_LOCAL_TIME = '2027-01-05T10:40';
const FINE_TIME = fromLocalTime(FINE_LOCAL_TIME, MISSION.pickup);

function buildPoint(recordedAt: number) {
  const ids = { id: `point-${recordedAt}`, missionId: MISSION.id, ownerId: MISSION.driverId! };
  return { ...ids, lat: 51.05, lng: 3.72, speedKmh: 128, recordedAt };
}

async function enterFineTime(recordedTimes: number[]) {
  const documents = { missions: [MISSION], trackPoints: recordedTimes.map(buildPoint) };
  const app = await renderApp({ signedInAs: MEMBERS.client, documents });
  await openRoute('MissionDetail', { missionId: MISSION.id });
  await pressControl('Answer a fine');
  await pressControl(/Time on the fine/);
  const picker = screen.getByTestId('date-picker');
  await runInAct(() => void fireEvent(picker, 'confirm', new Date(FINE_LOCAL_TIME)));
  return app;
}

test('a tracked time shows the driver and the nearest town', async () => {
  await enterFineTime([FINE_TIME]);

  expect(await screen.findByText(`${MISSION.driverName} was driving`)).toBeOnTheScreen();
  expect(screen.getByText(/Near Gh?ent/)).toBeOnTheScreen();
});

test('a gap in the track says that no position was recorded', async () => {
  await enterFineTime([FINE_TIME - HOUR_MS, FINE_TIME + HOUR_MS]);

  expect(await screen.findByText('Not recorded at that time')).toBeOnTheScreen();
});

test('the shared answer names the transfer and the driver', async () => {
  const { services } = await enterFineTime([FINE_TIME]);

  await pressControl('Share answer');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(new RegExp(`${MISSION.reference}[^]*${MISSION.driverName}`)),
  );
});

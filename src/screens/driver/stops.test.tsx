import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS, type MissionEvent } from '@/domain';
import { buildMissionPrice, buildStop } from '@/test/support/builders';
import { renderStep } from '@/test/support/driverScreens';
import { pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const EVENT_FIELDS = {
  missionId: 'mission-1',
  actorId: 'driver-1',
  actorName: 'Tomas Verbeke',
  reason: '',
  occurredAt: Date.now() - 27 * MINUTE_MS,
  recordedAt: Date.now() - 27 * MINUTE_MS,
};
const ARRIVAL: MissionEvent = {
  ...EVENT_FIELDS,
  id: 'arrival-1',
  type: 'arrived',
  stopKind: 'drop',
  position: null,
};

test('an ordinary address names its town once, with no warning', async () => {
  const pickup = buildStop({
    address: '18 rue des Tisserands, Lille',
    locality: 'Lille',
    precision: 'locality',
  });

  await renderStep('pickupNavigation', { mission: { pickup } });

  expect(await screen.findByText('18 rue des Tisserands, Lille')).toBeOnTheScreen();
  expect(screen.queryByText(/^Lille ·|The pin marks the town/)).toBeNull();
});

test('a stop’s time is shown in the stop’s time zone', async () => {
  const pickup = buildStop({ lat: 35.68, lng: 139.69 });

  await renderStep('pickupNavigation', {
    mission: { pickup, earliestPickup: Date.UTC(2027, 0, 12, 0, 30) },
  });

  expect(await screen.findByText(/^Pickup · .* from 09:30/)).toBeOnTheScreen();
});

describe('an arrival', () => {
  test('starts the waiting timer while offline', async () => {
    const services = await renderStep('pickupNavigation');
    await runInAct(() => services.network.isNetworkConnected.setValue(false));

    await pressControl('I’m at the pickup');

    expect(await screen.findByText('At the pickup')).toBeOnTheScreen();
    expect(screen.getByText(/^Arrived /)).toBeOnTheScreen();
  });

  test('is sent with the phone’s position', async () => {
    const { functions, location } = await renderStep('pickupNavigation');
    const position = { lat: 50.63, lng: 3.06 };
    await screen.findByTestId('map');
    await runInAct(() =>
      location.emitFix({ ...position, speedKmh: 0, accuracyMeters: 5, recordedAt: Date.now() }),
    );

    await pressControl('I’m at the pickup');

    await waitFor(() =>
      expect(functions.call.mock.lastCall?.slice(0, 2)).toMatchObject([
        'reportArrival',
        { stopKind: 'pickup', position },
      ]),
    );
  });

  test('shows the pay for the waiting beyond the grace period', async () => {
    const missionPrices = [
      buildMissionPrice({ waitingRate: { waitingPerHourCents: 2400, graceMinutes: 15 } }),
    ];
    const missionEvents = [{ ...ARRIVAL, occurredAt: Date.now() - 27 * MINUTE_MS }];

    await renderStep('dropNavigation', { documents: { missionEvents, missionPrices } });

    expect(await screen.findByText('+€4.80')).toBeOnTheScreen();
  });

  test('no longer counts once the stop has moved', async () => {
    const edit: MissionEvent = {
      ...EVENT_FIELDS,
      id: 'edit-1',
      type: 'request_edited',
      changes: [
        {
          field: 'drop',
          revision: 1,
          previousValue: buildStop(),
          newValue: buildStop({ address: 'Rue Neuve 2', locality: 'Brussels' }),
        },
      ],
      recordedAt: Date.now(),
    };

    await renderStep('dropNavigation', { documents: { missionEvents: [ARRIVAL, edit] } });

    expect(await screen.findByText('I’m at the drop-off')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import type { Mission, RequestChange } from '@/domain';
import { buildMission, buildMissionPrice, buildStop } from '@/test/support/builders';
import { renderStep } from '@/test/support/driverScreens';
import { buildCustodyReport, buildStatusChange } from '@/test/support/missionBuilders';
import { pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const DROP_CHANGE: RequestChange = {
  field: 'drop',
  revision: 1,
  previousValue: buildStop({ address: 'Meir 1', locality: 'Antwerp' }),
  newValue: buildStop({ address: 'Rue Neuve 2', locality: 'Brussels' }),
};
const CHANGED_DROP: Partial<Mission> = {
  revision: 1,
  acknowledgedRevision: 0,
  pendingChanges: [DROP_CHANGE],
};

describe('a change by dispatch', () => {
  test('shows the old and the new value', async () => {
    await renderStep('dropNavigation', { mission: CHANGED_DROP });

    expect(
      await screen.findByLabelText(/was Meir 1, Antwerp, and is now Rue Neuve 2, Brussels/),
    ).toBeOnTheScreen();
  });

  test('disappears on "Got it" while offline', async () => {
    const services = await renderStep('dropNavigation', { mission: CHANGED_DROP });
    await runInAct(() => services.network.isNetworkConnected.setValue(false));

    await pressControl('Got it');

    expect(screen.queryByText('Changed by dispatch')).toBeNull();
  });

  test('is acknowledged with the revision that was shown', async () => {
    const { functions } = await renderStep('dropNavigation', { mission: CHANGED_DROP });

    await pressControl('Got it');

    await waitFor(() =>
      expect(functions.call.mock.lastCall?.slice(0, 2)).toMatchObject([
        'acknowledgeChanges',
        { revision: 1 },
      ]),
    );
  });

  test('of a stop must be read before the next transition', async () => {
    await renderStep('startTransfer', { mission: CHANGED_DROP });

    await pressControl('Start transfer');

    expect(await screen.findByText(/tap “Got it” first/)).toBeOnTheScreen();
  });

  test('of the fee shows both amounts', async () => {
    const feeChanges = [
      { revision: 1, previousPriceCents: 15_000, priceCents: 17_000, reason: 'Detour' },
    ];
    const missionPrices = [buildMissionPrice({ priceCents: 17_000, feeChanges })];

    await renderStep('dropNavigation', {
      mission: { revision: 1, acknowledgedRevision: 0 },
      documents: { missionPrices },
    });

    expect(await screen.findByLabelText('Your fee was €150, and is now €170')).toBeOnTheScreen();
  });
});

describe('a transfer that dispatch has closed', () => {
  function buildClosedMission(): Mission {
    return buildMission({
      status: 'closed',
      closure: { outcome: 'left_at_garage', place: buildStop(), reason: 'It won’t start.' },
      endedAt: Date.now(),
    });
  }

  test('shows its outcome and the driver’s pay', async () => {
    const { database } = await renderStep('dropNavigation');
    const missionPrices = [buildMissionPrice({ priceCents: 4500 })];

    await runInAct(() =>
      database.storeDocuments({ missions: [buildClosedMission()], missionPrices }),
    );

    expect(await screen.findByText('Left at a garage')).toBeOnTheScreen();
    expect(await screen.findByText('€45.00')).toBeOnTheScreen();
  });

  test('does not show the agreed fee as the pay before the new amount has loaded', async () => {
    const { database, network } = await renderStep('dropNavigation');
    await runInAct(() => network.isNetworkConnected.setValue(false));

    await runInAct(() => database.storeDocuments({ missions: [buildClosedMission()] }));

    expect(await screen.findByText('Left at a garage')).toBeOnTheScreen();
    expect(screen.queryByText('€150.00')).toBeNull();
  });
});

test('a new driver is told that the replaced driver may have the vehicle', async () => {
  const custodyReports = [
    buildCustodyReport({
      assignmentId: 'assignment-0',
      driverId: 'driver-2',
      driverName: 'Sofia Ricci',
    }),
  ];

  await renderStep('pickupNavigation', { mission: { custodyReports } });

  expect(await screen.findByText(/^Sofia Ricci picked up the car/)).toBeOnTheScreen();
});

test('a driver who is replaced by a restored one is not shown the earlier reassignment’s reason', async () => {
  const { database } = await renderStep('pickupNavigation');
  const statusHistory = [
    buildStatusChange({ action: 'reassign', reason: 'Sofia doesn’t answer.' }),
    buildStatusChange({ action: 'restore' }),
  ];
  const missions = [
    buildMission({ driverId: 'driver-2', assignmentId: 'assignment-0', statusHistory }),
  ];

  await runInAct(() => database.storeDocuments({ missions }));

  expect(await screen.findByText('This mission is no longer assigned to you.')).toBeOnTheScreen();
  expect(screen.queryByText(/Sofia doesn’t answer/)).toBeNull();
});

describe('a transfer in transit', () => {
  function renderStartedBy(actorId: string) {
    const statusHistory = [
      buildStatusChange({ action: 'start', actorId, actorName: 'Luc Peeters' }),
    ];
    return renderStep('dropNavigation', { mission: { statusHistory } });
  }

  test('that another driver started says to collect the vehicle', async () => {
    await renderStartedBy('driver-2');

    expect(await screen.findByText(/^Luc Peeters already picked it up/)).toBeOnTheScreen();
  });

  test('that this driver started does not', async () => {
    await renderStartedBy('driver-1');

    expect(await screen.findByText('I’m at the drop-off')).toBeOnTheScreen();
    expect(screen.queryByText('Collect the car first')).toBeNull();
  });
});

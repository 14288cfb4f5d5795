import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS, type Mission, type MissionEvent, type RequestChange } from '@/domain';
import { getUserStorageKey } from '@/src/store/storageKeys';
import { getDraftId } from '@/src/sync/outbox/draft';
import { buildExpense, buildMission, buildMissionPrice, buildStop } from '@/test/support/builders';
import { openMissionAction, renderStep } from '@/test/support/driverScreens';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { fillField, pressControl } from '@/test/support/renderApp';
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
const PROBLEM: MissionEvent = {
  ...EVENT_FIELDS,
  id: 'problem-1',
  type: 'problem_reported',
  problemType: 'breakdown',
};
const PROBLEM_SUMMARY = {
  ...PROBLEM,
  driverId: 'driver-1',
  driverName: 'Tomas Verbeke',
  repliedAt: null,
  handledAt: null,
};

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
      changes: [DROP_CHANGE],
      recordedAt: Date.now(),
    };

    await renderStep('dropNavigation', { documents: { missionEvents: [ARRIVAL, edit] } });

    expect(await screen.findByText('I’m at the drop-off')).toBeOnTheScreen();
  });
});

describe('a problem', () => {
  test('reported offline is shown as not sent', async () => {
    const services = await renderStep('dropNavigation');
    await runInAct(() => services.network.isNetworkConnected.setValue(false));
    await openMissionAction('Report a problem');
    await pressControl('Breakdown', 'radio');

    await pressControl('Send report');

    expect(await screen.findByText('Breakdown · Not sent yet')).toBeOnTheScreen();
  });

  test('that the server has is shown as received', async () => {
    await renderStep('dropNavigation', {
      mission: { problems: [PROBLEM_SUMMARY] },
      documents: { missionEvents: [PROBLEM] },
    });

    expect(await screen.findByText('Dispatch has your report')).toBeOnTheScreen();
  });

  test('shows the dispatcher’s reply', async () => {
    const reply: MissionEvent = {
      ...EVENT_FIELDS,
      id: 'reply-1',
      type: 'problem_replied',
      problemId: PROBLEM.id,
      reason: 'A tow truck is on its way.',
    };

    await renderStep('dropNavigation', {
      mission: { problems: [PROBLEM_SUMMARY] },
      documents: { missionEvents: [PROBLEM, reply] },
    });

    expect(await screen.findByText('A tow truck is on its way.')).toBeOnTheScreen();
  });

  test('that was handled is absent from a new report', async () => {
    const problems = [{ ...PROBLEM_SUMMARY, handledAt: Date.now() }];
    await renderStep('dropNavigation', {
      mission: { problems },
      documents: { missionEvents: [PROBLEM] },
    });

    await openMissionAction('Report a problem');

    expect(await screen.findByText('Send report')).toBeOnTheScreen();
    expect(screen.queryByText('Already reported')).toBeNull();
  });

  test('that is still a draft is named before completion', async () => {
    await renderStep('complete');
    await openMissionAction('Report a problem');
    await pressControl('Accident', 'radio');
    await pressControl('Close');

    await pressControl('Complete mission');

    expect(
      await screen.findByText(/You haven’t finished a problem report\. Completing/),
    ).toBeOnTheScreen();
  });
});

test('a closed transfer shows its outcome and the driver’s pay', async () => {
  const services = await renderStep('dropNavigation');
  const closure = {
    outcome: 'left_at_garage',
    place: buildStop(),
    reason: 'It won’t start.',
  } as const;

  await runInAct(() =>
    services.database.storeDocuments({
      missions: [buildMission({ status: 'closed', closure, endedAt: Date.now() })],
      missionPrices: [buildMissionPrice({ priceCents: 4500 })],
    }),
  );

  expect(await screen.findByText('Left at a garage')).toBeOnTheScreen();
  expect(await screen.findByText('€45.00')).toBeOnTheScreen();
});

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

describe('an unsaved change to an expense', () => {
  async function leaveExpenseDraft() {
    await renderStep('complete', { documents: { expenses: [buildExpense({ category: 'fuel' })] } });
    await pressControl(/^Fuel/);
    await fillField('Amount', '91.40');
    await pressControl('Close');
  }

  test('is marked on its row', async () => {
    await leaveExpenseDraft();

    expect(await screen.findByText(/Your change isn’t saved yet/)).toBeOnTheScreen();
  });

  test('is named before completion', async () => {
    await leaveExpenseDraft();

    await pressControl('Complete mission');

    expect(await screen.findByText(/a change to an expense\. Completing/)).toBeOnTheScreen();
  });
});

test('an unfinished pickup signature is named before the transfer starts', async () => {
  const services = createFakeServices();
  const draft = {
    missionId: 'mission-1',
    name: 'signature/releaser',
    recordId: 'draft-1',
    values: {},
    photoIds: [],
  };
  services.storage.values.set(
    getUserStorageKey('driver-1', 'outbox', 'drafts', getDraftId(draft)),
    JSON.stringify(draft),
  );
  await renderStep('startTransfer', { services });

  await pressControl('Start transfer');

  expect(await screen.findByText('The pickup signature isn’t finished')).toBeOnTheScreen();
});

import type { CallableName, CustodyReport, ErrorCode, Mission } from '@/domain';
import { getUserStorageKey } from '@/src/store/storageKeys';
import { buildMembership, buildMission } from '@/test/support/builders';
import {
  advanceTime,
  createError,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
  refuseWrites,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { addExpense, startTransfer } from '@/test/support/driver/driverSteps';
import { dismissMission, transitionMission } from '../actions';
import { selectQueueCounts } from '../queue/selectQueueCounts';

const OFFER = { missions: [buildMission({ status: 'assigned', revision: 2 })] };

function refuseTransitions(phone: FakePhone, code: ErrorCode | null, reportState = 'open'): void {
  phone.services.functions.call.mockImplementation((name: CallableName) => {
    if (name === 'reportCustody') return Promise.resolve({ state: reportState });
    return code ? Promise.reject(createError(code)) : Promise.resolve(null);
  });
}

function getSentReports(phone: FakePhone) {
  return phone.getSentInputs('reportCustody');
}

async function storeMission(phone: FakePhone, fields: Partial<Mission>): Promise<void> {
  phone.server.storeDocuments({ missions: [buildMission(fields)] });
  await advanceTime();
}

/** The driver accepts and drives off without a connection, and the server then refuses with `code`. */
async function createRefusedPhone(code: ErrorCode): Promise<FakePhone> {
  const phone = await createOfflinePhone(OFFER);
  await phone.runAction(transitionMission(MISSION_ID, 'accept'));
  await phone.runAction(startTransfer(MISSION_ID));
  refuseTransitions(phone, code);
  await phone.setLink(true);
  return phone;
}

function settleReport(phone: FakePhone, state: CustodyReport['state'], fields: Partial<Mission>) {
  const driver = { driverId: 'driver-1', driverName: 'Tomas Verbeke', driverPhone: null };
  const report = { ...getSentReports(phone)[0], ...driver, state } as CustodyReport;
  return storeMission(phone, { ...fields, custodyReports: [report] });
}

test('a transition carries the revision that the driver saw', async () => {
  const phone = await createOfflinePhone(OFFER);
  await phone.runAction(transitionMission(MISSION_ID, 'accept'));
  await storeMission(phone, { status: 'assigned', revision: 3 });

  await phone.setLink(true);

  expect(phone.getSentInputs('transitionMission')).toMatchObject([{ expectedRevision: 2 }]);
});

test.each([
  'mission_cancelled',
  'mission_closed',
  'mission_reassigned',
  'mission_changed',
  'driver_removed',
] as const)('%s with a pickup queued sends one report of the furthest step', async (code) => {
  const phone = await createRefusedPhone(code);

  await phone.restartApp();

  expect(getSentReports(phone)).toMatchObject([{ action: 'start', seenRevision: 2 }]);
});

test('a refusal that is no conflict sends no report', async () => {
  const phone = await createRefusedPhone('inspection_incomplete');

  expect(getSentReports(phone)).toEqual([]);
});

test('a pickup that is blocked by a refused write is reported once the mission has ended', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(addExpense(MISSION_ID));
  await phone.runAction(startTransfer(MISSION_ID));
  refuseWrites(phone, 'expenses');
  refuseTransitions(phone, null);
  await storeMission(phone, { status: 'cancelled' });

  await phone.setLink(true);

  expect(getSentReports(phone)).toHaveLength(1);
});

test('held transitions are not refused items', async () => {
  const phone = await createRefusedPhone('mission_cancelled');

  expect(selectQueueCounts(phone.getState()).refusedCount).toBe(0);
});

test('accepted work is sent again by itself, even after Dismiss', async () => {
  const phone = await createRefusedPhone('mission_cancelled');
  await storeMission(phone, { status: 'cancelled' });
  await phone.runAction(dismissMission(MISSION_ID));
  refuseTransitions(phone, null);

  await settleReport(phone, 'accepted', { status: 'assigned' });

  expect(phone.getSentActions()).toEqual(['accept', 'accept', 'pick_up', 'start']);
});

test('a kept change empties the queue', async () => {
  const phone = await createRefusedPhone('mission_cancelled');

  await settleReport(phone, 'kept', { status: 'cancelled' });

  expect(phone.getQueueItems()).toEqual([]);
});

test('a removed driver learns of the settlement at the next launch', async () => {
  const phone = await createRefusedPhone('driver_removed');
  phone.server.storeDocuments({ memberships: [buildMembership({ status: 'removed' })] });
  await advanceTime();
  refuseTransitions(phone, 'driver_removed', 'kept');

  await phone.restartApp();

  expect(phone.getMission().custody?.reportState).toBe('kept');
});

test('a new invite resumes a mission without a restart', async () => {
  const phone = await createOfflinePhone();
  await phone.setLink(true);
  const interruptions = [];

  for (const status of ['removed', 'active'] as const) {
    phone.server.storeDocuments({ memberships: [buildMembership({ status })] });
    await advanceTime();
    interruptions.push(phone.getMission().interruption);
  }

  expect(interruptions).toEqual(['removed', null]);
});

test.each([
  ['accept', 'mission_changed'],
  ['decline', 'mission_cancelled'],
  ['decline', 'mission_reassigned'],
] as const)('an offline %s that is refused with %s leaves no item', async (action, code) => {
  const phone = await createOfflinePhone(OFFER);
  await phone.runAction(transitionMission(MISSION_ID, action));
  refuseTransitions(phone, code);

  await phone.setLink(true);

  expect(phone.getQueueItems()).toEqual([]);
});

test('a version 1 phone sends its refused transition again', async () => {
  const phone = await createOfflinePhone();
  phone.stopApp();
  const { assignmentId } = buildMission();
  const entries = {
    [`missions/${MISSION_ID}`]: {
      mission: buildMission(),
      hasAccess: true,
      isPinned: true,
      isTracked: false,
    },
    'commands/command-1': {
      id: 'command-1',
      missionId: MISSION_ID,
      sequence: 1,
      queuedAt: 1,
      reason: null,
      type: 'transition',
      action: 'pick_up',
      assignmentId,
      state: 'refused',
      errorCode: 'mission_cancelled',
    },
  };
  for (const [path, entry] of Object.entries(entries)) {
    phone.services.storage.values.set(
      getUserStorageKey('driver-1', 'outbox', path),
      JSON.stringify(entry),
    );
  }

  await phone.restartApp();
  await phone.setLink(true);

  expect(phone.getSentInputs('transitionMission')).toMatchObject([
    { action: 'pick_up', expectedRevision: 0 },
  ]);
});

test.each([
  ['changed', { plate: 'HB-910-WX' }],
  [null, { color: 'Green' }],
])(
  'with a pickup unsent, the interruption is %s after the vehicle edit %j',
  async (expected, edit) => {
    const phone = await createFakePhone();
    phone.services.functions.call.mockReturnValue(new Promise(() => {}));
    await phone.runAction(startTransfer(MISSION_ID));
    const { vehicle: previousValue, vehicleId: previousVehicleId } = buildMission();
    const vehicle = { ...previousValue, ...edit };

    await storeMission(phone, {
      vehicle,
      revision: 1,
      pendingChanges: [
        { field: 'vehicle', revision: 1, previousValue, previousVehicleId, newValue: vehicle },
      ],
    });

    expect(phone.getMission().interruption).toBe(expected);
  },
);

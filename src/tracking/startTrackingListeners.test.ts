import { SECOND_MS } from '@/domain';
import type { LocationPermission } from '@/src/services/LocationService';
import { queryMissionProgress } from '@/src/store/queries/missionQueries';
import { signOut } from '@/src/store/session/sessionThunks';
import { recordsUpdated } from '@/src/sync/outbox/outboxSlice';
import { readTrackingTarget } from '@/src/sync/track/trackingTarget';
import { buildMission, buildMissionProgress } from '@/test/support/builders';
import { buildFix, buildFixes } from '@/test/support/driver/buildFixes';
import {
  advanceTime,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { finishTransfer, startTransfer } from '@/test/support/driver/driverSteps';
import { handleLocationFixes } from './handleLocationFixes';
import { fixReceived } from './trackingSlice';

function createPhoneInTransit(): Promise<FakePhone> {
  return createFakePhone({ missions: [buildMission({ status: 'in_transit' })] });
}

function getProgress(phone: FakePhone) {
  return phone.server.runQuery(queryMissionProgress(MISSION_ID))[0];
}

async function returnFromSettings(phone: FakePhone, changes: Partial<LocationPermission>) {
  const { permission } = phone.services.location;
  permission.setValue({ ...permission.getValue(), ...changes });
  phone.services.appState.enterForeground();
  await advanceTime(12 * SECOND_MS);
}

test('tracking starts with the optimistic status, offline too', async () => {
  const phone = await createOfflinePhone();

  await phone.runAction(startTransfer(MISSION_ID));

  expect(phone.services.location.startBackgroundUpdates).toHaveBeenCalled();
});

test('a launch restarts the task without stopping it first', async () => {
  const phone = await createPhoneInTransit();
  await phone.setLink(false);
  jest.clearAllMocks();

  await phone.restartApp();

  expect(phone.services.location.startBackgroundUpdates).toHaveBeenCalled();
  expect(phone.services.location.stopBackgroundUpdates).not.toHaveBeenCalled();
});

test('returning to the app restarts a task that the system stopped', async () => {
  const phone = await createPhoneInTransit();
  jest.clearAllMocks();

  phone.services.appState.enterForeground();
  await advanceTime();

  expect(phone.services.location.startBackgroundUpdates).toHaveBeenCalled();
});

test.each<[string, (phone: FakePhone) => unknown]>([
  ['delivery', (phone) => phone.dispatch(finishTransfer(MISSION_ID))],
  ['sign-out', (phone) => phone.dispatch(signOut())],
  [
    'cancellation',
    (phone) => phone.server.storeDocuments({ missions: [buildMission({ status: 'cancelled' })] }),
  ],
  [
    'reassignment',
    (phone) => phone.server.storeDocuments({ missions: [buildMission({ driverId: 'driver-2' })] }),
  ],
])('tracking stops on %s', async (_description, stopTransfer) => {
  const phone = await createFakePhone();
  await phone.runAction(startTransfer(MISSION_ID));
  jest.clearAllMocks();

  await stopTransfer(phone);
  await advanceTime();

  expect(phone.services.location.stopBackgroundUpdates).toHaveBeenCalled();
  expect(await readTrackingTarget(phone.services.storage)).toBeUndefined();
});

test('only the mission that started last is tracked', async () => {
  const phone = await createFakePhone({
    missions: [buildMission({ status: 'in_transit' }), buildMission({ id: 'mission-2' })],
  });

  await phone.runAction(startTransfer('mission-2'));

  expect(phone.getState().tracking.target?.missionId).toBe('mission-2');
  expect(getProgress(phone)?.trackingStatus).toBe('off');
});

test('without the location permission the client learns that tracking is unavailable', async () => {
  const phone = await createPhoneInTransit();

  await returnFromSettings(phone, { foreground: 'denied' });

  expect(getProgress(phone)?.trackingStatus).toBe('unavailable');
});

test('revoking the location permission clears the current position', async () => {
  const phone = await createFakePhone();
  phone.dispatch(fixReceived(buildFix()));

  await returnFromSettings(phone, { foreground: 'denied' });

  expect(phone.getState().tracking.currentPosition).toBeNull();
});

test('without the background permission foreground fixes are tracked', async () => {
  const phone = await createPhoneInTransit();
  await returnFromSettings(phone, { background: 'denied' });

  phone.services.location.emitFix(buildFix());
  await advanceTime(12 * SECOND_MS);

  expect(getProgress(phone)).toMatchObject({
    trackingStatus: 'foreground',
    lastPoint: { lat: buildFix().lat },
  });
});

test('tracking falls back to the foreground if the background task cannot start', async () => {
  const phone = await createFakePhone();
  phone.services.location.startBackgroundUpdates.mockRejectedValue(new Error('Not allowed'));

  await phone.runAction(startTransfer(MISSION_ID));

  expect(getProgress(phone)?.trackingStatus).toBe('foreground');
});

test('a new phone continues the distance that the server holds', async () => {
  const phone = await createFakePhone({
    missions: [buildMission({ status: 'in_transit' })],
    missionProgress: [buildMissionProgress({ lastPoint: buildFix(), distanceMeters: 79_000 })],
  });

  await handleLocationFixes(phone.services, buildFixes(1, 1));
  await advanceTime(12 * SECOND_MS);

  expect(getProgress(phone)?.distanceMeters).toBeCloseTo(79_130, -1);
});

test('tracking starts at once offline, although the server’s track was never read', async () => {
  const phone = await createOfflinePhone();
  phone.dispatch(recordsUpdated({ missionId: MISSION_ID, missionVersion: null }));

  await phone.runAction(startTransfer(MISSION_ID));

  expect(phone.getState().tracking.target?.trackingStatus).toBe('background');
});

describe('an unexpected error while tracking starts', () => {
  async function failReconciliation() {
    const phone = await createPhoneInTransit();
    const error = new Error('The location module is unavailable.');
    phone.services.location.stopBackgroundUpdates.mockRejectedValue(error);
    await returnFromSettings(phone, { background: 'denied' });
    return { phone, error };
  }

  test('is reported', async () => {
    const { phone, error } = await failReconciliation();

    expect(phone.services.errorReporter.reportError).toHaveBeenCalledWith(error, 'tracking');
  });

  test('is not shown as a storage failure', async () => {
    const { phone } = await failReconciliation();

    expect(phone.getState().tracking.hasStorageFailed).toBe(false);
  });
});

describe('the Location switch', () => {
  async function setSwitch(phone: FakePhone, isServiceEnabled: boolean) {
    const { permission } = phone.services.location;
    permission.setValue({ ...permission.getValue(), isServiceEnabled });
    await advanceTime(30 * SECOND_MS);
  }

  test('makes tracking unavailable to the client while it is off', async () => {
    const phone = await createPhoneInTransit();

    await setSwitch(phone, false);

    expect(getProgress(phone)?.trackingStatus).toBe('unavailable');
  });

  test('restores tracking when it is on again', async () => {
    const phone = await createPhoneInTransit();
    await setSwitch(phone, false);

    await setSwitch(phone, true);

    expect(getProgress(phone)?.trackingStatus).toBe('background');
  });

  test('is known to be on again from a background fix alone', async () => {
    const phone = await createPhoneInTransit();
    await setSwitch(phone, false);

    await handleLocationFixes(phone.services, [buildFix()]);

    expect((await readTrackingTarget(phone.services.storage))?.trackingStatus).toBe('background');
  });
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain';
import { signOut } from '@/src/store/session/sessionThunks';
import { buildMission } from '@/test/support/builders';
import {
  advanceTime,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { finishTransfer, startTransfer } from '@/test/support/driver/driverSteps';
import { sendQueuedWork } from './backgroundWork';
import { selectQueueCounts } from './queue/selectQueueCounts';

function getScheduledNotifications(phone: FakePhone) {
  return phone.services.notifications.replaceScheduled.mock.lastCall?.[0];
}

async function deliverOffline() {
  const phone = await createOfflinePhone();
  await phone.runAction(startTransfer(MISSION_ID));
  await phone.runAction(finishTransfer(MISSION_ID));
  return phone;
}

async function runSyncTask(phone: FakePhone) {
  const isFinished = phone.dispatch(sendQueuedWork());
  await advanceTime(5 * MINUTE_MS);
  return isFinished;
}

describe('the sync task', () => {
  test('is scheduled while work is unsent', async () => {
    const phone = await deliverOffline();

    expect(phone.services.backgroundSync.schedule).toHaveBeenCalled();
  });

  test('ends unfinished, and stays scheduled, without a connection', async () => {
    const phone = await deliverOffline();

    expect(await runSyncTask(phone)).toBe(false);
    expect(phone.services.backgroundSync.cancel).not.toHaveBeenCalled();
  });

  test('is cancelled once the queue is empty', async () => {
    const phone = await deliverOffline();
    phone.services.network.isNetworkConnected.setValue(true);

    await runSyncTask(phone);

    expect(selectQueueCounts(phone.getState()).itemCount).toBe(0);
    expect(phone.services.backgroundSync.cancel).toHaveBeenCalled();
  });
});

describe('a notification', () => {
  const createPhoneWithPickupTomorrow = () => {
    const earliestPickup = Date.now() + DAY_MS;
    const mission = buildMission({ status: 'accepted', earliestPickup });
    return createFakePhone({ missions: [mission] }).then((phone) => ({ phone, earliestPickup }));
  };

  test('is scheduled an hour before an accepted pickup', async () => {
    const { phone, earliestPickup } = await createPhoneWithPickupTomorrow();

    expect(getScheduledNotifications(phone)).toMatchObject([{ showAt: earliestPickup - HOUR_MS }]);
  });

  test('follows a planned pickup time', async () => {
    const plannedPickupAt = Date.now() + DAY_MS;
    const mission = buildMission({ status: 'accepted', plannedPickupAt });

    const phone = await createFakePhone({ missions: [mission] });

    expect(getScheduledNotifications(phone)).toMatchObject([{ showAt: plannedPickupAt - HOUR_MS }]);
  });

  test('is cancelled at sign-out', async () => {
    const { phone } = await createPhoneWithPickupTomorrow();

    await phone.runAction(signOut());

    expect(getScheduledNotifications(phone)).toEqual([]);
  });

  test('warns of work that is unsent after the delivery', async () => {
    const phone = await deliverOffline();

    expect(getScheduledNotifications(phone)).toMatchObject([
      { title: 'Your work hasn’t been sent yet' },
    ]);
  });

  test('does not warn of unsent work during the drive', async () => {
    const phone = await createOfflinePhone();

    await phone.runAction(startTransfer(MISSION_ID));

    expect(getScheduledNotifications(phone)).toEqual([]);
  });
});

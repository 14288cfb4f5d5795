import { signOut } from '@/src/store/session/sessionThunks';
import { SESSION_STORAGE_KEY } from '@/src/store/storageKeys';
import {
  advanceTime,
  createOfflinePhone,
  MISSION_ID,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { addExpense } from '@/test/support/driver/driverSteps';
import { deleteLocalWork } from '../actions';
import { selectDriverMissions } from '../missions/driverMissionSelectors';
import { selectQueueCounts } from '../queue/selectQueueCounts';

function getOutboxKeys(phone: FakePhone): string[] {
  return [...phone.services.storage.values.keys()].filter((key) => key.includes('/outbox/'));
}

test('sign-out deletes the stored copy of a mission without local work', async () => {
  const phone = await createOfflinePhone();

  await phone.runAction(signOut());

  expect(getOutboxKeys(phone)).toEqual([]);
});

test('sign-out deletes the cached queries without waiting for Firebase', async () => {
  const phone = await createOfflinePhone();
  phone.services.auth.signOut.mockReturnValue(new Promise(() => {}));

  void phone.dispatch(signOut());
  await advanceTime();

  expect(await phone.services.storage.getAllKeys()).toEqual([SESSION_STORAGE_KEY]);
});

describe('with 3 photos queued', () => {
  let phone: FakePhone;

  beforeEach(async () => {
    phone = await createOfflinePhone();
    for (let index = 0; index < 3; index += 1) await phone.runAction(addExpense(MISSION_ID));
  });

  async function switchUser(userId: string): Promise<void> {
    await phone.runAction(signOut());
    await phone.setLink(true);
    await phone.signIn(userId);
  }

  test('the sign-out warning counts each photo and each expense once', () => {
    expect(selectQueueCounts(phone.getState())).toMatchObject({ photoCount: 3, itemCount: 6 });
  });

  test('another user sees none of the work', async () => {
    await switchUser('driver-2');

    expect([...phone.getQueueItems(), ...selectDriverMissions(phone.getState())]).toEqual([]);
  });

  test('nothing is sent as another user', async () => {
    await switchUser('driver-2');

    expect(phone.services.database.writeDocuments).not.toHaveBeenCalled();
    expect(phone.services.mediaStore.put).not.toHaveBeenCalled();
  });

  test('the photos upload when their owner signs in again', async () => {
    await switchUser('driver-2');

    await switchUser('driver-1');

    expect(phone.services.mediaStore.files.size).toBe(3);
  });

  test('an expired session pauses the queues', async () => {
    phone.services.auth.userId.setValue(null);

    await phone.setLink(true);

    expect(phone.services.database.writeDocuments).not.toHaveBeenCalled();
  });

  test('account deletion removes the records and the files', async () => {
    await phone.dispatch(deleteLocalWork());
    await phone.dispatch(signOut());
    await advanceTime();

    expect([...getOutboxKeys(phone), ...phone.services.fileStore.files.keys()]).toEqual([]);
  });
});

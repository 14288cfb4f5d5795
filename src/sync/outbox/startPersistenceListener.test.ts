import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import { SECOND_MS } from '@/domain';
import { queryInspections } from '@/src/store/queries/missionQueries';
import { getUserStorageKey } from '@/src/store/storageKeys';
import {
  advanceTime,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { addExpense, inspectVehicle } from '@/test/support/driver/driverSteps';
import { addInspectionPhoto, updateInspection } from '../actions';
import { selectCaptures, selectOutbox, selectSaveState } from './outboxSelectors';

function typeNotes(notes: string) {
  return updateInspection(MISSION_ID, 'departure', { notes });
}

async function measureKeystrokeBytes(phone: FakePhone): Promise<number> {
  const setItem = jest.spyOn(phone.services.storage, 'setItem').mockClear();
  await phone.runAction(typeNotes('a'));
  return setItem.mock.calls.flat().join('').length;
}

/** Lets `writeCount` more writes through. The next one never returns, as in a killed process. */
function hangStorageAfter({ services: { storage } }: FakePhone, writeCount: number) {
  const { setItem } = storage;
  let remainingCount = writeCount;
  return jest
    .spyOn(storage, 'setItem')
    .mockImplementation((key, value) =>
      remainingCount-- > 0 ? setItem(key, value) : new Promise(() => {}),
    );
}

test('photos and fields entered offline survive a restart', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(inspectVehicle(MISSION_ID, 'departure'));

  await phone.restartApp();

  expect(phone.getMission().records.photos).toHaveLength(9);
  expect(phone.getMission().records.inspections).toMatchObject([{ odometerKm: 50_000 }]);
});

test('nothing is sent until it has been saved', async () => {
  const phone = await createFakePhone();
  hangStorageAfter(phone, 0);

  await phone.runAction(typeNotes('Dent'));

  expect(phone.services.database.writeDocuments).not.toHaveBeenCalled();
});

test('the bytes written for a keystroke do not grow with the queue', async () => {
  const phone = await createOfflinePhone();
  const emptyQueueBytes = await measureKeystrokeBytes(phone);
  for (let index = 0; index < 50; index += 1) await phone.runAction(addExpense(MISSION_ID));

  expect((await measureKeystrokeBytes(phone)) / emptyQueueBytes).toBeLessThan(1.02);
});

test.each([0, 1, 2, 3])('a retake killed after %i writes leaves a photo', async (writeCount) => {
  const takePhoto = addInspectionPhoto(MISSION_ID, 'departure', 'left', getSamplePhotoFile('left'));
  const phone = await createOfflinePhone();
  await phone.runAction(takePhoto);
  const setItem = hangStorageAfter(phone, writeCount);
  await phone.runAction(takePhoto);
  setItem.mockRestore();

  await phone.restartApp();

  const photo = phone.getMission().records.photos.at(-1)!;
  expect(selectCaptures(phone.getState())[photo.id]?.state).toBe('resized');
});

describe('on a full disk', () => {
  async function typeOnFullDisk(phone: FakePhone) {
    const setItem = jest.spyOn(phone.services.storage, 'setItem');
    setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    await phone.runAction(typeNotes('Dent'));
    return setItem;
  }

  test('the save state is failed', async () => {
    const phone = await createOfflinePhone();

    await typeOnFullDisk(phone);

    expect(selectSaveState(phone.getState())).toBe('failed');
  });

  test('the input is saved once there is space again', async () => {
    const phone = await createOfflinePhone();
    (await typeOnFullDisk(phone)).mockRestore();

    await advanceTime(5 * SECOND_MS);
    await phone.restartApp();

    expect(phone.getMission().records.inspections).toMatchObject([{ notes: 'Dent' }]);
  });

  test('the input still reaches the server', async () => {
    const phone = await createFakePhone();

    await typeOnFullDisk(phone);

    expect(phone.server.runQuery(queryInspections(MISSION_ID))).toMatchObject([{ notes: 'Dent' }]);
  });
});

describe.each(['{"type":"wri', '{"type":"unknown"}'])('with the stored entry %s', (json) => {
  const key = getUserStorageKey('driver-1', 'outbox', 'commands', 'unreadable');
  let phone: FakePhone;

  beforeEach(async () => {
    phone = await createOfflinePhone();
    await phone.runAction(typeNotes('Dent'));
    phone.services.storage.values.set(key, json);
    await phone.restartApp();
    await phone.setLink(true);
  });

  test('the other entries are sent', () => {
    expect(phone.server.runQuery(queryInspections(MISSION_ID))).toHaveLength(1);
  });

  test('it is reported and kept', () => {
    expect(selectOutbox(phone.getState()).unreadableCount).toBe(1);
    expect(phone.services.storage.values.get(key)).toBe(json);
  });
});

import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import { queryExpenses, queryPhotos } from '@/src/store/queries/missionQueries';
import { buildExpense, buildMission } from '@/test/support/builders';
import {
  advanceTime,
  createError,
  createOfflinePhone,
  MISSION_ID,
  refuseWrites,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { addExpense, finishTransfer, startTransfer } from '@/test/support/driver/driverSteps';
import { buildCorrectionEvent } from '@/test/support/missionBuilders';
import { selectQueueCounts } from '../queue/selectQueueCounts';
import { deleteExpense } from './expenseActions';
import { addInspectionPhoto, updateInspection } from './inspectionActions';
import { transitionMission } from './missionActions';
import { discardQueueItem, retryQueueItem } from './queueActions';

let phone: FakePhone;
beforeEach(async () => {
  phone = await createOfflinePhone();
});

function getRefusedItem() {
  return phone.getQueueItems().find((item) => item.state === 'refused')!;
}

async function markRefusedPhotoFailed(): Promise<void> {
  const [photo] = phone.server.runQuery({ collection: 'photos', id: getRefusedItem().photoId! });
  phone.server.storeDocuments({ photos: [{ ...photo!, uploadState: 'failed' }] });
  await advanceTime();
}

test('an expense that is refused with its receipt is one item', async () => {
  await phone.runAction(addExpense(MISSION_ID));
  phone.services.database.writeDocuments.mockRejectedValue(createError('permission_denied'));

  await phone.setLink(true);

  expect(phone.getQueueItems()).toMatchObject([{ title: 'Toll expense' }]);
  expect(selectQueueCounts(phone.getState())).toMatchObject({ itemCount: 1, refusedCount: 1 });
});

test('a refused change to an ended mission’s expense is explained by its review', async () => {
  phone = await createOfflinePhone({ expenses: [buildExpense()] });
  await phone.runAction(deleteExpense(MISSION_ID, 'expense-1'));
  phone.server.storeDocuments({
    missions: [buildMission({ status: 'cancelled', endedAt: Date.now() })],
  });
  refuseWrites(phone, 'expenses');

  await phone.setLink(true);

  expect(getRefusedItem().errorCode).toBe('record_reviewed');
});

describe('when one write of a batch is refused', () => {
  beforeEach(async () => {
    await phone.runAction(addExpense(MISSION_ID));
    await phone.runAction(startTransfer(MISSION_ID));
    refuseWrites(phone, 'expenses');
    await phone.setLink(true);
  });

  test('only that write and the later transitions remain', () => {
    expect(phone.getQueueItems()).toMatchObject([
      { title: 'Toll expense', amount: { amountCents: 650 }, state: 'refused' },
      { title: 'Confirm pickup', state: 'blocked' },
      { title: 'Start transfer', state: 'blocked' },
    ]);
  });

  test('Retry sends it again', async () => {
    phone.services.database.writeDocuments.mockImplementation(phone.server.writeDocuments);

    await phone.runAction(retryQueueItem(getRefusedItem()));

    expect(phone.server.runQuery(queryExpenses(MISSION_ID))).toHaveLength(1);
  });

  test('Discard unblocks the transitions', async () => {
    await phone.runAction(discardQueueItem(getRefusedItem()));

    expect(phone.getSentActions()).toEqual(['pick_up', 'start']);
  });
});

describe('when a transition is refused', () => {
  beforeEach(async () => {
    await phone.runAction(startTransfer(MISSION_ID));
    await phone.runAction(addExpense(MISSION_ID));
    phone.services.functions.call.mockRejectedValueOnce(createError('inspection_incomplete'));
    await phone.setLink(true);
  });

  test('its reason survives a restart', async () => {
    await phone.restartApp();

    expect(getRefusedItem().errorCode).toBe('inspection_incomplete');
  });

  test('the mission returns to its status before the transition', () => {
    expect(phone.getMission()).toMatchObject({ mission: { status: 'accepted' }, currentStep: 2 });
  });

  test('later records are still sent', () => {
    expect(phone.server.runQuery(queryExpenses(MISSION_ID))).toHaveLength(1);
  });

  test('repeating the step sends the correction before the transition', async () => {
    const { database, functions } = phone.services;
    await phone.setLink(false);
    await phone.runAction(updateInspection(MISSION_ID, 'departure', { fuelPercent: 10 }));
    await phone.runAction(transitionMission(MISSION_ID, 'pick_up'));
    functions.call.mockClear();
    database.writeDocuments.mockReturnValue(new Promise(() => {}));

    await phone.setLink(true);

    expect(functions.call).not.toHaveBeenCalled();
  });

  test('Retry continues with the later transitions', async () => {
    await phone.runAction(retryQueueItem(getRefusedItem()));

    expect(phone.getSentActions()).toEqual(['pick_up', 'pick_up', 'start']);
  });

  test('Discard also drops the later transitions, unsent', async () => {
    await phone.runAction(discardQueueItem(getRefusedItem()));

    expect(phone.getQueueItems()).toEqual([]);
    expect(phone.getSentActions()).toEqual(['pick_up']);
  });
});

describe('when the file of a photo is missing', () => {
  async function loseOneFile(): Promise<void> {
    const { files } = phone.services.fileStore;
    files.delete([...files.keys()][0]!);
    await phone.setLink(true);
  }

  test('Discard removes the photo, so the driver can take it again', async () => {
    const file = getSamplePhotoFile('left');
    await phone.runAction(addInspectionPhoto(MISSION_ID, 'departure', 'left', file));
    await loseOneFile();

    await phone.runAction(discardQueueItem(getRefusedItem()));

    expect(phone.server.runQuery(queryPhotos(MISSION_ID))).toEqual([]);
  });

  test('the error of a locked photo refers the driver to dispatch', async () => {
    await phone.runAction(startTransfer(MISSION_ID));

    await loseOneFile();

    expect(phone.getQueueItems()).toMatchObject([
      { title: 'Front', context: 'Departure inspection', errorCode: 'locked_file_missing' },
    ]);
  });

  test('the error clears when a dispatcher marks the photo as failed', async () => {
    await phone.runAction(startTransfer(MISSION_ID));
    await loseOneFile();

    await markRefusedPhotoFailed();

    expect(phone.getQueueItems()).toEqual([]);
  });
});

test('a photo that a dispatcher marks as failed stays on the phone that has its file', async () => {
  phone.services.imageProcessor.resizeImage.mockRejectedValue(createError('storage_failed'));
  await phone.runAction(addExpense(MISSION_ID));
  await phone.setLink(true);

  await markRefusedPhotoFailed();

  expect(phone.services.fileStore.files.size).toBe(1);
});

describe('when deliver is refused because a dispatcher raised the departure odometer', () => {
  beforeEach(async () => {
    await phone.runAction(startTransfer(MISSION_ID));
    await phone.runAction(finishTransfer(MISSION_ID));
    phone.server.storeDocuments({ missionEvents: [buildCorrectionEvent({ odometerKm: 60_000 })] });
    phone.services.functions.call
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(createError('odometer_below_departure'));
    await phone.setLink(true);
  });

  test('the phone checks the arrival reading against the correction', async () => {
    const errorCode = await phone.runAction(transitionMission(MISSION_ID, 'deliver'));

    expect(errorCode).toBe('odometer_below_departure');
  });

  test('a new arrival reading completes the mission', async () => {
    await phone.runAction(updateInspection(MISSION_ID, 'arrival', { odometerKm: 60_125 }));

    await phone.runAction(transitionMission(MISSION_ID, 'deliver'));

    expect(phone.getSentActions()).toEqual(['pick_up', 'start', 'deliver', 'deliver', 'complete']);
  });
});

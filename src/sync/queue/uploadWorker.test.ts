import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import { MINUTE_MS, SECOND_MS } from '@/domain';
import type { MediaStore } from '@/src/services/backendServices';
import { connectionRestored } from '@/src/store/connectivity/connectivitySlice';
import {
  advanceTime,
  createError,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
} from '@/test/support/driver/createFakePhone';
import { inspectVehicle } from '@/test/support/driver/driverSteps';
import { addInspectionPhoto, retryRequested } from '../actions';

const takePhoto = addInspectionPhoto(MISSION_ID, 'departure', 'left', getSamplePhotoFile('left'));

test('a photo taken offline uploads exactly once across restarts', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(takePhoto);
  await phone.restartApp();

  await phone.setLink(true);
  await phone.restartApp();

  expect(phone.services.mediaStore.put).toHaveBeenCalledTimes(1);
});

test('a queued photo uploads from the document directory’s current path', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(takePhoto);
  phone.services.fileStore.getFile = (fileName) => ({ uri: `file:///moved/${fileName}` });
  await phone.restartApp();

  await phone.setLink(true);

  const [photo] = phone.getMission().records.photos;
  expect([...phone.services.mediaStore.files.values()]).toEqual([
    { uri: `file:///moved/${photo?.id}.jpg` },
  ]);
});

test('a photo does not upload before its document is acknowledged', async () => {
  const phone = await createFakePhone();
  phone.services.database.writeDocuments.mockReturnValue(new Promise(() => {}));

  await phone.runAction(takePhoto);

  expect(phone.services.mediaStore.put).not.toHaveBeenCalled();
});

test('3 photos upload at a time', async () => {
  const phone = await createFakePhone();
  phone.services.mediaStore.put.mockReturnValue(new Promise(() => {}));

  await phone.runAction(inspectVehicle(MISSION_ID, 'departure'));

  expect(phone.services.mediaStore.put).toHaveBeenCalledTimes(3);
});

test('a failing upload is retried after 5 s, 30 s, then every 2 min', async () => {
  const phone = await createFakePhone();
  const startedAt = Date.now();
  const attemptSeconds: number[] = [];
  phone.services.mediaStore.put.mockImplementation(() => {
    attemptSeconds.push((Date.now() - startedAt) / SECOND_MS);
    return Promise.reject(createError('server'));
  });

  await phone.runAction(takePhoto);
  await advanceTime(5 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0, 5, 35, 155, 275]);
});

test('reconnection retries a failed upload at once', async () => {
  const phone = await createFakePhone();
  phone.services.mediaStore.put.mockRejectedValueOnce(createError('network'));
  await phone.runAction(takePhoto);
  await phone.setLink(false);

  await phone.setLink(true);

  expect(phone.services.mediaStore.files.size).toBe(1);
});

test('"Try again now" retries a failed upload at once', async () => {
  const phone = await createFakePhone();
  phone.services.mediaStore.put.mockRejectedValueOnce(createError('server'));
  await phone.runAction(takePhoto);

  phone.dispatch(retryRequested());
  await advanceTime();

  expect(phone.services.mediaStore.files.size).toBe(1);
});

test('every photo uploads over a link that is too slow for concurrent uploads', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(inspectVehicle(MISSION_ID, 'departure'));
  const startTimes: number[] = [];
  phone.services.mediaStore.put.mockImplementation(async () => {
    const startedAt = Date.now();
    startTimes.push(startedAt);
    await new Promise((resolve) => setTimeout(resolve, MINUTE_MS));
    const overlapping = startTimes.filter((time) => Math.abs(time - startedAt) < MINUTE_MS);
    if (overlapping.length > 1) throw createError('timeout');
  });

  await phone.setLink(true);
  await advanceTime(15 * MINUTE_MS);

  expect(phone.getQueueItems()).toEqual([]);
});

describe('an upload that hangs', () => {
  const hangUntilAborted: MediaStore['put'] = (_key, _file, signal) =>
    new Promise((_resolve, reject) => {
      signal?.addEventListener('abort', () => reject(createError('network')));
    });

  async function startHangingUpload() {
    const phone = await createFakePhone();
    phone.services.mediaStore.put.mockImplementation(hangUntilAborted);
    await phone.runAction(takePhoto);
    return phone;
  }

  test('restarts each time the link returns', async () => {
    const phone = await startHangingUpload();

    for (const isNetworkConnected of [false, true, false, true])
      await phone.setLink(isNetworkConnected);

    expect(phone.services.mediaStore.put).toHaveBeenCalledTimes(3);
  });

  test('restarts only once on a link whose traffic keeps stalling', async () => {
    const phone = await startHangingUpload();

    for (let count = 0; count < 3; count += 1) {
      phone.dispatch(connectionRestored());
      await advanceTime();
    }

    expect(phone.services.mediaStore.put).toHaveBeenCalledTimes(2);
  });
});

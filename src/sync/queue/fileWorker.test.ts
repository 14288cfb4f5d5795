import { createHash } from 'node:crypto';
import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import {
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
} from '@/test/support/driver/createFakePhone';
import { addInspectionPhoto } from '../actions';

const RAW_FILE = getSamplePhotoFile('left');
const RESIZED_FILE = { uri: 'file:///cache/resized.jpg' };
const takePhoto = addInspectionPhoto(MISSION_ID, 'departure', 'left', RAW_FILE);

test('a photo is in the inspection before it has been resized', async () => {
  const phone = await createOfflinePhone();
  phone.services.imageProcessor.resizeImage.mockReturnValue(new Promise(() => {}));

  await phone.runAction(takePhoto);

  expect(phone.getMission().records.photos).toHaveLength(1);
});

test('a copy of 1,600 px replaces the raw capture', async () => {
  const phone = await createOfflinePhone();
  phone.services.imageProcessor.resizeImage.mockResolvedValue(RESIZED_FILE);

  await phone.runAction(takePhoto);

  expect(phone.services.imageProcessor.resizeImage).toHaveBeenCalledWith(RAW_FILE, 1600);
  expect([...phone.services.fileStore.files.values()]).toEqual([RESIZED_FILE]);
});

test('resizing resumes after a kill', async () => {
  const phone = await createFakePhone();
  phone.services.imageProcessor.resizeImage
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(RESIZED_FILE);
  await phone.runAction(takePhoto);

  await phone.restartApp();

  expect([...phone.services.mediaStore.files.values()]).toEqual([RESIZED_FILE]);
});

test('a failed resize is a visible error that keeps the raw capture', async () => {
  const phone = await createFakePhone();
  phone.services.imageProcessor.resizeImage.mockRejectedValue(new Error('ENOSPC'));

  await phone.runAction(takePhoto);

  expect(phone.getQueueItems()).toMatchObject([{ state: 'refused', errorCode: 'resize_failed' }]);
  expect([...phone.services.fileStore.files.values()]).toEqual([RAW_FILE]);
});

test('a photo’s write is held until its file is resized', async () => {
  const phone = await createFakePhone();
  phone.services.imageProcessor.resizeImage.mockReturnValue(new Promise(() => {}));

  await phone.runAction(takePhoto);

  expect(phone.server.runQuery({ collection: 'photos', filters: [], limit: 1 })).toEqual([]);
});

test('an unexpected resize error is reported with its cause', async () => {
  const phone = await createFakePhone();
  const error = new RangeError('Out of memory.');
  phone.services.imageProcessor.resizeImage.mockRejectedValue(error);

  await phone.runAction(takePhoto);

  expect(phone.services.errorReporter.reportError).toHaveBeenCalledWith(error, expect.any(String));
});

test('a photo’s write carries the hash of the resized file', async () => {
  const phone = await createFakePhone();
  phone.services.imageProcessor.resizeImage.mockResolvedValue(RESIZED_FILE);

  await phone.runAction(takePhoto);

  const [photo] = phone.server.runQuery({ collection: 'photos', filters: [], limit: 1 });
  expect(photo?.sha256).toBe(createHash('sha256').update(RESIZED_FILE.uri).digest('hex'));
});

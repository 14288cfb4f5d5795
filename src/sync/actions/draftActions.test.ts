import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import { createFakePhone, MISSION_ID, type FakePhone } from '@/test/support/driver/createFakePhone';
import { selectDraft } from '../outbox/outboxSelectors';
import { addDraftPhoto, discardDraft, removeDraftPhoto, updateDraft } from './draftActions';
import { reportProblem } from './reportProblem';

const DRAFT_KEY = { missionId: MISSION_ID, name: 'problem' };
let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
  await phone.runAction(updateDraft(DRAFT_KEY, { note: 'Flat tyre' }));
  await phone.runAction(addDraftPhoto(DRAFT_KEY, getSamplePhotoFile('damage')));
});

test('a draft and its photo survive a restart', async () => {
  await phone.restartApp();

  expect(selectDraft(phone.getState(), DRAFT_KEY)).toMatchObject({
    values: { note: 'Flat tyre' },
    photoIds: [expect.any(String)],
  });
});

test('a draft’s photo is neither uploaded nor queued', () => {
  expect(phone.services.mediaStore.put).not.toHaveBeenCalled();
  expect(phone.getQueueItems()).toEqual([]);
});

test('discarding a draft deletes its files', async () => {
  await phone.runAction(discardDraft(DRAFT_KEY));

  expect(phone.services.fileStore.files.size).toBe(0);
});

test('removing a draft’s photo deletes its file', async () => {
  const [photoId] = selectDraft(phone.getState(), DRAFT_KEY)!.photoIds;

  await phone.runAction(removeDraftPhoto(DRAFT_KEY, photoId!));

  expect(phone.services.fileStore.files.size).toBe(0);
});

test('a draft that outlives its submission cannot delete the submitted photo', async () => {
  const [photoId] = selectDraft(phone.getState(), DRAFT_KEY)!.photoIds;
  await phone.setLink(false);
  jest.spyOn(phone.services.storage, 'removeItem').mockReturnValueOnce(new Promise(() => {}));
  await phone.runAction(reportProblem(DRAFT_KEY, { problemType: 'breakdown', note: 'Flat tyre' }));
  await phone.restartApp();

  await phone.runAction(removeDraftPhoto(DRAFT_KEY, photoId!));

  expect(phone.services.fileStore.files.size).toBe(1);
});

test('a problem reported offline shows at once, with the draft’s photo', async () => {
  await phone.setLink(false);

  await phone.runAction(reportProblem(DRAFT_KEY, { problemType: 'breakdown', note: 'Flat tyre' }));

  const { events, photos } = phone.getMission().records;
  expect(events).toMatchObject([{ id: photos[0]?.missionEventId, reason: 'Flat tyre' }]);
});

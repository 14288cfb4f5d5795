import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import { getDamageRecords } from '@/domain';
import { queryInspections, queryPhotos } from '@/src/store/queries/missionQueries';
import { watcherAdded } from '@/src/tracking/trackingSlice';
import { buildInspection } from '@/test/support/builders';
import { buildFix } from '@/test/support/driver/buildFixes';
import {
  advanceTime,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
} from '@/test/support/driver/createFakePhone';
import { addDamage, DAMAGE_FIELDS, startTransfer } from '@/test/support/driver/driverSteps';
import { updateDraft } from './draftActions';
import {
  addInspectionPhoto,
  deleteDamage,
  saveDamage,
  updateInspection,
} from './inspectionActions';

function takePhoto(file = getSamplePhotoFile('left')) {
  return addInspectionPhoto(MISSION_ID, 'departure', 'left', file);
}

test('an edit continues from the server’s fields and revision', async () => {
  const phone = await createFakePhone({ inspections: [buildInspection({ revision: 7 })] });

  await phone.runAction(updateInspection(MISSION_ID, 'departure', { keyCount: 2 }));

  expect(phone.server.runQuery(queryInspections(MISSION_ID))).toEqual([
    buildInspection({ revision: 8, keyCount: 2 }),
  ]);
});

test('a value outside its range is refused', async () => {
  const phone = await createOfflinePhone();

  const errorCode = phone.dispatch(updateInspection(MISSION_ID, 'departure', { fuelPercent: 101 }));

  expect(errorCode).toBe('invalid_input');
});

test('an inspection locks as soon as its transition is queued', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(startTransfer(MISSION_ID));

  expect(await phone.runAction(takePhoto())).toBe('record_inspection_locked');
});

test('a photo is stamped with the time and the current position', async () => {
  const phone = await createOfflinePhone();
  const fix = buildFix({}, { recordedAt: Date.now() });
  phone.dispatch(watcherAdded());
  await advanceTime();
  phone.services.location.emitFix(fix);

  await phone.runAction(takePhoto());

  const [photo] = phone.getMission().records.photos;
  expect(photo).toMatchObject({ takenAt: Date.now(), lat: fix.lat, lng: fix.lng });
});

test('a capture that cannot be moved out of the cache is reported', async () => {
  const phone = await createOfflinePhone();
  jest.spyOn(phone.services.fileStore, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  expect(await phone.runAction(takePhoto())).toBe('storage_failed');
});

test('a retake replaces the earlier photo on the server and on the phone', async () => {
  const phone = await createFakePhone();
  const retakenFile = getSamplePhotoFile('left_scratched');
  await phone.runAction(takePhoto());

  await phone.runAction(takePhoto(retakenFile));

  expect(phone.server.runQuery(queryPhotos(MISSION_ID))).toHaveLength(1);
  expect([...phone.services.fileStore.files.values()]).toEqual([retakenFile]);
});

describe('damage', () => {
  async function createPhoneWithDamage() {
    const phone = await createFakePhone();
    await phone.runAction(addDamage(MISSION_ID, 'departure'));
    return { phone, id: getDamageRecords(phone.getMission().records.photos)[0]!.id };
  }

  test('an edit updates its close-up', async () => {
    const { phone, id } = await createPhoneWithDamage();
    const draftKey = { missionId: MISSION_ID, name: 'damage' };
    phone.dispatch(updateDraft(draftKey, { type: 'dent' }));

    await phone.runAction(
      saveDamage(draftKey, 'departure', { ...DAMAGE_FIELDS, id, type: 'dent' }),
    );

    const photos = phone.server.runQuery(queryPhotos(MISSION_ID));
    expect(photos).toMatchObject([{ damage: { id, type: 'dent' } }]);
  });

  test('deletion removes its close-up', async () => {
    const { phone, id } = await createPhoneWithDamage();

    await phone.runAction(deleteDamage(MISSION_ID, id));

    expect(phone.server.runQuery(queryPhotos(MISSION_ID))).toEqual([]);
  });
});

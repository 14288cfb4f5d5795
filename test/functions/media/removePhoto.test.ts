import { randomUUID } from 'node:crypto';
import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import { getPhotoKey, type Mission, type Photo } from '@/domain';
import { buildExpense } from '@/test/support/builders';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createTestMediaStore } from '@/test/support/emulator/createTestMediaStore';
import { buildExpenseReview } from '@/test/support/pricingBuilders';
import { storeUploadedPhoto, uploadSample } from './mediaFixtures';
import { serverMediaStore } from './serverMediaStore';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function removeUpload(photo: Photo): Promise<void> {
  return createTestMediaStore(company.driver).remove(getPhotoKey(photo));
}

async function countFiles(photo: Photo): Promise<number> {
  const keys = [getPhotoKey(photo, 'original'), getPhotoKey(photo, 'thumbnail')];
  const files = await Promise.all(keys.map(serverMediaStore.read));
  return files.filter(Boolean).length;
}

describe('an unlocked photo', () => {
  let photo: Photo;

  beforeEach(async () => {
    photo = await storeUploadedPhoto(await storeMission(company), company.driver);
  });

  it('loses both files when its upload is removed', async () => {
    await removeUpload(photo);

    expect(await countFiles(photo)).toBe(0);
  });

  it('is pending again when its upload is removed', async () => {
    await removeUpload(photo);

    expect(await readStoredDocument('photos', photo.id)).toMatchObject({
      uploadState: 'pending',
      storageKey: null,
    });
  });

  it('still refuses different bytes after its upload is removed', async () => {
    await removeUpload(photo);

    const upload = uploadSample(company.driver, photo, 'rear');

    await expect(upload).rejects.toMatchObject({ code: 'media_conflict' });
  });

  it('loses both files when its document is deleted', async () => {
    const deletion = { collection: 'photos', id: photo.id, fields: null } as const;

    await company.driver.database.writeDocuments([deletion]);

    await expect(waitUntil(async () => (await countFiles(photo)) === 0)).resolves.toBe(true);
  });
});

describe('a locked photo', () => {
  it.each<[string, Partial<Mission>, Partial<Photo>]>([
    ['a locked departure', { departureInspectionId: 'locked' }, { inspectionId: 'locked' }],
    ['a locked arrival', { arrivalInspectionId: 'locked' }, { inspectionId: 'locked' }],
    ['a completed mission', { status: 'completed' }, { angle: 'receipt' }],
  ])('of %s keeps its upload', async (_, missionFields, photoFields) => {
    const mission = await storeMission(company, missionFields);
    const photo = await storeUploadedPhoto(mission, company.driver, photoFields);

    await expect(removeUpload(photo)).rejects.toMatchObject({ code: 'media_locked' });
  });

  it('of a reviewed expense keeps its upload', async () => {
    const mission = await storeMission(company, { status: 'cancelled' });
    const review = buildExpenseReview({
      id: randomUUID(),
      missionId: mission.id,
      decision: 'approved',
    });
    await storeDocuments('expenseReviews', [review]);
    const receipt = await storeUploadedPhoto(mission, company.driver, { expenseId: review.id });

    await expect(removeUpload(receipt)).rejects.toMatchObject({ code: 'media_locked' });
  });

  it('of an invoiced expense keeps its upload', async () => {
    const mission = await storeMission(company, { status: 'cancelled' });
    const expense = buildExpense({
      id: randomUUID(),
      missionId: mission.id,
      invoiceId: 'invoice-1',
    });
    await storeDocuments('expenses', [expense]);
    const receipt = await storeUploadedPhoto(mission, company.driver, { expenseId: expense.id });

    await expect(removeUpload(receipt)).rejects.toMatchObject({ code: 'media_locked' });
  });
});

import sharp from 'sharp';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { getSamplePhotoFile } from '@/dev/emulators/getSamplePhotoFile';
import { getConditionReportKey, getPhotoKey, type Mission, type Photo } from '@/domain';
import { buildPhoto } from '@/test/support/builders';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createTestMediaStore } from '@/test/support/emulator/createTestMediaStore';
import {
  downloadBytes,
  getSha256,
  MEDIA_URL,
  readSamplePhoto,
  storePhoto,
  storeUploadedPhoto,
  uploadSample,
} from './mediaFixtures';

let company: TestCompany;
let mission: Mission;

beforeAll(async () => {
  company = await createTestCompany();
  mission = await storeMission(company);
});

async function postBody(photo: Photo, body: Buffer<ArrayBuffer>, headers: Record<string, string>) {
  const idToken = await company.driver.auth.getIdToken();
  return fetch(`${MEDIA_URL}/files/${getPhotoKey(photo)}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, ...headers },
    body,
  });
}

describe('an accepted upload', () => {
  it('records the key, the hash and the state on the photo', async () => {
    const photo = await storePhoto(mission, company.driver);

    await uploadSample(company.driver, photo, 'rear');

    expect(await readStoredDocument('photos', photo.id)).toEqual({
      ...photo,
      storageKey: getPhotoKey(photo),
      sha256: getSha256(readSamplePhoto('rear')),
      uploadState: 'uploaded',
    });
  });

  it('stores a thumbnail', async () => {
    const photo = await storeUploadedPhoto(mission, company.driver);

    const thumbnail = await downloadBytes(company.client, getPhotoKey(photo, 'thumbnail'));

    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 480 });
  });

  it('can be repeated with the same bytes', async () => {
    const photo = await storeUploadedPhoto(mission, company.driver);

    await expect(uploadSample(company.driver, photo)).resolves.toBeUndefined();
  });

  it.each<[string, Partial<Mission>, Partial<Photo>]>([
    ['that a dispatcher marked failed', {}, { uploadState: 'failed' }],
    ['of a locked inspection', { departureInspectionId: 'locked' }, { inspectionId: 'locked' }],
    ['of a cancelled mission', { status: 'cancelled' }, {}],
    ['of a completed mission', { status: 'completed' }, {}],
  ])('completes a photo %s', async (_, missionFields, photoFields) => {
    const ownMission = await storeMission(company, missionFields);
    const photo = await storePhoto(ownMission, company.driver, photoFields);

    await uploadSample(company.driver, photo);

    expect(await readStoredDocument('photos', photo.id)).toMatchObject({ uploadState: 'uploaded' });
  });
});

describe('different bytes for one photo', () => {
  it('are refused for a pending photo whose document holds a hash', async () => {
    const sha256 = getSha256(readSamplePhoto('front'));
    const photo = await storePhoto(mission, company.driver, { sha256 });

    const upload = uploadSample(company.driver, photo, 'rear');

    await expect(upload).rejects.toMatchObject({ code: 'media_conflict' });
  });

  it('are refused after the first upload', async () => {
    const photo = await storeUploadedPhoto(mission, company.driver);

    const upload = uploadSample(company.driver, photo, 'rear');

    await expect(upload).rejects.toMatchObject({ code: 'media_conflict', isRetryable: false });
  });
});

describe('an invalid body', () => {
  const JPEG_HEADERS = { 'Content-Type': 'image/jpeg' };

  it.each([
    ['text', Buffer.from('not a photo'), JPEG_HEADERS, 415, 'media_type_invalid'],
    ['empty', Buffer.alloc(0), JPEG_HEADERS, 415, 'media_type_invalid'],
    ['untyped', readSamplePhoto('front'), {}, 415, 'media_type_invalid'],
    ['6 MB', Buffer.alloc(6_000_000), JPEG_HEADERS, 413, 'media_too_large'],
  ])('is refused when it is %s', async (_, body, headers, status, code) => {
    const photo = await storePhoto(mission, company.driver);

    const response = await postBody(photo, body, headers);

    expect([response.status, await response.json()]).toEqual([
      status,
      { code, isRetryable: false },
    ]);
  });

  it('leaves the photo unchanged', async () => {
    const photo = await storePhoto(mission, company.driver);

    await postBody(photo, readSamplePhoto('front').subarray(0, 20_000), JPEG_HEADERS);

    expect(await readStoredDocument('photos', photo.id)).toEqual(photo);
  });
});

describe('the key', () => {
  it('must name a stored photo', async () => {
    const photo = buildPhoto({ id: 'never-stored', missionId: mission.id });

    await expect(uploadSample(company.driver, photo)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('must name the photo’s own mission', async () => {
    const photo = await storePhoto(await storeMission(company), company.driver);

    const upload = uploadSample(company.driver, { ...photo, missionId: mission.id });

    await expect(upload).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it.each([
    ['a thumbnail', (photo: Photo) => getPhotoKey(photo, 'thumbnail')],
    ['a PDF', (photo: Photo) => getConditionReportKey(photo.missionId)],
  ])('cannot name %s', async (_, getKey) => {
    const key = getKey(await storePhoto(mission, company.driver));

    const upload = createTestMediaStore(company.driver).put(key, getSamplePhotoFile('front'));

    await expect(upload).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

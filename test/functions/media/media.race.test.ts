import { randomBytes, randomUUID } from 'node:crypto';
import { getInvoicePdfKey, getPhotoKey, type Mission } from '@/domain';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import {
  downloadBytes,
  getSha256,
  readSamplePhoto,
  storePhoto,
  uploadSample,
} from './mediaFixtures';
import { serverMediaStore } from './serverMediaStore';

const MULTI_CHUNK_BYTE_COUNT = 2_100_000;

describe('the media store', () => {
  let key: string;

  beforeEach(() => {
    key = getInvoicePdfKey(randomUUID());
  });

  afterEach(() => serverMediaStore.remove(key));

  it('keeps one whole version of two concurrent writes', async () => {
    const versions = [randomBytes(MULTI_CHUNK_BYTE_COUNT), randomBytes(MULTI_CHUNK_BYTE_COUNT)];

    await Promise.all(versions.map((bytes) => serverMediaStore.put(key, bytes)));

    const storedBytes = await serverMediaStore.read(key);
    expect(versions.some((bytes) => storedBytes?.equals(bytes))).toBe(true);
  });

  it('reads a whole version while the file is being replaced', async () => {
    const [oldBytes, newBytes] = [randomBytes(MULTI_CHUNK_BYTE_COUNT), Buffer.from('issued')];
    await serverMediaStore.put(key, oldBytes);

    const [readBytes] = await Promise.all([
      serverMediaStore.read(key),
      serverMediaStore.put(key, newBytes),
    ]);

    expect([oldBytes, newBytes].some((bytes) => readBytes?.equals(bytes))).toBe(true);
  });
});

describe('concurrent uploads of one photo', () => {
  let company: TestCompany;
  let mission: Mission;

  beforeAll(async () => {
    company = await createTestCompany();
    mission = await storeMission(company);
  });

  it('both succeed with the same bytes', async () => {
    const photo = await storePhoto(mission, company.driver);

    await Promise.all([uploadSample(company.driver, photo), uploadSample(company.driver, photo)]);

    const bytes = await downloadBytes(company.client, getPhotoKey(photo));
    expect(getSha256(bytes)).toBe(getSha256(readSamplePhoto('front')));
  });

  it('store only the accepted file if their bytes differ', async () => {
    const photo = await storePhoto(mission, company.driver);
    const names = ['front', 'rear'] as const;

    const results = await Promise.allSettled(
      names.map((name) => uploadSample(company.driver, photo, name)),
    );

    const acceptedNames = names.filter((_, index) => results[index]?.status === 'fulfilled');
    const bytes = await downloadBytes(company.client, getPhotoKey(photo));
    expect(acceptedNames.map(readSamplePhoto).map(getSha256)).toEqual([getSha256(bytes)]);
  });
});

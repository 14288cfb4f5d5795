import { getConditionReportKey, getPhotoKey, type Mission } from '@/domain';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createTestMediaStore } from '@/test/support/emulator/createTestMediaStore';
import {
  downloadBytes,
  fetchFile,
  MEDIA_URL,
  readSamplePhoto,
  storePhoto,
  storeUploadedPhoto,
} from './mediaFixtures';
import { serverMediaStore } from './serverMediaStore';

let company: TestCompany;
let mission: Mission;
let photoKey: string;

beforeAll(async () => {
  company = await createTestCompany();
  mission = await storeMission(company);
  photoKey = getPhotoKey(await storeUploadedPhoto(mission, company.driver));
});

describe('a download', () => {
  it('returns the original’s bytes unchanged', async () => {
    const bytes = await downloadBytes(company.client, photoKey);

    expect(bytes.equals(readSamplePhoto('front'))).toBe(true);
  });

  it('lets only the device cache a photo', async () => {
    const response = await fetchFile(company.client, photoKey);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=900, immutable',
    });
  });

  it('forbids caching a PDF, which can be replaced', async () => {
    const key = getConditionReportKey(mission.id);
    await serverMediaStore.put(key, Buffer.from('%PDF-1.3'));

    const response = await fetchFile(company.client, key);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'cache-control': 'no-store',
    });
  });

  it('answers an uncached 404 for a photo that is not uploaded yet', async () => {
    const photo = await storePhoto(mission, company.driver);

    const response = await fetchFile(company.client, getPhotoKey(photo));

    expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
  });
});

describe('a token', () => {
  it('is required', async () => {
    const response = await fetch(`${MEDIA_URL}/files/${photoKey}`);

    expect(response.status).toBe(403);
  });

  it('opens no other mission', async () => {
    const otherMission = await storeMission(company);
    const otherKey = getConditionReportKey(otherMission.id);
    const otherUrl = await createTestMediaStore(company.client).getUrl(otherKey);

    const response = await fetch(otherUrl.replace(otherKey, photoKey));

    expect(response.status).toBe(403);
  });
});

describe('routing', () => {
  it.each([
    ['GET', '/'],
    ['PUT', '/files/missions/mission-1/condition-report.pdf'],
    ['GET', '/tokens/missions/mission-1'],
  ])('answers 404 to %s %s', async (method, path) => {
    const response = await fetch(`${MEDIA_URL}${path}`, { method });

    expect(response.status).toBe(404);
  });

  it('allows a browser to send the ID token from another origin', async () => {
    const response = await fetch(`${MEDIA_URL}/files/${photoKey}`, {
      method: 'OPTIONS',
      headers: {
        Origin: 'http://localhost:8081',
        'Access-Control-Request-Method': 'POST',
        'Access-Control-Request-Headers': 'authorization',
      },
    });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-allow-headers': 'authorization',
    });
  });
});

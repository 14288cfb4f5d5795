import { readStoredDocuments, storeDocuments } from '@/dev/emulators/adminDatabase';
import { recordPhotos } from '@/dev/seed/missions/recordPhotos';
import { STARTED_STATUSES, UNSTARTED_STATUSES, type Mission, type MissionStatus } from '@/domain';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import { disableClientEmails } from '@/test/support/emulator/disableClientEmails';
import { createEventIds, createSecondDriver, reassignDriver } from './missionFixtures';

let company: TestCompany;
let secondDriver: TestUser;

beforeAll(async () => {
  company = await createTestCompany();
  secondDriver = await createSecondDriver(company);
  await disableClientEmails(company);
});

function readPhotos(mission: Mission) {
  return readStoredDocuments('photos', 'missionId', mission.id);
}

/** The photo documents reach the server, and their files never will. */
function advanceWithoutUploads(status: MissionStatus) {
  return advanceMission(company, status, { shouldUploadPhotos: false });
}

/** The new phone's photos are stored as uploaded. The lost phone's are left as they are. */
async function completeOnNewPhone(mission: Mission, driver: TestUser): Promise<Mission> {
  const lostIds = (await readPhotos(mission)).map(({ id }) => id);
  const options = { missionId: mission.id, driver, shouldUploadPhotos: false };
  await advanceMission(company, 'delivered', options);

  const newPhotos = (await readPhotos(mission)).filter(({ id }) => !lostIds.includes(id));
  await storeDocuments(
    'photos',
    newPhotos.map((photo) => ({ ...photo, uploadState: 'uploaded' })),
  );
  return advanceMission(company, 'completed', options);
}

describe('after the driver’s phone is lost', () => {
  test.each(UNSTARTED_STATUSES)('a mission that is %s can be cancelled', async (status) => {
    const { id: missionId } = await advanceWithoutUploads(status);

    const result = advanceMission(company, 'cancelled', { missionId });

    await expect(result).resolves.toMatchObject({ status: 'cancelled' });
  });

  test.each(['assigned', 'accepted', ...STARTED_STATUSES] as const)(
    'another driver can complete a mission that is %s',
    async (status) => {
      const mission = await advanceWithoutUploads(status);
      await reassignDriver(company.dispatcher, mission, secondDriver);

      const result = completeOnNewPhone(mission, secondDriver);

      await expect(result).resolves.toMatchObject({
        status: 'completed',
        driverId: secondDriver.id,
      });
    },
  );

  test('another driver can upload their own photos', async () => {
    const mission = await storeMission(company, { status: 'in_transit' });
    await reassignDriver(company.dispatcher, mission, secondDriver);

    await recordPhotos({ driver: secondDriver, mission }, [{ angle: 'front', sample: 'front' }]);

    expect(await readPhotos(mission)).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  test.each(STARTED_STATUSES)(
    'the same driver can complete a mission that is %s once its photos are marked as failed',
    async (status) => {
      const mission = await advanceWithoutUploads(status);
      const photos = await readPhotos(mission);
      await company.dispatcher.call('markPhotosFailed', {
        ...createEventIds(mission),
        photoIds: photos.map(({ id }) => id),
        reason: 'The phone was lost.',
      });

      const result = completeOnNewPhone(mission, company.driver);

      await expect(result).resolves.toMatchObject({ status: 'completed' });
    },
  );
});

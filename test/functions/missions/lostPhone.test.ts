import { readStoredDocuments } from '../../../dev/emulators/adminDatabase';
import { STARTED_STATUSES, UNSTARTED_STATUSES, type MissionStatus } from '../../../domain';
import { advanceMission } from '../../support/emulator/advanceMission';
import { createTestCompany, type TestCompany } from '../../support/emulator/createTestCompany';
import { createEventIds, createSecondDriver, reassignDriver } from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

/** The photo documents reach the server, and their files never will. */
function advanceWithoutUploads(status: MissionStatus) {
  return advanceMission(company, status, { shouldUploadPhotos: false });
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
      const driver = await createSecondDriver(company);
      await reassignDriver(company.dispatcher, mission, driver);

      const result = advanceMission(company, 'completed', { missionId: mission.id, driver });

      await expect(result).resolves.toMatchObject({ status: 'completed', driverId: driver.id });
    },
  );

  test.each(STARTED_STATUSES)(
    'the same driver can complete a mission that is %s once its photos are marked as failed',
    async (status) => {
      const mission = await advanceWithoutUploads(status);
      const photos = await readStoredDocuments('photos', 'missionId', mission.id);
      await company.dispatcher.call('markPhotosFailed', {
        ...createEventIds(mission),
        photoIds: photos.map(({ id }) => id),
        reason: 'The phone was lost.',
      });

      const result = advanceMission(company, 'completed', { missionId: mission.id });

      await expect(result).resolves.toMatchObject({ status: 'completed' });
    },
  );
});

import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { DAY_MS, getMembershipId, type Mission, type MissionStatus } from '@/domain';
import { queryMission } from '@/src/store/queries/missionQueries';
import { buildInspection } from '@/test/support/builders';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import { buildCustodyReport } from '@/test/support/missionBuilders';
import {
  buildCustodyInput,
  createSecondDriver,
  readStoredMission,
  reassignDriver,
  settleCustody,
} from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function getDriverMembershipId(driver: TestUser): string {
  return getMembershipId(company.logisticsOrg.id, driver.id);
}

function removeDriver(driver: TestUser) {
  return company.dispatcher.call('removeMember', { membershipId: getDriverMembershipId(driver) });
}

async function restoreMembership(driver: TestUser) {
  const membership = await readStoredDocument('memberships', getDriverMembershipId(driver));
  await storeDocuments('memberships', [{ ...membership!, status: 'active' }]);
}

async function storeMissionOfRemovedDriver(status: MissionStatus = 'accepted') {
  const driver = await createSecondDriver(company);
  const mission = await storeMission(company, { status, driverId: driver.id });
  await removeDriver(driver);
  return { driver, mission };
}

function writeInspection(driver: TestUser, mission: Mission) {
  const fields = buildInspection({ missionId: mission.id, ownerId: driver.id });
  return driver.database.writeDocuments([{ collection: 'inspections', id: fields.id, fields }]);
}

test('a removed driver cannot read the mission', async () => {
  const { driver, mission } = await storeMissionOfRemovedDriver('in_transit');
  const result = driver.database.getDocument(queryMission(mission.id));
  await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
});

test('a removed driver’s transition is refused as a conflict', async () => {
  const { driver, mission } = await storeMissionOfRemovedDriver('picked_up');
  const result = sendTransition(driver, mission, { action: 'start' });
  await expect(result).rejects.toMatchObject({ code: 'driver_removed' });
});

test('a removed driver stores their own records', async () => {
  const { driver, mission } = await storeMissionOfRemovedDriver();
  await expect(writeInspection(driver, mission)).resolves.toBeUndefined();
});

test('a driver who was replaced and then removed stores their own records', async () => {
  const driver = await createSecondDriver(company);
  const mission = await storeMission(company, { driverId: driver.id });
  await reassignDriver(company.dispatcher, mission, company.driver);
  await removeDriver(driver);

  await expect(writeInspection(driver, mission)).resolves.toBeUndefined();
});

test('a driver who is removed with an open report keeps more than 30 days for their records', async () => {
  const driver = await createSecondDriver(company);
  const custodyReports = [buildCustodyReport({ driverId: driver.id })];
  const mission = await storeMission(company, { driverId: driver.id, custodyReports });

  await removeDriver(driver);

  const { removedDriverDeadlines } = await readStoredMission(mission);
  expect(removedDriverDeadlines[driver.id]).toBeGreaterThan(Date.now() + 31 * DAY_MS);
});

test('a removed driver stores no record once their report is settled', async () => {
  const { driver, mission } = await storeMissionOfRemovedDriver();
  await driver.call('reportCustody', buildCustodyInput(mission));

  await settleCustody(company.dispatcher, mission, 'keep');

  await expect(writeInspection(driver, mission)).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('a removed driver’s work is not accepted without a new membership', async () => {
  const { driver, mission } = await storeMissionOfRemovedDriver();
  await driver.call('reportCustody', buildCustodyInput(mission));

  const result = settleCustody(company.dispatcher, mission, 'accept');

  await expect(result).rejects.toMatchObject({ code: 'custody_driver_removed' });
});

test('a removed driver’s work is accepted after a new invite', async () => {
  const { driver, mission } = await storeMissionOfRemovedDriver();
  await driver.call('reportCustody', buildCustodyInput(mission));
  await restoreMembership(driver);

  await settleCustody(company.dispatcher, mission, 'accept');

  expect(await readStoredMission(mission)).toMatchObject({
    status: 'accepted',
    driverId: driver.id,
  });
});

test('a driver who rejoins a started mission clears its flags with the reported step', async () => {
  const { driver, mission } = await storeMissionOfRemovedDriver('picked_up');
  await driver.call('reportCustody', buildCustodyInput(mission, 'start'));
  await restoreMembership(driver);

  await sendTransition(driver, mission, { action: 'start' });

  expect(await readStoredMission(mission)).toMatchObject({ status: 'in_transit', flags: [] });
});

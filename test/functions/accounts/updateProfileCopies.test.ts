import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import { getMembershipId, type Membership } from '@/domain';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { readMembership } from '../organizations/organizationFixtures';

const NEW_DETAILS = { fullName: 'Tomas De Wit', phone: '+32 470 11 22 33' };

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

/** Resolves to the driver's membership of `organization` once the trigger has updated it. */
async function updateDriverProfile(organization = company.logisticsOrg): Promise<Membership> {
  const { driver } = company;
  await driver.database.writeDocuments([
    { collection: 'users', id: driver.id, fields: NEW_DETAILS },
  ]);
  return waitUntil(async () => {
    const membership = await readMembership(organization, driver);
    return membership?.fullName === NEW_DETAILS.fullName ? membership : undefined;
  });
}

test('a new name and phone number reach the membership', async () => {
  expect(await updateDriverProfile()).toMatchObject(NEW_DETAILS);
});

test('a new name and phone number reach the driver’s open missions', async () => {
  const { id } = await storeMission(company, { status: 'in_transit' });

  await updateDriverProfile();

  expect(await readStoredDocument('missions', id)).toMatchObject({
    driverName: NEW_DETAILS.fullName,
    driverPhone: NEW_DETAILS.phone,
  });
});

test('a completed mission keeps the former details', async () => {
  const mission = await storeMission(company, { status: 'completed' });

  await updateDriverProfile();

  expect(await readStoredDocument('missions', mission.id)).toEqual(mission);
});

test('an organization that the driver has left does not get the new details', async () => {
  const { clientOrg, driver, logisticsOrg } = company;
  const membership = (await readMembership(logisticsOrg, driver))!;
  await storeDocuments('memberships', [
    { ...membership, status: 'removed' },
    { ...membership, id: getMembershipId(clientOrg.id, driver.id), organizationId: clientOrg.id },
  ]);
  const mission = await storeMission(company, { status: 'in_transit' });

  await updateDriverProfile(clientOrg);

  expect(await readStoredDocument('missions', mission.id)).toEqual(mission);
  expect(await readMembership(logisticsOrg, driver)).toMatchObject({ phone: membership.phone });
});

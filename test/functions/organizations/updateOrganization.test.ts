import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { readMembership } from './organizationFixtures';

let company: TestCompany;
beforeAll(async () => {
  company = await createTestCompany();
});

function renameClient(name: string) {
  return company.dispatcher.call('updateOrganization', { ...company.clientOrg, name });
}

test('a client admin edits their own organization', async () => {
  const expectedOrganization = { ...company.clientOrg, timeZone: 'Europe/Paris', taxId: null };

  await company.clientAdmin.call('updateOrganization', expectedOrganization);

  expect(await readStoredDocument('organizations', company.clientOrg.id)).toEqual(
    expectedOrganization,
  );
});

test('a new name reaches the memberships', async () => {
  await renameClient('Belvoie Mobility');

  expect(await readMembership(company.clientOrg, company.client)).toMatchObject({
    organizationName: 'Belvoie Mobility',
  });
});

test('a client’s new name reaches its open missions', async () => {
  const { id } = await storeMission(company, { status: 'in_transit' });

  await renameClient('Belvoie Fleet');

  expect(await readStoredDocument('missions', id)).toMatchObject({
    clientOrgName: 'Belvoie Fleet',
  });
});

test('a completed mission keeps the former name', async () => {
  const mission = await storeMission(company, { status: 'completed' });

  await renameClient('Belvoie Lease');

  expect(await readStoredDocument('missions', mission.id)).toEqual(mission);
});

test('a transport company’s new phone number reaches its open missions', async () => {
  const { id } = await storeMission(company, { status: 'accepted' });
  const phone = '+32 2 555 09 99';

  await company.dispatcher.call('updateOrganization', { ...company.logisticsOrg, phone });

  expect(await readStoredDocument('missions', id)).toMatchObject({ dispatchPhone: phone });
});

test.each([
  ['client', 'clientOrg'],
  ['driver', 'logisticsOrg'],
  ['clientAdmin', 'logisticsOrg'],
] as const)('the %s cannot edit %s', async (caller, organization) => {
  const call = company[caller].call('updateOrganization', company[organization]);

  await expect(call).rejects.toMatchObject({ code: 'permission_denied' });
});

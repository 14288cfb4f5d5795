import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { readMembership } from './organizationFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

function renameClient(name: string) {
  return company.dispatcher.call('updateOrganization', { ...company.clientOrg, name });
}

test('a client admin edits their own organization', async () => {
  const expectedOrganization = { ...company.clientOrg, timeZone: 'Europe/Paris', taxId: null };

  await company.clientAdmin.call('updateOrganization', expectedOrganization);

  expect(await readStoredDocument('organizations', company.clientOrg.id)).toEqual({
    ...expectedOrganization,
    revision: 1,
    lastEdit: expect.objectContaining({ editorName: 'Élise Marchand' }),
  });
});

test('an edit of an outdated revision is refused', async () => {
  await renameClient('Belvoie Mobility');

  const call = company.clientAdmin.call('updateOrganization', {
    ...company.clientOrg,
    taxId: null,
  });

  await expect(call).rejects.toMatchObject({ code: 'revision_conflict' });
});

test('an unchanged edit writes nothing', async () => {
  await renameClient(company.clientOrg.name);

  expect(await readStoredDocument('organizations', company.clientOrg.id)).toEqual(
    company.clientOrg,
  );
});

test('a new distance unit reaches the memberships', async () => {
  const input = { ...company.logisticsOrg, distanceUnit: 'mi' } as const;

  await company.dispatcher.call('updateOrganization', input);

  expect(await readMembership(input, company.driver)).toMatchObject({ distanceUnit: 'mi' });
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

describe('archiveClient', () => {
  function archiveClient(isArchived: boolean) {
    const organizationId = company.clientOrg.id;
    return company.dispatcher.call('archiveClient', { organizationId, isArchived });
  }

  test('is refused while the client has an open transfer', async () => {
    await storeMission(company, { status: 'requested' });

    await expect(archiveClient(true)).rejects.toMatchObject({ code: 'open_transfers' });
  });

  test('an archived client cannot request a transfer', async () => {
    await archiveClient(true);

    const request = advanceMission(company, 'requested');

    await expect(request).rejects.toMatchObject({ code: 'client_archived' });
  });

  test('a restored client can request a transfer', async () => {
    await archiveClient(true);

    await archiveClient(false);

    expect(await advanceMission(company, 'requested')).toMatchObject({ status: 'requested' });
  });
});
